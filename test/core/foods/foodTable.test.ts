import { createFoodAmount } from '@katori/core/foods/foodAmount';
import { findFood, getAllFoods, getFood } from '@katori/core/foods/foodTable';
import { foodAmountSchema } from '@katori/core/schemas/meal.schemas';
import { describe, expect, it } from 'vitest';

function findFoodIds(predicate) {
  return getAllFoods()
    .filter(predicate)
    .map(food => food.id);
}

describe('look-up', () => {
  it('findFood returns undefined for an unknown id', () => {
    expect(findFood('constructor')).toBeUndefined();
  });

  it('getFood names an unknown id in its error', () => {
    expect(() => getFood('no_such_food')).toThrow('no_such_food');
  });
});

describe('figures calculated by hand from the SR28 rows', () => {
  it('copies all seven nutrients of banana from row 09040', () => {
    expect(getFood('banana').per100g).toEqual({
      kcal: 89,
      proteinG: 1.09,
      carbsG: 22.84,
      fatG: 0.33,
      fiberG: 2.6,
      sugarG: 12.23,
      sodiumMg: 1,
    });
  });

  it('gives a paratha the energy of 39 g of atta and 7 g of oil', () => {
    expect(createFoodAmount(getFood('paratha'), { qty: 1 }).kcal).toBeCloseTo(
      39 * 3.4 + 7 * 8.84,
      1,
    );
  });

  it('gives an idli the energy of 11.25 g of rice and 3.75 g of urad', () => {
    expect(createFoodAmount(getFood('idli'), { qty: 1 }).kcal).toBeCloseTo(
      11.25 * 3.65 + 3.75 * 3.41,
      1,
    );
  });

  it('gives paneer the protein of 700 g of milk less 600 g of whey', () => {
    expect(getFood('paneer').per100g.proteinG).toBeCloseTo(7 * 3.15 - 6 * 0.76, 1);
  });
});

describe('the whole table', () => {
  it('has at least 1,000 foods with distinct nutrients', () => {
    const nutrientKeys = new Set(getAllFoods().map(food => JSON.stringify(food.per100g)));
    expect(nutrientKeys.size).toBeGreaterThanOrEqual(1000);
  });

  it('gives every food a usual serving that can be saved', () => {
    expect(
      findFoodIds(food => !foodAmountSchema.safeParse(createFoodAmount(food)).success),
    ).toEqual([]);
  });

  it('marks every food named after meat or fish as nonveg', () => {
    const meatPattern = /\b(chicken|mutton|fish|prawns?|beef|pork|gosht|crab)\b/i;
    expect(findFoodIds(food => meatPattern.test(food.name) && food.diet !== 'nonveg')).toEqual([]);
  });

  it('marks no food named after egg as veg', () => {
    expect(
      findFoodIds(food => /\b(eggs?|omelette)\b/i.test(food.name) && food.diet === 'veg'),
    ).toEqual([]);
  });

  it('marks every food with a veg or eggless name or alias as veg', () => {
    const isNamedVeg = food =>
      [food.name, ...food.aliases].some(name => /^(veg|eggless)\b/i.test(name));
    expect(findFoodIds(food => isNamedVeg(food) && food.diet !== 'veg')).toEqual([]);
  });

  it('gives every restaurant version more energy than its home version', () => {
    const isLighterThanHome = ({ variantIds, per100g }) =>
      variantIds.home && per100g.kcal <= getFood(variantIds.home).per100g.kcal;
    expect(findFoodIds(isLighterThanHome)).toEqual([]);
  });

  it('has no added sugar in a food named "without sugar"', () => {
    expect(
      findFoodIds(
        food => food.name.endsWith('without sugar') && food.contains.includes('addedSugar'),
      ),
    ).toEqual([]);
  });
});
