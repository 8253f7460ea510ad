import type { Food } from '../foods/food.types';
import { getAllFoods } from '../foods/foodTable';
import { splitWords } from './normalizeText';
import { getConsonantKey, getPhoneticKey } from './phoneticKey';
import { getSingular } from './wordForms';
import { createWordSet } from './wordList';

/** Words that a dish name may have or omit, as in "gajar ka halwa". */
export const LINKING_WORDS = createWordSet(
  'ka, ki, ke, wala, wali, wale, vala, vali, vale, waala, waali, chi, nu, ni, na, da, di',
);
/** Maps each conjunction that occurs inside names to its usual spelling. */
export const CONJUNCTIONS: ReadonlyMap<string, string> = new Map([
  ['and', 'and'],
  ['n', 'and'],
  ['aur', 'and'],
  ['with', 'with'],
  ['in', 'with'],
  [',', ','],
]);

/** A food's name or alias. */
export interface FoodName {
  food: Food;
  /** Singular words, without linking words and conjunctions. */
  words: string[];
  /** The text may have this conjunction between the words; any other ends the name. */
  conjunction: string | undefined;
  isAlias: boolean;
}

export interface IndexedWord {
  word: string;
  key: string;
  consonantKey: string;
}

export interface FoodIndex {
  namesByWord: Map<string, FoodName[]>;
  /** Keyed by `getNameKey`. */
  namesByKey: Map<string, FoodName[]>;
  /** Keyed by the first letter of the phonetic key. */
  wordsByInitial: Map<string, IndexedWord[]>;
}

function appendValue<Value>(map: Map<string, Value[]>, key: string, value: Value): void {
  const values = map.get(key);
  if (values) {
    values.push(value);
  } else {
    map.set(key, [value]);
  }
}

/** Reduces normalised `words` to the form in which names are indexed. */
export function getNameWords(words: string[]): string[] {
  const nameWords = words.filter(word => !LINKING_WORDS.has(word) && !CONJUNCTIONS.has(word));
  return (nameWords.length > 0 ? nameWords : words).map(getSingular);
}

function joinKeys(left: string, right: string): string {
  return left.endsWith(right.charAt(0)) ? left + right.slice(1) : left + right;
}

/** Returns a phonetic key that does not depend on the spaces in a name. */
export function getNameKey(nameWords: string[]): string {
  return nameWords.map(getPhoneticKey).reduce(joinKeys, '');
}

export function createIndexedWord(word: string): IndexedWord {
  const key = getPhoneticKey(word);
  return { word, key, consonantKey: getConsonantKey(key) };
}

function createName(food: Food, text: string): FoodName {
  const words = splitWords(text.replace('&', ' and '));
  const conjunction = text.includes(',') ? ',' : words.find(word => CONJUNCTIONS.has(word));
  return {
    food,
    words: getNameWords(words),
    conjunction: conjunction && CONJUNCTIONS.get(conjunction),
    isAlias: text !== food.name,
  };
}

function createIndex(foods: readonly Food[]): FoodIndex {
  const index: FoodIndex = {
    namesByWord: new Map(),
    namesByKey: new Map(),
    wordsByInitial: new Map(),
  };
  // Phonetic keys dominate the build time on Hermes, so each word's is computed once.
  const keysByWord = new Map<string, string>();
  const addWord = (word: string): string => {
    const indexedWord = createIndexedWord(word);
    appendValue(index.wordsByInitial, indexedWord.key.charAt(0), indexedWord);
    keysByWord.set(word, indexedWord.key);
    return indexedWord.key;
  };

  for (const food of foods) {
    for (const text of [food.name, ...food.aliases]) {
      const name = createName(food, text);
      let nameKey = '';
      for (const word of name.words) {
        nameKey = joinKeys(nameKey, keysByWord.get(word) ?? addWord(word));
        appendValue(index.namesByWord, word, name);
      }
      appendValue(index.namesByKey, nameKey, name);
    }
  }
  return index;
}

function mergeMaps<Value>(
  first: Map<string, Value[]>,
  second: Map<string, Value[]>,
): Map<string, Value[]> {
  const merged = new Map(second);
  first.forEach((values, key) => merged.set(key, [...values, ...(second.get(key) ?? [])]));
  return merged;
}

/** Lets "Amul protein lassi 200 ml" be called "protein lassi", unless the table has that name. */
function addShortNames(food: Food, table: FoodIndex): Food {
  const words = splitWords(food.name.replace(/\(.*|\s\d.*/, ''));
  const aliases = words
    .slice(0, -1)
    .map((_, start) => words.slice(start))
    .filter(aliasWords => !table.namesByKey.has(getNameKey(getNameWords(aliasWords))))
    .map(aliasWords => aliasWords.join(' '));
  return { ...food, aliases };
}

let tableIndex: FoodIndex | undefined;

/** Returns the index of the food table, which is built on first use, extended with `userFoods`. */
export function getFoodIndex(userFoods: readonly Food[] = []): FoodIndex {
  const table = (tableIndex ??= createIndex(getAllFoods()));
  if (userFoods.length === 0) {
    return table;
  }
  const userIndex = createIndex(userFoods.map(food => addShortNames(food, table)));
  return {
    namesByWord: mergeMaps(userIndex.namesByWord, table.namesByWord),
    namesByKey: mergeMaps(userIndex.namesByKey, table.namesByKey),
    wordsByInitial: mergeMaps(userIndex.wordsByInitial, table.wordsByInitial),
  };
}
