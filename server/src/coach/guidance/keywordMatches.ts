import { stemmer } from 'stemmer';
import { findConcepts, glossCleanText } from '../language/glossText';
import type { Question } from '../language/question.types';
import { GUIDANCE_ENTRIES, type GuidanceEntry } from './guidanceEntries';

/** Words that do not make a different food of the one they qualify. */
const FOOD_QUALIFIER_PATTERN = /\b(boiled|plain|white|cooked|raw|soak|desi|cow|whole|fresh) /g;

/** An entry about the food in a question beats an equally specific one about its side topic. */
const FOOD_MATCH_SCORE = 2;
const PHRASE_LENGTHS = [1, 2, 3, 4];

export interface KeywordMatch {
  entry: GuidanceEntry;
  /** The summed rarity of the matched words. A more specific rule scores higher. */
  score: number;
  groupCount: number;
  /** True when a matched keyword is the whole name of a food in the question. */
  isAboutFood: boolean;
  /** True when a matched keyword is only a part of one, as "egg" is of "egg biryani". */
  isPartOfFood: boolean;
}

export function stemGloss(gloss: string): string {
  // Stemming would merge abbreviations with other words: "ors" with "or", "pms" with "pm".
  return gloss.replace(/\S{4,}/g, word => stemmer(word));
}

/** Converts English, Hinglish or Devanagari `text` to stemmed canonical terms and concepts. */
export function stemText(text: string): string {
  const gloss = glossCleanText(text);
  return stemGloss([gloss, ...findConcepts(gloss)].join(' '));
}

const rules = GUIDANCE_ENTRIES.flatMap(entry =>
  entry.keywords.map(rule => ({
    entry,
    groups: rule
      .split('+')
      .map(group => group.split('|').map(phrase => stemGloss(glossCleanText(phrase)))),
  })),
);

const entryCountsByStem = new Map<string, number>();
for (const { keywords, questions } of GUIDANCE_ENTRIES) {
  for (const stem of new Set(stemText([...keywords, ...questions].join('. ')).split(' '))) {
    entryCountsByStem.set(stem, (entryCountsByStem.get(stem) ?? 0) + 1);
  }
}

/** Returns the inverse document frequency of the rarest word, plus 1 for each further word. */
export function getRarity(phrase: string): number {
  const stems = phrase.split(' ');
  const entryCount = Math.min(...stems.map(stem => entryCountsByStem.get(stem) ?? 1));
  return Math.log(GUIDANCE_ENTRIES.length / entryCount) + stems.length - 1;
}

function listPhrases(stems: string[]): string[] {
  return stems.flatMap((_stem, start) =>
    PHRASE_LENGTHS.map(length => stems.slice(start, start + length).join(' ')),
  );
}

/** Returns the guidance entries that have a keyword rule which `question` satisfies, best first. */
export function findKeywordMatches(question: Question): KeywordMatch[] {
  const questionPhrases = new Set(listPhrases(stemGloss(question.gloss).split(' ')));
  const foodNames = [...question.foods, ...question.excludedFoods].flatMap(({ gloss, food }) => [
    stemGloss(gloss),
    // Any entry on a supplement is better than a verdict from its calories.
    ...(food.category === 'supplement' && !food.id.endsWith('butter')
      ? stemGloss(gloss).split(' ')
      : []),
    stemGloss(glossCleanText(food.name)),
    stemGloss(gloss.replace(FOOD_QUALIFIER_PATTERN, '')),
  ]);

  const matches = rules.flatMap(({ entry, groups }) => {
    const matchedGroups = groups.map(group => group.filter(phrase => questionPhrases.has(phrase)));
    if (matchedGroups.some(phrases => phrases.length === 0)) {
      return [];
    }
    const isAboutFood = matchedGroups.flat().some(phrase => foodNames.includes(phrase));
    return {
      entry,
      score: matchedGroups.reduce(
        (sum, phrases) => sum + Math.max(...phrases.map(getRarity)),
        isAboutFood ? FOOD_MATCH_SCORE : 0,
      ),
      groupCount: groups.length,
      isAboutFood,
      isPartOfFood:
        !isAboutFood &&
        matchedGroups.flat().some(phrase => foodNames.some(name => name.includes(phrase))),
    };
  });
  return matches.sort((first, second) => second.score - first.score);
}
