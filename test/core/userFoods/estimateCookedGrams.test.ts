import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getFood } from '@katori/core/foods/foodTable';
import { estimateCookedGrams } from '@katori/core/userFoods/estimateCookedGrams';
import { describe, expect, it } from 'vitest';

function estimateRecipe(gramsByFoodId: Record<string, number>) {
  return estimateCookedGrams(
    Object.entries(gramsByFoodId).map(([id, grams]) => createFoodAmount(getFood(id), { grams })),
  );
}

describe('estimateCookedGrams', () => {
  it('gives dry rice about three times its weight', () => {
    expect(estimateRecipe({ raw_rice: 100 })).toBeCloseTo(300, -2);
  });

  it('adds no water when the recipe has enough liquid', () => {
    expect(estimateRecipe({ raw_rice: 100, milk: 1000 })).toBe(1100);
  });

  it('adds no water to fresh ingredients', () => {
    expect(estimateRecipe({ potato: 400, onion: 100, oil: 20 })).toBe(520);
  });
});
