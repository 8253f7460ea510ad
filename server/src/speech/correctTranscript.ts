import { parseMeal } from '@katori/core/parser/parseMeal';
import { isAboutFood } from './isAboutFood';
import type { PhraseTries } from './phraseTries';
import { readTranscript } from './readTranscript';
import type { Transcript } from './speech.types';
import { CONVERSATION_GRAMMAR, type Grammar, MEAL_GRAMMAR } from './speechGrammar';

const MAX_CANDIDATE_COUNT = 6;
const MODEL_SCORE_WEIGHT = 1.2;
/** Offsets the cost that every phoneme adds, which would favour candidates that omit words. */
const PHONEME_CREDIT = 0.3;
const OFF_TOPIC_BONUS_SHARE = 0.6;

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

function chooseText(candidates: Transcript[], tries: PhraseTries): string {
  const mealReadings = candidates
    .filter(({ isUnbiased }, rank) => rank < MAX_CANDIDATE_COUNT || isUnbiased)
    .map(candidate => readCandidate(candidate, tries, MEAL_GRAMMAR));
  const meal = findCheapest(mealReadings, ({ cost }) => cost);

  // Outside a meal, the model needs no help with English words.
  const candidate = findCheapest(candidates, ({ cost, nonEnglishBonus }) => cost - nonEnglishBonus);
  const conversation = readCandidate(candidate, tries, CONVERSATION_GRAMMAR);
  if (meal.cost < conversation.cost) {
    return meal.text;
  }
  const unbiasedText = candidates.find(({ isUnbiased }) => isUnbiased)?.text ?? '';
  if (isAboutFood(unbiasedText, candidate.text)) {
    return conversation.text;
  }
  return findCheapest(
    candidates,
    ({ cost, nonEnglishBonus }) => cost - OFF_TOPIC_BONUS_SHARE * nonEnglishBonus,
  ).text;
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
export function correctTranscript(candidates: Transcript[], tries: PhraseTries): string {
  if (
    candidates.length === 0 ||
    candidates.some(({ text, isUnbiased }) => isUnbiased && NOISE_PATTERN.test(text))
  ) {
    return '';
  }
  const text = restoreNumbers(chooseText(candidates, tries).trim());
  return text.charAt(0).toUpperCase() + text.slice(1);
}
