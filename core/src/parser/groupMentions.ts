import type { FoodCategory } from '../foods/food.types';
import { hasOilLevels } from '../foods/recipes';
import type { FoodIndex } from '../search/foodIndex';
import { createMention, getWords, type NamePart } from './createMention';
import { isBasicIngredient } from './foodTraits';
import { hasExplicitCount, hasMeasure } from './mergeAmounts';
import type { FoodTerm, Term } from './term.types';
import { findNeighbour, hasRole, isMention, splitClauses } from './termQueries';
import { isClassWord } from './vocabulary/classWords';
import {
  CONDIMENT_WORDS,
  DERIVED_DISH_WORDS,
  DISH_TYPE_WORDS,
  FILLED_DISH_WORDS,
  FLAVOUR_WORDS,
  INGREDIENT_WORDS,
  isMeatWord,
  MEAT_SUBSTITUTE_WORDS,
  MENU_CATEGORIES,
  PREPARATION_WORDS,
  PROTEIN_WORDS,
  SIDE_DISH_WORDS,
  STAPLE_WORDS,
} from './vocabulary/dishWords';

const MAX_NAME_PART_COUNT = 6;
const MAIN_DISH_CATEGORIES: FoodCategory[] = ['sabzi', 'paneer', 'chicken', 'meat', 'seafood'];

function isIngredient({ food, words }: FoodTerm): boolean {
  const isNamedDal =
    food.category === 'dal' && words.length > 1 && /^(dh?al|gram)$/.test(words.at(-1) ?? '');
  return (
    isBasicIngredient(food) ||
    isNamedDal ||
    words.every(word => PROTEIN_WORDS.has(word) || INGREDIENT_WORDS.has(word))
  );
}

function endsWithDishType(term: Term | undefined): boolean {
  const words = term?.kind === 'food' || term?.kind === 'word' ? getWords(term) : [];
  const lastWord = words.at(-1) ?? '';
  return DISH_TYPE_WORDS.has(lastWord) || PREPARATION_WORDS.has(lastWord);
}

/** True for "rogan josh": the table's recipe has meat, but the name does not. */
function hasImpliedMeat({ food, words }: FoodTerm): boolean {
  return food.diet === 'nonveg' && hasOilLevels(food) && !words.some(isMeatWord);
}

/** True when `dish` after `ingredient` is made from it, as in "beetroot halwa" but not "paneer roti". */
function isMadeFrom(dish: FoodTerm, ingredient: FoodTerm): boolean {
  const dishName = dish.words.join(' ');
  const ingredientName = ingredient.words.join(' ');
  const { category, mealTypes } = ingredient.food;
  if (FLAVOUR_WORDS.has(ingredientName)) {
    return !isBasicIngredient(dish.food);
  }
  if (MEAT_SUBSTITUTE_WORDS.has(ingredientName) && hasImpliedMeat(dish)) {
    return true;
  }
  if (!isIngredient(ingredient)) {
    const isMainDish = MAIN_DISH_CATEGORIES.includes(category);
    return FILLED_DISH_WORDS.has(dishName) || (isMainDish && DERIVED_DISH_WORDS.has(dishName));
  }
  if (SIDE_DISH_WORDS.has(dishName)) {
    const isFruitCondiment = category === 'fruit' && CONDIMENT_WORDS.has(dishName);
    return category === 'vegetable' || mealTypes.length === 0 || isFruitCondiment;
  }
  const isFlavouredSweet = dish.food.category === 'sweet' && !PROTEIN_WORDS.has(ingredientName);
  return isFlavouredSweet || MENU_CATEGORIES.includes(dish.food.category) || endsWithDishType(dish);
}

interface Surroundings {
  /** True when a word like "ki" stands before the food. */
  isLinked: boolean;
  /** True when the name so far directly follows another dish, as in "roti bhindi salad". */
  isInList: boolean;
  next: Term | undefined;
}

/** Decides whether the food `right` continues the dish name that `parts` begin, or is the next of a list. */
function continuesName(
  parts: NamePart[],
  right: FoodTerm,
  { isLinked, isInList, next }: Surroundings,
): boolean {
  const left = parts.at(-1);
  if (left?.kind !== 'food') {
    return endsWithDishType(right) || parts.every(part => part.kind === 'word');
  }
  if (right.isEmoji || left.food.category === 'user' || right.food.category === 'user') {
    return false;
  }
  const name = right.words.join(' ');
  if (isLinked || left.food === right.food || isClassWord(name, left.food)) {
    return true;
  }
  if (isIngredient(left) && PREPARATION_WORDS.has(name)) {
    return true;
  }
  const isSecondIngredient =
    isIngredient(left) &&
    isIngredient(right) &&
    (next?.kind === 'food' ? isMadeFrom(next, right) : endsWithDishType(next));
  return !isInList && (isSecondIngredient || isMadeFrom(right, left));
}

/** Beside a food, an everyday word counts only if it has an amount or qualifies the food like a noun. */
function isNamePart(clause: Term[], position: number): boolean {
  const [previous, term, next] = [clause[position - 1], clause[position], clause[position + 1]];
  if (term?.kind !== 'word' || !term.isFamiliar) {
    return term?.kind === 'food' || term?.kind === 'word';
  }
  if (
    previous?.kind === 'amount' &&
    hasExplicitCount(previous.amount) &&
    (!next || (next.kind === 'amount' && next.amount.count !== undefined))
  ) {
    return clause[position - 2]?.kind !== 'food';
  }
  return (
    next?.kind === 'food' &&
    !hasRole(previous, 'grammar', 'context') &&
    !/(ed|ing|ly|ful)$/.test(term.word)
  );
}

function isQualifier(term: Term): boolean {
  if (term.kind === 'amount') {
    const { amount } = term;
    return amount.sizeFactor !== undefined && amount.count === undefined && !hasMeasure(amount);
  }
  return term.kind === 'word' || term.kind === 'style' || hasRole(term, 'descriptor', 'of');
}

/** True for each word between "2 scoops" and "whey" in "2 scoops optimum gold standard whey". */
function isBetweenAmountAndFood(clause: Term[], position: number): boolean {
  return (
    findNeighbour(clause, position, 'previous', isQualifier)?.kind === 'amount' &&
    findNeighbour(clause, position, 'next', isQualifier)?.kind === 'food'
  );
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
      (hasFood && !isNamePart(clause, position))
    ) {
      if (!isQualifier(term) || !isBetweenAmountAndFood(clause, position)) {
        closeName();
      }
      isInList = false;
      grouped.push(term);
      return;
    }
    const left = parts.at(-1);
    const continues =
      term.kind === 'food'
        ? continuesName(parts, term, {
            isLinked: hasRole(clause[position - 1], 'link'),
            isInList,
            next: findNeighbour(clause, position, 'next', other => hasRole(other, 'link')),
          })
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

/** True for the second name of "curd (dahi)" or "boiled egg (2 eggs)". */
function isRestatement(terms: Term[], position: number): boolean {
  const bracketPosition = position - (terms[position - 1]?.kind === 'amount' ? 2 : 1);
  const [previous, term] = [terms[bracketPosition - 1], terms[position]];
  return (
    hasRole(terms[bracketPosition], 'apposition') &&
    isMention(term) &&
    isMention(previous) &&
    term.food !== undefined &&
    term.food === previous.food
  );
}

/** Replaces the foods and unknown words of `terms` with one mention for each dish. */
export function groupMentions(terms: Term[], index: FoodIndex): Term[] {
  const grouped = splitClauses(terms).flatMap(clause => groupClause(clause, index));
  return grouped.filter((_, position) => !isRestatement(grouped, position));
}
