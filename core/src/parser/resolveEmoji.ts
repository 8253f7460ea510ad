import type { FoodTerm, Term } from './term.types';
import { splitClauses } from './termQueries';

function isEmoji(term: Term | undefined): term is FoodTerm & { isEmoji: true } {
  return term?.kind === 'food' && term.isEmoji === true;
}

function resolveClause(clause: Term[]): Term[] {
  if (clause.some(term => term.kind === 'food' && !term.isEmoji)) {
    return clause.filter(term => !isEmoji(term));
  }
  const hasAmount = clause.some(term => term.kind === 'amount');
  let count = 0;
  return clause.flatMap((term, position): Term[] => {
    const [previous, next] = [clause[position - 1], clause[position + 1]];
    if (!isEmoji(term)) {
      return [term];
    }
    count = isEmoji(previous) && previous.food === term.food ? count + 1 : 1;
    if (isEmoji(next) && next.food === term.food) {
      return [];
    }
    const { start } = term;
    return count > 1 && !hasAmount
      ? [{ kind: 'amount', amount: { count }, target: 'next', start, end: start }, term]
      : [term];
  });
}

/** Drops emoji that decorate a named food, as in "chai ☕", and counts repeated ones, as in "🥚🥚". */
export function resolveEmoji(terms: Term[]): Term[] {
  return splitClauses(terms).flatMap(resolveClause);
}
