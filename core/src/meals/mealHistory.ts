import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { countDaysBetween } from '../days/localDate';
import { sumMeals } from '../nutrition/totals';
import type { LocalDate } from '../schemas/common.schemas';
import type { FoodAmount, Meal } from '../schemas/meal.schemas';
import type { MealSlot } from './mealTime';
import { QUICK_ADD_NAME } from './quickAdd';

/** How many days of meals the rankings below need. */
export const HISTORY_DAY_COUNT = 30;

const RECENCY_HALF_LIFE_DAYS = 10;
const SAME_SLOT_WEIGHT = 4;
const SAME_SLOT_MILLISECONDS = millisecondsInHour;
const MIN_USUAL_DAY_COUNT = 2;

interface Occurrence<Value> {
  key: string;
  value: Value;
  meal: Meal;
}

interface RankedGroup<Value> {
  latest: Occurrence<Value>;
  score: number;
  dates: Set<string>;
}

/** Identifies a food across meals. A quick-add has only its name. */
export function getFoodKey({ foodId, name }: FoodAmount): string {
  return foodId ?? name.toLowerCase();
}

function getMealKey(meal: Meal): string {
  return [...new Set(meal.items.map(getFoodKey))].sort().join('+');
}

function isNamed(amount: FoodAmount): boolean {
  return amount.foodId !== null || amount.name !== QUICK_ADD_NAME;
}

/** The clock time also counts, because a user's own meal types may differ from the defaults. */
function isInSlot(meal: Meal, slot: MealSlot): boolean {
  const offset = Math.abs(Date.parse(meal.eatenAt) - Date.parse(slot.eatenAt)) % millisecondsInDay;
  const clockDistance = Math.min(offset, millisecondsInDay - offset);
  return meal.type === slot.type || clockDistance <= SAME_SLOT_MILLISECONDS;
}

/**
 * Compares `date` with the day on which `usualMeal` was last eaten. Another lunch replaces the usual
 * one, while an early tea does not replace breakfast, nor a first coffee the second.
 */
function isStillExpected(usualMeal: Meal, meals: Meal[], date: LocalDate): boolean {
  const getDayMeals = (day: LocalDate) => meals.filter(meal => meal.date === day);
  const countRepeats = (day: LocalDate) =>
    getDayMeals(day).filter(meal => getMealKey(meal) === getMealKey(usualMeal)).length;
  const sumTypeKcal = (day: LocalDate) =>
    sumMeals(getDayMeals(day).filter(meal => meal.type === usualMeal.type)).kcal;

  const remainingKcal = sumTypeKcal(usualMeal.date) - sumTypeKcal(date);
  const isReplaced = usualMeal.type !== 'snack' && remainingKcal < sumMeals([usualMeal]).kcal / 2;
  return !isReplaced && countRepeats(date) < countRepeats(usualMeal.date);
}

/** Groups `occurrences` by key, and ranks the groups by frequency, recency and time of day. */
function rankOccurrences<Value>(
  occurrences: Occurrence<Value>[],
  slot: MealSlot,
): RankedGroup<Value>[] {
  const groups = new Map<string, RankedGroup<Value>>();
  for (const occurrence of occurrences) {
    const { key, meal } = occurrence;
    const group = groups.get(key) ?? { latest: occurrence, score: 0, dates: new Set() };
    const ageDays = Math.abs(countDaysBetween(meal.date, slot.date));
    const slotWeight = isInSlot(meal, slot) ? SAME_SLOT_WEIGHT : 1;
    groups.set(key, {
      latest: meal.eatenAt >= group.latest.meal.eatenAt ? occurrence : group.latest,
      score: group.score + slotWeight * 0.5 ** (ageDays / RECENCY_HALF_LIFE_DAYS),
      dates: group.dates.add(meal.date),
    });
  }
  return [...groups.values()].sort((first, second) => second.score - first.score);
}

/** Returns each food of `meals` once, with its last portion, the likeliest for `slot` first. */
export function getRecentFoods(meals: Meal[], slot: MealSlot): FoodAmount[] {
  const occurrences = meals.flatMap(meal =>
    meal.items.filter(isNamed).map(item => ({ key: getFoodKey(item), value: item, meal })),
  );
  return rankOccurrences(occurrences, slot).map(group => group.latest.value);
}

/**
 * Returns the sets of foods that were eaten at the time of `slot` on two or more days, as their
 * latest meal, the likeliest first. A set that is already logged or replaced is left out.
 */
export function getUsualMeals(meals: Meal[], slot: MealSlot): Meal[] {
  const occurrences = meals
    .filter(meal => isInSlot(meal, slot) && meal.date !== slot.date && meal.items.every(isNamed))
    .map(meal => ({ key: getMealKey(meal), value: meal, meal }));
  return rankOccurrences(occurrences, slot)
    .filter(({ dates }) => dates.size >= MIN_USUAL_DAY_COUNT)
    .map(group => group.latest.value)
    .filter(usualMeal => {
      const comparableMeals = meals.filter(
        meal => meal.type === usualMeal.type || isInSlot(meal, slot),
      );
      return isStillExpected(usualMeal, comparableMeals, slot.date);
    });
}
