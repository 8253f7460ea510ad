import type { PhraseTries } from './phraseTries';
import { readTranscript } from './readTranscript';
import type { Transcript } from './speech.types';
import { CONVERSATION_GRAMMAR, type Grammar, MEAL_GRAMMAR } from './speechGrammar';

const MAX_CANDIDATE_COUNT = 6;
const MODEL_SCORE_WEIGHT = 1.2;
/** Offsets the cost that every phoneme adds, which would favour candidates that omit words. */
const PHONEME_CREDIT = 0.3;

/**
 * Returns the best of `candidates`, which are ordered by score, with words that sound like a part
 * of a meal rewritten: "some bar" becomes "sambar".
 */
export function correctTranscript(candidates: Transcript[], tries: PhraseTries): string {
  function readCandidate(candidate: Transcript, grammar: Grammar): { text: string; cost: number } {
    const { text, cost, phonemeCount } = readTranscript(candidate, tries, grammar);
    return {
      text,
      cost: cost - MODEL_SCORE_WEIGHT * candidate.score - PHONEME_CREDIT * phonemeCount,
    };
  }

  // Outside a meal, the model needs no help with English words.
  const conversationCandidates = candidates
    .toSorted((left, right) => right.score - right.englishBonus - (left.score - left.englishBonus))
    .slice(0, 1);
  const mealCandidates = candidates.filter(
    ({ isUnbiased }, rank) => rank < MAX_CANDIDATE_COUNT || isUnbiased,
  );
  const [best] = [
    ...conversationCandidates.map(candidate => readCandidate(candidate, CONVERSATION_GRAMMAR)),
    ...mealCandidates.map(candidate => readCandidate(candidate, MEAL_GRAMMAR)),
  ].sort((left, right) => left.cost - right.cost);
  return best ? best.text.charAt(0).toUpperCase() + best.text.slice(1) : '';
}
