import { randomUUID } from 'node:crypto';
import type { MealType } from '@katori/core/schemas/common.schemas';
import type { FoodAmount, Meal } from '@katori/core/schemas/meal.schemas';

export const ROTI: FoodAmount = {
  foodId: 'roti',
  name: 'Roti',
  qty: 1,
  unit: 'piece',
  grams: 40,
  kcal: 120,
  proteinG: 3.5,
  carbsG: 20,
  fatG: 3,
  fiberG: 3,
  sugarG: null,
  sodiumMg: 90,
};

export function buildAmount(foodId: string, overrides: Partial<FoodAmount> = {}): FoodAmount {
  return { ...ROTI, foodId, name: foodId, ...overrides };
}

/** `localTime` is `YYYY-MM-DDTHH:mm` in the test's time zone. */
export function buildSlot(localTime: string, type: MealType) {
  return { type, date: localTime.slice(0, 10), eatenAt: new Date(localTime).toISOString() };
}

export function buildMealAt(localTime: string, type: MealType, amounts: FoodAmount[]): Meal {
  return {
    ...buildSlot(localTime, type),
    id: randomUUID(),
    source: 'photo',
    photoKey: randomUUID(),
    items: amounts.map(amount => ({ ...amount, id: randomUUID(), confidence: 0.4, edited: true })),
  };
}
