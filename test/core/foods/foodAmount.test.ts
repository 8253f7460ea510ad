import { UNITS } from '@katori/core/foods/food.types';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { getAllFoods, getFood } from '@katori/core/foods/foodTable';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

describe('createFoodAmount', () => {
  it.each([
    ['defaults to the usual serving', 'idli', undefined, [3, 'piece', 120]],
    ['counts in the default unit', 'roti', { qty: 4 }, [4, 'piece', 160]],
    ['counts in a stated unit', 'dal', { qty: 0.5, unit: 'bowl' }, [0.5, 'bowl', 125]],
    ['replaces a unit that does not apply', 'roti', { qty: 1, unit: 'glass' }, [1, 'piece', 40]],
    ['makes a weight one portion', 'paneer', { grams: 200 }, [1, 'portion', 200]],
    ['converts a volume by density', 'milk', { ml: 300 }, [1, 'portion', 309]],
    ['keeps a count of 20', 'almonds', { qty: 20 }, [20, 'piece', 24]],
    ['makes a count above 20 one portion', 'almonds', { qty: 25 }, [1, 'portion', 30]],
  ])('%s', (_description, foodId, amount, expected) => {
    const { qty, unit, grams } = createFoodAmount(getFood(foodId), amount);
    expect([qty, unit, grams]).toEqual(expected);
  });

  it('keeps an unknown nutrient unknown', () => {
    expect(createFoodAmount(getFood('jamun')).sugarG).toBeNull();
  });

  it('gives energy proportional to qty for any food and unit', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...getAllFoods()),
        fc.constantFrom(...UNITS),
        fc.integer({ min: 1, max: 40 }),
        (food, unit, qty) => {
          const unitKcal = createFoodAmount(food, { qty: 1, unit }).kcal;
          expect(createFoodAmount(food, { qty, unit }).kcal).toBeCloseTo(unitKcal * qty, 6);
        },
      ),
    );
  });
});
