import type { Food } from '../foods/food.types';
import { type FoodIndex, getFoodIndex } from './foodIndex';
import { splitWords } from './normalizeText';

export function searchFoods(
  query: string,
  options: { index?: FoodIndex; limit?: number } = {},
): Food[] {
  const { index = getFoodIndex(), limit = 20 } = options;
  const words = splitWords(query);
  const foods = index.names
    .filter(
      name =>
        words.length > 0 &&
        words.every(word => name.words.some(nameWord => nameWord.startsWith(word))),
    )
    .sort(
      (left, right) =>
        left.words.length - right.words.length || right.food.popularity - left.food.popularity,
    )
    .map(name => name.food);
  return [...new Set(foods)].slice(0, limit);
}
