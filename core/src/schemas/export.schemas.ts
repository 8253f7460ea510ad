import { z } from 'zod';
import { accountSchema } from './account.schemas';
import { coachMessageSchema } from './coachMessage.schemas';
import { timestampSchema } from './common.schemas';
import { milestoneSchema, waterLogSchema, weightLogSchema } from './diary.schemas';
import { mealSchema } from './meal.schemas';
import { datedTargetsSchema, profileSchema, targetsSchema } from './profile.schemas';
import { favouriteSchema, userFoodSchema } from './userFood.schemas';

export const EXPORT_FORMAT = 'katori-export';
export const EXPORT_VERSION = 1;

const rowFields = { id: z.string(), updatedAt: timestampSchema };

/** Sums over a meal's items: `kcal` and grams of each nutrient. An import ignores them. */
const mealTotalsSchema = z.object({
  kcal: z.number(),
  protein: z.number(),
  carbs: z.number(),
  fat: z.number(),
  fiber: z.number(),
});

/**
 * The body of `GET /export`. Each sync collection appears under its own name, and each entry is a
 * row's `id` and `updatedAt` followed by the fields of its `data`. Deleted rows are omitted.
 */
export const diaryExportSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.literal(EXPORT_VERSION),
  exportedAt: timestampSchema,
  account: accountSchema,
  /** Repeats the latest entry of `targets`, if there is one. */
  profile: profileSchema.extend(rowFields).extend(targetsSchema.partial().shape).nullable(),
  targets: z.array(datedTargetsSchema.extend(rowFields)),
  meals: z.array(mealSchema.extend({ ...rowFields, totals: mealTotalsSchema })),
  waterLogs: z.array(waterLogSchema.extend(rowFields)),
  weightLogs: z.array(weightLogSchema.extend(rowFields)),
  milestones: z.array(milestoneSchema.extend(rowFields)),
  coachMessages: z.array(coachMessageSchema.extend(rowFields)),
  userFoods: z.array(userFoodSchema.and(z.object(rowFields))),
  favourites: z.array(favouriteSchema.extend(rowFields)),
});
export type DiaryExport = z.infer<typeof diaryExportSchema>;
