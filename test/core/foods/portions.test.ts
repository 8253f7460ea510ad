import { getAllFoods, getFood } from '@katori/core/foods/foodTable';
import { getFoodUnits, getUnitGrams } from '@katori/core/foods/portions';
import { describe, expect, it } from 'vitest';

describe('getUnitGrams', () => {
  it.each([
    ['uses a stated portion', 'rice', 'katori', 130],
    ['derives a volume unit from the density', 'dal', 'bowl', 250],
    ['reads a serving as the usual count', 'idli', 'serving', 120],
    ['reads a plate of a counted food as its usual serving', 'gulab_jamun', 'plate', 80],
    ['reads a piece of a sliced food as a slice', 'bread', 'piece', 25],
    ['has no volume unit for a food without a density', 'roti', 'katori', undefined],
    ['has no piece for a liquid', 'milk', 'piece', undefined],
  ])('%s', (_description, foodId, unit, expectedGrams) => {
    expect(getUnitGrams(getFood(foodId), unit)).toBe(expectedGrams);
  });
});

describe("getUnitGrams with the user's portion sizes", () => {
  const portionSizes = { katoriMl: 300, glassMl: 500, rotiGrams: 30 };

  it.each([
    ['scales a katori by its volume', 'rice', 'katori', 260],
    ['scales a glass by its volume', 'milk', 'glass', 510],
    ['uses the weight of their roti', 'roti', 'piece', 30],
    ['scales the usual serving', 'roti', 'serving', 60],
    ['leaves other breads unchanged', 'naan', 'piece', 90],
    ['leaves a bowl unchanged', 'dal', 'bowl', 250],
    ['leaves a glass of wine unchanged', 'red_wine', 'glass', 150],
    ['leaves a glass made from a scoop of powder unchanged', 'whey_protein', 'glass', 32],
  ])('%s', (_description, foodId, unit, expectedGrams) => {
    expect(getUnitGrams(getFood(foodId), unit, portionSizes)).toBe(expectedGrams);
  });
});

describe('getFoodUnits', () => {
  it('lists the default unit first', () => {
    expect(getFoodUnits(getFood('dal'))).toEqual(['katori', 'bowl', 'cup', 'tbsp']);
  });

  it('offers only spoons for a cooking fat', () => {
    expect(getFoodUnits(getFood('ghee'))).toEqual(['tsp', 'tbsp']);
  });

  it('offers only units that have a weight', () => {
    const invalidFoods = getAllFoods().filter(food =>
      getFoodUnits(food).some(unit => !getUnitGrams(food, unit)),
    );
    expect(invalidFoods).toEqual([]);
  });
});
