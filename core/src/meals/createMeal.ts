import type { LocalDate } from '../schemas/common.schemas';
import {
  type FoodAmount,
  foodAmountSchema,
  type Meal,
  type MealItem,
} from '../schemas/meal.schemas';
import { type DiaryClock, getMealTimeOnDate, type MealSlot } from './mealTime';

/** Creates an item for a food that the user chose. Fields of an earlier item are dropped. */
export function createMealItem(amount: FoodAmount, id: string): MealItem {
  return { ...foodAmountSchema.parse(amount), id, confidence: 1, edited: false };
}

/** Creates a meal without a photo: a photo belongs to one meal and is deleted with it. */
export function createMeal(amounts: FoodAmount[], slot: MealSlot, createId: () => string): Meal {
  return {
    ...slot,
    id: createId(),
    source: 'text',
    photoKey: null,
    items: amounts.map(amount => createMealItem(amount, createId())),
  };
}

/** Copies `meals` to `date` with their types and clock times. No copy is timed in the future. */
export function copyMeals(
  meals: Meal[],
  date: LocalDate,
  clock: DiaryClock,
  createId: () => string,
): Meal[] {
  return meals.map(({ items, type, eatenAt }) =>
    createMeal(items, { type, ...getMealTimeOnDate(date, new Date(eatenAt), clock) }, createId),
  );
}
