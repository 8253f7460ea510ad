import type { Food } from '@katori/core/foods/food.types';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getFood } from '@katori/core/foods/foodTable';
import {
  changeGrams,
  changeOilLevel,
  changeQuantity,
  changeUnit,
  getMaxQuantity,
} from '@katori/core/meals/editAmount';
import { createQuickAdd } from '@katori/core/meals/quickAdd';
import { refreshAmount } from '@katori/core/meals/refreshAmount';
import { stepAmount } from '@katori/core/meals/stepAmount';
import { type FoodAmount, foodAmountSchema } from '@katori/core/schemas/meal.schemas';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { buildAmount, ROTI } from './builders';

const soup: Food = {
  ...getFood('mixed_veg'),
  id: 'soup',
  per100g: { ...getFood('mixed_veg').per100g, kcal: 80 },
  portions: [
    { unit: 'katori', grams: 150 },
    { unit: 'bowl', grams: 250 },
  ],
};
const twoKatoris = buildAmount('soup', { qty: 2, unit: 'katori', grams: 300, kcal: 300 });
const weighedSoup = { ...twoKatoris, qty: 1, unit: 'portion' };

describe('changeQuantity', () => {
  it('doubles the weight and every known nutrient', () => {
    expect(changeQuantity(ROTI, 2)).toEqual({
      ...ROTI,
      ...{ qty: 2, grams: 80, kcal: 240, proteinG: 7, carbsG: 40, fatG: 6, fiberG: 6 },
      ...{ sugarG: null, sodiumMg: 180 },
    });
  });

  it('restores every figure after any series of changes', () => {
    const quantities = fc.array(fc.double({ min: 0.01, max: 20, noNaN: true }), { maxLength: 200 });
    fc.assert(
      fc.property(quantities, series => {
        const restored = [...series, 1].reduce<FoodAmount>(changeQuantity, ROTI);
        for (const figure of ['grams', 'kcal', 'proteinG', 'carbsG', 'sodiumMg'] as const) {
          expect(restored[figure]).toBeCloseTo(ROTI[figure]!, 9);
        }
      }),
    );
  });

  it('leaves the weight of a quick-add unknown', () => {
    expect(changeQuantity(createQuickAdd({ kcal: 90 }), 2)).toMatchObject({
      kcal: 180,
      grams: null,
    });
  });

  it('gives a valid amount at the largest quantity', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 3000 }),
        fc.integer({ min: 1, max: 200 }),
        (grams, tenths) => {
          const amount = { ...ROTI, grams, qty: tenths / 10, kcal: grams, carbsG: grams / 2 };
          const largestAmount = changeQuantity(amount, getMaxQuantity(amount));
          expect(foodAmountSchema.safeParse(largestAmount).error).toBeUndefined();
        },
      ),
      { numRuns: 5000 },
    );
  });
});

describe('changeGrams', () => {
  it('scales the nutrients and keeps a household quantity', () => {
    expect(changeGrams(twoKatoris, 360)).toMatchObject({ qty: 2, unit: 'katori', kcal: 360 });
  });
});

describe('changeUnit', () => {
  it('keeps the quantity between vessels, and the logged energy density', () => {
    expect(changeUnit(twoKatoris, soup, 'bowl', {})).toMatchObject({
      qty: 2,
      grams: 500,
      kcal: 500,
    });
  });

  it('keeps the weight when changing to grams', () => {
    expect(changeUnit(twoKatoris, soup, 'portion', {})).toEqual(weighedSoup);
  });

  it("uses the user's own katori", () => {
    expect(changeUnit(weighedSoup, soup, 'katori', { katoriMl: 225 })).toMatchObject({
      qty: 1,
      grams: 225,
    });
  });
});

describe('changeOilLevel', () => {
  const food = getFood('mixed_veg');
  const usual = createFoodAmount(food);

  it('orders the energy of one weight from light to restaurant', () => {
    expect(changeOilLevel(usual, food, 'light').kcal).toBeLessThan(usual.kcal);
    expect(changeOilLevel(usual, food, 'restaurant').kcal).toBeGreaterThan(usual.kcal);
  });

  it('restores the figures on returning to usual', () => {
    const restored = changeOilLevel(changeOilLevel(usual, food, 'restaurant'), food, 'usual');
    expect(restored).toEqual({ ...usual, oilLevel: 'usual' });
  });
});

describe('stepAmount', () => {
  it.each([
    [1, 1, 2],
    [1, -1, 0.5],
    [0.5, 1, 1],
    [1.5, 1, 2],
    [1.5, -1, 1],
    [0.5, -1, undefined],
    [20, 1, undefined],
  ] as const)('steps a quantity of %d in direction %d to %s', (qty, direction, expected) => {
    expect(stepAmount({ ...ROTI, qty }, direction)?.qty).toBe(expected);
  });

  it('steps a weighed amount to the next 10 g', () => {
    expect(stepAmount({ ...weighedSoup, grams: 125 }, 1)).toMatchObject({ qty: 1, grams: 130 });
  });

  it('refuses a step past 3000 g', () => {
    expect(stepAmount({ ...twoKatoris, grams: 2400 }, 1)).toBeUndefined();
  });
});

describe('refreshAmount', () => {
  it("uses the food's current nutrients", () => {
    expect(refreshAmount(twoKatoris, soup, {})).toMatchObject({ grams: 300, kcal: 240 });
  });

  it('applies a katori size that was set after the last meal', () => {
    expect(refreshAmount(twoKatoris, soup, { katoriMl: 225 }).grams).toBe(450);
  });

  it('keeps a weight that the user entered', () => {
    expect(refreshAmount({ ...twoKatoris, grams: 340 }, soup, { katoriMl: 225 }).grams).toBe(340);
  });

  it('keeps the logged figures of a deleted food', () => {
    expect(refreshAmount(twoKatoris, undefined, {})).toEqual(twoKatoris);
  });
});
