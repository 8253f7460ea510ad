import { expect, it } from 'vitest';
import committedFoods from '../../../core/src/foods/foods.generated.json';
import committedRecipes from '../../../core/src/foods/recipes.generated.json';
import { compileFoodTable } from '../../../tools/foods/compileFoodTable';
import { readFoodData } from '../../../tools/foods/foodData';
import { readUsdaTable } from '../../../tools/foods/usdaTable';

const { foods, recipes } = compileFoodTable(readFoodData(), readUsdaTable());

it('foods.generated.json equals the output of npm run foods:build', () => {
  expect(committedFoods).toEqual(foods);
});

it('recipes.generated.json equals the output of npm run foods:build', () => {
  expect(committedRecipes).toEqual(recipes);
});
