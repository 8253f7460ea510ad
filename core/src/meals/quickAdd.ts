import { normalizeDigits } from '../numbers/digits';
import { parseNumber } from '../numbers/parseNumber';
import { MAX_ITEM_QUANTITY } from '../schemas/limits';
import type { FoodAmount, Nutrients } from '../schemas/meal.schemas';

export const QUICK_ADD_NAME = 'Quick add';
const MAX_QUICK_ADD_TEXT_LENGTH = 120;

const NUTRIENT_WORDS: [RegExp, keyof Nutrients][] = [
  [/^(k?cals?|(kilo)?calories?)$/, 'kcal'],
  [/^(p|proteins?)$/, 'proteinG'],
  [/^(c|carbs?|carbohydrates?)$/, 'carbsG'],
  [/^(f|fats?)$/, 'fatG'],
  [/^fib(er|re)$/, 'fiberG'],
];
const GRAM_WORD = /^(g|gms?|grams?)$/;
const FILLER_WORD = /^(and|with|of)$/;

/** Creates an item that has figures but no food or weight. Nutrients that are left out are unknown. */
export function createQuickAdd(
  nutrients: Pick<Nutrients, 'kcal'> & Partial<Nutrients>,
  name = '',
): FoodAmount {
  return {
    foodId: null,
    name: name.trim() || QUICK_ADD_NAME,
    qty: 1,
    unit: 'serving',
    grams: null,
    proteinG: null,
    carbsG: null,
    fatG: null,
    fiberG: null,
    sugarG: null,
    sodiumMg: null,
    ...nutrients,
  };
}

/**
 * Reads text that holds only figures, such as "350" or "450 kcal, 30 g protein". Returns `undefined`
 * for anything else, and for a bare number that could be the quantity of a food yet to be typed.
 */
export function parseQuickAdd(text: string): FoodAmount | undefined {
  if (text.length > MAX_QUICK_ADD_TEXT_LENGTH) {
    return undefined;
  }
  const bareNumber = parseNumber(text);
  if (bareNumber !== undefined) {
    return bareNumber > MAX_ITEM_QUANTITY ? createQuickAdd({ kcal: bareNumber }) : undefined;
  }
  const normalizedText = normalizeDigits(text).toLowerCase();
  const tokens = (normalizedText.match(/\d+(?:[.,]\d+)*|[^\d\s.,:;]+/g) ?? []).filter(
    token => !GRAM_WORD.test(token) && !FILLER_WORD.test(token),
  );
  const figures: Partial<Record<keyof Nutrients, number>> = {};
  for (let index = 0; index < tokens.length; index += 2) {
    const pair = tokens.slice(index, index + 2);
    const value = pair.map(parseNumber).find(number => number !== undefined);
    const nutrient = NUTRIENT_WORDS.find(([word]) => pair.some(token => word.test(token)))?.[1];
    if (value === undefined || nutrient === undefined || nutrient in figures) {
      return undefined;
    }
    figures[nutrient] = value;
  }
  return figures.kcal ? createQuickAdd({ ...figures, kcal: figures.kcal }) : undefined;
}
