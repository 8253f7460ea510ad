import { distance } from 'fastest-levenshtein';
import type { Food } from '../foods/food.types';
import { MAX_NAME_LENGTH } from '../schemas/limits';
import { type FoodIndex, type FoodName, getFoodIndex, getNameKey, getNameWords } from './foodIndex';
import { matchWord, SPELLING_VARIANT_COST, type WordMatches } from './matchWord';
import { splitWords } from './normalizeText';
import { getPhoneticKey } from './phoneticKey';

const DEFAULT_RESULT_LIMIT = 20;
const MAX_QUERY_WORD_COUNT = 6;
const MAX_SHORT_QUERY_LENGTH = 3;
const MIN_MISSPELT_PREFIX_LENGTH = 4;

/** A name's cost is the sum of the terms that apply. The cheapest name ranks first. */
const COSTS = {
  prefix: 0.08,
  phoneticPrefix: 0.2,
  misspeltPrefix: 0.4,
  missingQueryWord: 1,
  extraNameWord: 0.05,
  otherFirstWord: 0.04,
  alias: 0.06,
  wholeName: -0.06,
  popularityStep: -0.05,
  userFood: -0.1,
};

interface SearchOptions {
  index?: FoodIndex;
  limit?: number;
}

function matchPrefix(index: FoodIndex, prefix: string): WordMatches {
  const prefixKey = getPhoneticKey(prefix);
  // The sound of a single letter depends on the next one: "c" begins "cake", "chai" and "cereal".
  const initials = new Set(['', 'h', 'e'].map(next => getPhoneticKey(prefix + next).charAt(0)));
  const candidates = [...initials].flatMap(initial => index.wordsByInitial.get(initial) ?? []);
  const isKnownPrefix = candidates.some(({ word }) => word.startsWith(prefix));
  const mayBeMisspelt = !isKnownPrefix && prefixKey.length >= MIN_MISSPELT_PREFIX_LENGTH;
  const mayBeRespelt = !isKnownPrefix || prefixKey.length >= MIN_MISSPELT_PREFIX_LENGTH;

  const matches = matchWord(index, prefix);
  // "Pan" is more likely the start of "paneer" than a spelling of "paan".
  for (const [word, cost] of isKnownPrefix ? matches : []) {
    matches.set(word, cost >= SPELLING_VARIANT_COST ? cost + COSTS.phoneticPrefix : cost);
  }
  for (const { word, key } of candidates) {
    let cost = Infinity;
    if (word.startsWith(prefix)) {
      cost = COSTS.prefix;
    } else if (mayBeRespelt && key.startsWith(prefixKey)) {
      cost = COSTS.phoneticPrefix;
    } else if (mayBeMisspelt && distance(prefixKey, key.slice(0, prefixKey.length)) === 1) {
      cost = COSTS.misspeltPrefix;
    }
    if (cost < (matches.get(word) ?? Infinity)) {
      matches.set(word, cost);
    }
  }
  return matches;
}

function getFoodCost(food: Food): number {
  return food.popularity * COSTS.popularityStep + (food.category === 'user' ? COSTS.userFood : 0);
}

function getNameCost(name: FoodName, queryMatches: WordMatches[]): number {
  let cost = getFoodCost(name.food) + (name.isAlias ? COSTS.alias : 0);
  let extraWordCount = name.words.length;
  for (const matches of queryMatches) {
    const wordCost = name.words.reduce(
      (lowest, word) => Math.min(lowest, matches.get(word) ?? Infinity),
      COSTS.missingQueryWord,
    );
    cost += wordCost;
    extraWordCount -= wordCost < COSTS.missingQueryWord ? 1 : 0;
  }
  const startsWithQuery = queryMatches[0]?.has(name.words[0] ?? '');
  return (
    cost +
    Math.abs(extraWordCount) * COSTS.extraNameWord +
    (startsWithQuery ? 0 : COSTS.otherFirstWord)
  );
}

/** A short query is probably unfinished: "pan" is more often paneer than an alias of paan. */
function getWholeNameCost(name: FoodName, queryLetters: string): number {
  if (name.words.join('') !== queryLetters) {
    return COSTS.phoneticPrefix;
  }
  return name.isAlias && queryLetters.length <= MAX_SHORT_QUERY_LENGTH ? 0 : COSTS.wholeName;
}

/** Ranks foods for a `query` that may be unfinished, misspelt or in an Indic script. */
export function searchFoods(query: string, options: SearchOptions = {}): Food[] {
  const { index = getFoodIndex(), limit = DEFAULT_RESULT_LIMIT } = options;
  const words = getNameWords(splitWords(query.slice(0, MAX_NAME_LENGTH)));
  const queryMatches = words.slice(0, MAX_QUERY_WORD_COUNT).map(word => matchPrefix(index, word));

  const costs = new Map<Food, number>();
  const addCost = (food: Food, cost: number): void => {
    costs.set(food, Math.min(cost, costs.get(food) ?? Infinity));
  };
  for (const word of new Set(queryMatches.flatMap(matches => [...matches.keys()]))) {
    for (const name of index.namesByWord.get(word) ?? []) {
      addCost(name.food, getNameCost(name, queryMatches));
    }
  }
  for (const name of index.namesByKey.get(getNameKey(words)) ?? []) {
    addCost(name.food, getFoodCost(name.food) + getWholeNameCost(name, words.join('')));
  }
  return [...costs]
    .sort(([, leftCost], [, rightCost]) => leftCost - rightCost)
    .slice(0, limit)
    .map(([food]) => food);
}
