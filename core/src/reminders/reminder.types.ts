import type { LocalDate } from '../schemas/common.schemas';
import type { Profile } from '../schemas/profile.schemas';

export type ReminderSettings = Pick<
  Profile,
  'remindStart' | 'remindEnd' | 'remindEveryMin' | 'dayStartHour'
>;

/** The water logged on the diary day `date`. */
export interface WaterProgress {
  date: LocalDate;
  waterMl: number;
  waterGoalMl: number;
}

export interface PlannedReminder {
  /** The first or only time at which the reminder fires. */
  fireAt: Date;
  repeatsDaily: boolean;
}
