import { z } from 'zod';
import { clockTimeSchema, dietSchema, localDateSchema, mealTypeSchema } from './common.schemas';
import { daySummarySchema, weightLogSchema } from './diary.schemas';
import { createRangeSchema, MAX_MEAL_ITEM_COUNT, RANGES } from './limits';
import { foodAmountSchema } from './meal.schemas';
import {
  displayUnitsSchema,
  goalSchema,
  portionSizesSchema,
  sexSchema,
  targetsSchema,
} from './profile.schemas';

export const DAILY_QUESTION_LIMIT = 30;
export const MAX_QUESTION_LENGTH = 1000;
export const MAX_PREVIOUS_QUESTION_COUNT = 4;
export const MAX_COACH_MEAL_COUNT = 80;
export const MAX_COACH_WEIGHT_COUNT = 120;

/** The error code of the 429 that `POST /coach` returns once the daily limit is used. */
export const COACH_LIMIT_ERROR_CODE = 'coach_limit_reached';

const questionSchema = z.string().trim().min(1).max(MAX_QUESTION_LENGTH);

const coachMealSchema = z.object({
  date: localDateSchema,
  type: mealTypeSchema,
  items: z.array(foodAmountSchema).max(MAX_MEAL_ITEM_COUNT),
});
export type CoachMeal = z.infer<typeof coachMealSchema>;

export const coachRequestSchema = z.object({
  question: questionSchema,
  goal: targetsSchema.extend({ goal: goalSchema, diet: dietSchema }),
  /** Its `date` is the user's local date. */
  today: daySummarySchema,
  /** The logged days among the seven before today, oldest first. */
  last7Days: z.array(daySummarySchema).max(7),
  /** The user's wall-clock time. With `dayStartHour` it sets when the daily limit resets. */
  localTime: clockTimeSchema.optional(),
  dayStartHour: createRangeSchema(RANGES.dayStartHour).int().optional(),
  /** The meals of today and of the seven days before it. */
  meals: z.array(coachMealSchema).max(MAX_COACH_MEAL_COUNT).optional(),
  body: z
    .object({
      sex: sexSchema,
      age: z.int().min(0).max(150),
      heightCm: createRangeSchema(RANGES.heightCm),
      weights: z.array(weightLogSchema).max(MAX_COACH_WEIGHT_COUNT),
    })
    .optional(),
  streak: z.object({ current: z.int().min(0), best: z.int().min(0) }).optional(),
  units: displayUnitsSchema.optional(),
  portionSizes: portionSizesSchema.optional(),
  /** The questions asked just before this one, oldest first, for follow-ups. */
  previousQuestions: z.array(questionSchema).max(MAX_PREVIOUS_QUESTION_COUNT).optional(),
});
export type CoachRequest = z.infer<typeof coachRequestSchema>;

/** A meal named in a reply, ready to open in Review. */
const coachSuggestionSchema = z.object({
  title: z.string().min(1).max(400),
  mealType: mealTypeSchema,
  items: z.array(foodAmountSchema).min(1).max(10),
});
export type CoachSuggestion = z.infer<typeof coachSuggestionSchema>;

/** The response of `GET /coach/quota`. */
export const coachQuotaSchema = z.object({ remaining: z.int().min(0).max(DAILY_QUESTION_LIMIT) });
export type CoachQuota = z.infer<typeof coachQuotaSchema>;

export const coachResponseSchema = coachQuotaSchema.extend({
  /** Plain text that is complete without `suggestions` and ends with "not medical advice". */
  text: z.string(),
  suggestions: z.array(coachSuggestionSchema).max(6),
  /** Questions that the coach can answer and that are close to the one asked. */
  relatedQuestions: z.array(questionSchema).max(4),
});
export type CoachResponse = z.infer<typeof coachResponseSchema>;
