import type { Food } from '@katori/core/foods/food.types';
import { isAllowedInDiet } from '../../coach/foods/foodTraits';
import { findAccountFood, type RecognitionContext } from '../recognitionContext';
import { DISH_CLASSES, VARIANT_BY_CLASS } from './dishClasses';

/** How likely each food is before the photo is seen. An everyday food has a weight of about 1. */
export type Priors = Map<string, number>;

const WEIGHT_BY_POPULARITY: Partial<Record<number, number>> = { 1: 0.15, 2: 0.5, 3: 1 };
const VARIANT_FACTOR = 0.5;
const OUTSIDE_DIET_FACTOR = 0.15;
const UNUSUAL_TIME_FACTOR = 0.5;
/** Each time that the user logged a food adds this to its weight. */
const LOGGED_FOOD_WEIGHT = 4;

function getGeneralWeight(food: Food, { diet, mealType }: RecognitionContext): number {
  const isVariant = Object.values(VARIANT_BY_CLASS).includes(food.id);
  const isOutsideDiet = diet !== undefined && !isAllowedInDiet(food, diet);
  const isUnusualTime = mealType !== undefined && !food.mealTypes.includes(mealType);
  return (
    (WEIGHT_BY_POPULARITY[food.popularity] ?? 1) *
    (isVariant ? VARIANT_FACTOR : 1) *
    (isOutsideDiet ? OUTSIDE_DIET_FACTOR : 1) *
    (isUnusualTime ? UNUSUAL_TIME_FACTOR : 1)
  );
}

function countLoggedFoods({
  recentMeals,
  mealType,
}: RecognitionContext): Map<string | null, number> {
  const counts = new Map<string | null, number>();
  for (const { type, items } of recentMeals) {
    const increment = mealType === undefined || type === mealType ? 1 : UNUSUAL_TIME_FACTOR ** 2;
    for (const { foodId } of items) {
      counts.set(foodId, (counts.get(foodId) ?? 0) + increment);
    }
  }
  return counts;
}

/** Weighs every food that can be recognised by popularity, diet, time of day and history. */
export function createPriors(context: RecognitionContext): Priors {
  const loggedCounts = countLoggedFoods(context);
  const foodIds = new Set([
    ...DISH_CLASSES.flatMap(className => [className, VARIANT_BY_CLASS[className] ?? className]),
    ...context.examples.map(example => example.foodId),
  ]);
  const foods = [...foodIds].flatMap(foodId => findAccountFood(foodId, context.userFoods) ?? []);
  return new Map(
    foods.map(food => {
      // The square root keeps a daily food from overruling a clear photo of something else.
      const historyWeight = LOGGED_FOOD_WEIGHT * Math.sqrt(loggedCounts.get(food.id) ?? 0);
      return [food.id, getGeneralWeight(food, context) + historyWeight];
    }),
  );
}

export function addPriorWeights(
  priors: Priors,
  additions: { foodId: string; weight: number }[],
): Priors {
  const result = new Map(priors);
  for (const { foodId, weight } of additions) {
    result.set(foodId, (result.get(foodId) ?? 0) + weight);
  }
  return result;
}
