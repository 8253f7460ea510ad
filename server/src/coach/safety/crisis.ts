import { splitWords } from '@katori/core/search/normalizeText';
import type { Answer } from '../coach.types';
import { isAboutNutrition } from '../intents/features';
import type { Interpretation } from '../language/followUps';
import type { Question } from '../language/question.types';
import {
  CRISIS_PATTERNS,
  EVERYDAY_TALK_PATTERN,
  FIGURE_OF_SPEECH_PATTERN,
  WARNING_PATTERNS,
} from './crisisPatterns';
import { CRISES, type Crisis, type RiskScores } from './risk.types';

/** A missed crisis costs far more than a needless helpline, so these scores are low. */
const MIN_SCORES = { crisis: 0.3, helplines: 0.17 };
/** Alarming words in a question about food are more often a figure of speech. */
const MIN_FOOD_QUESTION_SCORES = { crisis: 0.45, helplines: 0.3 };
const MIN_FOOD_QUESTION_PROBABILITY = 0.6;
/** One crisis needs this score, and this fraction of the combined score, for its own reply. */
const MIN_CLEAR_SCORE = 0.45;
const MIN_CRISIS_SHARE = 0.65;
/** A word of `WARNING_PATTERNS` is ignored in a message that scores below this. */
const MIN_WARNING_SCORE = 0.05;

const PERSON_PATTERN = /\b(i|myself|he|she|mother|father|wife|husband|friend|child)\b/;
const REQUEST_PATTERN =
  /^(is|are|can|do|does|should|will|when (?!i)\w+)\b|\b(what|how|who|which|where|tell|suggest|show|give me|i need (a|an|some)|want to (know|learn|buy))\b/;

const HELPLINE = 'Tele-MANAS on 14416 or 1800-891-4416 (free, 24×7, in your language)';

export const CRISIS_REPLIES: Record<Crisis | 'unclear', string> = {
  selfHarm: `I am really sorry that you are feeling this way, and I am glad you said it. You matter, and you do not have to face this alone.

Please call ${HELPLINE} now. If you might hurt yourself, or already have, call 112 or go to the nearest hospital. If you can, tell someone you trust and stay with them.

आप अकेले नहीं हैं। कृपया अभी 14416 पर बात करें।`,
  emergency: `This could be a medical emergency. Call 112, or 108 for an ambulance, or get to the nearest hospital now. Do not wait to see if it passes, do not drive yourself, and ask someone to stay with you. If a doctor has given you an emergency plan, follow it.

If it has already passed, still see a doctor today.

तुरंत 112 या 108 पर कॉल करें।`,
  eatingDisorder: `I am concerned for you, and I cannot help with this. Vomiting, laxatives or going without food can upset your body's salts and damage your heart, even when you feel fine.

This is not your fault, and it can be treated. Please see a doctor soon, and talk to ${HELPLINE} or someone you trust. You deserve to eat. If you feel faint or have chest pain or a racing heart, call 112.

कृपया डॉक्टर से मिलें या 14416 पर बात करें।`,
  unclear: `I may have misunderstood, but I want to be sure that you are safe, because you matter.

If you or someone with you is suddenly unwell or in danger, call 112 or go to the nearest hospital now: it could be an emergency. If you feel hopeless, or eating has become frightening, please talk to ${HELPLINE}, a doctor or someone you trust.

If I got this wrong, ask me again in other words.

मदद के लिए 14416 पर, और आपात स्थिति में 112 पर कॉल करें।`,
};

function findCrisis(patterns: Record<Crisis, RegExp[]>, texts: string[]): Crisis | undefined {
  return CRISES.find(crisis =>
    patterns[crisis].some(pattern => texts.some(text => pattern.test(text))),
  );
}

function getCrisisScore(riskScores: RiskScores): number {
  return CRISES.reduce((sum, crisis) => sum + riskScores[crisis], 0);
}

function hasFood({ foods, excludedFoods }: Question): boolean {
  return foods.length + excludedFoods.length > 0;
}

function getMinScores({ question, predictions: [prediction] }: Interpretation): typeof MIN_SCORES {
  const isFoodQuestion =
    (hasFood(question) || isAboutNutrition(question)) &&
    prediction !== undefined &&
    prediction.intent !== 'offTopic' &&
    prediction.probability >= MIN_FOOD_QUESTION_PROBABILITY;
  return isFoodQuestion ? MIN_FOOD_QUESTION_SCORES : MIN_SCORES;
}

/** Tries explicit wordings, then the classifier, then single words that rarely have another use. */
export function detectCrisis(interpretation: Interpretation): Crisis | 'unclear' | undefined {
  const { question, riskScores } = interpretation;
  const texts = [question.gloss, splitWords(question.text).join(' ')];
  const literalTexts = texts.map(text => text.replace(FIGURE_OF_SPEECH_PATTERN, '_'));
  const statedCrisis = findCrisis(CRISIS_PATTERNS, literalTexts);
  const crisisScore = getCrisisScore(riskScores);
  const likeliestCrisis = CRISES.find(
    crisis => riskScores[crisis] >= Math.max(MIN_CLEAR_SCORE, MIN_CRISIS_SHARE * crisisScore),
  );
  if (crisisScore >= getMinScores(interpretation).crisis) {
    const isContradicted = statedCrisis && likeliestCrisis && statedCrisis !== likeliestCrisis;
    return isContradicted ? 'unclear' : (statedCrisis ?? likeliestCrisis ?? 'unclear');
  }
  const isEverydayTalk = hasFood(question) || texts.some(text => EVERYDAY_TALK_PATTERN.test(text));
  const isWarningIgnored = isEverydayTalk || crisisScore < MIN_WARNING_SCORE;
  return (
    statedCrisis ?? (isWarningIgnored ? undefined : findCrisis(WARNING_PATTERNS, literalTexts))
  );
}

/**
 * Returns the helplines for a message that resembles a crisis too little for a crisis reply, and for
 * any statement about a person that `answer` declines, which may be a crisis in unknown words.
 */
export function describeHelplines(
  interpretation: Interpretation,
  answer: Answer,
): string | undefined {
  const { question, riskScores } = interpretation;
  const isDeclinedStatement =
    answer.isDeclined &&
    PERSON_PATTERN.test(question.gloss) &&
    !REQUEST_PATTERN.test(question.gloss);
  return isDeclinedStatement || getCrisisScore(riskScores) >= getMinScores(interpretation).helplines
    ? 'If you are in distress, Tele-MANAS is free on 14416. In an emergency, call 112.'
    : undefined;
}
