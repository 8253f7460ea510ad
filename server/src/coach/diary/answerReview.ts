import { isGoalMet } from '@katori/core/days/daySummary';
import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { Answer, AnswerBuilder, CoachContext } from '../coach.types';
import {
  capitalizeText,
  formatBullets,
  formatNumber,
  formatNutrient,
  joinParagraphs,
  joinSentences,
  NUTRIENT_NAMES,
} from '../formatting';
import { getDayPeriod, getRecentPeriod } from '../language/periods';
import type { Period } from '../language/question.types';
import { answerTotals, formatMacroLines } from './answerTotals';
import {
  averageDays,
  describeEmptyPeriod,
  describeHistoryLimit,
  type DiaryNutrient,
  formatLoggedDays,
  formatPeriod,
  formatTargetGap,
  getAskedPeriod,
  getRemaining,
  getTarget,
  isSingleDay,
  selectDays,
} from './diaryFigures';

/** A nutrient that misses its target by less than this fraction gets no advice. */
const TOLERATED_GAP = 0.1;
const KCAL_PER_GRAM = [
  ['proteinG', 4],
  ['carbsG', 4],
  ['fatG', 9],
] as const;

interface Improvement {
  nutrient: DiaryNutrient;
  /** 1 when too much is the problem, -1 when too little is. */
  direction: 1 | -1;
  advice: string;
  question: string;
}

const IMPROVEMENTS: Improvement[] = [
  {
    nutrient: 'kcal',
    direction: 1,
    advice: 'calories are high, so trim oil, sweets and second helpings',
    question: 'How do I control my portions?',
  },
  {
    nutrient: 'proteinG',
    direction: -1,
    advice: 'protein is low, so add a protein food to each meal',
    question: 'Suggest a high-protein meal',
  },
  {
    nutrient: 'fiberG',
    direction: -1,
    advice: 'fiber is low, so add whole dals, a salad or a guava',
    question: 'Which foods are high in fiber?',
  },
  {
    nutrient: 'fatG',
    direction: 1,
    advice: 'fat is high, so go easy on oil, ghee and fried snacks',
    question: 'How much oil should I use in a day?',
  },
  {
    nutrient: 'waterMl',
    direction: -1,
    advice: 'water is low, so have a glass before each meal',
    question: 'How can I drink more water?',
  },
  {
    nutrient: 'kcal',
    direction: -1,
    advice: 'calories are well under your goal, so add a snack, or log any meals you missed',
    question: 'Is it bad to eat well below my calorie goal?',
  },
];

/** `progress` is the fraction of the day's targets that is expected so far. */
function findImprovements(
  days: DaySummary[],
  progress: number,
  context: CoachContext,
): Improvement[] {
  const getGap = ({ nutrient, direction }: Improvement): number =>
    direction * (averageDays(days, nutrient) / (getTarget(nutrient, context) * progress) - 1);
  return IMPROVEMENTS.filter(improvement => getGap(improvement) > TOLERATED_GAP)
    .sort((first, second) => getGap(second) - getGap(first))
    .slice(0, 2);
}

function describeTodaysCalories(context: CoachContext): string {
  const { today, goal } = context;
  const intake = formatNutrient('kcal', today.kcal);
  const remaining = getRemaining('kcal', context);
  if (remaining >= 0) {
    return `You are within your goal today: ${intake} of ${goal.calorieGoal} kcal, with ${remaining} kcal left.`;
  }
  const verdict = isGoalMet(today.kcal, goal.calorieGoal) ? 'still on target' : 'over your goal';
  return `You are ${verdict} today: ${intake}, ${formatTargetGap('kcal', today.kcal, context)}.`;
}

function describePastCalories(period: Period, days: DaySummary[], context: CoachContext): string {
  const kcal = averageDays(days, 'kcal');
  const offTargetText = kcal > context.goal.calorieGoal ? 'above your goal' : 'below your goal';
  const verdict = isGoalMet(kcal, context.goal.calorieGoal) ? 'on track' : offTargetText;
  const metCount = days.filter(day => day.goalMet).length;
  return joinSentences(
    `Your calories were ${verdict} ${formatPeriod(period, context)}:`,
    `${formatNutrient('kcal', kcal)}${isSingleDay(period) ? '' : ' a day on average'}, ${formatTargetGap('kcal', kcal, context)}.`,
    !isSingleDay(period) &&
      `You were within 10% of it on ${metCount} of ${formatLoggedDays(days)}.`,
  );
}

function reviewPeriod(period: Period, context: CoachContext): Answer {
  const days = selectDays(period, context).filter(day => day.kcal > 0);
  if (days.length === 0) {
    return { text: describeEmptyPeriod(period, context) };
  }
  const isToday = period.from === context.today.date;
  const progress = isToday ? Math.min(1, context.today.kcal / context.goal.calorieGoal) : 1;
  const improvements = findImprovements(days, progress, context);
  const advice = improvements.map(improvement => `${capitalizeText(improvement.advice)}.`);
  return {
    text: joinParagraphs(
      describeHistoryLimit(period, context),
      isToday ? describeTodaysCalories(context) : describePastCalories(period, days, context),
      advice.length > 0 ? joinSentences(...advice) : 'The balance looks good. Keep it up.',
      formatMacroLines(days, context),
    ),
    relatedQuestions: improvements.map(improvement => improvement.question),
  };
}

/** Judges a day or the week against the targets and names what to improve. */
export const answerReview: AnswerBuilder = (question, context) => {
  const { today, last7Days } = context;
  if (
    question.nutrients.length > 0 ||
    question.untrackedNutrient ||
    question.mealTypes.length > 0
  ) {
    return answerTotals(question, context);
  }
  if (question.periods.length > 0) {
    return reviewPeriod(getAskedPeriod(question, context), context);
  }
  if (last7Days.length === 0 || /\bmy day\b/.test(question.gloss)) {
    return reviewPeriod(getDayPeriod(today.date, 0), context);
  }
  const review = reviewPeriod(getRecentPeriod(today.date), context);
  return {
    ...review,
    text: joinParagraphs(review.text, today.kcal > 0 && describeTodaysCalories(context)),
  };
};

/** Gives the share of energy from protein, carbohydrate and fat. */
export const answerShares: AnswerBuilder = (question, context) => {
  if (question.mealTypes.length > 0) {
    return answerTotals(question, context);
  }
  const period = getAskedPeriod(question, context);
  const days = selectDays(period, context);
  const sumEnergy = (getGrams: (nutrient: DiaryNutrient) => number): number =>
    KCAL_PER_GRAM.reduce((sum, [nutrient, factor]) => sum + getGrams(nutrient) * factor, 0);
  const eatenKcal = sumEnergy(nutrient => averageDays(days, nutrient));
  if (days.length === 0 || eatenKcal === 0) {
    return { text: describeEmptyPeriod(period, context) };
  }
  const lines = KCAL_PER_GRAM.map(([nutrient, factor]) => {
    const grams = averageDays(days, nutrient);
    const share = formatNumber((100 * grams * factor) / eatenKcal);
    const targetShare = formatNumber(
      (100 * getTarget(nutrient, context) * factor) / context.goal.calorieGoal,
    );
    return `${capitalizeText(NUTRIENT_NAMES[nutrient])}: ${share}% (${formatNutrient(nutrient, grams)}); your target is ${targetShare}%`;
  });
  return {
    text: `Your calories ${formatPeriod(period, context)} split like this:\n${formatBullets(lines)}`,
  };
};
