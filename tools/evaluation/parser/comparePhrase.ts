import type { ParsedItem, ParsedMeal } from '@katori/core/parser/parser.types';
import { CONFIDENCE_THRESHOLD } from '@katori/core/schemas/meal.schemas';
import { z } from 'zod';

/** Allows for density, so that `grams: 200` accepts 200 ml of milk. */
const GRAM_TOLERANCE = 0.1;

const expectedItemSchema = z.strictObject({
  /** A regular expression that the whole food id must match. */
  food: z.string(),
  qty: z.number().optional(),
  unit: z.string().optional(),
  grams: z.number().optional(),
  isDoubtful: z.boolean().optional(),
});

export const phraseSchema = z.strictObject({
  text: z.string(),
  mode: z.enum(['meal', 'ingredients']).optional(),
  items: z.array(expectedItemSchema),
  /** Each string must occur in one of the unmatched phrases. */
  unmatched: z.array(z.string()).default([]),
});

function isExpectedItem(item: ParsedItem, expected: z.infer<typeof expectedItemSchema>): boolean {
  const { qty = item.qty, unit = item.unit, grams = item.grams ?? 0, isDoubtful } = expected;
  return (
    new RegExp(`^(${expected.food})$`).test(item.foodId) &&
    Math.abs(item.qty - qty) < 0.01 &&
    new RegExp(`^(${unit})$`).test(item.unit) &&
    Math.abs((item.grams ?? 0) - grams) <= grams * GRAM_TOLERANCE &&
    (isDoubtful === undefined || isDoubtful === item.confidence < CONFIDENCE_THRESHOLD)
  );
}

/** True when `meal` has every expected food with its amount, in any order, and no other item. */
export function isPhraseCorrect(meal: ParsedMeal, phrase: z.infer<typeof phraseSchema>): boolean {
  const remainingItems = new Set(meal.items);
  const hasEveryItem = phrase.items.every(expected => {
    const item = [...remainingItems].find(candidate => isExpectedItem(candidate, expected));
    return item !== undefined && remainingItems.delete(item);
  });
  const hasEveryUnmatched = phrase.unmatched.every(text => meal.unmatched.join(' ').includes(text));
  return hasEveryItem && hasEveryUnmatched && remainingItems.size === 0;
}
