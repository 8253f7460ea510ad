import { findFood } from '../foods/foodTable';
import type { FoodAmount } from '../schemas/meal.schemas';

/** Dry grains and pulses have more energy than this per 100 g; fresh and cooked ones have less. */
const MIN_DRY_STAPLE_KCAL = 300;

/** Cooking adds only water, so the weight grows by the factor by which the energy density falls. */
function getAbsorbedWaterGrams({ foodId, grams }: FoodAmount): number {
  const food = findFood(foodId ?? '');
  const cookedFood = findFood(food?.variantIds.cooked ?? '');
  if (!food || !cookedFood || grams === null || food.per100g.kcal < MIN_DRY_STAPLE_KCAL) {
    return 0;
  }
  return grams * Math.max(0, food.per100g.kcal / cookedFood.per100g.kcal - 1);
}

function isLiquid({ foodId }: FoodAmount): boolean {
  const food = findFood(foodId ?? '');
  return food?.category === 'drink' || food?.portions[0].unit === 'glass';
}

function sumGrams(ingredients: FoodAmount[]): number {
  return ingredients.reduce((total, { grams }) => total + (grams ?? 0), 0);
}

/**
 * Estimates the weight of a dish that was not weighed: its ingredients, plus the water that dry
 * grains and pulses absorb beyond the liquids in the recipe.
 */
export function estimateCookedGrams(ingredients: FoodAmount[]): number {
  const absorbedGrams = ingredients.reduce((total, item) => total + getAbsorbedWaterGrams(item), 0);
  const liquidGrams = sumGrams(ingredients.filter(isLiquid));
  return sumGrams(ingredients) + Math.max(0, absorbedGrams - liquidGrams);
}
