import type { ReactElement } from 'react';
import { AccountCard } from '../components/Account/AccountCard';
import { DataCard } from '../components/Account/DataCard';
import { AppText } from '../components/AppText';
import { TargetsCard } from '../components/Profile/TargetsCard';
import { Screen } from '../components/Screen';
import { ProfileCard } from '../components/Settings/ProfileCard';
import { TrackingCard } from '../components/Settings/TrackingCard';
import { UnitsCard } from '../components/Settings/UnitsCard';
import { TabHeader } from '../components/TabHeader';
import { useProfile } from '../hooks/useProfile';
import { useServices } from '../hooks/useServices';
import { useTargets } from '../hooks/useTargets';
import { useToday } from '../hooks/useToday';
import type { TabScreenProps } from '../navigation/navigation.types';

export function SettingsScreen({ navigation }: TabScreenProps<'Settings'>): ReactElement {
  const { appVersion } = useServices().device;
  const { units } = useProfile();
  const targets = useTargets(useToday());
  return (
    <Screen header={<TabHeader caption="You and your data" title="Settings" />}>
      <TargetsCard
        targets={targets}
        volumeUnit={units.volume}
        onEdit={() => navigation.navigate('EditTargets')}
      />
      <ProfileCard onEdit={() => navigation.navigate('EditProfile')} />
      <TrackingCard waterGoalMl={targets.waterGoalMl} />
      <UnitsCard />
      <DataCard />
      <AccountCard />
      <AppText variant="caption" color="textMuted" align="center">
        Katori {appVersion}
      </AppText>
    </Screen>
  );
}
