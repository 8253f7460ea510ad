import { SPELLING_VARIANT_COST } from '../search/matchWord';
import { hasExplicitCount, isBareCount } from './mergeAmounts';
import type { FoodTerm, Term } from './term.types';
import { hasRole, splitClauses } from './termQueries';
import { AMBIGUOUS_WORDS } from './vocabulary/dishWords';

function isDoubtful({ words, cost }: FoodTerm): boolean {
  return (
    words.length === 1 && (cost >= SPELLING_VARIANT_COST || AMBIGUOUS_WORDS.has(words[0] ?? ''))
  );
}

function isAboutEating(term: Term): boolean {
  if (term.kind === 'amount') {
    return hasExplicitCount(term.amount) || !isBareCount(term.amount);
  }
  return hasRole(term, 'eating') || (term.kind === 'food' && !isDoubtful(term));
}

/** "The date of the exam" names no food, and neither does a near miss in a clause about work. */
function rejectDoubtfulFoods(clause: Term[], text: string): Term[] {
  const isOffTopic =
    clause.some(term => term.kind === 'word' && term.isFamiliar) && !clause.some(isAboutEating);
  return clause.map(term => {
    if (!isOffTopic || term.kind !== 'food') {
      return term;
    }
    const { start, end } = term;
    return { kind: 'word', word: text.slice(start, end), isFamiliar: true, start, end };
  });
}

/** Drops emoji that decorate a named food, as in "chai ☕", and counts repeated ones, as in "🥚🥚". */
function resolveEmoji(clause: Term[]): Term[] {
  const hasNamedFood = clause.some(term => term.kind === 'food' && !term.isEmoji);
  const resolved: Term[] = [];
  let repeatCount = 1;
  clause.forEach((term, position) => {
    const next = clause[position + 1];
    if (term.kind !== 'food' || !term.isEmoji) {
      resolved.push(term);
    } else if (next?.kind === 'food' && next.isEmoji && next.food === term.food) {
      repeatCount++;
    } else {
      const hasAmount = resolved.at(-1)?.kind === 'amount';
      const isOwnItem =
        hasAmount &&
        next?.kind !== 'food' &&
        clause.find(other => other.kind === 'food' || other.kind === 'amount')?.kind === 'amount';
      if (!hasNamedFood || isOwnItem) {
        const amount = { count: repeatCount, isCountImplicit: repeatCount === 1 };
        const count: Term = {
          kind: 'amount',
          amount,
          target: 'next',
          start: term.start,
          end: term.start,
        };
        resolved.push(...(hasAmount ? [term] : [count, term]));
      }
      repeatCount = 1;
    }
  });
  return resolved;
}

/** Removes the food matches of `terms` that their clause shows not to be eaten foods. */
export function rejectFalseFoods(terms: Term[], text: string): Term[] {
  const hasCertainFood = terms.some(term => term.kind === 'food' && !isDoubtful(term));
  return splitClauses(terms).flatMap(clause => {
    const isShortListEntry = hasCertainFood && clause.length <= 4;
    return resolveEmoji(isShortListEntry ? clause : rejectDoubtfulFoods(clause, text));
  });
}
