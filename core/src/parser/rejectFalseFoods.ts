import { SPELLING_VARIANT_COST } from '../search/matchWord';
import { CONFIDENCE, getMatchConfidence, MAX_VARIANT_COST } from './confidence';
import { hasExplicitCount, hasMeasure } from './mergeAmounts';
import type { Term } from './term.types';
import { findNeighbour, hasRole, splitClauses } from './termQueries';
import { AMBIGUOUS_WORDS, OCCASIONALLY_AMBIGUOUS_WORDS } from './vocabulary/dishWords';

/** A separator, an article, an adjective and the food. */
const MAX_LIST_ENTRY_TERM_COUNT = 4;

function isNamedIn(term: Term, names: ReadonlySet<string>): boolean {
  return term.kind === 'food' && names.has(term.words.join(' '));
}

function isCertainFood(term: Term): boolean {
  return (
    term.kind === 'food' &&
    (term.words.length > 1 ||
      (term.cost < SPELLING_VARIANT_COST &&
        !isNamedIn(term, AMBIGUOUS_WORDS) &&
        !isNamedIn(term, OCCASIONALLY_AMBIGUOUS_WORDS)))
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
  const familiarWordCount = terms.filter(term => term.kind === 'word' && term.isFamiliar).length;
  const isSentence = terms.filter(term => hasRole(term, 'grammar')).length >= 2;
  const hasOtherSubject = terms.some(term => isNamedIn(term, OCCASIONALLY_AMBIGUOUS_WORDS))
    ? familiarWordCount >= 2
    : familiarWordCount >= 1 ||
      (isSentence && terms.some(term => isNamedIn(term, AMBIGUOUS_WORDS)));
  const hasOnlyGuesses =
    terms.some(term => term.kind === 'word') &&
    terms.every(term => term.kind !== 'food' || term.cost > MAX_VARIANT_COST);
  return (
    (hasOtherSubject || (hasOnlyGuesses && terms.some(term => term.kind === 'filler'))) &&
    !terms.some(isAboutEating)
  );
}

/** A distant match where a verb or a place belongs, as in "I usually" or "at the pub". */
function isMisplacedGuess(clause: Term[], position: number): boolean {
  const term = clause[position];
  return (
    term?.kind === 'food' &&
    getMatchConfidence(term.cost, term.words.length) === CONFIDENCE.doubtful &&
    hasRole(
      findNeighbour(clause, position, 'previous', other => hasRole(other, 'descriptor')),
      'grammar',
      'label',
    )
  );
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
  return splitClauses(terms).flatMap(clause => {
    const isRejected =
      isTextOffTopic || (clause.length > MAX_LIST_ENTRY_TERM_COUNT && isOffTopic(clause));
    return clause.map((term, position) =>
      isRejected || isMisplacedGuess(clause, position) ? convertToWord(term, text) : term,
    );
  });
}
