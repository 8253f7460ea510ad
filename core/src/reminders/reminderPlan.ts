import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';
import { compareAsc } from 'date-fns/compareAsc';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { set } from 'date-fns/set';
import { getLocalDate } from '../days/localDate';
import type {
  PlannedReminder,
  ReminderSettings,
  SchedulerLimits,
  WaterProgress,
} from './reminder.types';

/** Schedulers reject a time that has passed when the request reaches them. */
const MIN_LEAD_SECONDS = 10;

function parseMinuteOfDay(clockTime: string): number {
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

/** Both ends of the window are included. A `remindEnd` before `remindStart` is on the next day. */
function getSlotMinutes(settings: ReminderSettings): number[] {
  const startMinute = parseMinuteOfDay(settings.remindStart);
  const endMinute = parseMinuteOfDay(settings.remindEnd);
  const windowMinutes = (endMinute - startMinute + minutesInDay) % minutesInDay;
  const slotCount = Math.floor(windowMinutes / settings.remindEveryMin) + 1;
  return Array.from(
    { length: slotCount },
    (_, index) => (startMinute + index * settings.remindEveryMin) % minutesInDay,
  );
}

function getOccurrence(day: Date, minuteOfDay: number): Date {
  return set(day, { hours: 0, minutes: minuteOfDay, seconds: 0, milliseconds: 0 });
}

function getNextOccurrence(minuteOfDay: number, earliestTime: Date): Date {
  const occurrence = getOccurrence(earliestTime, minuteOfDay);
  return occurrence > earliestTime
    ? occurrence
    : getOccurrence(addDays(earliestTime, 1), minuteOfDay);
}

/**
 * Plans one daily reminder per slot, in ascending order of `fireAt`. Once the goal is met, the
 * slots that remain in that diary day resume on the next one: as daily reminders where the
 * scheduler supports a start date, otherwise as many one-time reminders as its limit allows.
 */
export function planReminders(
  settings: ReminderSettings,
  progress: WaterProgress,
  limits: SchedulerLimits,
  now: Date,
): PlannedReminder[] {
  const isGoalMet = progress.waterMl >= progress.waterGoalMl;
  const slots = getSlotMinutes(settings).map(minuteOfDay => {
    const nextTime = getNextOccurrence(minuteOfDay, addSeconds(now, MIN_LEAD_SECONDS));
    const isSkipped = isGoalMet && getLocalDate(nextTime, settings.dayStartHour) === progress.date;
    return { minuteOfDay, nextTime, isSkipped };
  });

  const activeReminders = slots
    .filter(slot => !slot.isSkipped)
    .map(slot => ({ fireAt: slot.nextTime, repeatsDaily: true }));

  const skippedSlots = slots.filter(slot => slot.isSkipped);
  const availableCount = limits.maxPendingCount - activeReminders.length;
  const resumedReminders = skippedSlots.flatMap(slot => {
    const dayCount = limits.supportsDailyStartDate
      ? 1
      : Math.floor(availableCount / skippedSlots.length);
    return Array.from({ length: dayCount }, (_, dayIndex) => ({
      fireAt: getOccurrence(addDays(slot.nextTime, dayIndex + 1), slot.minuteOfDay),
      repeatsDaily: limits.supportsDailyStartDate,
    }));
  });

  return [...activeReminders, ...resumedReminders].sort((first, second) =>
    compareAsc(first.fireAt, second.fireAt),
  );
}
