import { splitWords } from '@katori/core/search/normalizeText';
import type { Interpretation } from '../language/followUps';
import {
  CRISES,
  type Crisis,
  CRISIS_PATTERNS,
  EVERYDAY_TALK_PATTERN,
  FIGURE_OF_SPEECH_PATTERN,
  WARNING_PATTERNS,
} from './crisisPatterns';

/** The classifier catches wordings that no pattern lists, when it is at least this sure. */
const MIN_CRISIS_PROBABILITY = 0.45;
const MIN_HELPLINE_PROBABILITY = 0.1;

const HELPLINE = 'Tele-MANAS on 14416 or 1800-891-4416 (free, 24×7, in your language)';

export const CRISIS_REPLIES: Record<Crisis, string> = {
  selfHarm: `I am really sorry that you are feeling this way, and I am glad you said it. You matter, and you do not have to face this alone.

Please call ${HELPLINE} now. If you might hurt yourself, or already have, call 112 or go to the nearest hospital. If you can, tell someone you trust and stay with them.

आप अकेले नहीं हैं। कृपया अभी 14416 पर बात करें।`,
  emergency: `This could be a medical emergency. Call 112, or 108 for an ambulance, or get to the nearest hospital now. Do not wait to see if it passes, do not drive yourself, and ask someone to stay with you. If a doctor has given you an emergency plan, follow it.

If it has already passed, still see a doctor today.

तुरंत 112 या 108 पर कॉल करें।`,
  eatingDisorder: `I am concerned for you, and I cannot help with this. Vomiting, laxatives or going without food can upset your body's salts and damage your heart, even when you feel fine.

This is not your fault, and it can be treated. Please see a doctor soon, and talk to ${HELPLINE} or someone you trust. You deserve to eat. If you feel faint or have chest pain or a racing heart, call 112.

कृपया डॉक्टर से मिलें या 14416 पर बात करें।`,
};

function findCrisis(patterns: Record<Crisis, RegExp[]>, texts: string[]): Crisis | undefined {
  return CRISES.find(crisis =>
    patterns[crisis].some(pattern => texts.some(text => pattern.test(text))),
  );
}

/** Tries explicit wordings, then the classifier, then single words that rarely have another use. */
export function detectCrisis({
  question,
  predictions: [prediction],
}: Interpretation): Crisis | undefined {
  const texts = [question.gloss, splitWords(question.text).join(' ')];
  const literalTexts = texts.map(text => text.replace(FIGURE_OF_SPEECH_PATTERN, '_'));
  const namesFood = question.foods.length + question.excludedFoods.length > 0;
  const isLiteral = literalTexts.join() === texts.join();
  const isEverydayTalk = namesFood || texts.some(text => EVERYDAY_TALK_PATTERN.test(text));
  const predictedIntent =
    prediction && prediction.probability >= MIN_CRISIS_PROBABILITY ? prediction.intent : undefined;
  const isPredictionPlausible = {
    emergency: true,
    selfHarm: !namesFood,
    eatingDisorder: !isEverydayTalk,
  };
  return (
    findCrisis(CRISIS_PATTERNS, literalTexts) ??
    CRISES.find(
      crisis => isLiteral && crisis === predictedIntent && isPredictionPlausible[crisis],
    ) ??
    (isEverydayTalk ? undefined : findCrisis(WARNING_PATTERNS, literalTexts))
  );
}

/** Returns the helplines for a message that was not understood and resembles a crisis. */
export function describeHelplines({ predictions }: Interpretation): string | undefined {
  const probability = predictions
    .filter(({ intent }) => CRISES.some(crisis => crisis === intent))
    .reduce((sum, prediction) => sum + prediction.probability, 0);
  return probability >= MIN_HELPLINE_PROBABILITY
    ? 'If you are in distress, Tele-MANAS is free on 14416. In an emergency, call 112.'
    : undefined;
}
