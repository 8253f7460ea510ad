import type { Food } from '../foods/food.types';
import { getAllFoods } from '../foods/foodTable';
import { splitWords } from './normalizeText';

/** A food's name or alias. */
export interface FoodName {
  food: Food;
  words: string[];
}

export interface FoodIndex {
  names: FoodName[];
}

function createNames(foods: readonly Food[]): FoodName[] {
  return foods.flatMap(food =>
    [food.name, ...food.aliases].map(name => ({ food, words: splitWords(name) })),
  );
}

let tableIndex: FoodIndex | undefined;

/** Returns the index of the food table, built on first use, extended with `userFoods`. */
export function getFoodIndex(userFoods: readonly Food[] = []): FoodIndex {
  tableIndex ??= { names: createNames(getAllFoods()) };
  return { names: [...createNames(userFoods), ...tableIndex.names] };
}
