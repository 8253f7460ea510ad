import { z } from 'zod';
import { mealTypeSchema } from './common.schemas';
import { MAX_MEAL_TEXT_LENGTH } from './limits';
import { foodAmountSchema, mealItemSchema } from './meal.schemas';

/** An item found in a photo, recording or text, with up to four other likely foods. */
export const detectedItemSchema = mealItemSchema.extend({
  alternatives: z.array(foodAmountSchema).max(4),
});
export type DetectedItem = z.infer<typeof detectedItemSchema>;

/** The text fields of the `/meals/analyse` form, beside the `photo` file. */
export const analyseFieldsSchema = z.object({
  mealId: z.uuid().toLowerCase().optional(),
  mealType: mealTypeSchema.optional(),
  /** Overrides what was recognised, as in "3 roti, no ghee". */
  note: z.string().max(MAX_MEAL_TEXT_LENGTH).optional(),
});

export const analyseResponseSchema = z.object({
  mealId: z.uuid(),
  /** `null` when no food was found, because the photo is then not stored. */
  photoKey: z.uuid().nullable(),
  items: z.array(detectedItemSchema),
  /** Foods that are usually served with `items` but were not detected. */
  sides: z.array(foodAmountSchema),
  /** The phrases of the note that matched no food. */
  unmatched: z.array(z.string()),
});
export type AnalyseResponse = z.infer<typeof analyseResponseSchema>;

/** `x` and `y` are fractions of the photo's size from the top-left corner. */
export const analysePointRequestSchema = z.object({
  photoKey: z.uuid(),
  x: z.number().min(0).max(1),
  y: z.number().min(0).max(1),
});
export type AnalysePointRequest = z.infer<typeof analysePointRequestSchema>;

export const analysePointResponseSchema = z.object({ item: detectedItemSchema.nullable() });
export type AnalysePointResponse = z.infer<typeof analysePointResponseSchema>;

export const parseTextRequestSchema = z.object({ text: z.string().max(MAX_MEAL_TEXT_LENGTH) });

export const parseTextResponseSchema = z.object({
  items: z.array(detectedItemSchema),
  unmatched: z.array(z.string()),
});
export type ParseTextResponse = z.infer<typeof parseTextResponseSchema>;

export const parseVoiceResponseSchema = parseTextResponseSchema.extend({ transcript: z.string() });
export type ParseVoiceResponse = z.infer<typeof parseVoiceResponseSchema>;
