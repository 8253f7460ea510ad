import { z } from 'zod';
import { MAX_ITEM_GRAMS, MAX_MEAL_ITEM_COUNT, MAX_MEAL_TEXT_LENGTH } from './limits';
import { foodAmountSchema, foodIdSchema, nameSchema, nutrientsSchema } from './meal.schemas';

export const MAX_RECIPE_SERVING_COUNT = 100;
export const MAX_RECIPE_GRAMS = 50_000;

export const servingUnitSchema = z.enum(['serving', 'piece', 'slice', 'scoop', 'packet', 'tbsp']);

/** A food entered from a packet's label. */
const labelFoodSchema = z.object({
  kind: z.literal('label'),
  name: nameSchema,
  servingGrams: z.number().positive().max(MAX_ITEM_GRAMS),
  /** What the label calls one serving. Defaults to `serving`. */
  servingUnit: servingUnitSchema.optional(),
  basis: z.enum(['serving', '100g']),
  nutrients: nutrientsSchema,
});
export type LabelFood = z.infer<typeof labelFoodSchema>;

const ingredientSchema = foodAmountSchema.refine(ingredient => ingredient.grams !== null, {
  error: 'An ingredient must have grams',
});

/** A family recipe. Ingredient nutrients are copied from the food table when it is saved. */
const familyRecipeSchema = z.object({
  kind: z.literal('recipe'),
  name: nameSchema,
  /** The ingredients as the user typed them, for editing. */
  ingredientsText: z.string().max(MAX_MEAL_TEXT_LENGTH),
  ingredients: z.array(ingredientSchema).min(1).max(MAX_MEAL_ITEM_COUNT),
  servingCount: z.number().positive().max(MAX_RECIPE_SERVING_COUNT).nullable(),
  cookedGrams: z.number().positive().max(MAX_RECIPE_GRAMS).nullable(),
});
export type FamilyRecipe = z.infer<typeof familyRecipeSchema>;

export const userFoodSchema = z.discriminatedUnion('kind', [labelFoodSchema, familyRecipeSchema]);
export type UserFood = z.infer<typeof userFoodSchema> & { id: string };

export const favouriteSchema = z.object({ foodId: foodIdSchema });
