import { findFood } from '@katori/core/foods/foodTable';
import { COMMON_FOOD_IDS } from '@katori/core/meals/commonFoods';
import { expect, test } from 'vitest';

test('every common food is a vegetarian food of the table', () => {
  const foodIds = Object.values(COMMON_FOOD_IDS).flat();
  expect(foodIds.filter(id => findFood(id)?.diet !== 'veg')).toEqual([]);
});
