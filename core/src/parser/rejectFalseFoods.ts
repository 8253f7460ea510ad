import { CONFIDENCE, getMatchConfidence, MAX_VARIANT_COST } from './confidence';
import { hasExplicitCount, isMetric } from './mergeAmounts';
import type { FoodTerm, Term } from './term.types';
import { findNeighbour, hasRole, splitClauses } from './termQueries';
import { AMBIGUOUS_WORDS, OCCASIONALLY_AMBIGUOUS_WORDS } from './vocabulary/dishWords';

/** A long word is seldom a near miss by chance. */
const MIN_LONG_WORD_LENGTH = 6;

/** What a text or a clause has apart from the word in question. */
interface Evidence {
  hasCertainFood: boolean;
  otherWordCount: number;
  familiarWordCount: number;
  grammarWordCount: number;
}

/** A misspelling, or a name that is more often an ordinary word. */
function isUnlikelyFood({ words, cost }: FoodTerm): boolean {
  return words.length === 1 && (cost > MAX_VARIANT_COST || AMBIGUOUS_WORDS.has(words.join()));
}

function isCertainFood(term: Term): boolean {
  if (term.kind !== 'food') {
    return false;
  }
  const isExact = term.cost === 0 && !OCCASIONALLY_AMBIGUOUS_WORDS.has(term.words.join());
  return term.words.length > 1 || (isExact && !isUnlikelyFood(term));
}

function collectEvidence(terms: Term[]): Evidence {
  return {
    hasCertainFood: terms.some(isCertainFood),
    otherWordCount: terms.filter(term => term.kind === 'word').length,
    familiarWordCount: terms.filter(term => term.kind === 'word' && term.isFamiliar).length,
    grammarWordCount: terms.filter(term => hasRole(term, 'grammar')).length,
  };
}

function isModifier(term: Term): boolean {
  return (
    term.kind === 'style' || hasRole(term, 'descriptor', 'of', 'link', 'punctuation', 'apposition')
  );
}

function hasAmountBeside(clause: Term[], position: number): boolean {
  return (['previous', 'next'] as const).some(side => {
    const term = findNeighbour(clause, position, side, isModifier);
    const amount = term?.kind === 'amount' ? term.amount : {};
    return hasExplicitCount(amount) || isMetric(amount) || Boolean(amount.unit && amount.count);
  });
}

function followsEatingVerb(clause: Term[], position: number): boolean {
  const previous = findNeighbour(
    clause,
    position,
    'previous',
    term => isModifier(term) || term.kind === 'amount',
  );
  // Indian languages put the verb last.
  return (
    hasRole(previous, 'eating') ||
    (position === clause.length - 2 && hasRole(clause.at(-1), 'eating'))
  );
}

function isPlausible(
  term: FoodTerm,
  clause: Term[],
  position: number,
  evidence: Record<'text' | 'clause', Evidence>,
): boolean {
  if (isCertainFood(term)) {
    return true;
  }
  const isUnlikely = isUnlikelyFood(term);
  if (hasAmountBeside(clause, position)) {
    return !isUnlikely || evidence.text.hasCertainFood || evidence.clause.otherWordCount <= 1;
  }
  const isEaten = followsEatingVerb(clause, position);
  const otherWordCount = Math.max(
    evidence.clause.otherWordCount,
    evidence.text.hasCertainFood ? 0 : evidence.text.familiarWordCount,
  );
  if (!isUnlikely) {
    return isEaten || otherWordCount <= 1;
  }
  const isLongWord = term.end - term.start >= MIN_LONG_WORD_LENGTH;
  const isListEntry =
    clause.length <= 2 &&
    evidence.clause.otherWordCount === 0 &&
    evidence.text.familiarWordCount <= 1;
  const isServed =
    (isEaten || clause[position - 1]?.kind === 'style') && evidence.clause.otherWordCount === 0;
  if (isLongWord && (isListEntry || isServed)) {
    return true;
  }
  const isInSentence = evidence.clause.grammarWordCount >= 2;
  const isDistant = getMatchConfidence(term.cost, 1) === CONFIDENCE.doubtful;
  const followsPreposition = hasRole(
    findNeighbour(clause, position, 'previous', isModifier),
    'grammar',
    'label',
  );
  const maxOtherWordCount = evidence.text.hasCertainFood ? 1 : 0;
  return (
    otherWordCount <= maxOtherWordCount &&
    (isEaten || !isInSentence) &&
    !(isDistant && followsPreposition)
  );
}

/**
 * Turns the food matches that their surroundings do not support back into words: "the date of the
 * exam" names no food, and the "union" of "a union meeting" is no misspelt onion.
 */
export function rejectFalseFoods(terms: Term[], text: string): Term[] {
  const textEvidence = collectEvidence(terms);
  return splitClauses(terms).flatMap(clause => {
    const evidence = { text: textEvidence, clause: collectEvidence(clause) };
    return clause.map((term, position): Term => {
      const { start, end } = term;
      return term.kind !== 'food' || isPlausible(term, clause, position, evidence)
        ? term
        : { kind: 'word', word: text.slice(start, end), isFamiliar: true, start, end };
    });
  });
}
