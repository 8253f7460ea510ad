import { z } from 'zod';

export interface NumberRange {
  min: number;
  max: number;
}

/** Inclusive input ranges, shared by the app's forms and the server's schemas. */
export const RANGES = {
  heightCm: { min: 100, max: 250 },
  weightKg: { min: 25, max: 300 },
  age: { min: 13, max: 100 },
  waterEntryMl: { min: 50, max: 2000 },
  waterGoalMl: { min: 500, max: 10_000 },
  reminderIntervalMinutes: { min: 30, max: 240 },
  dayStartHour: { min: 0, max: 23 },
  calorieGoal: { min: 1200, max: 10_000 },
  proteinG: { min: 0, max: 500 },
  carbsG: { min: 0, max: 1500 },
  fatG: { min: 0, max: 500 },
  fiberG: { min: 0, max: 150 },
  katoriMl: { min: 50, max: 500 },
  glassMl: { min: 100, max: 700 },
  rotiGrams: { min: 15, max: 120 },
} as const satisfies Record<string, NumberRange>;

export const MAX_ITEM_QUANTITY = 20;
export const MAX_ITEM_GRAMS = 3000;
export const MAX_MEAL_ITEM_COUNT = 50;
export const MAX_NAME_LENGTH = 120;
export const MAX_MEAL_TEXT_LENGTH = 2000;
export const MAX_RECORDING_SECONDS = 60;

export function createRangeSchema(range: NumberRange): z.ZodNumber {
  return z.number().min(range.min).max(range.max);
}
