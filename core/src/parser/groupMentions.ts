import type { FoodIndex } from '../search/foodIndex';
import { getSingular } from '../search/wordForms';
import { createMention, type NamePart } from './createMention';
import { isBasicIngredient } from './foodTraits';
import { hasExplicitCount } from './mergeAmounts';
import type { FoodTerm, Term } from './term.types';
import { findNeighbour, hasRole, splitClauses } from './termQueries';
import {
  DISH_TYPE_WORDS,
  FILLED_DISH_WORDS,
  FLAVOUR_WORDS,
  INGREDIENT_WORDS,
  isClassWord,
  MENU_CATEGORIES,
  PREPARATION_WORDS,
  PROTEIN_WORDS,
  SIDE_DISH_WORDS,
  STAPLE_WORDS,
} from './vocabulary/dishWords';

const MAX_NAME_PART_COUNT = 6;

function isIngredient({ food, words }: FoodTerm): boolean {
  const isNamedDal =
    food.category === 'dal' && words.length > 1 && /^(dh?al|gram)$/.test(words.at(-1) ?? '');
  return (
    isBasicIngredient(food) ||
    isNamedDal ||
    words.every(word => PROTEIN_WORDS.has(word) || INGREDIENT_WORDS.has(word))
  );
}

/** Decides whether the food `right` ends the dish name that `parts` begin, or is the next food of a list. */
function continuesName(
  parts: NamePart[],
  right: FoodTerm,
  isLinked: boolean,
  isInList: boolean,
): boolean {
  if (right.isEmoji) {
    return false;
  }
  const lastWord = right.words.at(-1) ?? '';
  const left = parts.at(-1);
  if (left?.kind !== 'food') {
    const isDishType = DISH_TYPE_WORDS.has(lastWord) || PREPARATION_WORDS.has(lastWord);
    return isDishType || parts.every(part => part.kind === 'word');
  }
  if (
    left.food === right.food ||
    (right.words.length === 1 && isClassWord(lastWord, left.food.category))
  ) {
    return true;
  }
  if (left.food.category === 'user' || right.food.category === 'user') {
    return false;
  }
  if (FLAVOUR_WORDS.has(left.words.join(' ')) && !isInList && !isBasicIngredient(right.food)) {
    return true;
  }
  if (!isIngredient(left)) {
    return isLinked || (!isInList && right.words.length === 1 && FILLED_DISH_WORDS.has(lastWord));
  }
  if (isLinked || (right.words.length === 1 && PREPARATION_WORDS.has(lastWord))) {
    return true;
  }
  if (isInList) {
    return false;
  }
  const isPlainSideDish = right.words.length === 1 && SIDE_DISH_WORDS.has(lastWord);
  return isPlainSideDish
    ? left.food.category === 'vegetable' || left.food.mealTypes.length === 0
    : MENU_CATEGORIES.includes(right.food.category) ||
        [DISH_TYPE_WORDS, PREPARATION_WORDS].some(words => words.has(lastWord));
}

/** An everyday word counts only if it has an amount, or qualifies a food as it does in other names. */
function isNamePart(clause: Term[], position: number, index: FoodIndex): boolean {
  const term = clause[position];
  if (term?.kind !== 'word' || !term.isFamiliar) {
    return term?.kind === 'food' || term?.kind === 'word';
  }
  const [previous, next] = [clause[position - 1], clause[position + 1]];
  if (
    previous?.kind === 'amount' &&
    hasExplicitCount(previous.amount) &&
    (!next || next.kind === 'amount')
  ) {
    return clause[position - 2]?.kind !== 'food';
  }
  return next?.kind === 'food' && index.namesByWord.has(getSingular(term.word));
}

function groupClause(clause: Term[], index: FoodIndex): Term[] {
  const hasFood = clause.some(term => term.kind === 'food');
  const grouped: Term[] = [];
  let parts: NamePart[] = [];
  let isInList = false;
  const closeName = (): void => {
    if (parts.length > 0) {
      grouped.push(createMention(parts, index));
    }
    parts = [];
  };

  clause.forEach((term, position) => {
    const isNegated = grouped.at(-1)?.kind === 'negation' && parts[0]?.kind === 'food';
    const isInsideName =
      hasRole(term, 'link') || (!hasFood && hasRole(term, 'grammar', 'descriptor'));
    if (isInsideName && parts.length > 0 && !isNegated) {
      return;
    }
    if (
      (term.kind !== 'food' && term.kind !== 'word') ||
      (hasFood && !isNamePart(clause, position, index))
    ) {
      closeName();
      isInList = false;
      grouped.push(term);
      return;
    }
    const left = parts.at(-1);
    const continues =
      term.kind === 'food'
        ? continuesName(parts, term, hasRole(clause[position - 1], 'link'), isInList)
        : left?.kind !== 'food' || !STAPLE_WORDS.has(left.words.join(' '));
    if (left && (!continues || isNegated || (hasFood && parts.length >= MAX_NAME_PART_COUNT))) {
      closeName();
      isInList = left.kind === 'food' && !isIngredient(left);
    }
    parts.push(term);
  });
  closeName();
  return grouped;
}

/** True for the second name of "curd (dahi)". */
function isRestatement(terms: Term[], position: number): boolean {
  const term = terms[position];
  const previous = findNeighbour(terms, position, 'previous', other =>
    hasRole(other, 'apposition'),
  );
  return (
    term?.kind === 'mention' &&
    previous?.kind === 'mention' &&
    term.food !== undefined &&
    term.food === previous.food
  );
}

/** Replaces the foods and unknown words of `terms` with one mention for each dish. */
export function groupMentions(terms: Term[], index: FoodIndex): Term[] {
  const grouped = splitClauses(terms).flatMap(clause => groupClause(clause, index));
  return grouped.filter((_, position) => !isRestatement(grouped, position));
}
