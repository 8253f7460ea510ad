import { findFood } from '@katori/core/foods/foodTable';
import dishFamilies from '../data/dishFamilies.json';
import metadata from '../data/model.generated.json';

export const NON_FOOD_CLASS = 'non_food';
export const SEVERAL_DISHES_CLASS = 'thali';

const classIndexes = new Map(metadata.classNames.map((className, index) => [className, index]));

/** The classes that name one dish. Each is a food id. */
export const DISH_CLASSES = metadata.classNames.filter(
  className => className !== NON_FOOD_CLASS && className !== SEVERAL_DISHES_CLASS,
);

/** A food that a photo cannot tell from a class, so the user's diet and history choose. */
export const VARIANT_BY_CLASS: Partial<Record<string, string>> = {
  biryani: 'veg_biryani',
  dosa: 'masala_dosa',
  momos: 'chicken_momos',
};

const everydayFoodIds = new Map(
  Object.values(dishFamilies).flatMap(({ everydayFoodId, foodIds }) =>
    foodIds.map(foodId => [foodId, everydayFoodId] as const),
  ),
);

/** Returns the everyday member of the food's family of look-alike dishes, or the food itself. */
export function getFamilyId(foodId: string): string {
  return everydayFoodIds.get(foodId) ?? foodId;
}

/** A user's own food is a category of its own. */
export function getCategory(foodId: string): string {
  return findFood(foodId)?.category ?? foodId;
}

/** Returns negative infinity for a food that is not a class. */
export function getLogit(logits: Float32Array, className: string): number {
  return logits[classIndexes.get(className) ?? -1] ?? -Infinity;
}

export function getLikeliestDish(logits: Float32Array): string {
  return DISH_CLASSES.reduce((best, className) =>
    getLogit(logits, className) > getLogit(logits, best) ? className : best,
  );
}
