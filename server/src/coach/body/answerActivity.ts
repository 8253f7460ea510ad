import { roundToMultiple } from '@katori/core/numbers/roundNumber';
import { sumNutrients } from '@katori/core/nutrition/totals';
import type { AnswerBuilder } from '../coach.types';
import {
  capitalizeText,
  formatAmount,
  formatList,
  formatNumber,
  formatWeight,
  joinSentences,
} from '../formatting';
import { findNumber } from '../language/patterns';
import { getCurrentWeightKg } from './bodyFigures';

/** ICMR-NIN's reference man, used when the user's weight is unknown. */
const REFERENCE_WEIGHT_KG = 65;
const DEFAULT_MINUTES = 30;
const STEPS_PER_MINUTE = 110;

interface Activity {
  name: string;
  pattern: RegExp;
  /** Energy cost in kcal per kg per hour: a typical value, rounded. */
  met: number;
  minutesPerKm?: number;
}

const WALKING: Activity = {
  name: 'brisk walking',
  pattern: /\b(walk|step|treadmill)/,
  met: 4,
  minutesPerKm: 11,
};
const ACTIVITIES: Activity[] = [
  WALKING,
  { name: 'running', pattern: /\brun\b/, met: 8, minutesPerKm: 7.5 },
  { name: 'cycling', pattern: /\b(cycl|bik|bicycl)/, met: 7, minutesPerKm: 3.3 },
  { name: 'swimming', pattern: /\bswim/, met: 6 },
  { name: 'skipping', pattern: /\b(skipping|rope)/, met: 11 },
  { name: 'surya namaskar', pattern: /\bsurya/, met: 3.5 },
  { name: 'yoga', pattern: /\byoga/, met: 2.5 },
  { name: 'dancing', pattern: /\b(danc|zumba|aerobic)/, met: 6 },
  { name: 'badminton', pattern: /\bbadminton/, met: 5.5 },
  { name: 'cricket', pattern: /\bcricket/, met: 5 },
  { name: 'football', pattern: /\b(football|soccer)/, met: 7 },
  { name: 'climbing stairs', pattern: /\bstair/, met: 7 },
  { name: 'hard cardio', pattern: /\b(hiit|cardio|burpee)/, met: 8 },
  { name: 'housework', pattern: /\b(housework|mopping|sweeping|chores)/, met: 3.5 },
  { name: 'gym training', pattern: /\b(workout|lifting|weights)/, met: 5 },
];

function findMinutes(gloss: string, activity: Activity): number {
  const thousandSteps = findNumber(/([\d.]+) (?:k|thousand) step/, gloss);
  const stepCount = thousandSteps ? thousandSteps * 1000 : findNumber(/(\d+) step/, gloss);
  const distanceKm = findNumber(/([\d.]+) (?:k|kms?|kilomet\w+)\b/, gloss);
  const hourCount =
    findNumber(/([\d.]+) hour/, gloss) ?? Number(/(?<!half )\b(an|per) hour/.test(gloss));
  const minutes = hourCount * 60 + (findNumber(/([\d.]+) minute/, gloss) ?? 0);
  return (
    minutes ||
    (stepCount ?? 0) / STEPS_PER_MINUTE ||
    (distanceKm ?? 0) * (activity.minutesPerKm ?? 0) ||
    DEFAULT_MINUTES
  );
}

/** Estimates the energy that an activity uses, or the time that it takes to use a food's energy. */
export const answerActivity: AnswerBuilder = ({ gloss, foods }, context) => {
  const activity = ACTIVITIES.find(({ pattern }) => pattern.test(gloss)) ?? WALKING;
  const weightKg = getCurrentWeightKg(context) ?? REFERENCE_WEIGHT_KG;
  const kcalPerMinute = (activity.met * weightKg) / 60;
  const weightText = `at a body weight of ${formatWeight(weightKg, context.units)}`;
  const items = foods.map(mention => mention.item);
  const kcal =
    items.length > 0 ? sumNutrients(items).kcal : findNumber(/(\d+) (?:extra )?calorie/, gloss);
  const goalNote = `Your ${context.goal.calorieGoal} kcal goal already includes your usual activity`;

  if (kcal !== undefined) {
    return {
      text: joinSentences(
        `It takes about ${formatNumber(kcal / kcalPerMinute)} minutes of ${activity.name}, ${weightText}, to burn ${formatNumber(kcal)} kcal${items.length > 0 ? `, the energy in ${formatList(items.map(formatAmount))}` : ''}.`,
        `${goalNote}, so you do not have to work off what you eat.`,
      ),
    };
  }
  const minutes = findMinutes(gloss, activity);
  return {
    text: joinSentences(
      !activity.pattern.test(gloss) && 'Katori does not track what you burn, but here is a guide.',
      capitalizeText(
        `${formatNumber(minutes)} minutes of ${activity.name} burns roughly ${roundToMultiple(minutes * kcalPerMinute, 5)} kcal ${weightText}.`,
      ),
      `${goalNote}, so there is no need to eat it back.`,
    ),
  };
};
