import type { CoachContext } from '../coach.types';
import type { Intent } from '../intents/intent.types';
import { type Interpretation, interpretQuestion, SUGGESTION_INTENTS } from './followUps';

const MIN_PART_PROBABILITY = 0.6;
const QUESTION_WORD = '(?:how|what|whats|is|are|can|should|does|do|did|which|when|am|will)\\b';
const COMPOUND_PATTERN = new RegExp(
  `^(${QUESTION_WORD}[^?]{8,120}?)(?:\\? (?:and |also )?|,? and (?:also )?)(${QUESTION_WORD}.{8,120})$`,
  'i',
);

/** A suggestion needs the conditions of both parts; small talk is no question of its own. */
const UNSPLIT_INTENTS: (Intent | undefined)[] = [
  ...SUGGESTION_INTENTS,
  'greeting',
  'thanks',
  'offTopic',
];

/** Returns both parts of "is whey safe and how much water do I need", or else `undefined`. */
export function splitCompoundQuestion(
  text: string,
  context: CoachContext,
): Interpretation[] | undefined {
  const [, firstText, secondText] = COMPOUND_PATTERN.exec(text) ?? [];
  if (!firstText || !secondText) {
    return undefined;
  }
  const first = interpretQuestion(firstText, context);
  const parts = [first, interpretQuestion(secondText, context, first)];
  const isEachPartClear = parts.every(
    ({ predictions: [best] }) =>
      best && best.probability >= MIN_PART_PROBABILITY && !UNSPLIT_INTENTS.includes(best.intent),
  );
  return isEachPartClear ? parts : undefined;
}
