import { findFood } from '@katori/core/foods/foodTable';
import { expect, it } from 'vitest';
import dishFamilies from '../../../server/src/recognition/data/dishFamilies.json';
import sideRules from '../../../server/src/recognition/data/sides.json';
import { suggestSides } from '../../../server/src/recognition/detectedItems';
import {
  DISH_CLASSES,
  VARIANT_BY_CLASS,
} from '../../../server/src/recognition/ranking/dishClasses';
import { createContext, createItem, createLunch } from './builders';

function getSideIds(foodIds: string[], context = createContext()) {
  return suggestSides(
    foodIds.map(foodId => createItem(foodId)),
    context,
  ).map(side => side.foodId);
}

it('gives a new user the household serving in their own portion size', () => {
  const context = createContext({ portionSizes: { rotiGrams: 50 } });
  expect(createItem('roti', {}, context)).toMatchObject({ qty: 2, unit: 'piece', grams: 100 });
});

it('gives the portion that the user last logged', () => {
  const context = createContext({
    recentMeals: [createLunch({ roti: 4 }), createLunch({ roti: 1 })],
  });
  expect(createItem('roti', {}, context).qty).toBe(4);
});

it('prefers counted pieces to the last portion', () => {
  const context = createContext({ recentMeals: [createLunch({ idli: 2 })] });
  expect(createItem('idli', { pieceCount: 5 }, context)).toMatchObject({ qty: 5, unit: 'piece' });
});

it('suggests only the sides that are not on the plate', () => {
  expect(getSideIds(['idli', 'coconut_chutney'])).toEqual(['sambar', 'tomato_chutney']);
});

it('suggests no egg curry to a vegetarian', () => {
  expect(getSideIds(['appam'], createContext({ diet: 'veg' }))).toEqual([
    'kadala_curry',
    'coconut_chutney',
  ]);
});

it('refers only to foods that are in the food table', () => {
  const foodIds = [
    ...DISH_CLASSES,
    ...Object.values(VARIANT_BY_CLASS),
    ...Object.values(dishFamilies).flatMap(family => [family.everydayFoodId, ...family.foodIds]),
    ...sideRules.flatMap(rule => [...rule.foodIds, ...rule.sideIds]),
  ];
  expect(foodIds.filter(foodId => !findFood(foodId!))).toEqual([]);
});
