import type { DetectedItem } from '../schemas/analysis.schemas';
import type { FoodAmount } from '../schemas/meal.schemas';
import { changeGrams, changeQuantity, getMaxQuantity, isWeighed } from './editAmount';

const MAX_ALTERNATIVE_COUNT = 4;

/** Keeps the weight or the quantity of `previous` where it also makes sense for `replacement`. */
function keepAmount(previous: FoodAmount, replacement: FoodAmount): FoodAmount {
  if (isWeighed(previous)) {
    return changeGrams({ ...replacement, unit: 'portion' }, previous.grams);
  }
  return previous.unit === replacement.unit && previous.qty <= getMaxQuantity(replacement)
    ? changeQuantity(replacement, previous.qty)
    : replacement;
}

/**
 * Replaces the food of `item` with the user's choice. The previous food becomes the first
 * alternative, so that a second swap undoes the first.
 */
export function swapFood(item: DetectedItem, replacement: FoodAmount): DetectedItem {
  const { id, region, confidence, edited, alternatives, ...previous } = item;
  return {
    ...keepAmount(previous, replacement),
    id,
    ...(region && { region }),
    confidence: 1,
    edited: true,
    alternatives: [previous, ...alternatives]
      .filter(alternative => alternative.foodId !== replacement.foodId)
      .slice(0, MAX_ALTERNATIVE_COUNT),
  };
}
