import type { Style, Term } from './term.types';
import { findNeighbour, hasRole, isMention } from './termQueries';

function isTransparent(term: Term): boolean {
  return term.kind === 'style' || hasRole(term, 'descriptor', 'link', 'of');
}

/**
 * Gives each style word of a sentence to the food after it, or else to the food before it. A place
 * that stands apart from any food, as in "dal and naan at a dhaba", applies to all of them.
 */
export function assignStyles(sentence: Term[]): void {
  const sentenceStyles = new Set<Style>();
  sentence.forEach((term, position) => {
    if (term.kind !== 'style') {
      return;
    }
    const next = findNeighbour(sentence, position, 'next', isTransparent);
    if (isMention(next)) {
      next.styles.push(term.style);
    } else if (term.style === 'home' || term.style === 'restaurant') {
      sentenceStyles.add(term.style);
    } else {
      const nextInClause = findNeighbour(
        sentence,
        position,
        'next',
        other => isTransparent(other) || other.kind === 'amount',
      );
      const previousInClause = findNeighbour(
        sentence,
        position,
        'previous',
        other => other.kind !== 'mention' && other.kind !== 'separator',
      );
      const previous = findNeighbour(
        sentence,
        position,
        'previous',
        other => other.kind !== 'mention',
      );
      [previousInClause, nextInClause, previous].find(isMention)?.styles.push(term.style);
    }
  });
  for (const mention of sentence.filter(isMention)) {
    if (!mention.styles.includes('home') && !mention.styles.includes('restaurant')) {
      mention.styles.push(...sentenceStyles);
    }
  }
}
