import { randomUUID } from 'node:crypto';
import { swapFood } from '@katori/core/meals/swapFood';
import { describe, expect, it } from 'vitest';
import { buildAmount, ROTI } from './builders';

describe('swapFood', () => {
  const naan = buildAmount('naan', { grams: 90, kcal: 260 });
  const rice = buildAmount('rice', { unit: 'katori', grams: 150, kcal: 195 });
  const item = {
    ...ROTI,
    qty: 3,
    grams: 120,
    kcal: 360,
    id: randomUUID(),
    confidence: 0.3,
    edited: false,
    region: { x: 0, y: 0, width: 0.5, height: 0.5 },
    alternatives: [naan, rice],
  };

  it('keeps the quantity when the unit is the same', () => {
    expect(swapFood(item, naan)).toMatchObject({ foodId: 'naan', qty: 3, grams: 270, kcal: 780 });
  });

  it("uses the new food's own serving when the unit differs", () => {
    expect(swapFood(item, rice)).toMatchObject(rice);
  });

  it('keeps the weight of a weighed item', () => {
    const weighedItem = { ...item, qty: 1, unit: 'portion', grams: 300 };
    expect(swapFood(weighedItem, rice)).toMatchObject({ unit: 'portion', grams: 300, kcal: 390 });
  });

  it('keeps the id and photo region and marks the item as confirmed', () => {
    const { id, region } = item;
    expect(swapFood(item, naan)).toMatchObject({ id, region, confidence: 1, edited: true });
  });

  it('offers the previous food as the first alternative', () => {
    expect(swapFood(item, naan).alternatives.map(food => food.foodId)).toEqual(['roti', 'rice']);
  });

  it("drops the previous food's oil level", () => {
    expect(swapFood({ ...item, oilLevel: 'light' }, naan).oilLevel).toBeUndefined();
  });
});
