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

export interface SchedulerLimits {
  /** At least 48, the number of half-hour slots in a day. */
  maxPendingCount: number;
  /** False when a daily reminder starts at the next matching time, whatever its `fireAt`. */
  supportsDailyStartDate: boolean;
}
