import { describe, expect, it } from 'vitest';
import { compileFoodTable } from '../../../tools/foods/compileFoodTable';
import { parseFoodGroups } from '../../../tools/foods/foodData';
import { mixesSchema } from '../../../tools/foods/foodDefinition.schemas';

function createUsdaRow(description, waterG, nutrients) {
  const zeroes = { kcal: 0, proteinG: 0, carbsG: 0, fatG: 0, fiberG: 0, sugarG: 0, sodiumMg: 0 };
  return { description, waterG, ashG: 0, per100g: { ...zeroes, ...nutrients } };
}

const USDA_TABLE = new Map([
  [1, createUsdaRow('Flour', 10, { kcal: 360, proteinG: 10, carbsG: 80, sugarG: 2 })],
  [2, createUsdaRow('Oil', 0, { kcal: 900, fatG: 100 })],
  [3, createUsdaRow('Salt', 0, { sodiumMg: 38_758 })],
  [4, createUsdaRow('Egg', 78, { kcal: 138, proteinG: 12, fatG: 10 })],
  [5, createUsdaRow('Gourd', 80, { kcal: 80, carbsG: 20, sugarG: null })],
  [6, createUsdaRow('Inconsistent', 10, { kcal: 150, proteinG: 10, carbsG: 80 })],
]);

const INGREDIENTS = {
  flour: { usda: 1, contains: 'gluten' },
  oil: { usda: 2, cookingFat: true },
  salt: { usda: 3 },
  egg: { usda: 4, contains: 'egg' },
  fish: { usda: 4, contains: 'fish' },
  gourd: { usda: 5 },
};

function compileFoods(foods, { mixes = {}, aliasDefaults = {} } = {}) {
  const definitions = parseFoodGroups([
    { category: 'staple', portions: 'serving 100', ingredientOnly: true, foods: INGREDIENTS },
    { category: 'bread', portions: 'piece 50', foods },
  ]);
  return compileFoodTable(
    { definitions, mixes: mixesSchema.parse(mixes), aliasDefaults },
    USDA_TABLE,
  );
}

function compileFood(fields) {
  return compileFoods({ flat_bread: fields }).foods[0];
}

describe('nutrients', () => {
  it('divides the sum of the ingredients by the weight of the first portion', () => {
    // 30 g of flour is 108 kcal and 5 g of oil is 45 kcal, in 50 g.
    expect(compileFood({ recipe: 'flour 30, oil 5' }).per100g).toMatchObject({
      kcal: 306,
      proteinG: 6,
      carbsG: 48,
      fatG: 10,
    });
  });

  it('divides by the yield when the recipe states one', () => {
    expect(compileFood({ recipe: 'flour 300', yield: 400 }).per100g.kcal).toBe(270);
  });

  it('uses the cooked composition of a food that is an ingredient', () => {
    const { foods } = compileFoods({
      fried: { recipe: 'plain 45, oil 5' },
      plain: { recipe: 'flour 25' },
    });
    // 45 g at 180 kcal per 100 g is 81 kcal, and the oil is 45 kcal.
    expect(foods[0].per100g.kcal).toBe(252);
  });

  it('expands a mix in proportion to its parts', () => {
    const { recipes } = compileFoods(
      { plain: { recipe: 'dough 40' } },
      { mixes: { dough: 'flour 7, oil 1' } },
    );
    expect(recipes.plain.gramsByIngredientName).toEqual({ Flour: 35, Oil: 5 });
  });

  it('counts the sodium of the ingredients towards saltPercent', () => {
    const { recipes } = compileFoods({ plain: { recipe: 'flour 30, salt 0.2', saltPercent: 1 } });
    expect(recipes.plain.gramsByIngredientName.Salt).toBe(0.5);
  });

  it('leaves sugar unknown when a main ingredient has no value', () => {
    expect(compileFood({ recipe: 'flour 25, gourd 25' }).per100g.sugarG).toBeNull();
  });

  it('reports sugar when only a trace ingredient has no value', () => {
    expect(compileFood({ recipe: 'flour 25, gourd 1' }).per100g.sugarG).toBe(1);
  });

  it('estimates missing sugar from its share of carbohydrate in usdaFallback', () => {
    expect(compileFood({ usda: 5, usdaFallback: 1 }).per100g.sugarG).toBe(0.5);
  });
});

