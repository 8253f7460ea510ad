import { parseNumber } from '@katori/core/numbers/parseNumber';
import { normalizeText } from '@katori/core/search/normalizeText';
import type { Term } from './question.types';

const TOKEN_PATTERN = /\p{L}[\p{L}\p{M}\p{Cf}'’]*|\p{Nd}+(?:[.,]\p{Nd}+)*|[,.;?!।\n]/gu;
const SENTENCE_END_PATTERN = /^[.;?!।\n]$/;

export function isDevanagari(word: string): boolean {
  return /\p{Script=Devanagari}/u.test(word);
}

export function isPunctuation(term: Term): boolean {
  return term.text === ',' || term.text === '.';
}

function normalizeToken(token: string): string {
  if (SENTENCE_END_PATTERN.test(token)) {
    return '.';
  }
  const number = parseNumber(token);
  if (number !== undefined) {
    return String(number);
  }
  const word = token.replace(/['’\p{Cf}]/gu, '');
  // Transliteration loses vowel length (बाद, "after", becomes "bad"), so the script is kept.
  // The nukta is optional in typing, and the chandrabindu is often typed as an anusvara.
  return isDevanagari(word)
    ? word.normalize('NFD').replaceAll('\u093c', '').replaceAll('\u0901', '\u0902')
    : normalizeText(word);
}

/** Splits `text` into normalised words, numbers, commas and sentence ends. */
export function tokenizeText(text: string): Term[] {
  return [...text.matchAll(TOKEN_PATTERN)].map(({ 0: token, index }) => ({
    text: normalizeToken(token),
    start: index,
    end: index + token.length,
  }));
}
