import { splitList } from '@katori/core/search/wordList';
import { z } from 'zod';
import { readDataFiles } from '../dataFiles';
import type { Term } from './question.types';
import { tokenizeText } from './tokenizeText';

const MAX_PHRASE_WORD_COUNT = 4;

const glossaryFiles = readDataFiles(
  new URL('../data/glossary/', import.meta.url),
  z.record(z.string(), z.string()),
);

export function joinTerms(terms: readonly Term[]): string {
  return terms.map(term => term.text).join(' ');
}

/** Maps English, Hinglish and Devanagari words and phrases to canonical English terms. */
export const GLOSSARY = new Map(
  glossaryFiles
    .flatMap(file => Object.entries(file))
    .flatMap(([term, variants]) =>
      splitList(variants).map(variant => [joinTerms(tokenizeText(variant)), term] as const),
    ),
);

const phraseStartWords = new Set(
  [...GLOSSARY.keys()].filter(variant => variant.includes(' ')).map(phrase => phrase.split(' ')[0]),
);

function findLongestPhrase(terms: readonly Term[], index: number): Term[] {
  const startsPhrase = phraseStartWords.has(terms[index]?.text);
  const phrase = terms.slice(index, index + (startsPhrase ? MAX_PHRASE_WORD_COUNT : 1));
  while (phrase.length > 1 && !GLOSSARY.has(joinTerms(phrase))) {
    phrase.pop();
  }
  return phrase;
}

/** Replaces each longest glossary phrase. Every word of a replacement spans the whole phrase. */
export function replacePhrases(terms: readonly Term[]): Term[] {
  const replacedTerms: Term[] = [];
  let index = 0;
  while (index < terms.length) {
    const phrase = findLongestPhrase(terms, index);
    const start = Math.min(...phrase.map(term => term.start));
    const end = Math.max(...phrase.map(term => term.end));
    const words = (GLOSSARY.get(joinTerms(phrase)) ?? joinTerms(phrase)).split(' ');
    replacedTerms.push(...words.filter(Boolean).map(text => ({ text, start, end })));
    index += phrase.length;
  }
  return replacedTerms;
}
