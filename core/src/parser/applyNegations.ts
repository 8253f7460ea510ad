import type { Mention, Term } from './term.types';
import { findNeighbour, hasRole, isMention, isSeparator } from './termQueries';
import { findAdditive } from './vocabulary/additives';

/** A negated food, with the dishes that it may have been left out of, most likely first. */
export interface Exclusion {
  mention: Mention;
  dishes: Mention[];
}

function isTransparent(term: Term): boolean {
  return (
    hasRole(term, 'eating', 'descriptor', 'of', 'link') ||
    term.kind === 'amount' ||
    term.kind === 'style'
  );
}

function isAdditive(mention: Mention): boolean {
  return findAdditive(mention.words.join(' ')) !== undefined;
}

function findNegatedMention(terms: Term[], position: number, text: string): Mention | undefined {
  const term = terms[position];
  if (term?.kind !== 'negation') {
    return undefined;
  }
  // "Not spicy dal" negates the adjective, unlike "not the dal".
  const next = terms[position + 1];
  const isAboutAdjective =
    /^not (?! *(the|any|my|that|this)$)/i.test(text.slice(term.start, next?.end)) &&
    (hasRole(next, 'descriptor') || next?.kind === 'style');
  const neighbour = findNeighbour(terms, position, term.target, isTransparent);
  return isMention(neighbour) && !isAboutAdjective ? neighbour : undefined;
}

/** "No rice or roti" and "without milk and sugar" negate both foods, unlike "no rice and 2 roti". */
function continuesNegation(terms: Term[], position: number, negated: Set<Term>): boolean {
  const [previous, separator, term] = [terms[position - 2], terms[position - 1], terms[position]];
  if (!isMention(term) || !isMention(previous) || !negated.has(previous)) {
    return false;
  }
  return (
    isSeparator(separator, 'or') ||
    (isSeparator(separator, 'and') &&
      isAdditive(previous) &&
      isAdditive(term) &&
      term.food?.category !== 'egg')
  );
}

function findDishes(terms: Term[], position: number, negated: Set<Term>): Mention[] {
  const previous = findNeighbour(
    terms,
    position,
    'previous',
    term => !isMention(term) || negated.has(term),
  );
  const next = findNeighbour(
    terms,
    position,
    'next',
    term =>
      hasRole(term, 'link', 'descriptor') ||
      term.kind === 'negation' ||
      term.kind === 'amount' ||
      negated.has(term),
  );
  const isLinkedToNext =
    hasRole(terms[position + 1], 'link') || terms[position + 1]?.kind === 'negation';
  return (isLinkedToNext ? [next, previous] : [previous, next]).filter(isMention);
}

/** Removes the negated foods, and the amounts that the negation covers, from a sentence's `terms`. */
export function applyNegations(
  terms: Term[],
  text: string,
): { terms: Term[]; exclusions: Exclusion[] } {
  const negated = new Set<Term>();
  terms.forEach((term, position) => {
    const mention = continuesNegation(terms, position, negated)
      ? term
      : findNegatedMention(terms, position, text);
    if (mention) {
      negated.add(mention);
    }
  });

  const exclusions: Exclusion[] = [];
  const removed = new Set(negated);
  terms.forEach((term, position) => {
    if (term.kind === 'style' && terms[position - 1]?.kind === 'negation') {
      removed.add(term);
    }
    if (!isMention(term) || !negated.has(term)) {
      return;
    }
    exclusions.push({ mention: term, dishes: findDishes(terms, position, negated) });
    const previous = findNeighbour(terms, position, 'previous', other =>
      hasRole(other, 'of', 'descriptor'),
    );
    if (previous?.kind === 'amount' && !isAdditive(term)) {
      removed.add(previous);
    }
  });
  return { terms: terms.filter(term => !removed.has(term)), exclusions };
}
