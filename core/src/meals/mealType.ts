import type { MealType } from '../schemas/common.schemas';

/** A later day start means shift work. An earlier one only keeps late dinners on the same day. */
const LATEST_DAYTIME_START_HOUR = 7;

const MEAL_END_HOURS: [MealType, number][] = [
  ['snack', 4],
  ['breakfast', 11.5],
  ['lunch', 15.5],
  ['snack', 19],
];

const USUAL_MEAL_HOURS: Record<MealType, number> = {
  breakfast: 9,
  lunch: 13,
  snack: 17,
  dinner: 21,
};

/** Returns the clock time (`HH:mm`) at which a meal of `type` is usually eaten. */
export function getUsualClockTime(type: MealType, dayStartHour: number): string {
  const shiftHours = Math.max(0, dayStartHour - LATEST_DAYTIME_START_HOUR);
  const hour = (USUAL_MEAL_HOURS[type] + shiftHours) % 24;
  return `${String(hour).padStart(2, '0')}:00`;
}

/** Returns the meal that is usually eaten at `instant`. Meal times move with a shift worker's day. */
export function getMealType(instant: Date, dayStartHour: number): MealType {
  const clockHour = instant.getHours() + instant.getMinutes() / 60;
  const hoursSinceDayStart = (clockHour - dayStartHour + 24) % 24;
  const hour = hoursSinceDayStart + Math.min(dayStartHour, LATEST_DAYTIME_START_HOUR);
  return MEAL_END_HOURS.find(([, endHour]) => hour < endHour)?.[0] ?? 'dinner';
}
