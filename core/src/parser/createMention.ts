import type { Food } from '../foods/food.types';
import type { FoodIndex } from '../search/foodIndex';
import { getSingular } from '../search/wordForms';
import { CONFIDENCE, getMatchConfidence, MAX_VARIANT_COST } from './confidence';
import { findSimilarFoods } from './findSimilarFoods';
import { isUncooked } from './foodTraits';
import type { FoodTerm, Mention, WordTerm } from './term.types';
import { isClassWord } from './vocabulary/classWords';
import {
  DISH_TYPE_WORDS,
  isMeatWord,
  MEAT_SUBSTITUTE_WORDS,
  PREPARATION_WORDS,
  PROTEIN_WORDS,
  VEGETARIAN_WORDS,
} from './vocabulary/dishWords';

export type NamePart = FoodTerm | WordTerm;

const MAX_COMPARED_WORD_COUNT = 8;

export function getWords(part: NamePart): string[] {
  return part.kind === 'food' ? part.words : [getSingular(part.word)];
}

/** True when `part` adds nothing to `first`, as in "dahi curd" or "naan bread". */
function isRedundant(part: NamePart, first: FoodTerm): boolean {
  return (
    (part.kind === 'food' && part.food === first.food) ||
    getWords(part).every(word => isClassWord(word, first.food))
  );
}

/** A near miss beside unknown words is more likely a part of their name than a typing error. */
function isEvidenceOfDish(part: NamePart): boolean {
  if (part.kind === 'food') {
    return part.words.length > 1 || part.cost <= MAX_VARIANT_COST * 1.5;
  }
  const word = getSingular(part.word);
  return [DISH_TYPE_WORDS, PREPARATION_WORDS, PROTEIN_WORDS].some(words => words.has(word));
}

/** True for "aloo tikka", which must not become the chicken tikka that a bare "tikka" means. */
function isVegetarianName(parts: NamePart[]): boolean {
  const words = parts.flatMap(getWords);
  const [firstWord = ''] = words;
  const hasVegetarianIngredient =
    MEAT_SUBSTITUTE_WORDS.has(firstWord) ||
    parts.find(part => part.kind === 'food')?.food.diet === 'veg';
  return VEGETARIAN_WORDS.has(firstWord) || (hasVegetarianIngredient && !words.some(isMeatWord));
}

function findClosestFood(
  parts: NamePart[],
  unknownParts: NamePart[],
  index: FoodIndex,
): Food | undefined {
  const isVegetarian = isVegetarianName(parts);
  const isAllowed = ({ diet }: Food): boolean => !isVegetarian || diet !== 'nonveg';
  const last = parts.at(-1);
  // A word before a plain food is its variety, as in "Shimla apple"; it does not make it a dish.
  if (last?.kind === 'food' && isAllowed(last.food) && unknownParts.length === parts.length - 1) {
    const mayNameOtherDish = unknownParts
      .flatMap(getWords)
      .some(word => index.namesByWord.has(word));
    if (isUncooked(last.food) || !mayNameOtherDish) {
      return last.food;
    }
  }
  const words = parts
    .flatMap(getWords)
    .filter(word => !VEGETARIAN_WORDS.has(word))
    .slice(-MAX_COMPARED_WORD_COUNT);
  return findSimilarFoods(words, index).find(isAllowed);
}

/** Resolves the adjacent `parts` of one dish name to its food, or to the most similar one. */
export function createMention(parts: NamePart[], index: FoodIndex): Mention {
  const [first] = parts;
  const mention: Mention = {
    kind: 'mention',
    food: undefined,
    words: parts.flatMap(getWords),
    confidence: CONFIDENCE.doubtful,
    unknownSpans: [],
    isFamiliar: parts.every(part => part.kind === 'word' && part.isFamiliar),
    amounts: [],
    styles: [],
    start: first?.start ?? 0,
    end: parts.at(-1)?.end ?? 0,
  };
  if (first?.kind === 'food' && parts.every(part => isRedundant(part, first))) {
    return {
      ...mention,
      food: first.food,
      conjunction: first.conjunction,
      confidence: getMatchConfidence(first.cost, first.words.length),
    };
  }
  const resemblesDish = parts.some(
    (part, position) => isEvidenceOfDish(part) && (part.kind === 'food' || position > 0),
  );
  if (!resemblesDish || mention.isFamiliar) {
    return mention;
  }

  const unknownSpans = parts.filter(part => part.kind === 'word' && !isEvidenceOfDish(part));
  return { ...mention, food: findClosestFood(parts, unknownSpans, index), unknownSpans };
}
