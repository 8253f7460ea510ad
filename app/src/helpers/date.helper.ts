import { getYear } from '@katori/core/body/age';
import { addDaysToDate, parseLocalDate } from '@katori/core/days/localDate';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { format } from 'date-fns/format';

/** "Thursday, 7 January" */
export function formatLongDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEEE, d MMMM');
}

/** "7 Jan" */
export function formatShortDate(date: LocalDate): string {
  return format(parseLocalDate(date), 'd MMM');
}

/** "Today", "Yesterday", "Thu, 7 Jan", or "Thu, 8 Jan 2026" outside the year of `today`. */
export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  if (date === today) {
    return 'Today';
  }
  if (date === addDaysToDate(today, -1)) {
    return 'Yesterday';
  }
  const isThisYear = getYear(date) === getYear(today);
  return format(parseLocalDate(date), isThisYear ? 'EEE, d MMM' : 'EEE, d MMM yyyy');
}

/** "1:30 pm" */
export function formatTime(instant: Date): string {
  return format(instant, 'h:mm aaa');
}

/** Places `clockTime` (`HH:mm`) on a date that has no daylight saving change in any time zone. */
export function parseClockTime(clockTime: string): Date {
  return new Date(`2001-01-10T${clockTime}:00`);
}

/** Formats `13:30` as "1:30 pm". */
export function formatClockTime(clockTime: string): string {
  return formatTime(parseClockTime(clockTime));
}
