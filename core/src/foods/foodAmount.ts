import { MAX_ITEM_QUANTITY } from '../schemas/limits';
import type { FoodAmount } from '../schemas/meal.schemas';
import type { PortionSizes } from '../schemas/profile.schemas';
import type { Food, Unit } from './food.types';
import { getUnitGrams } from './portions';
import { scaleNutrients } from './scaleNutrients';

export type Amount = { qty: number; unit?: Unit } | { grams: number } | { ml: number };

const WATER_GRAMS_PER_ML = 1;

/**
 * Computes the nutrients of `amount`, which defaults to the usual serving. A unit that does not
 * apply to `food` is replaced by its default unit. A weight, a volume or a `qty` above
 * MAX_ITEM_QUANTITY becomes one `portion`. The caller enforces MAX_ITEM_GRAMS.
 */
export function createFoodAmount(
  food: Food,
  amount: Amount = { qty: food.servingQuantity },
  portionSizes?: PortionSizes,
): FoodAmount {
  if ('grams' in amount) {
    return computeFoodAmount(food, 1, 'portion', amount.grams);
  }
  if ('ml' in amount) {
    return createFoodAmount(food, { grams: amount.ml * (food.gramsPerMl ?? WATER_GRAMS_PER_ML) });
  }
  const { qty, unit = food.portions[0].unit } = amount;
  const unitGrams = getUnitGrams(food, unit, portionSizes);
  if (unitGrams === undefined) {
    return createFoodAmount(food, { qty }, portionSizes);
  }
  const grams = qty * unitGrams;
  return qty > MAX_ITEM_QUANTITY
    ? createFoodAmount(food, { grams })
    : computeFoodAmount(food, qty, unit, grams);
}

function computeFoodAmount(food: Food, qty: number, unit: Unit, grams: number): FoodAmount {
  const nutrients = scaleNutrients(food.per100g, grams / 100);
  return { foodId: food.id, name: food.name, qty, unit, grams, ...nutrients };
}
