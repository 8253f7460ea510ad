import { z } from 'zod';
import { localDateSchema, mealTypeSchema, timestampSchema } from './common.schemas';
import { MAX_ITEM_GRAMS, MAX_ITEM_QUANTITY, MAX_MEAL_ITEM_COUNT, MAX_NAME_LENGTH } from './limits';

/** Items with a lower confidence are flagged for the user to check. */
export const CONFIDENCE_THRESHOLD = 0.5;

export const nameSchema = z.string().trim().min(1).max(MAX_NAME_LENGTH);
export const foodIdSchema = z.string().min(1).max(80);

const nutrientGramsSchema = z.number().min(0).max(MAX_ITEM_GRAMS).nullable();

/** `null` means unknown, which differs from zero. `carbsG` includes fiber. Values are unrounded. */
export const nutrientsSchema = z.object({
  kcal: z.number().min(0).max(30_000),
  proteinG: nutrientGramsSchema,
  carbsG: nutrientGramsSchema,
  fatG: nutrientGramsSchema,
  fiberG: nutrientGramsSchema,
  sugarG: nutrientGramsSchema,
  sodiumMg: z.number().min(0).max(1_200_000).nullable(),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

/** A rectangle in a photo, as fractions of its size from the top-left corner. */
export const regionSchema = z.object({
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
  width: z.number().min(0).max(1),
  height: z.number().min(0).max(1),
});
export type Region = z.infer<typeof regionSchema>;

const oilLevelSchema = z.enum(['light', 'usual', 'restaurant']);
export type OilLevel = z.infer<typeof oilLevelSchema>;

/** An amount of one food. `grams` and the nutrients cover the whole `qty`. */
export const foodAmountSchema = nutrientsSchema.extend({
  /** A food table id or a user food id; `null` for a quick-add. */
  foodId: foodIdSchema.nullable(),
  name: nameSchema,
  qty: z.number().positive().max(MAX_ITEM_QUANTITY),
  unit: z.string().min(1).max(24),
  /** `null` when the weight is unknown, as for a quick-add. */
  grams: z.number().positive().max(MAX_ITEM_GRAMS).nullable(),
  oilLevel: oilLevelSchema.optional(),
});
export type FoodAmount = z.infer<typeof foodAmountSchema>;

export const mealItemSchema = foodAmountSchema.extend({
  id: z.uuid(),
  confidence: z.number().min(0).max(1),
  edited: z.boolean(),
  region: regionSchema.optional(),
});
export type MealItem = z.infer<typeof mealItemSchema>;

/** A saved meal. Meals that are analysing, failed or in review stay on the phone as drafts. */
export const mealSchema = z.object({
  type: mealTypeSchema,
  date: localDateSchema,
  eatenAt: timestampSchema,
  source: z.enum(['photo', 'voice', 'text']),
  photoKey: z.uuid().nullable(),
  items: z.array(mealItemSchema).min(1).max(MAX_MEAL_ITEM_COUNT),
});
export type MealData = z.infer<typeof mealSchema>;
export type Meal = MealData & { id: string };
