import { sumNutrients } from '../nutrition/totals';
import { MAX_ITEM_GRAMS } from '../schemas/limits';
import type { Nutrients } from '../schemas/meal.schemas';
import type { FamilyRecipe, LabelFood } from '../schemas/userFood.schemas';
import { convertFamilyRecipe } from './convertUserFood';

interface FieldError<Field> {
  field: Field;
  /** Worded for users. */
  message: string;
}

/** Pure fat has 9 kcal per gram. Labels round their figures, so both limits allow a tenth more. */
const MAX_KCAL_PER_GRAM = 10;
const MAX_MACRO_GRAMS_PER_GRAM = 1.1;

/** Finds figures that no food can have, which usually come from the wrong column of the label. */
export function findLabelError({
  basis,
  servingGrams,
  nutrients,
}: LabelFood): FieldError<keyof Nutrients> | undefined {
  const grams = basis === '100g' ? 100 : servingGrams;
  const maxGrams = grams * MAX_MACRO_GRAMS_PER_GRAM;
  const { kcal, proteinG, carbsG, fatG } = sumNutrients([nutrients]);
  if (kcal > grams * MAX_KCAL_PER_GRAM) {
    return {
      field: 'kcal',
      message: `${grams} g of food can’t hold ${kcal} kcal. Check the label’s column, and that this isn’t kJ.`,
    };
  }
  if (proteinG + carbsG + fatG > maxGrams) {
    return {
      field: 'kcal',
      message: `Protein, carbs and fat add up to more than ${grams} g. Check the label’s column.`,
    };
  }
  const field = (['fiberG', 'sugarG'] as const).find(name => (nutrients[name] ?? 0) > maxGrams);
  return field && { field, message: `That is more than ${grams} g.` };
}

export function findRecipeError(recipe: FamilyRecipe): FieldError<keyof FamilyRecipe> | undefined {
  const { ingredients, servingCount, cookedGrams } = recipe;
  if (ingredients.length === 0) {
    return { field: 'ingredientsText', message: 'Type at least one ingredient.' };
  }
  if (servingCount === null && cookedGrams === null) {
    return { field: 'servingCount', message: 'Enter the servings or the cooked weight.' };
  }
  const { yieldGrams } = convertFamilyRecipe(recipe);
  if (sumNutrients(ingredients).kcal > yieldGrams * MAX_KCAL_PER_GRAM) {
    return {
      field: 'cookedGrams',
      message: 'That is too light for these ingredients. Enter it in grams.',
    };
  }
  if (servingCount !== null && yieldGrams / servingCount > MAX_ITEM_GRAMS) {
    return { field: 'servingCount', message: `One serving would weigh over ${MAX_ITEM_GRAMS} g.` };
  }
  return undefined;
}
