import type { Food, FoodCategory, Unit } from '../foods/food.types';

const INGREDIENT_CATEGORIES: FoodCategory[] = ['vegetable', 'fruit', 'nut', 'staple'];

export function hasStatedUnit(food: Food, unit: Unit): boolean {
  return food.portions.some(portion => portion.unit === unit);
}

/** True when a bare number before the food's name counts pieces or slices. */
export function isCountable(food: Food): boolean {
  const defaultUnit = food.portions[0].unit;
  const isServedInVessel = defaultUnit === 'katori' || defaultUnit === 'bowl';
  return (
    defaultUnit === 'slice' ||
    (hasStatedUnit(food, 'piece') &&
      (!isServedInVessel || isBasicIngredient(food) || food.category === 'egg'))
  );
}

export function isBasicIngredient(food: Food): boolean {
  return INGREDIENT_CATEGORIES.includes(food.category);
}

export function isUncooked(food: Food): boolean {
  return isBasicIngredient(food) || food.category === 'dairy' || food.mealTypes.length === 0;
}
