import type { Food } from '../foods/food.types';
import type { FoodIndex, FoodName } from '../search/foodIndex';
import { matchWord } from '../search/matchWord';
import { isUncooked } from './foodTraits';
import {
  DISH_TYPE_WORDS,
  INGREDIENT_WORDS,
  PREPARATION_WORDS,
  PROTEIN_WORDS,
  SIDE_DISH_WORDS,
} from './vocabulary/dishWords';

const MAX_WORD_COST = 0.15;
const MAX_DISTINCTIVE_NAME_COUNT = 4;

/** How much a word says about a dish's nutrients. */
const WEIGHTS = {
  dishType: 4,
  distinctive: 2.8,
  protein: 2.5,
  ingredient: 1.5,
  other: 1.2,
  preparation: 1,
};
/** The share of its weight that a name loses for a word that the text lacks. */
const UNMATCHED_WORD_SHARE = 0.8;
const UNMATCHED_PREPARATION_PENALTY = 0.2;
const UNCOOKED_PENALTY = 1.1;
const POPULARITY_WEIGHT = 0.05;

interface QueryWord {
  forms: Set<string>;
  weight: number;
}

function getWordWeight(word: string): number {
  if (DISH_TYPE_WORDS.has(word) || SIDE_DISH_WORDS.has(word)) {
    return WEIGHTS.dishType;
  }
  if (PROTEIN_WORDS.has(word)) {
    return WEIGHTS.protein;
  }
  if (INGREDIENT_WORDS.has(word)) {
    return WEIGHTS.ingredient;
  }
  return PREPARATION_WORDS.has(word) ? WEIGHTS.preparation : WEIGHTS.other;
}

function createQueryWord(index: FoodIndex, word: string, position: number): QueryWord {
  const matches = [...matchWord(index, word)].filter(([, cost]) => cost <= MAX_WORD_COST);
  const forms = matches.map(([form]) => form);
  const nameCount = index.namesByWord.get(word)?.length ?? Infinity;
  const minWeight = nameCount <= MAX_DISTINCTIVE_NAME_COUNT ? WEIGHTS.distinctive : 0;
  // Later words weigh slightly more: a "pizza dosa" is a dosa.
  return {
    forms: new Set(forms),
    weight: Math.max(minWeight, ...forms.map(getWordWeight)) * (1 + position / 20),
  };
}

function scoreName({ food, words }: FoodName, query: QueryWord[]): number {
  let score = food.popularity * POPULARITY_WEIGHT - (isUncooked(food) ? UNCOOKED_PENALTY : 0);
  const usedWords: QueryWord[] = [];
  for (const word of words) {
    const queryWord = query.find(
      candidate => candidate.forms.has(word) && !usedWords.includes(candidate),
    );
    if (queryWord) {
      usedWords.push(queryWord);
      score += queryWord.weight;
    } else if (PREPARATION_WORDS.has(word) || word === 'veg') {
      score -= UNMATCHED_PREPARATION_PENALTY;
    } else {
      score -= getWordWeight(word) * UNMATCHED_WORD_SHARE;
    }
  }
  return score;
}

/** Ranks the foods whose names share more with the singular `words` than they differ from them. */
export function findSimilarFoods(words: string[], index: FoodIndex): Food[] {
  const query = words.map((word, position) => createQueryWord(index, word, position));
  const scores = new Map<Food, number>();
  for (const form of new Set(query.flatMap(({ forms }) => [...forms]))) {
    for (const name of index.namesByWord.get(form) ?? []) {
      const score = scoreName(name, query);
      if (score > (scores.get(name.food) ?? 0)) {
        scores.set(name.food, score);
      }
    }
  }
  return [...scores].sort(([, left], [, right]) => right - left).map(([food]) => food);
}
