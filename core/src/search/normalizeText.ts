import { normalizeDigits } from '../numbers/digits';
import { transliterateWord } from './transliteration';

const NON_ASCII_PATTERN = /[^ -~\t\r\n]/;
const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const INVISIBLE_PATTERN = /\u00ad|[\u200b-\u200f]|\u2060|\ufe0f|\ufeff/g;
const INDIC_WORD_PATTERN = /[\u0900-\u0963\u0970-\u0d7f]+/g;
/** Latin words, digit runs, and words in scripts that are not transliterated. */
const WORD_PATTERN = /[a-z]+|\d+|[\u0370-\u08ff\u0d85-\u1fff\u3041-\ud7ff]+/g;

/**
 * Converts `text` to lower case without diacritics, with Indic scripts in Latin letters and all
 * digits in ASCII. Punctuation and emoji are kept.
 */
export function normalizeText(text: string): string {
  if (!NON_ASCII_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return normalizeDigits(text)
    .normalize('NFKD')
    .replace(DIACRITIC_PATTERN, '')
    .replace(INVISIBLE_PATTERN, '')
    .normalize('NFC')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(INDIC_WORD_PATTERN, transliterateWord);
}

/** Returns the normalised words and digit runs of `text`: "McDonald's 7up" gives mcdonalds, 7, up. */
export function splitWords(text: string): string[] {
  return normalizeText(text).replace(/'/g, '').match(WORD_PATTERN) ?? [];
}
