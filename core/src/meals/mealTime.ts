import { lightFormat } from 'date-fns/lightFormat';
import { min } from 'date-fns/min';
import { getInstantOnDate, getLocalDate } from '../days/localDate';
import type { LocalDate } from '../schemas/common.schemas';
import type { MealData } from '../schemas/meal.schemas';
import { getMealType } from './mealType';

type MealTime = Pick<MealData, 'date' | 'eatenAt'>;
export type MealSlot = MealTime & Pick<MealData, 'type'>;

export interface DiaryClock {
  now: Date;
  dayStartHour: number;
}

/** Returns the wall-clock time of `time` on the diary day `date`, or `now` if that is earlier. */
export function getMealTimeOnDate(
  date: LocalDate,
  time: Date,
  { now, dayStartHour }: DiaryClock,
): MealTime {
  const instant = min([getInstantOnDate(date, lightFormat(time, 'HH:mm'), dayStartHour), now]);
  return { date: getLocalDate(instant, dayStartHour), eatenAt: instant.toISOString() };
}

/** Returns the default date, time and type of a meal that is logged now, for today or for `date`. */
export function getMealSlot(clock: DiaryClock, date?: LocalDate): MealSlot {
  const { now, dayStartHour } = clock;
  const today = getLocalDate(now, dayStartHour);
  const type = getMealType(now, dayStartHour);
  return date === undefined || date === today
    ? { type, date: today, eatenAt: now.toISOString() }
    : { type, ...getMealTimeOnDate(date, now, clock) };
}
