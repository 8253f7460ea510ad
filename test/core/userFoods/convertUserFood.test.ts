import { randomUUID } from 'node:crypto';
import { createFoodAmount } from '@katori/core/foods/foodAmount';
import type { UserFood } from '@katori/core/schemas/userFood.schemas';
import { convertUserFood } from '@katori/core/userFoods/convertUserFood';
import { describe, expect, it } from 'vitest';
import { buildAmount } from '../meals/builders';

const bar = {
  id: randomUUID(),
  kind: 'label',
  name: 'Protein bar',
  servingGrams: 50,
  basis: 'serving',
  nutrients: {
    kcal: 200,
    proteinG: 20,
    carbsG: 18,
    fatG: 6,
    fiberG: null,
    sugarG: 2,
    sodiumMg: 80,
  },
} satisfies UserFood;

const curry = {
  id: randomUUID(),
  kind: 'recipe',
  name: 'Sunday curry',
  ingredientsText: '760 g vegetables, 40 g fat',
  ingredients: [
    buildAmount('test_vegetables', { grams: 760, kcal: 440, sugarG: 12 }),
    buildAmount('test_fat', { grams: 40, kcal: 360, sugarG: null }),
  ],
  servingCount: 4,
  cookedGrams: null,
} satisfies UserFood;

describe('convertUserFood', () => {
  it("counts a label food in its label's unit", () => {
    const food = convertUserFood({ ...bar, servingUnit: 'scoop' });
    expect(createFoodAmount(food, { qty: 2, unit: 'scoop' })).toMatchObject({
      unit: 'scoop',
      grams: 100,
      kcal: 400,
    });
  });

  it('gives one serving the figures of a per-serving label', () => {
    expect(createFoodAmount(convertUserFood(bar))).toMatchObject({ grams: 50, ...bar.nutrients });
  });

  it('scales a per-100 g label to the serving', () => {
    const food = convertUserFood({ ...bar, basis: '100g' });
    expect(createFoodAmount(food)).toMatchObject({ kcal: 100, proteinG: 10, fiberG: null });
  });

  it('gives one of four servings a quarter of the recipe', () => {
    expect(createFoodAmount(convertUserFood(curry)).kcal).toBeCloseTo(200);
  });

  it('gives a weighed share its fraction of the cooked weight', () => {
    const food = convertUserFood({ ...curry, servingCount: null, cookedGrams: 640 });
    expect(createFoodAmount(food, { grams: 80 }).kcal).toBeCloseTo(100);
  });

  it('leaves a nutrient unknown when an ingredient lacks it', () => {
    expect(convertUserFood(curry).per100g.sugarG).toBeNull();
  });
});
