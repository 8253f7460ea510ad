import { findFood } from '../foods/foodTable';
import type { DetectedItem } from '../schemas/analysis.schemas';
import type { FoodAmount } from '../schemas/meal.schemas';
import { changeGrams, changeQuantity, getMaxQuantity, isWeighed } from './editAmount';

const MAX_ALTERNATIVE_COUNT = 4;

/**
 * Gives `replacement` the weight or quantity of `previous`, where that makes sense. A usual serving
 * is specific to its food, so three idlis do not become three dosas.
 */
export function keepAmount(previous: FoodAmount, replacement: FoodAmount): FoodAmount {
  if (isWeighed(previous) && replacement.grams !== null) {
    return changeGrams({ ...replacement, unit: 'portion' }, previous.grams);
  }
  const isQuantityKept =
    previous.unit === replacement.unit &&
    previous.qty !== findFood(previous.foodId ?? '')?.servingQuantity &&
    previous.qty <= getMaxQuantity(replacement);
  return isQuantityKept ? changeQuantity(replacement, previous.qty) : replacement;
}

/**
 * Replaces the food of `item` with the user's choice. The previous food becomes the first
 * alternative, so that a second swap undoes the first.
 */
export function swapFood(item: DetectedItem, replacement: FoodAmount): DetectedItem {
  const { id, region, confidence, edited, alternatives, ...previous } = item;
  return {
    ...replacement,
    id,
    ...(region && { region }),
    confidence: 1,
    edited: true,
    alternatives: [previous, ...alternatives]
      .filter(alternative => alternative.foodId !== replacement.foodId)
      .slice(0, MAX_ALTERNATIVE_COUNT),
  };
}
