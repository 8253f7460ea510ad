import type { Food, Portion } from '../foods/food.types';
import { combineNutrients } from '../meals/combineNutrients';
import { scaleNutrients } from '../meals/scaleNutrients';
import { mealTypeSchema } from '../schemas/common.schemas';
import type { FamilyRecipe, LabelFood, UserFood } from '../schemas/userFood.schemas';

type FoodFigures = Pick<Food, 'per100g' | 'portions' | 'source'>;

const KATORI_PORTION: Portion = { unit: 'katori', grams: 150 };

function getLabelFigures({ nutrients, basis, servingGrams }: LabelFood): FoodFigures {
  return {
    per100g: scaleNutrients(nutrients, basis === '100g' ? 1 : 100 / servingGrams),
    portions: [{ unit: 'serving', grams: servingGrams }],
    source: 'The label that you entered',
  };
}

function getRecipeFigures(recipe: FamilyRecipe): FoodFigures {
  const cookedGrams =
    recipe.cookedGrams ?? recipe.ingredients.reduce((total, { grams }) => total + (grams ?? 0), 0);
  return {
    per100g: scaleNutrients(combineNutrients(recipe.ingredients), 100 / cookedGrams),
    portions:
      recipe.servingCount === null
        ? [KATORI_PORTION]
        : [{ unit: 'serving', grams: cookedGrams / recipe.servingCount }, KATORI_PORTION],
    source: 'Your family recipe',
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
