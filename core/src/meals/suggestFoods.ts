import type { Food } from '../foods/food.types';
import { createFoodAmount } from '../foods/foodAmount';
import { parseMeal } from '../parser/parseMeal';
import type { ParseOptions } from '../parser/parser.types';
import type { FoodAmount } from '../schemas/meal.schemas';
import { searchFoods } from '../search/searchFoods';

export interface FoodSuggestion {
  /** The food in the amount that was typed before it, or else its usual serving. */
  amount: FoodAmount;
  /** The phrases before the one that is being typed. */
  precedingText: string;
  /** The whole text, with the unfinished words replaced by the food's name. */
  completedText: string;
}

const MAX_QUERY_WORD_COUNT = 4;
const PHRASE_SEPARATOR = /,(?!\d)|[;+&\n]|\s(?:and|with|aur)\s/i;
const WORD_WITHOUT_DIGITS = /[^\s\d]+/g;

function getSuggestedAmount(food: Food, phrase: string, options: ParseOptions): FoodAmount {
  const parsedItem = parseMeal(phrase, options).items.find(item => item.foodId === food.id);
  return parsedItem ?? createFoodAmount(food, undefined, options.portionSizes);
}

/** Suggests foods for the words at the end of `text`, such as "dal ta" in "2 roti and dal ta". */
export function suggestFoods(text: string, options: ParseOptions, limit: number): FoodSuggestion[] {
  const phrase = text.split(PHRASE_SEPARATOR).pop() ?? '';
  const precedingText = text.slice(0, text.length - phrase.length);
  const wordOffsets = [...phrase.matchAll(WORD_WITHOUT_DIGITS)].map(match => match.index);
  for (const offset of wordOffsets.slice(-MAX_QUERY_WORD_COUNT)) {
    const foods = searchFoods(phrase.slice(offset), { index: options.index, limit });
    if (foods.length > 0) {
      return foods.map(food => {
        const completedPhrase = phrase.slice(0, offset) + food.name;
        return {
          amount: getSuggestedAmount(food, completedPhrase, options),
          precedingText,
          completedText: precedingText + completedPhrase,
        };
      });
    }
  }
  return [];
}
