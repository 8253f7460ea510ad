import { z } from 'zod';
import { MAX_ITEM_GRAMS, MAX_MEAL_ITEM_COUNT } from './limits';
import { foodAmountSchema, foodIdSchema, nameSchema, nutrientsSchema } from './meal.schemas';

/** A food entered from a packet's label. */
export const labelFoodSchema = z.object({
  kind: z.literal('label'),
  name: nameSchema,
  servingGrams: z.number().positive().max(MAX_ITEM_GRAMS),
  basis: z.enum(['serving', '100g']),
  nutrients: nutrientsSchema,
});
export type LabelFood = z.infer<typeof labelFoodSchema>;

/** A family recipe. Ingredient nutrients are copied from the food table when it is saved. */
export const familyRecipeSchema = z.object({
  kind: z.literal('recipe'),
  name: nameSchema,
  ingredients: z.array(foodAmountSchema).min(1).max(MAX_MEAL_ITEM_COUNT),
  servingCount: z.number().positive().max(100).nullable(),
  cookedGrams: z.number().positive().max(50_000).nullable(),
});
export type FamilyRecipe = z.infer<typeof familyRecipeSchema>;

export const userFoodSchema = z.discriminatedUnion('kind', [labelFoodSchema, familyRecipeSchema]);
export type UserFood = z.infer<typeof userFoodSchema> & { id: string };

export const favouriteSchema = z.object({ foodId: foodIdSchema });
