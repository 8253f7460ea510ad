import { sumNutrient } from '@katori/core/meals/combineNutrients';
import { isWeighed } from '@katori/core/meals/editAmount';
import { sumNutrients } from '@katori/core/nutrition/totals';
import type { FoodAmount, Nutrients } from '@katori/core/schemas/meal.schemas';
import { MACROS } from '../constants/nutrients';
import { formatKcal, formatNumber } from './number.helper';

export const NO_BREAK_SPACE = '\u00A0';

const IRREGULAR_PLURALS = new Map([
  ['glass', 'glasses'],
  ['tbsp', 'tbsp'],
  ['tsp', 'tsp'],
]);

/** "Roti, Dal tadka, Aloo gobi" */
export function formatMealTitle(items: readonly FoodAmount[]): string {
  return [...new Set(items.map(item => item.name))].join(', ');
}

export function formatTotalKcal(items: readonly Nutrients[]): string {
  return formatKcal(sumNutrients(items).kcal);
}

/** "3.5 g" or "40 g": small values keep a decimal, so that a doubled amount visibly doubles. */
export function formatGrams(grams: number): string {
  return `${formatNumber(grams, grams < 10 ? 1 : 0)} g`;
}

export function formatUnit({ qty, unit }: FoodAmount): string {
  return qty <= 1 ? unit : (IRREGULAR_PLURALS.get(unit) ?? `${unit}s`);
}

/** "2 pieces · 80 g", "200 g" or "1 serving" */
export function formatAmount(amount: FoodAmount): string {
  const measure = `${formatNumber(amount.qty, 2)} ${formatUnit(amount)}`;
  if (amount.grams === null) {
    return measure;
  }
  const weight = formatGrams(amount.grams);
  return isWeighed(amount) ? weight : `${measure} · ${weight}`;
}

/** "Protein 7 g · Carbs 40 g · Fat 6 g · Fiber 6 g", without the macros that are unknown. */
export function formatMacros(nutrients: Nutrients): string {
  const macros = MACROS.flatMap(({ key, label }) => {
    const grams = nutrients[key];
    return grams === null ? [] : [`${label} ${formatGrams(grams)}`];
  });
  return macros.join(' · ') || 'Calories only';
}

/** "21 g"; "21+ g" when some item lacks the nutrient; "Unknown" when every item does. */
export function formatNutrientTotal(
  items: readonly Nutrients[],
  nutrient: Exclude<keyof Nutrients, 'kcal'>,
): string {
  const { value, isComplete } = sumNutrient(items, nutrient);
  if (value === null) {
    return 'Unknown';
  }
  return `${formatNumber(value)}${isComplete ? '' : '+'} ${nutrient === 'sodiumMg' ? 'mg' : 'g'}`;
}

/** “zorbu”, “blarg” */
export function formatQuotedList(phrases: readonly string[]): string {
  return phrases.map(phrase => `“${phrase}”`).join(', ');
}
