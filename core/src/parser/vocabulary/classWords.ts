import type { Food, FoodCategory } from '../../foods/food.types';
import { getSynonyms } from '../../search/synonyms';
import { DISH_TYPE_WORDS } from './dishWords';

const CATEGORIES_BY_CLASS_WORD = new Map<string, FoodCategory[]>([
  ['curry', ['dal', 'sabzi', 'curry', 'paneer', 'meat', 'seafood', 'indoChinese']],
  ['sabzi', ['sabzi', 'curry', 'paneer']],
  ['bread', ['bread']],
  ['rice', ['rice']],
  ['fruit', ['fruit']],
  ['nut', ['nut']],
  ['dry fruit', ['nut']],
  ['fish', ['seafood']],
  ['meat', ['meat', 'chicken']],
  ['egg', ['egg']],
  ['kebab', ['paneer']],
  ['sweet', ['sweet']],
  ['sweets', ['sweet']],
  ['mithai', ['sweet']],
  ['chaat', ['streetFood']],
  ['shake', ['supplement']],
]);

/** True when one of the food's names ends with `word`, as "potato chips" does for "Lays chips". */
function hasNameEndingWith({ name, aliases }: Food, word: string): boolean {
  return [name, ...aliases].some(text =>
    ['', 's', ' bar'].some(suffix => text.endsWith(` ${word}${suffix}`)),
  );
}

/** True when `word` after a name of `food` only restates what kind of food it is, as in "naan bread". */
export function isClassWord(word: string, food: Food): boolean {
  return getSynonyms(word).some(
    synonym =>
      CATEGORIES_BY_CLASS_WORD.get(synonym)?.includes(food.category) ||
      ((DISH_TYPE_WORDS.has(synonym) || synonym === 'chocolate' || synonym === 'roti') &&
        hasNameEndingWith(food, synonym)),
  );
}
