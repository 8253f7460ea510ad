import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { set } from 'date-fns/set';
import type { LocalDate } from '../schemas/common.schemas';

/**
 * Returns the diary date of `instant` in the device's time zone. A time before `dayStartHour`
 * belongs to the previous date.
 */
export function getLocalDate(instant: Date, dayStartHour: number): LocalDate {
  const dayOffset = instant.getHours() < dayStartHour ? -1 : 0;
  return addDaysToDate(lightFormat(instant, 'yyyy-MM-dd'), dayOffset);
}

/** Returns the start of `date` in the device's time zone, for formatting and date pickers. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

/** Returns the instant within the diary day `date` at which the clock shows `clockTime` (`HH:mm`). */
export function getInstantOnDate(date: LocalDate, clockTime: string, dayStartHour: number): Date {
  const [hours = 0, minutes = 0] = clockTime.split(':').map(Number);
  const dayOffset = hours < dayStartHour ? 1 : 0;
  return set(addDays(parseLocalDate(date), dayOffset), { hours, minutes });
}

// `Date.parse` reads `YYYY-MM-DD` as UTC, so the arithmetic below is independent of the time zone.

export function addDaysToDate(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * millisecondsInDay).toISOString().slice(0, 10);
}

/** Returns `to` minus `from` in days. */
export function countDaysBetween(from: LocalDate, to: LocalDate): number {
  return (Date.parse(to) - Date.parse(from)) / millisecondsInDay;
}

/** Sort comparator for ascending `date`. */
export function compareByDate(first: { date: LocalDate }, second: { date: LocalDate }): number {
  return Number(first.date > second.date) - Number(first.date < second.date);
}
