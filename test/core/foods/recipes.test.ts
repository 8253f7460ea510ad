import { getAllFoods, getFood } from '@katori/core/foods/foodTable';
import { findRecipe, getNutrientsAtOilLevel, hasOilLevels } from '@katori/core/foods/recipes';
import { describe, expect, it } from 'vitest';

describe('findRecipe', () => {
  it('lists the ingredients, heaviest first, with the cooked yield', () => {
    expect(findRecipe('paratha')).toEqual({
      ingredients: [
        { name: 'Whole wheat flour', grams: 39 },
        { name: 'Cooking oil', grams: 7 },
        { name: 'Salt', grams: 0.48 },
      ],
      yieldGrams: 60,
    });
  });

  it('returns undefined for a food that is one USDA row', () => {
    expect(findRecipe('apple')).toBeUndefined();
  });

  it('lists only positive weights', () => {
    const invalidFoods = getAllFoods().filter(({ id }) =>
      findRecipe(id)?.ingredients.some(({ grams }) => grams <= 0),
    );
    expect(invalidFoods.map(food => food.id)).toEqual([]);
  });
});

describe('getNutrientsAtOilLevel', () => {
  // One 60 g paratha has 39 g of atta (132.6 kcal, 0.975 g of fat) and 7 g of oil (61.88 kcal).
  const paratha = getFood('paratha');

  it('halves the oil at the light level', () => {
    expect(getNutrientsAtOilLevel(paratha, 'light').kcal).toBeCloseTo((132.6 + 30.94) / 0.565, 1);
  });

  it('doubles the oil at the restaurant level', () => {
    expect(getNutrientsAtOilLevel(paratha, 'restaurant').fatG).toBeCloseTo((0.975 + 14) / 0.67, 1);
  });

  it("returns the table's figures at the usual level", () => {
    expect(getNutrientsAtOilLevel(paratha, 'usual')).toEqual(paratha.per100g);
  });

  it('leaves a food without oil levels unchanged', () => {
    const apple = getFood('apple');
    expect(getNutrientsAtOilLevel(apple, 'restaurant')).toEqual(apple.per100g);
  });
});

describe('hasOilLevels', () => {
  it.each([
    ['a home dish cooked in oil', true, 'bhindi_masala'],
    ['a combination that includes such a dish', true, 'rajma_chawal'],
    ['a dish without fat', false, 'roti'],
    ['a dish whose oil is absorbed in deep frying', false, 'puri'],
    ['a restaurant version', false, 'restaurant_dal'],
    ['the fat itself', false, 'ghee'],
  ])('for %s is %s', (_description, expected, foodId) => {
    expect(hasOilLevels(getFood(foodId))).toBe(expected);
  });
});
