import type { Food } from './food.types';
import generatedFoods from './foods.generated.json';

// `npm run foods:build` validates every entry; TypeScript widens the unions and tuples of JSON.
const foods = generatedFoods as unknown as readonly Food[];
const foodsById = new Map(foods.map(food => [food.id, food]));

export function getAllFoods(): readonly Food[] {
  return foods;
}

export function findFood(foodId: string): Food | undefined {
  return foodsById.get(foodId);
}

export function getFood(foodId: string): Food {
  const food = findFood(foodId);
  if (!food) {
    throw new Error(`foodId "${foodId}" is not in the food table`);
  }
  return food;
}
