import { parseMeal } from '@katori/core/parser/parseMeal';
import { expect } from 'vitest';

export function parseOnlyItem(text, options?) {
  const { items } = parseMeal(text, options);
  expect(items).toHaveLength(1);
  return items[0];
}

export function parseFoodIds(text, options?) {
  return parseMeal(text, options).items.map(({ foodId }) => foodId);
}

export function describeItems(text, options?) {
  return parseMeal(text, options).items.map(({ foodId, qty, unit, grams }) =>
    unit === 'portion' ? `${grams} g ${foodId}` : `${qty} ${unit} ${foodId}`,
  );
}
