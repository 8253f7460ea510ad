import { lightFormat } from 'date-fns/lightFormat';
import { min } from 'date-fns/min';
import { getInstantOnDate, getLocalDate } from '../days/localDate';
import type { LocalDate, MealType } from '../schemas/common.schemas';
import type { MealData } from '../schemas/meal.schemas';
import { getMealType, getUsualClockTime } from './mealType';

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

/** Returns the default slot of a new meal: now, or the usual time of its `type` on a past `date`. */
export function getMealSlot(
  { now, dayStartHour }: DiaryClock,
  date?: LocalDate,
  type: MealType = getMealType(now, dayStartHour),
): MealSlot {
  const today = getLocalDate(now, dayStartHour);
  if (date === undefined || date >= today) {
    return { type, date: today, eatenAt: now.toISOString() };
  }
  const instant = getInstantOnDate(date, getUsualClockTime(type, dayStartHour), dayStartHour);
  return { type, date, eatenAt: instant.toISOString() };
}

/** A default time follows the new `type`. A time that was captured or chosen is kept. */
export function changeMealType(slot: MealSlot, type: MealType, clock: DiaryClock): MealSlot {
  const { date, eatenAt } = slot;
  const hasDefaultTime = eatenAt === getMealSlot(clock, date, slot.type).eatenAt;
  return hasDefaultTime ? getMealSlot(clock, date, type) : { type, date, eatenAt };
}
