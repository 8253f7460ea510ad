import { distance } from 'fastest-levenshtein';
import { createIndexedWord, type FoodIndex, type IndexedWord } from './foodIndex';
import { getPhoneticKey } from './phoneticKey';
import { getSynonyms } from './synonyms';
import { getIndicStems } from './wordForms';

/** Costs run from 0 for the same word; a misspelling costs its edits per letter plus this one. */
export const SPELLING_VARIANT_COST = 0.04;
const SYNONYM_COST = 0.03;
const MAX_COST_BEFORE_SYNONYM = 0.14;
const MAX_EDIT_COUNT = 2;
const TRANSPOSITION_EDIT_COUNT = 0.6;
const MAX_EDITS_PER_LETTER = 0.3;
/** A word of this many names is no misspelling, but may differ from another by a vowel: kabab, kebab. */
const MIN_ESTABLISHED_NAME_COUNT = 3;
const MAX_EDITS_PER_LETTER_WHEN_ESTABLISHED = 0.1;

/** First sounds that misspellings and regional spellings exchange. */
const SIMILAR_INITIALS = ['aeiou', 'kgC', 'sCj', 'td', 'pbvf', 'gj'];

/** Maps each indexed word that a typed word may stand for to the cost of reading it so. */
export type WordMatches = Map<string, number>;

/** True when swapping two adjacent letters turns `typed` into `word`. */
export function isTransposition(typed: string, word: string): boolean {
  if (typed.length !== word.length || typed === word) {
    return false;
  }
  const position = [...typed].findIndex((letter, index) => letter !== word[index]);
  const swappedPair = typed.charAt(position + 1) + typed.charAt(position);
  return swappedPair + typed.slice(position + 2) === word.slice(position);
}

/** Counts a wrong vowel as half an edit, and two swapped letters as little more. */
function getEditsPerLetter(typed: IndexedWord, indexed: IndexedWord): number {
  const spellingDistance = distance(typed.word, indexed.word);
  const length = Math.max(typed.key.length, indexed.key.length);
  if (spellingDistance > Math.ceil(length / 2)) {
    return Infinity;
  }
  if (spellingDistance === 2 && isTransposition(typed.word, indexed.word)) {
    return TRANSPOSITION_EDIT_COUNT / length;
  }
  const keyDistance = distance(typed.key, indexed.key);
  if (Math.min(keyDistance, spellingDistance) > MAX_EDIT_COUNT) {
    return Infinity;
  }
  const soundDistance = (keyDistance + distance(typed.consonantKey, indexed.consonantKey)) / 2;
  return Math.min(soundDistance / length, spellingDistance / indexed.word.length);
}

function getSimilarInitials(initial: string): Set<string> {
  return new Set(initial + SIMILAR_INITIALS.filter(group => group.includes(initial)).join(''));
}

function addMatch(matches: WordMatches, word: string, cost: number): void {
  matches.set(word, Math.min(cost, matches.get(word) ?? Infinity));
}

function addSpellingVariants(index: FoodIndex, word: string, matches: WordMatches): void {
  const key = getPhoneticKey(word);
  for (const indexed of index.wordsByInitial.get(key.charAt(0)) ?? []) {
    if (indexed.key === key) {
      addMatch(matches, indexed.word, SPELLING_VARIANT_COST);
    }
  }
}

function addMisspellings(index: FoodIndex, word: string, matches: WordMatches): void {
  const typed = createIndexedWord(word);
  const isEstablished = (index.namesByWord.get(word)?.length ?? 0) >= MIN_ESTABLISHED_NAME_COUNT;
  const maxEditsPerLetter = isEstablished
    ? MAX_EDITS_PER_LETTER_WHEN_ESTABLISHED
    : MAX_EDITS_PER_LETTER;
  for (const initial of getSimilarInitials(typed.key.charAt(0))) {
    for (const indexed of index.wordsByInitial.get(initial) ?? []) {
      const isCandidate = isEstablished
        ? indexed.consonantKey === typed.consonantKey
        : Math.abs(indexed.consonantKey.length - typed.consonantKey.length) <= 1 &&
          Math.abs(indexed.key.length - typed.key.length) <= 2;
      const editsPerLetter = isCandidate ? getEditsPerLetter(typed, indexed) : Infinity;
      if (editsPerLetter <= maxEditsPerLetter) {
        addMatch(matches, indexed.word, SPELLING_VARIANT_COST + editsPerLetter);
      }
    }
  }
}

/** Finds the spelling variants, inflections, corrections and synonyms of the singular `word`. */
export function matchWord(index: FoodIndex, word: string): WordMatches {
  const matches: WordMatches = new Map([[word, 0]]);
  if (!/^[a-z]{2,24}$/.test(word)) {
    return matches;
  }
  [word, word.replace(/^(..)s$/, '$1'), ...getIndicStems(word)].forEach(form =>
    addSpellingVariants(index, form, matches),
  );
  if (word.length > 2) {
    addMisspellings(index, word, matches);
  }
  for (const [matchedWord, cost] of [...matches]) {
    const synonyms = cost <= MAX_COST_BEFORE_SYNONYM ? getSynonyms(matchedWord) : [];
    synonyms.forEach(synonym => addMatch(matches, synonym, cost + SYNONYM_COST));
  }
  return matches;
}
