import { MAX_NAME_LENGTH } from '@katori/core/schemas/limits';
import type { Nutrients } from '@katori/core/schemas/meal.schemas';
import type { UserFood } from '@katori/core/schemas/userFood.schemas';
import { z } from 'zod';
import { createNumberFieldSchema, createOptionalNumberFieldSchema } from './numberField.helper';

const MAX_KCAL = 10_000;
const MAX_NUTRIENT_GRAMS = 1000;
const MAX_SODIUM_MG = 40_000;

function createGramsFieldSchema(label: string) {
  return createOptionalNumberFieldSchema({
    label,
    range: { min: 0, max: MAX_NUTRIENT_GRAMS },
    unit: 'g',
  });
}

/** A blank field gives an unknown nutrient. */
export const nutrientFieldsSchema = z.object({
  kcal: createNumberFieldSchema({
    label: 'Calories',
    range: { min: 0, max: MAX_KCAL },
    unit: 'kcal',
  }),
  proteinG: createGramsFieldSchema('Protein'),
  carbsG: createGramsFieldSchema('Carbs'),
  fatG: createGramsFieldSchema('Fat'),
  fiberG: createGramsFieldSchema('Fiber'),
  sugarG: createGramsFieldSchema('Sugar'),
  sodiumMg: createOptionalNumberFieldSchema({
    label: 'Sodium',
    range: { min: 0, max: MAX_SODIUM_MG },
    unit: 'mg',
  }),
});

export function getNutrientFieldValues(nutrients?: Nutrients): Record<keyof Nutrients, string> {
  const getText = (nutrient: keyof Nutrients) => String(nutrients?.[nutrient] ?? '');
  return {
    kcal: getText('kcal'),
    proteinG: getText('proteinG'),
    carbsG: getText('carbsG'),
    fatG: getText('fatG'),
    fiberG: getText('fiberG'),
    sugarG: getText('sugarG'),
    sodiumMg: getText('sodiumMg'),
  };
}

/** Applies the ranges of the nutrient fields to figures that were typed as free text. */
export function findNutrientError(nutrients: Nutrients): string | undefined {
  return nutrientFieldsSchema.safeParse(getNutrientFieldValues(nutrients)).error?.issues[0]
    ?.message;
}

/** The parser finds a user food by name, so no two may share one. */
export function createFoodNameSchema(otherFoods: UserFood[]): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, 'Enter a name.')
    .max(MAX_NAME_LENGTH, `A name has up to ${MAX_NAME_LENGTH} characters.`)
    .refine(
      name => !otherFoods.some(food => food.name.toLowerCase() === name.toLowerCase()),
      'You already have a food with this name.',
    );
}
