import type { Food } from '../foods/food.types';
import { getFoodUnits, getUnitGrams } from '../foods/portions';
import { getNutrientsAtOilLevel } from '../foods/recipes';
import { scaleNutrients } from '../foods/scaleNutrients';
import { MAX_ITEM_GRAMS } from '../schemas/limits';
import type { FoodAmount } from '../schemas/meal.schemas';
import type { PortionSizes } from '../schemas/profile.schemas';

const GRAMS_TOLERANCE = 0.01;

/** Returns today's weight of a plain household measure, or `undefined` if the user set the weight. */
function getMeasuredGrams(
  amount: FoodAmount,
  food: Food,
  portionSizes: PortionSizes,
): number | undefined {
  const unit = getFoodUnits(food).find(unit => unit === amount.unit && unit !== 'portion');
  const standardUnitGrams = unit && getUnitGrams(food, unit);
  const ownUnitGrams = unit && getUnitGrams(food, unit, portionSizes);
  if (!standardUnitGrams || !ownUnitGrams || amount.grams === null) {
    return undefined;
  }
  const isStandard = Math.abs(amount.grams - amount.qty * standardUnitGrams) < GRAMS_TOLERANCE;
  const isOwnServing = food.category === 'user' && unit === food.portions[0].unit;
  return isStandard || isOwnServing
    ? Math.min(amount.qty * ownUnitGrams, MAX_ITEM_GRAMS)
    : undefined;
}

/** Prepares an earlier portion for a new meal, with the current `food` and `portionSizes`. */
export function refreshAmount(
  amount: FoodAmount,
  food: Food | undefined,
  portionSizes: PortionSizes,
): FoodAmount {
  if (!food || amount.grams === null) {
    return amount;
  }
  const grams = getMeasuredGrams(amount, food, portionSizes) ?? amount.grams;
  const per100g = amount.oilLevel ? getNutrientsAtOilLevel(food, amount.oilLevel) : food.per100g;
  return { ...amount, ...scaleNutrients(per100g, grams / 100), name: food.name, grams };
}
