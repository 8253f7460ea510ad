import { z } from 'zod';
import { localDateSchema, timestampSchema } from './common.schemas';
import { createRangeSchema, RANGES } from './limits';

export const waterLogSchema = z.object({
  ml: createRangeSchema(RANGES.waterEntryMl).int(),
  date: localDateSchema,
  loggedAt: timestampSchema,
});
export type WaterLog = z.infer<typeof waterLogSchema> & { id: string };

export const weightLogSchema = z.object({
  kg: createRangeSchema(RANGES.weightKg),
  date: localDateSchema,
});
export type WeightLog = z.infer<typeof weightLogSchema>;

/** Records that the streak milestone of `dayCount` days was celebrated. */
export const milestoneSchema = z.object({ dayCount: z.int().min(1).max(100_000) });

const totalSchema = z.number().min(0).max(1_000_000);

const nutrientTotalsSchema = z.object({
  kcal: totalSchema,
  proteinG: totalSchema,
  carbsG: totalSchema,
  fatG: totalSchema,
  fiberG: totalSchema,
});
export type NutrientTotals = z.infer<typeof nutrientTotalsSchema>;

export const daySummarySchema = nutrientTotalsSchema.extend({
  date: localDateSchema,
  waterMl: totalSchema,
  goalMet: z.boolean(),
});
export type DaySummary = z.infer<typeof daySummarySchema>;
