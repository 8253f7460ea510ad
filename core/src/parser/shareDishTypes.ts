import { type FoodIndex, getNameKey } from '../search/foodIndex';
import { getSynonyms } from '../search/synonyms';
import { isBareCount } from './mergeAmounts';
import type { FoodTerm, Term } from './term.types';
import { isSeparator } from './termQueries';
import {
  DISH_TYPE_WORDS,
  FLAVOUR_WORDS,
  INGREDIENT_WORDS,
  MIXED_DISH_WORDS,
  PROTEIN_WORDS,
} from './vocabulary/dishWords';

function isOneWordFood(term: Term | undefined): term is FoodTerm {
  return term?.kind === 'food' && term.words.length === 1;
}

/** Returns the last word of a name like "gobi paratha". */
function findDishType(term: Term | undefined): string | undefined {
  return term?.kind === 'food' && term.words.length > 1 ? term.words.at(-1) : undefined;
}

/** True for a word that more often begins a dish name than names a food eaten alone. */
function isFilling({ words: [word = ''] }: FoodTerm): boolean {
  return INGREDIENT_WORDS.has(word) || FLAVOUR_WORDS.has(word);
}

function completeName(term: FoodTerm, dishType: string, index: FoodIndex): FoodTerm {
  const [name] = term.words
    .flatMap(getSynonyms)
    .flatMap(word => index.namesByKey.get(getNameKey([word, dishType])) ?? []);
  return name ? { ...term, food: name.food, words: name.words } : term;
}

/** "2 aloo and 1 gobi paratha" and "mint and tamarind chutney" each name two dishes. */
function findSharedDishType(terms: Term[], position: number, term: FoodTerm): string | undefined {
  if (!isSeparator(terms[position + 1], 'and', 'list')) {
    return undefined;
  }
  if (terms[position - 1]?.kind !== 'amount' || terms[position + 2]?.kind !== 'amount') {
    return isFilling(term) && findDishType(terms[position + 2]) === 'chutney'
      ? 'chutney'
      : undefined;
  }
  const dishType = findDishType(terms[position + 3]) ?? '';
  const areBothCounted = [terms[position - 1], terms[position + 2]].every(
    amountTerm => amountTerm?.kind === 'amount' && isBareCount(amountTerm.amount),
  );
  const isMeat = PROTEIN_WORDS.has(term.words[0] ?? '') && term.food.category !== 'egg';
  return areBothCounted && (isFilling(term) || isMeat) && DISH_TYPE_WORDS.has(dishType)
    ? dishType
    : undefined;
}

/** Resolves a dish type that two fillings share, as in "spinach and corn sandwich". */
export function shareDishTypes(terms: Term[], index: FoodIndex): Term[] {
  return terms.map((term, position): Term => {
    if (isOneWordFood(term)) {
      const dishType = findSharedDishType(terms, position, term);
      return dishType ? completeName(term, dishType, index) : term;
    }
    const previous = terms[position - 1];
    const joinsFillings =
      isSeparator(term, 'and') &&
      isOneWordFood(previous) &&
      isFilling(previous) &&
      MIXED_DISH_WORDS.has(findDishType(terms[position + 1]) ?? '');
    return joinsFillings
      ? { kind: 'filler', role: 'link', start: term.start, end: term.end }
      : term;
  });
}
