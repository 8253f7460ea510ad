import { z } from 'zod';

/** A calendar day in the user's time zone, as `YYYY-MM-DD`. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

/** An instant in UTC, in the format of `Date.prototype.toISOString`, so that strings sort by time. */
export const timestampSchema = z.iso.datetime({ precision: 3 });

/** A wall-clock time, as `HH:mm`. */
export const clockTimeSchema = z.iso.time({ precision: -1 });

export const dietSchema = z.enum(['veg', 'nonveg', 'egg']);
export type Diet = z.infer<typeof dietSchema>;

export const mealTypeSchema = z.enum(['breakfast', 'lunch', 'snack', 'dinner']);
export type MealType = z.infer<typeof mealTypeSchema>;
