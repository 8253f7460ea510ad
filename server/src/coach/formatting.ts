import { convertFromKg, convertFromMl } from '@katori/core/body/units';
import { roundNumber } from '@katori/core/numbers/roundNumber';
import type { FoodAmount, Nutrients } from '@katori/core/schemas/meal.schemas';
import type { DisplayUnits } from '@katori/core/schemas/profile.schemas';
import type { FoodNutrient, Nutrient } from './language/question.types';

export const NUTRIENT_NAMES: Record<Nutrient, string> = {
  kcal: 'calories',
  proteinG: 'protein',
  carbsG: 'carbs',
  fatG: 'fat',
  fiberG: 'fiber',
  sugarG: 'sugar',
  sodiumMg: 'sodium',
  waterMl: 'water',
};

const UNIT_PLURALS: Record<string, string> = { glass: 'glasses', tbsp: 'tbsp', tsp: 'tsp' };

const listFormat = new Intl.ListFormat('en-IN');

type OptionalText = string | false | undefined;

export function formatNumber(value: number, maxDecimalCount = 0): string {
  return String(roundNumber(value, maxDecimalCount));
}

export function formatList(items: readonly string[]): string {
  return listFormat.format(items);
}

export function formatBullets(lines: readonly string[]): string {
  return lines.map(line => `• ${line}`).join('\n');
}

export function joinSentences(...sentences: OptionalText[]): string {
  return sentences.filter(Boolean).join(' ');
}

export function joinParagraphs(...paragraphs: OptionalText[]): string {
  return paragraphs.filter(Boolean).join('\n\n');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Formats a quantity with its unit in the singular or plural, such as "1.5 katoris". */
export function formatQuantity(quantity: number, unit: string): string {
  const unitText = quantity > 1 || quantity === 0 ? (UNIT_PLURALS[unit] ?? `${unit}s`) : unit;
  return `${formatNumber(quantity, 2)} ${unitText}`;
}

/** Rounds as `formatNutrient` displays: one decimal for amounts under 10 g, otherwise none. */
export function roundNutrient(nutrient: Nutrient, value: number): number {
  return roundNumber(value, nutrient.endsWith('G') && value < 10 ? 1 : 0);
}

export function formatNutrient(nutrient: Nutrient, value: number, units?: DisplayUnits): string {
  if (nutrient === 'waterMl' && units?.volume === 'floz') {
    return `${formatNumber(convertFromMl(value, 'floz'))} fl oz`;
  }
  const unitNames: Partial<Record<Nutrient, string>> = {
    kcal: 'kcal',
    sodiumMg: 'mg',
    waterMl: 'ml',
  };
  return `${roundNutrient(nutrient, value)} ${unitNames[nutrient] ?? 'g'}`;
}

/** Formats "320 kcal" or "12 g protein". */
export function formatNamedNutrient(
  nutrient: Nutrient,
  value: number,
  units?: DisplayUnits,
): string {
  const amount = formatNutrient(nutrient, value, units);
  return nutrient === 'kcal' ? amount : `${amount} ${NUTRIENT_NAMES[nutrient]}`;
}

/** Lists the known values among `nutrients`, without repetition. */
export function formatNutrients(values: Nutrients, nutrients: readonly FoodNutrient[]): string {
  return formatList(
    [...new Set(nutrients)].flatMap(nutrient => {
      const value = values[nutrient];
      return value === null ? [] : formatNamedNutrient(nutrient, value);
    }),
  );
}

export function formatWeight(kg: number, units?: DisplayUnits): string {
  const unit = units?.weight ?? 'kg';
  return `${formatNumber(convertFromKg(kg, unit), 1)} ${unit}`;
}

/** Lowers the initial for use inside a sentence, except in a brand name such as "KitKat". */
export function formatFoodName(name: string): string {
  return /[A-Z]/.test(name.slice(1)) ? name : name.toLowerCase();
}

function isPluralName(foodName: string): boolean {
  return /[^su]s$/.test(foodName);
}

/** Formats "2 roti", "1 katori dal" or "100 g paneer". */
export function formatAmount({ qty, unit, grams, name }: FoodAmount): string {
  const foodName = formatFoodName(name);
  if (unit === 'portion' && grams !== null) {
    return `${formatNumber(grams)} g ${foodName}`;
  }
  if (unit === 'piece') {
    return `${formatNumber(qty, 2)} ${qty === 1 && isPluralName(foodName) ? foodName.slice(0, -1) : foodName}`;
  }
  return `${formatQuantity(qty, unit)} ${foodName}`;
}

/** Formats "2 roti (80 g)". */
export function formatAmountWithWeight(amount: FoodAmount): string {
  return amount.unit === 'portion' || amount.grams === null
    ? formatAmount(amount)
    : `${formatAmount(amount)} (${formatNumber(amount.grams)} g)`;
}

/** Formats "Poha is" or "Dates are". */
export function formatSubject(foodName: string): string {
  return `${foodName} ${isPluralName(foodName) ? 'are' : 'is'}`;
}