describe('derived fields', () => {
  it.each([
    ['flour 30', 'veg'],
    ['flour 30, egg 10', 'egg'],
    ['flour 30, egg 10, fish 10', 'nonveg'],
  ])('gives "%s" the diet %s', (recipe, expectedDiet) => {
    expect(compileFood({ recipe }).diet).toBe(expectedDiet);
  });

  it('lists the contents of every ingredient', () => {
    expect(compileFood({ recipe: 'flour 30, egg 10' }).contains).toEqual(['egg', 'gluten']);
  });

  it('cites the USDA row of a plain food', () => {
    expect(compileFood({ usda: 1 }).source).toBe('USDA SR28 no. 00001: Flour.');
  });

  it('links a raw food back to its most popular cooked form', () => {
    const { foods } = compileFoods({
      grain: { usda: 1 },
      rare: { recipe: 'grain 30', raw: 'grain' },
      common: { recipe: 'grain 30', raw: 'grain', popularity: 3 },
    });
    expect(foods[0].variantIds.cooked).toBe('common');
  });

  it('publishes no recipe for a derived ingredient', () => {
    const { recipes } = compileFoods({ plain: { recipe: 'flour 30', derivation: 'Derived.' } });
    expect(recipes).toEqual({});
  });
});

describe('aliases', () => {
  const foods = { thin: { usda: 1, aliases: 'Roti' }, thick: { usda: 1, aliases: 'roti' } };

  it('rejects a shared alias without a default', () => {
    expect(() => compileFoods(foods)).toThrow('thin, thick: alias "roti" needs a default');
  });

  it('gives a shared alias to its default alone', () => {
    const table = compileFoods(foods, { aliasDefaults: { roti: 'thick' } });
    expect(table.foods.map(food => food.aliases)).toEqual([[], ['roti']]);
  });

  it("rejects a default that takes another food's name", () => {
    const namedFoods = { thin: { usda: 1 }, thick: { usda: 1, aliases: 'thin' } };
    expect(() => compileFoods(namedFoods, { aliasDefaults: { thin: 'thick' } })).toThrow(
      'is the name of another food',
    );
  });
});

describe('validation', () => {
  it.each([
    ['energy that disagrees with the macros', { usda: 6 }, 'given the macros'],
    ['a yield below the dry matter', { recipe: 'flour 70' }, 'water percent'],
    ['a yield too watery for the category', { recipe: 'flour 5' }, 'water percent'],
    ['an implausible portion', { usda: 1, portions: 'tsp 50' }, 'grams per tsp'],
    ['an implausible serving', { usda: 2, serving: 4 }, 'kcal per serving'],
    ['a negative nutrient', { recipe: 'flour 40, oil -2' }, 'fatG is -4.0'],
    ['an unknown ingredient', { recipe: 'flower 30' }, 'unknown ingredient "flower"'],
    ['an unknown NDB number', { usda: 99 }, 'NDB number 99'],
    ['an unknown variant', { usda: 1, raw: 'dough' }, 'unknown raw variant "dough"'],
    ['a circular recipe', { recipe: 'flat_bread 50' }, 'circular recipe'],
    ['an ingredient without grams', { recipe: 'flour' }, '<id> <grams>'],
    ['a misspelt field', { usda: 1, servings: 2 }, 'servings'],
    ['both usda and recipe', { usda: 1, recipe: 'flour 30' }, 'exactly one of usda and recipe'],
  ])('rejects %s', (_description, fields, expectedMessage) => {
    expect(() => compileFood(fields)).toThrow(expectedMessage);
  });

  it('rejects a duplicate id', () => {
    expect(() => compileFoods({ flour: { usda: 1 } })).toThrow('flour: duplicate food id');
  });
});
