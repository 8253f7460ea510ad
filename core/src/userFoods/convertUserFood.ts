import type { Food, Portion, Recipe } from '../foods/food.types';
import { scaleNutrients } from '../foods/scaleNutrients';
import { DEFAULT_PORTION_SIZES } from '../foods/unitVolumes';
import { combineNutrients } from '../meals/combineNutrients';
import { mealTypeSchema } from '../schemas/common.schemas';
import type { FamilyRecipe, LabelFood, UserFood } from '../schemas/userFood.schemas';
import { estimateCookedGrams } from './estimateCookedGrams';

type FoodFigures = Pick<Food, 'per100g' | 'portions' | 'gramsPerMl' | 'source'>;

const DISH_GRAMS_PER_ML = 1;

function getLabelFigures({
  nutrients,
  basis,
  servingGrams,
  servingUnit = 'serving',
}: LabelFood): FoodFigures {
  return {
    per100g: scaleNutrients(nutrients, basis === '100g' ? 1 : 100 / servingGrams),
    portions: [{ unit: servingUnit, grams: servingGrams }],
    source: 'The label that you entered',
  };
}

/** Gives a family recipe the shape of a food table recipe. */
export function convertFamilyRecipe({ ingredients, cookedGrams }: FamilyRecipe): Recipe {
  return {
    ingredients: ingredients.map(({ name, grams }) => ({ name, grams: grams ?? 0 })),
    yieldGrams: cookedGrams ?? estimateCookedGrams(ingredients),
  };
}

function getRecipeFigures(recipe: FamilyRecipe): FoodFigures {
  const { ingredients, cookedGrams, servingCount } = recipe;
  const { yieldGrams } = convertFamilyRecipe(recipe);
  const portion: Portion =
    servingCount === null
      ? { unit: 'katori', grams: DEFAULT_PORTION_SIZES.katoriMl * DISH_GRAMS_PER_ML }
      : { unit: 'serving', grams: yieldGrams / servingCount };
  return {
    per100g: scaleNutrients(combineNutrients(ingredients), 100 / yieldGrams),
    portions: [portion],
    gramsPerMl: DISH_GRAMS_PER_ML,
    source: `Your family recipe${cookedGrams === null ? ', with an estimated cooked weight' : ''}`,
  };
}

/** Gives a custom food or family recipe the shape of a food table entry, for search and parsing. */
export function convertUserFood(userFood: UserFood): Food {
  return {
    id: userFood.id,
    name: userFood.name,
    aliases: [],
    category: 'user',
    cuisine: 'panIndian',
    // The user entered this food, so no diet filter may hide it from them.
    diet: 'veg',
    contains: [],
    mealTypes: mealTypeSchema.options,
    popularity: 3,
    servingQuantity: 1,
    variantIds: {},
    ...(userFood.kind === 'label' ? getLabelFigures(userFood) : getRecipeFigures(userFood)),
  };
}
