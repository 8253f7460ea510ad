import { addDaysToDate, getLocalDate } from '../days/localDate';
import type { LocalDate, MealType } from '../schemas/common.schemas';
import { type DiaryClock, getMealSlot, type MealSlot } from './mealTime';

const MEAL_WORDS: [MealType, RegExp][] = [
  ['breakfast', /\b(breakfast(?! (cereal|bar))|naa?sh?ta)\b|नाश्त/i],
  ['lunch', /\blunch\b|लंच/i],
  ['snack', /\bsnacks?\b/i],
  ['dinner', /\b(dinner(?! roll)|supper|last night)\b|डिनर/i],
];
const YESTERDAY_WORDS = /\b(yesterday|last night)\b/i;
/** "Dal from lunch" and "yesterday's roti" say when the food was cooked, not when it was eaten. */
const LEFTOVER_WORDS =
  /\bleft ?overs?\b|\b(from|same as) (yesterday|last night|breakfast|lunch|dinner)|(day|night)['’]?s (?!breakfast|lunch|dinner)/i;

/** Like `getMealSlot`, but follows a meal or a day that `text` names, as in "dal for lunch yesterday". */
export function getNamedMealSlot(text: string, clock: DiaryClock, date?: LocalDate): MealSlot {
  if (LEFTOVER_WORDS.test(text)) {
    return getMealSlot(clock, date);
  }
  const yesterday = addDaysToDate(getLocalDate(clock.now, clock.dayStartHour), -1);
  const namedDate = YESTERDAY_WORDS.test(text) ? yesterday : undefined;
  const [namedMeal, otherMeal] = MEAL_WORDS.filter(([, words]) => words.test(text));
  return getMealSlot(clock, date ?? namedDate, otherMeal ? undefined : namedMeal?.[0]);
}
