import type { ReactElement } from 'react';
import { SyncNotice } from '../components/Account/SyncNotice';
import { VerifyEmailNotice } from '../components/Account/VerifyEmailNotice';
import { DarkPill } from '../components/DarkPill';
import { LoadBoundary } from '../components/LoadBoundary';
import { DraftList } from '../components/Meal/DraftList';
import { MealsCard } from '../components/Meal/MealsCard';
import { UsualMeals } from '../components/Meal/UsualMeals';
import { Screen } from '../components/Screen';
import { StreakButton } from '../components/Streak/StreakButton';
import { TabHeader } from '../components/TabHeader';
import { CalorieCard } from '../components/Today/CalorieCard';
import { LogButtons } from '../components/Today/LogButtons';
import { WaterTracker } from '../components/Today/WaterTracker';
import { formatLongDate } from '../helpers/date.helper';
import { useCurrentTime } from '../hooks/useCurrentTime';
import { useDay } from '../hooks/useDay';
import { useSyncSummary } from '../hooks/useSyncSummary';
import { useTargets } from '../hooks/useTargets';
import { useToday } from '../hooks/useToday';
import type { TabScreenProps } from '../navigation/navigation.types';

function getGreeting(hour: number): string {
  if (hour >= 4 && hour < 12) {
    return 'Good morning';
  }
  return hour >= 12 && hour < 17 ? 'Good afternoon' : 'Good evening';
}

/** These replace the greeting, because `SyncNotice` is below the visible area of a small phone. */
const SYNC_CAPTIONS: Partial<Record<string, string>> = {
  offline: 'No connection',
  error: 'Sync problem: see below',
};

function TodayHeader({ onStreakPress }: { onStreakPress: () => void }): ReactElement {
  const today = useToday();
  const greeting = getGreeting(useCurrentTime().getHours());
  const { state } = useSyncSummary();
  return (
    <TabHeader
      caption={SYNC_CAPTIONS[state] ?? greeting}
      title={formatLongDate(today)}
      trailing={<StreakButton onPress={onStreakPress} />}
    />
  );
}

export function TodayScreen({ navigation }: TabScreenProps<'Today'>): ReactElement {
  const today = useToday();
  const day = useDay(today);
  const targets = useTargets(today);

  const historyButton = (
    <DarkPill
      label="History"
      icon="calendar-month"
      onPress={() => navigation.navigate('History')}
    />
  );
  return (
    <Screen header={<TodayHeader onStreakPress={() => navigation.navigate('Progress')} />}>
      <LoadBoundary loadStates={[day]}>
        <CalorieCard
          title="Your day so far"
          summary={day.summary}
          targets={targets}
          trailing={historyButton}
        />
        <LogButtons />
        <WaterTracker
          waterLogs={day.waterLogs}
          waterMl={day.summary.waterMl}
          waterGoalMl={targets.waterGoalMl}
        />
        {/* Rows that come and go are below the buttons, so a button never moves between two presses. */}
        <DraftList />
        <UsualMeals />
        <SyncNotice />
        <MealsCard date={today} meals={day.meals} />
        <VerifyEmailNotice />
      </LoadBoundary>
    </Screen>
  );
}
