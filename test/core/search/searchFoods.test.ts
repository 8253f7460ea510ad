import { getFood } from '@katori/core/foods/foodTable';
import { getFoodIndex } from '@katori/core/search/foodIndex';
import { searchFoods } from '@katori/core/search/searchFoods';
import fc from 'fast-check';
import { expect, test } from 'vitest';

function searchFoodIds(query, options?) {
  return searchFoods(query, options).map(({ id }) => id);
}

test.each([
  ['dal', 'dal'],
  ['Chapati', 'roti'],
  ['pan', 'paneer'],
  ['paan', 'meetha_paan'],
  ['tea', 'chai'],
  ['palak pan', 'palak_paneer'],
  ['pan butt mas', 'paneer_butter_masala'],
  ['dosa masala', 'masala_dosa'],
  ['smaosa', 'samosa'],
  ['gulabjamun', 'gulab_jamun'],
  ['राजमा', 'rajma'],
  ['eggs', 'boiled_egg'],
])('"%s" finds %s first', (query, foodId) => {
  expect(searchFoodIds(query)[0]).toBe(foodId);
});

test('a misspelt unfinished word still finds its food', () => {
  expect(searchFoodIds('pomog')).toContain('pomegranate');
});

test.each(['', '  ', '?!', 'zzqqxx'])('"%s" finds nothing', query => {
  expect(searchFoods(query)).toEqual([]);
});

test("a user's food ranks before a table food of the same name", () => {
  const index = getFoodIndex([{ ...getFood('dal'), id: 'own', category: 'user' }]);
  expect(searchFoodIds('dal', { index, limit: 2 })).toEqual(['own', 'dal']);
});

test('any query gives distinct foods within the limit', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), query => {
      const foodIds = searchFoodIds(query, { limit: 5 });
      expect([...new Set(foodIds)].slice(0, 5)).toEqual(foodIds);
    }),
  );
});
