import type { FoodIndex } from '../search/foodIndex';
import { getSingular } from '../search/wordForms';
import { CONFIDENCE, getMatchConfidence, MAX_VARIANT_COST } from './confidence';
import { findSimilarFoods } from './findSimilarFoods';
import type { FoodTerm, Mention, WordTerm } from './term.types';
import {
  DISH_TYPE_WORDS,
  isClassWord,
  PREPARATION_WORDS,
  PROTEIN_WORDS,
} from './vocabulary/dishWords';

export type NamePart = FoodTerm | WordTerm;

function getWords(part: NamePart): string[] {
  return part.kind === 'food' ? part.words : [getSingular(part.word)];
}

/** True when `part` adds nothing to `first`, as in "dahi curd" or "naan bread". */
function isRedundant(part: NamePart, first: FoodTerm): boolean {
  return (
    (part.kind === 'food' && part.food === first.food) ||
    getWords(part).every(word => isClassWord(word, first.food.category))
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
  if (mention.isFamiliar || !parts.some(isEvidenceOfDish)) {
    return mention;
  }

  const last = parts.at(-1);
  const unknownSpans = parts.filter(part => part.kind === 'word' && !isEvidenceOfDish(part));
  const isQualifiedFood = last?.kind === 'food' && unknownSpans.length === parts.length - 1;
  const hasIndexedQualifier = unknownSpans
    .flatMap(getWords)
    .some(word => index.namesByWord.has(word));
  const food =
    isQualifiedFood &&
    (!hasIndexedQualifier ||
      last.food.mealTypes.length === 0 ||
      ['fruit', 'nut', 'dairy', 'vegetable'].includes(last.food.category))
      ? last.food
      : findSimilarFoods(mention.words.slice(-8), index)[0];
  return { ...mention, food, unknownSpans };
}
