import { splitWords } from '@katori/core/search/normalizeText';
import { createWordSet, splitList } from '@katori/core/search/wordList';
import { stemmer } from 'stemmer';
import { z } from 'zod';
import { readDataFiles } from '../dataFiles';
import { glossText, joinWords } from '../language/glossText';
import { getSchwaFreeKey, isEnglishWord, isFoodWord } from '../language/spelling';
import { listBigrams, listCharacterGrams } from '../logisticModel';
import { FIGURE_OF_SPEECH_PATTERN } from './crisisPatterns';

/** Without this list the classifier learns the style of a statement in place of its content. */
const STOP_WORDS = createWordSet(
  `a, an, the, i, im, my, me, am, is, are, was, be, been, it, its, this, that, and, or, but, so, if, to,
  of, in, on, at, for, with, as, have, has, had, do, does, did, will, would, just, like, there, then,
  hai, hain, hu, hun, hoon, ho, ka, ki, ke, ko, se, mein, main, mai, aur, bhi, hi, raha, rahi, rahe`,
);

/** Gives the inflections of an English word one key, and the spellings of a Hindi word another. */
function getWordKey(word: string): string {
  if (/^\d/.test(word)) {
    return word;
  }
  return isEnglishWord(word) ? stemmer(word) : `~${getSchwaFreeKey(word)}`;
}

const termClassesByKey = new Map(
  readDataFiles(new URL('../data/riskTerms/', import.meta.url), z.record(z.string(), z.string()))
    .flatMap(file => Object.entries(file))
    .flatMap(([termClass, words]) =>
      splitList(words).map(word => [getWordKey(word), `_${termClass}`] as const),
    ),
);

function findTermClass(word: string): string | undefined {
  return termClassesByKey.get(getWordKey(word)) ?? (isFoodWord(word) ? '_food' : undefined);
}

function listContentWords(words: string): string[] {
  return words
    .replace(FIGURE_OF_SPEECH_PATTERN, 'idiom')
    .split(' ')
    .filter(word => !STOP_WORDS.has(word));
}

function listPairs(tokens: string[]): string[] {
  return tokens.flatMap((first, index) =>
    tokens.slice(index + 1).map(second => `${first}&${second}`),
  );
}

/**
 * Returns the distinct features of `text` for the risk classifier. They include the words as typed,
 * because spelling correction can turn a word outside the coach's vocabulary into another one.
 */
export function extractRiskFeatures(text: string): string[] {
  const typedWords = listContentWords(splitWords(text).join(' '));
  const glossWords = listContentWords(joinWords(glossText(text)));
  const words = [...typedWords, ...glossWords];
  const termClasses = [...new Set(words.flatMap(word => findTermClass(word) ?? []))].sort();

  return [
    ...new Set([
      ...words.map(getWordKey),
      ...termClasses,
      ...listPairs(termClasses),
      ...listBigrams(typedWords.map(getWordKey)),
      ...listBigrams(glossWords.map(word => findTermClass(word) ?? getWordKey(word))),
      ...typedWords.flatMap(listCharacterGrams),
    ]),
  ];
}
