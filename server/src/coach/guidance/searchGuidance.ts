import { createWordSet } from '@katori/core/search/wordList';
import MiniSearch from 'minisearch';
import type { Question } from '../language/question.types';
import {
  GENERAL_ENTRY_IDS,
  getGuidanceEntry,
  GUIDANCE_ENTRIES,
  type GuidanceEntry,
} from './guidanceEntries';
import {
  findKeywordMatches,
  getRarity,
  type KeywordMatch,
  stemGloss,
  stemText,
} from './keywordMatches';

/** The score that the best full-text result adds to its keyword score. */
const FULL_TEXT_WEIGHT = 8;
const GENERALITY_PENALTY = 6;
/** A keyword match of this score is on a word that only a few entries use. */
const SPECIFIC_MATCH_SCORE = 4;
/** Words that are less rare than this, such as "day" or "before", name no topic. */
const MIN_TOPIC_RARITY = 3.2;
const MAX_RESULT_COUNT = 30;

const STOP_STEMS = createWordSet(
  stemGloss(
    'a an i my me you your is are was be am do does did to of in on at for and or but it this that with what can should will would if have has had get about tell so any some there from as by very really just',
  ).replaceAll(' ', ', '),
);

export interface GuidanceResult {
  entry: GuidanceEntry;
  keywordMatch: KeywordMatch | undefined;
  /** The fraction of the question's content words that the entry's keywords or questions use. */
  coverage: number;
}

const index = new MiniSearch({
  fields: ['keywords', 'questions', 'answer'],
  processTerm: stem => (STOP_STEMS.has(stem) ? null : stem),
  searchOptions: { boost: { keywords: 2, questions: 3, answer: 0.7 } },
});
index.addAll(
  GUIDANCE_ENTRIES.map(({ id, keywords, questions, answer }) => ({
    id,
    keywords: stemText(keywords.join(' ').replaceAll('|', ', ')),
    questions: questions.map(stemText).join(' '),
    answer: stemText(answer),
  })),
);

/** Ranks entries whose keywords match `question` first, then the other full-text results. */
export function searchGuidance(question: Question): GuidanceResult[] {
  const stems = [...new Set(stemGloss(question.gloss).split(' '))].filter(
    stem => !STOP_STEMS.has(stem),
  );
  const searchResults = index.search(stems.join(' '));
  const bestScore = searchResults[0]?.score ?? 1;
  const keywordMatches = findKeywordMatches(question);

  const hasSpecificMatch = keywordMatches.some(
    ({ entry, score }) => score >= SPECIFIC_MATCH_SCORE && !GENERAL_ENTRY_IDS.includes(entry.id),
  );

  return searchResults
    .map(({ id, score, match }) => {
      const keywordMatch = keywordMatches.find(({ entry }) => entry.id === id);
      const coveredStems = Object.keys(match).filter(stem => match[stem]?.join() !== 'answer');
      const hasTopicWord = coveredStems.some(
        stem => match[stem]?.includes('keywords') && getRarity(stem) >= MIN_TOPIC_RARITY,
      );
      const keywordScore = keywordMatch ? FULL_TEXT_WEIGHT + keywordMatch.score : 0;
      const generalityPenalty =
        hasSpecificMatch && GENERAL_ENTRY_IDS.includes(id) ? GENERALITY_PENALTY : 0;
      return {
        id: String(id),
        keywordMatch,
        coverage: hasTopicWord ? coveredStems.length / stems.length : 0,
        score: keywordScore + (FULL_TEXT_WEIGHT * score) / bestScore - generalityPenalty,
      };
    })
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ id, keywordMatch, coverage }) => ({
      entry: getGuidanceEntry(id),
      keywordMatch,
      coverage,
    }));
}
