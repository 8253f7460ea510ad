import { parseMeal } from '@katori/core/parser/parseMeal';
import { isAboutFood } from './isAboutFood';
import type { PhraseTries } from './phraseTries';
import { readTranscript } from './readTranscript';
import type { RecognizedSpeech, Transcript } from './speech.types';
import { CONVERSATION_GRAMMAR, type Grammar, MEAL_GRAMMAR } from './speechGrammar';

const MAX_CANDIDATE_COUNT = 6;
const MODEL_SCORE_WEIGHT = 1.2;
/** Offsets the cost that every phoneme adds, which would favour candidates that omit words. */
const PHONEME_CREDIT = 0.3;
const OFF_TOPIC_BONUS_SHARE = 0.8;

/** What Moonshine writes for a sound that is not speech. */
const NOISE_PATTERN = /^\W*(you)?\W*$/i;

function findCheapest<Item>(items: Item[], getCost: (item: Item) => number): Item {
  return items.reduce((best, item) => (getCost(item) < getCost(best) ? item : best));
}

function readCandidate(
  candidate: Transcript,
  tries: PhraseTries,
  grammar: Grammar,
): { text: string; cost: number } {
  const { text, cost, phonemeCount } = readTranscript(candidate, tries, grammar);
  return {
    text,
    cost: cost - MODEL_SCORE_WEIGHT * candidate.score - PHONEME_CREDIT * phonemeCount,
  };
}

/** Outside a meal, the model needs no help with English words. */
function chooseCandidate(candidates: Transcript[], bonusShare: number): Transcript {
  return findCheapest(
    candidates,
    ({ cost, nonEnglishBonus }) => cost - bonusShare * nonEnglishBonus,
  );
}

/** Returns `undefined` when the speech is not about food. */
function findFoodText(
  candidates: Transcript[],
  unbiasedText: string,
  tries: PhraseTries,
): string | undefined {
  const mealReadings = candidates
    .filter(({ isUnbiased }, rank) => rank < MAX_CANDIDATE_COUNT || isUnbiased)
    .map(candidate => readCandidate(candidate, tries, MEAL_GRAMMAR));
  const meal = findCheapest(mealReadings, ({ cost }) => cost);
  const candidate = chooseCandidate(candidates, 1);
  const conversation = readCandidate(candidate, tries, CONVERSATION_GRAMMAR);
  if (meal.cost < conversation.cost) {
    return meal.text;
  }
  return isAboutFood(unbiasedText, candidate.text) ? conversation.text : undefined;
}

/** Reads "to" and "for" as numbers where they stand between the start of a list entry and a food. */
function restoreNumbers(text: string): string {
  const foodStarts = parseMeal(text).items.map(({ span }) => span.start);
  return text.replace(
    /(?<=^|[,.] |\b(?:and|with|had|ate) )(too?|for) /gi,
    (match, word: string, offset: number) => {
      const numberWord = word.toLowerCase() === 'for' ? 'four ' : 'two ';
      return foodStarts.includes(offset + match.length) ? numberWord : match;
    },
  );
}

/**
 * Returns the best of `candidates`, which are ordered by score, with words that sound like a part
 * of a meal rewritten: "some bar" becomes "sambar".
 */
export function correctTranscript(candidates: Transcript[], tries: PhraseTries): RecognizedSpeech {
  const unbiased = candidates.find(({ isUnbiased }) => isUnbiased);
  if (candidates.length === 0 || (unbiased && NOISE_PATTERN.test(unbiased.text))) {
    return { transcript: '', unbiasedTranscript: '', isAboutFood: false };
  }
  const unbiasedTranscript = unbiased?.text ?? '';
  const foodText = findFoodText(candidates, unbiasedTranscript, tries);
  const text = restoreNumbers(
    (foodText ?? chooseCandidate(candidates, OFF_TOPIC_BONUS_SHARE).text).trim(),
  );
  return {
    transcript: text.charAt(0).toUpperCase() + text.slice(1),
    unbiasedTranscript,
    isAboutFood: foodText !== undefined,
  };
}
