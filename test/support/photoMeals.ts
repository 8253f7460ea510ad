import { randomUUID } from 'node:crypto';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getFood } from '@katori/core/foods/foodTable';
import { createMealItem } from '@katori/core/meals/createMeal';
import { analyseResponseSchema } from '@katori/core/schemas/analysis.schemas';
import type { MealItem } from '@katori/core/schemas/meal.schemas';
import { createForm, type TestUser } from './apiClient';

export async function scanPhoto(
  user: TestUser,
  photo: Uint8Array,
  fields: Record<string, string> = {},
) {
  const { status, body } = await user.post('/meals/analyse', createForm({ photo, ...fields }));
  if (status !== 200) {
    throw new Error(`The scan failed with status ${status}: ${body.message}`);
  }
  return analyseResponseSchema.parse(body);
}

/** Saves the scanned meal with `items`, or deletes it when `items` is `null`. */
export async function syncPhotoMeal(user: TestUser, mealId: string, items: MealItem[] | null) {
  const now = new Date().toISOString();
  const data = items && {
    type: 'lunch',
    date: now.slice(0, 10),
    eatenAt: now,
    source: 'photo',
    photoKey: mealId,
    items,
  };
  const { body } = await user.post('/sync', {
    cursor: 0,
    rows: [{ collection: 'meals', id: mealId, updatedAt: now, data }],
  });
  if (body.results?.[0]?.status !== 'applied') {
    throw new Error(`The meal was not stored: ${JSON.stringify(body.results ?? body)}`);
  }
}

/** Scans `photo`, saves it with `foodId` in place of the first item, and returns the meal's id. */
export async function confirmPhoto(user: TestUser, photo: Uint8Array, foodId: string) {
  const { mealId, items } = await scanPhoto(user, photo);
  const item = createMealItem(createFoodAmount(getFood(foodId)), randomUUID());
  await syncPhotoMeal(user, mealId, [{ ...item, region: items[0]?.region }]);
  return mealId;
}
