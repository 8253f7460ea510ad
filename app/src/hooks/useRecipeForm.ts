import { zodResolver } from '@hookform/resolvers/zod';
import { parseMeal } from '@katori/core/parser/parseMeal';
import type { ParsedMeal, ParseOptions } from '@katori/core/parser/parser.types';
import {
  type FamilyRecipe,
  MAX_RECIPE_GRAMS,
  MAX_RECIPE_SERVING_COUNT,
  type UserFood,
} from '@katori/core/schemas/userFood.schemas';
import { findRecipeError } from '@katori/core/userFoods/validateUserFood';
import { useDeferredValue, useMemo } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { createFoodNameSchema } from '../helpers/foodForm.helper';
import { formatQuotedList } from '../helpers/meal.helper';
import { createOptionalNumberFieldSchema } from '../helpers/numberField.helper';
import { useParseOptions } from './useParseOptions';

type RecipeFieldName = 'name' | 'ingredientsText' | 'servingCount' | 'cookedGrams';

interface RecipeForm {
  form: UseFormReturn<Record<RecipeFieldName, string>, unknown, FamilyRecipe>;
  parsedIngredients: ParsedMeal;
}

function parseIngredients(text: string, options: ParseOptions): ParsedMeal {
  return parseMeal(text, { ...options, mode: 'ingredients' });
}

function createFormSchema(otherFoods: UserFood[], options: ParseOptions) {
  return z
    .object({
      name: createFoodNameSchema(otherFoods),
      ingredientsText: z.string(),
      servingCount: createOptionalNumberFieldSchema({
        label: 'Servings',
        range: { min: 1, max: MAX_RECIPE_SERVING_COUNT },
      }),
      cookedGrams: createOptionalNumberFieldSchema({
        label: 'Cooked weight',
        range: { min: 1, max: MAX_RECIPE_GRAMS },
        unit: 'g',
      }),
    })
    .transform((fields, context) => {
      const { items, unmatched } = parseIngredients(fields.ingredientsText, options);
      const recipe: FamilyRecipe = { ...fields, kind: 'recipe', ingredients: items };
      const error =
        unmatched.length > 0
          ? {
              field: 'ingredientsText',
              message: `Correct or remove ${formatQuotedList(unmatched)}, which we don’t recognise.`,
            }
          : findRecipeError(recipe);
      if (error) {
        context.addIssue({ code: 'custom', path: [error.field], message: error.message });
      }
      return recipe;
    });
}

export function useRecipeForm(
  savedRecipe: FamilyRecipe | undefined,
  otherFoods: UserFood[],
): RecipeForm {
  // Recipes are left out, or the "200 g rajma" in a recipe named Rajma would refer to itself.
  const options = useParseOptions('label');
  const form = useForm({
    resolver: zodResolver(createFormSchema(otherFoods, options)),
    defaultValues: {
      name: savedRecipe?.name ?? '',
      ingredientsText: savedRecipe?.ingredientsText ?? '',
      servingCount: String(savedRecipe?.servingCount ?? ''),
      cookedGrams: String(savedRecipe?.cookedGrams ?? ''),
    },
  });
  const text = useDeferredValue(useWatch({ control: form.control, name: 'ingredientsText' }));
  const parsedIngredients = useMemo(() => parseIngredients(text, options), [text, options]);
  return { form, parsedIngredients };
}
