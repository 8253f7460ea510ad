import type { ReactElement } from 'react';
import { formatClockTime } from '../../helpers/date.helper';
import { formatVolume } from '../../helpers/measurement.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useProfile } from '../../hooks/useProfile';
import { useReminderSwitch } from '../../hooks/useReminderSwitch';
import { updateProfile } from '../../store/diaryThunks';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { PickerField } from '../PickerField';

const DAY_START_OPTIONS = Array.from({ length: 24 }, (_, hour) => ({
  value: hour,
  label: hour === 0 ? 'Midnight' : formatClockTime(`${String(hour).padStart(2, '0')}:00`),
}));

export function TrackingCard({ waterGoalMl }: { waterGoalMl: number }): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useMainNavigation();
  const profile = useProfile();
  const { isOn } = useReminderSwitch();
  const schedule = `Every ${profile.remindEveryMin} min, ${formatClockTime(profile.remindStart)} to ${formatClockTime(profile.remindEnd)}`;
  return (
    <Card title="Tracking">
      <ListRow
        icon="cup-water"
        title="Water goal"
        description={formatVolume(waterGoalMl, profile.units.volume)}
        onPress={() => navigation.navigate('EditTargets')}
      />
      <ListRow
        icon="bell-outline"
        title="Water reminders"
        description={isOn ? schedule : 'Off'}
        onPress={() => navigation.navigate('Reminders')}
      />
      <ListRow
        icon="bowl-outline"
        title="My portion sizes"
        description="Your katori, glass and roti"
        onPress={() => navigation.navigate('PortionSizes')}
      />
      <ListRow
        icon="book-open-outline"
        title="My foods"
        description="Packet labels and family recipes"
        onPress={() => navigation.navigate('MyFoods')}
      />
      <PickerField
        label="My day starts at"
        options={DAY_START_OPTIONS}
        value={profile.dayStartHour}
        onChange={dayStartHour => dispatch(updateProfile({ dayStartHour }))}
      />
      <AppText variant="caption" color="textMuted">
        For late dinners and night shifts: what you log before this hour counts towards the day
        before. Saved meals keep their dates.
      </AppText>
    </Card>
  );
}
