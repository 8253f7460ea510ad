import type { FoodCategory } from '@katori/core/foods/food.types';
import { getFood } from '@katori/core/foods/foodTable';

/** The data set's labels cover these variants. */
const LABEL_BY_VARIANT: Partial<Record<string, string>> = {
  aloo_paratha: 'paratha',
  masala_dosa: 'dosa',
  rava_idli: 'idli',
  veg_biryani: 'biryani',
};

// The families of the SohlHealth set, following its publisher's description of each class.
const FAMILY_BY_CATEGORY: Partial<Record<FoodCategory, string>> = {
  accompaniment: 'any_accompaniment',
  bread: 'any_bread',
  breakfast: 'any_south_indian_breakfast',
  chicken: 'any_curry',
  combination: 'any_bread',
  curry: 'any_curry',
  dairy: 'any_accompaniment',
  dal: 'any_dal_or_sambar',
  drink: 'any_drink',
  egg: 'any_egg',
  fruit: 'any_fruit',
  meat: 'any_curry',
  paneer: 'any_curry',
  rice: 'any_rice',
  sabzi: 'any_sabzi',
  salad: 'salad',
  seafood: 'any_fish',
  soup: 'soup',
  sweet: 'any_sweet',
  vegetable: 'salad',
};

const FAMILY_BY_FOOD: Partial<Record<string, string>> = {
  chole: 'any_curry',
  fried_rice: 'any_rice',
  kala_chana: 'any_curry',
  milk: 'any_drink',
  rajma: 'any_curry',
};

export function isLabelMatch(
  foodId: string | null | undefined,
  label: string | undefined,
): boolean {
  return typeof foodId === 'string' && (LABEL_BY_VARIANT[foodId] ?? foodId) === label;
}

/** Every food has exactly one family, so a near miss, such as dal for a curry, counts as wrong. */
export function getFamilyLabel(foodId: string): string {
  return FAMILY_BY_FOOD[foodId] ?? FAMILY_BY_CATEGORY[getFood(foodId).category] ?? 'any_snack';
}
