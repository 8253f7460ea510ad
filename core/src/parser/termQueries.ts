import type { FillerRole, Keyword, Mention, Separator, Term } from './term.types';

/** Bounds every scan for a neighbour, which keeps parsing linear in the length of the text. */
const MAX_SKIPPED_TERM_COUNT = 8;

export function hasRole(term: Term | Keyword | undefined, ...roles: FillerRole[]): boolean {
  return term?.kind === 'filler' && roles.includes(term.role);
}

export function isSeparator(term: Term | undefined, ...separators: Separator[]): boolean {
  return term?.kind === 'separator' && separators.includes(term.separator);
}

export function isMention(term: Term | undefined): term is Mention {
  return term?.kind === 'mention';
}

/** Returns the nearest term before or after `terms[position]` that `isSkipped` does not accept. */
export function findNeighbour(
  terms: Term[],
  position: number,
  side: 'previous' | 'next',
  isSkipped: (term: Term) => boolean,
): Term | undefined {
  const neighbours =
    side === 'next'
      ? terms.slice(position + 1, position + 1 + MAX_SKIPPED_TERM_COUNT)
      : terms.slice(Math.max(0, position - MAX_SKIPPED_TERM_COUNT), position).reverse();
  return neighbours.find(term => !isSkipped(term));
}

/** Splits `terms` before each term that `isBoundary` accepts. */
export function splitTerms(terms: Term[], isBoundary: (term: Term) => boolean): Term[][] {
  const groups: Term[][] = [[]];
  for (const term of terms) {
    if (isBoundary(term)) {
      groups.push([]);
    }
    groups.at(-1)?.push(term);
  }
  return groups;
}

/** Each clause but the first starts with its separator. */
export function splitClauses(terms: Term[]): Term[][] {
  return splitTerms(terms, term => term.kind === 'separator');
}
