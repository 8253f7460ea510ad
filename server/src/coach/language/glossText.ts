import { joinTerms, replacePhrases } from './glossary';
import type { Term } from './question.types';
import { correctSpelling, romanizeWord } from './spelling';
import { isPunctuation, tokenizeText } from './tokenizeText';

/** Concepts that many wordings express, in English or Hindi word order. */
const CONCEPT_PATTERNS: Record<string, RegExp[]> = {
  weightloss: [
    /\b(lose|reduce(?! in)|drop|cut|burn|burning|melt|rid of( my)?)( \S+){0,2} (weight|fat|kg|pound|belly|inches)\b(?! intake)/,
    /\b(weight|kg|belly|stomach)( \S+){0,3} (lose|reduce|less|down|control)\b/,
    /\bfat( \S+)? (lose|reduce|burn\w*)\b/,
    /\b(slim|obesity|cutting|on a diet|get lean|get thin|become thin)\b/,
  ],
  weightgain: [
    /\b(gain|increase|add)( \S+){0,2} (weight|kg|pound)\b/,
    /\b(weight|kg)( \S+){0,3} (gain|increase|up)\b/,
    /\b(makes?|making|get|getting|become)( \S+)? fat\b/,
    /\bfattening\b/,
  ],
  musclegain: [
    /\b(build|building|gain|grow|increase|add|make)( \S+){0,2} (muscle|mass)\b/,
    /\b(muscle|body)( \S+){0,2} (gain|building|build|growth|increase|make|ban|banani)\b/,
    /\b(bulk|bulking|bodybuilding|hypertrophy|for muscle)\b/,
  ],
  // In Indian usage "sugar" often means diabetes.
  diabetes: [
    /^(what )?sugar (me|in) (?!how much).*\b(can(?! of)|should)\b/,
    /(?<!can |should |did )\b(i have|(mother|father|mom|dad|wife|husband|he|she) has) (high )?sugar\b(?! crave)/,
    /\bmy sugar (is|was|very|high|goes|stays)\b(?!.*\b(today|intake))/,
    /\bsugar (high|control|\d{3})\b|\b(control|spikes?|increase) (my )?sugar\b(?! (crave|intake))/,
    /\bsugar (\S+ )?increase\b|\b(bp|thyroid) and sugar\b|\bsugar and (bp|thyroid)\b/,
  ],
};

/** The passes match, in turn, phrases as typed, Devanagari in Latin spelling, and canonical terms. */
function convertToCanonicalTerms(terms: Term[]): Term[] {
  const latinTerms = replacePhrases(terms).map(term => ({
    ...term,
    text: romanizeWord(term.text),
  }));
  return replacePhrases(replacePhrases(latinTerms));
}

/** Rewrites `text` in canonical English terms. The word order stays as typed. */
export function glossText(text: string): Term[] {
  const correctedTerms = tokenizeText(text).map(term => ({
    ...term,
    text: correctSpelling(term.text),
  }));
  return convertToCanonicalTerms(correctedTerms);
}

export function joinWords(terms: readonly Term[]): string {
  return joinTerms(terms.filter(term => !isPunctuation(term)));
}

/** Glosses the coach's own text, which needs no spelling correction. */
export function glossCleanText(text: string): string {
  return joinWords(convertToCanonicalTerms(tokenizeText(text)));
}

export function findConcepts(gloss: string): string[] {
  return Object.entries(CONCEPT_PATTERNS)
    .filter(([, patterns]) => patterns.some(pattern => pattern.test(gloss)))
    .map(([concept]) => concept);
}
