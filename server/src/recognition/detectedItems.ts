import { randomUUID } from 'node:crypto';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getFood } from '@katori/core/foods/foodTable';
import { changeQuantity, getMaxQuantity } from '@katori/core/meals/editAmount';
import { refreshAmount } from '@katori/core/meals/refreshAmount';
import type { DetectedItem } from '@katori/core/schemas/analysis.schemas';
import type { FoodAmount } from '@katori/core/schemas/meal.schemas';
import { isAllowedInDiet } from '../coach/foods/foodTraits';
import { getFamilyId } from './ranking/dishClasses';
import type { RecognizedFood } from './recognition.types';
import { findAccountFood, type RecognitionContext } from './recognitionContext';
import { getSideIds } from './sides';

const MAX_SIDE_COUNT = 4;

/** Returns the counted pieces, or else the user's last portion, or else a household serving. */
function estimateAmount(
  foodId: string,
  context: RecognitionContext,
  pieceCount?: number,
): FoodAmount {
  const { userFoods, recentMeals, portionSizes } = context;
  const food = findAccountFood(foodId, userFoods) ?? getFood(foodId);
  const lastItem = recentMeals
    .flatMap(meal => meal.items)
    .find(item => item.foodId === foodId && (pieceCount === undefined || item.unit === 'piece'));
  if (!lastItem) {
    return createFoodAmount(
      food,
      pieceCount ? { qty: pieceCount, unit: 'piece' } : undefined,
      portionSizes,
    );
  }
  const { id, confidence, edited, region, ...lastAmount } = lastItem;
  const amount = refreshAmount(lastAmount, food, portionSizes);
  return pieceCount ? changeQuantity(amount, Math.min(pieceCount, getMaxQuantity(amount))) : amount;
}

export function createDetectedItem(
  food: RecognizedFood,
  context: RecognitionContext,
): DetectedItem {
  return {
    ...estimateAmount(food.foodId, context, food.pieceCount),
    id: randomUUID(),
    confidence: food.confidence,
    edited: false,
    region: food.region,
    alternatives: food.alternativeFoodIds.map(foodId => estimateAmount(foodId, context)),
  };
}

/** Returns foods that are usually served with `items`, suit the diet and are not listed yet. */
export function suggestSides(items: DetectedItem[], context: RecognitionContext): FoodAmount[] {
  const foodIds = items.flatMap(item => item.foodId ?? []);
  const listedFamilyIds = new Set(foodIds.map(getFamilyId));
  return getSideIds(foodIds)
    .filter(sideId => !listedFamilyIds.has(getFamilyId(sideId)))
    .filter(sideId => isAllowedInDiet(getFood(sideId), context.diet ?? 'nonveg'))
    .slice(0, MAX_SIDE_COUNT)
    .map(sideId => estimateAmount(sideId, context));
}
