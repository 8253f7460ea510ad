import type { Nutrients, OilLevel } from '../schemas/meal.schemas';
import type { Food, Recipe, StoredRecipe } from './food.types';
import generatedRecipes from './recipes.generated.json';
import { scaleNutrients } from './scaleNutrients';

const COOKING_FAT_FACTORS: Record<OilLevel, number> = { light: 0.5, usual: 1, restaurant: 2 };

let recipesByFoodId: Map<string, StoredRecipe> | undefined;

/** Returns `undefined` for a food without a recipe, such as a fruit or a user food. */
export function findRecipe(foodId: string): Recipe | undefined {
  const recipe = findStoredRecipe(foodId);
  if (!recipe) {
    return undefined;
  }
  const entries = Object.entries(recipe.gramsByIngredientName);
  return {
    ingredients: entries.map(([name, grams]) => ({ name, grams })),
    yieldGrams: recipe.yieldGrams,
  };
}

export function hasOilLevels(food: Food): boolean {
  return findStoredRecipe(food.id)?.cookingFat !== undefined;
}

/** Returns the nutrients per 100 g when the recipe is cooked with more or less oil and ghee. */
export function getNutrientsAtOilLevel(food: Food, oilLevel: OilLevel): Nutrients {
  const { per100g } = food;
  const cookingFat = findStoredRecipe(food.id)?.cookingFat;
  if (!cookingFat) {
    return per100g;
  }
  const addedFraction = COOKING_FAT_FACTORS[oilLevel] - 1;
  const adjustedNutrients = {
    ...per100g,
    kcal: per100g.kcal + addedFraction * cookingFat.kcal,
    fatG: per100g.fatG === null ? null : per100g.fatG + addedFraction * cookingFat.fatG,
  };
  return scaleNutrients(adjustedNutrients, 100 / (100 + addedFraction * cookingFat.grams));
}

function findStoredRecipe(foodId: string): StoredRecipe | undefined {
  // Metro's inline requires load the JSON module here, on first use, and not at start-up.
  recipesByFoodId ??= new Map<string, StoredRecipe>(Object.entries(generatedRecipes));
  return recipesByFoodId.get(foodId);
}
