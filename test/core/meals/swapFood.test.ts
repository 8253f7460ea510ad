import { randomUUID } from 'node:crypto';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getFood } from '@katori/core/foods/foodTable';
import { keepAmount, swapFood } from '@katori/core/meals/swapFood';
import { describe, expect, it } from 'vitest';
import { buildAmount, ROTI } from './builders';

const naan = buildAmount('naan', { grams: 90, kcal: 260 });
const rice = buildAmount('rice', { unit: 'katori', grams: 150, kcal: 195 });

describe('keepAmount', () => {
  const fiveRotis = { ...ROTI, qty: 5, grams: 200 };

  it('keeps the quantity when the unit is the same', () => {
    expect(keepAmount(fiveRotis, naan)).toMatchObject({ qty: 5, grams: 450, kcal: 1300 });
  });

  it("uses the new food's own serving when the unit differs", () => {
    expect(keepAmount(fiveRotis, rice)).toEqual(rice);
  });

  it("does not carry over the previous food's usual serving", () => {
    expect(keepAmount(createFoodAmount(getFood('idli')), naan)).toEqual(naan);
  });

  it('keeps the weight of a weighed item', () => {
    const weighedRoti = { ...ROTI, unit: 'portion', grams: 300 };
    expect(keepAmount(weighedRoti, rice)).toMatchObject({ unit: 'portion', grams: 300, kcal: 390 });
  });
});

describe('swapFood', () => {
  const id = randomUUID();
  const region = { x: 0, y: 0, width: 0.5, height: 0.5 };
  const item = { ...ROTI, id, region, confidence: 0.3, edited: false, alternatives: [naan, rice] };

  it('keeps the id and photo region and marks the item as confirmed', () => {
    expect(swapFood(item, naan)).toMatchObject({
      ...naan,
      id,
      region,
      confidence: 1,
      edited: true,
    });
  });

  it('offers the previous food as the first alternative', () => {
    expect(swapFood(item, naan).alternatives).toEqual([ROTI, rice]);
  });

  it("drops the previous food's oil level", () => {
    expect(swapFood({ ...item, oilLevel: 'light' }, naan).oilLevel).toBeUndefined();
  });
});
