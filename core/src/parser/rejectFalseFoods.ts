import { SPELLING_VARIANT_COST } from '../search/matchWord';
import { hasExplicitCount, hasMeasure } from './mergeAmounts';
import type { Term } from './term.types';
import { findNeighbour, hasRole, splitClauses } from './termQueries';
import { AMBIGUOUS_WORDS } from './vocabulary/dishWords';

/** A separator, an article, an adjective and the food. */
const MAX_LIST_ENTRY_TERM_COUNT = 4;

function isCertainFood(term: Term): boolean {
  return (
    term.kind === 'food' &&
    (term.words.length > 1 ||
      (term.cost < SPELLING_VARIANT_COST && !AMBIGUOUS_WORDS.has(term.words.join())))
  );
}

function isAboutEating(term: Term, position: number, terms: Term[]): boolean {
  if (term.kind === 'amount') {
    const isBesideFood = (['previous', 'next'] as const).some(
      side =>
        findNeighbour(
          terms,
          position,
          side,
          other =>
            !hasRole(other, 'grammar', 'context') && ['filler', 'style'].includes(other.kind),
        )?.kind === 'food',
    );
    return isBesideFood && (hasExplicitCount(term.amount) || hasMeasure(term.amount));
  }
  return hasRole(term, 'eating') || isCertainFood(term);
}

function isOffTopic(terms: Term[]): boolean {
  return terms.some(term => term.kind === 'word' && term.isFamiliar) && !terms.some(isAboutEating);
}

function convertToWord(term: Term, text: string): Term {
  const { start, end } = term;
  return term.kind === 'food'
    ? { kind: 'word', word: text.slice(start, end), isFamiliar: true, start, end }
    : term;
}

/** "The date of the exam" names no food, and "played with Ravi" is no misspelling of rava. */
export function rejectFalseFoods(terms: Term[], text: string): Term[] {
  const isTextOffTopic = isOffTopic(terms);
  return splitClauses(terms).flatMap(clause =>
    isTextOffTopic || (clause.length > MAX_LIST_ENTRY_TERM_COUNT && isOffTopic(clause))
      ? clause.map(term => convertToWord(term, text))
      : clause,
  );
}
