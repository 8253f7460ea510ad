import { z } from 'zod';
import { clockTimeSchema, dietSchema, localDateSchema, timestampSchema } from './common.schemas';
import { createRangeSchema, RANGES } from './limits';

export const sexSchema = z.enum(['male', 'female']);
export type Sex = z.infer<typeof sexSchema>;

const activitySchema = z.enum(['sedentary', 'light', 'moderate', 'active', 'very_active']);
export type Activity = z.infer<typeof activitySchema>;

export const goalSchema = z.enum(['lose', 'maintain', 'gain', 'muscle']);
export type Goal = z.infer<typeof goalSchema>;

export const displayUnitsSchema = z.object({
  weight: z.enum(['kg', 'lb']),
  height: z.enum(['cm', 'ft']),
  volume: z.enum(['ml', 'floz']),
});
export type DisplayUnits = z.infer<typeof displayUnitsSchema>;

/** The user's own household measures. A missing value selects the food table's default. */
export const portionSizesSchema = z.object({
  katoriMl: createRangeSchema(RANGES.katoriMl).optional(),
  glassMl: createRangeSchema(RANGES.glassMl).optional(),
  rotiGrams: createRangeSchema(RANGES.rotiGrams).optional(),
});
export type PortionSizes = z.infer<typeof portionSizesSchema>;

export const profileSchema = z.object({
  sex: sexSchema,
  // Forms check the age range; a stored year must stay valid as the user ages.
  birthYear: z.int().min(1900).max(2200),
  heightCm: createRangeSchema(RANGES.heightCm),
  activity: activitySchema,
  goal: goalSchema,
  diet: dietSchema,
  remindersOn: z.boolean(),
  remindStart: clockTimeSchema,
  remindEnd: clockTimeSchema,
  remindEveryMin: createRangeSchema(RANGES.reminderIntervalMinutes).int(),
  dayStartHour: createRangeSchema(RANGES.dayStartHour).int(),
  units: displayUnitsSchema,
  portionSizes: portionSizesSchema,
  createdAt: timestampSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const targetsSchema = z.object({
  calorieGoal: createRangeSchema(RANGES.calorieGoal).int(),
  proteinG: createRangeSchema(RANGES.proteinG).int(),
  carbsG: createRangeSchema(RANGES.carbsG).int(),
  fatG: createRangeSchema(RANGES.fatG).int(),
  fiberG: createRangeSchema(RANGES.fiberG).int(),
  waterGoalMl: createRangeSchema(RANGES.waterGoalMl).int(),
});
export type Targets = z.infer<typeof targetsSchema>;

/** Targets that apply from `date` until the date of the next entry. */
export const datedTargetsSchema = targetsSchema.extend({
  date: localDateSchema,
  /** True when the user replaced the computed values. */
  edited: z.boolean(),
});
export type DatedTargets = z.infer<typeof datedTargetsSchema>;
