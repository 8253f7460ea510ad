import { createWordSet } from '@katori/core/search/wordList';
import { joinTerms } from './glossary';
import type { Term } from './question.types';
import { isPunctuation } from './tokenizeText';

/** Words that negate what follows them, as in English. */
const PREFIX_CUES = createWordSet(
  `no, not, never, without, except, instead, avoid, avoiding, exclude, excluding, skip, hate,
  dislike, allergy, intolerant, bored, tired, sick, out, neither, quit, stop, non`,
);
/** Words that negate what precedes them, as in Hindi or in "gluten free". */
const SUFFIX_CUES = createWordSet(
  'not, without, except, instead, free, allergy, intolerant, bore, disagrees',
);

/** Words that may stand between a cue and the list that it negates. */
const LINKING_WORDS = createWordSet(
  `eat, ate, drink, like, want, have, take, use, using, include, add, digest, tolerate, stand,
  suggest, any, a, an, to, of, with, from, fan, really, more, even, big, i, getting, added, give`,
);
const DIET_WORDS = createWordSet('vegetarian, nonveg, vegan, jain');
const LIST_SEPARATORS = createWordSet('and, or, nor, any, no');

/** Ingredients and kinds of food that can be excluded without being a food of the table. */
const EXCLUDABLE_WORDS = createWordSet(
  `dairy, lactose, gluten, wheat, meat, red, nonveg, seafood, shellfish, nut, sugar, fried, oily,
  spicy, sweet, grain, grains, carb, caffeine, products, product, vegetarian, vegan, jain, soy, egg,
  onion, garlic, cook, cooking, stove, kitchen, sesame`,
);

/** Matches "had paneer yesterday, suggest something different". */
const CHANGE_OF_FOOD_PATTERN =
  /\b(had|ate|always|daily)\b.*\b(different|else|other|another|new|a change|not (that|it|again))\b(?!.*\bwith\b)/;

/** Walks from the cue at `cueIndex` in `direction` and returns the list of foods next to it. */
function collectList(
  terms: readonly Term[],
  cueIndex: number,
  direction: 1 | -1,
  isListItem: (term: Term) => boolean,
): Term[] {
  const neighbours =
    direction === 1 ? terms.slice(cueIndex + 1) : terms.slice(0, cueIndex).reverse();
  const listTerms: Term[] = [];
  for (const term of neighbours) {
    const isSkippable =
      listTerms.length === 0
        ? LINKING_WORDS.has(term.text)
        : LIST_SEPARATORS.has(term.text) || term.text === ',';
    // In "no beef, non-veg lunch" the diet is asked for, not excluded.
    const endsList =
      listTerms.length > 0 &&
      DIET_WORDS.has(term.text) &&
      neighbours[neighbours.indexOf(term) - 1]?.text === ',';
    if (isListItem(term) && !endsList) {
      listTerms.push(term);
    } else if (!isSkippable) {
      break;
    }
  }
  return listTerms;
}

/** Returns the food terms and ingredient terms of `terms` that the question rules out. */
export function findNegatedTerms(
  terms: readonly Term[],
  isFoodTerm: (term: Term) => boolean,
): Set<Term> {
  const isListItem = (term: Term): boolean => isFoodTerm(term) || EXCLUDABLE_WORDS.has(term.text);
  const eatenTerms = CHANGE_OF_FOOD_PATTERN.test(joinTerms(terms)) ? terms.filter(isFoodTerm) : [];
  const negatedTerms = terms.flatMap((term, index) => {
    if (
      isFoodTerm(term) ||
      (term.text === 'instead' && !terms.slice(index + 1).some(next => !isPunctuation(next)))
    ) {
      return [];
    }
    // Hindi "chawal ki jagah roti" has no "of", and replaces the food that comes first.
    const isHindiOrder = term.text === 'instead' && terms[index + 1]?.text !== 'of';
    const followingTerms =
      PREFIX_CUES.has(term.text) && !isHindiOrder ? collectList(terms, index, 1, isListItem) : [];
    return followingTerms.length === 0 && SUFFIX_CUES.has(term.text)
      ? collectList(terms, index, -1, isListItem).slice(0, term.text === 'free' ? 1 : undefined)
      : followingTerms;
  });
  return new Set([...eatenTerms, ...negatedTerms]);
}
