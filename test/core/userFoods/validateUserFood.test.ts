import type { FamilyRecipe, LabelFood } from '@katori/core/schemas/userFood.schemas';
import { findLabelError, findRecipeError } from '@katori/core/userFoods/validateUserFood';
import { describe, expect, it } from 'vitest';
import { buildAmount, ROTI } from '../meals/builders';

describe('findLabelError', () => {
  const oil = { ...ROTI, kcal: 900, proteinG: 0, carbsG: 0, fatG: 100, fiberG: null };
  const label: LabelFood = {
    kind: 'label',
    name: 'Oil',
    servingGrams: 15,
    basis: '100g',
    nutrients: oil,
  };

  it('accepts pure fat', () => {
    expect(findLabelError(label)).toBeUndefined();
  });

  it('refuses per-100 g figures that are entered per serving', () => {
    expect(findLabelError({ ...label, basis: 'serving' })?.message).toContain('15 g');
  });

  it('refuses macros that weigh more than the food', () => {
    const nutrients = { ...oil, proteinG: 40 };
    expect(findLabelError({ ...label, nutrients })?.message).toContain('more than 100 g');
  });
});

describe('findRecipeError', () => {
  const ingredient = buildAmount('test_vegetables', { grams: 2000, kcal: 1000 });
  const recipe: FamilyRecipe = {
    kind: 'recipe',
    name: 'Sabzi',
    ingredientsText: '',
    ingredients: [ingredient, ingredient],
    servingCount: 12,
    cookedGrams: null,
  };

  it('accepts servings without a cooked weight', () => {
    expect(findRecipeError(recipe)).toBeUndefined();
  });

  it.each<[string, Partial<FamilyRecipe>, string]>([
    ['no ingredients', { ingredients: [] }, 'ingredientsText'],
    ['neither servings nor a cooked weight', { servingCount: null }, 'servingCount'],
    ['a cooked weight in kilograms', { cookedGrams: 3.5 }, 'cookedGrams'],
    ['a serving above the item limit', { servingCount: 1 }, 'servingCount'],
  ])('refuses %s', (_, changes, expectedField) => {
    expect(findRecipeError({ ...recipe, ...changes })?.field).toBe(expectedField);
  });
});
