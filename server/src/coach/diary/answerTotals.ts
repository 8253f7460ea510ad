import { sumNutrient } from '@katori/core/meals/combineNutrients';
import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { Answer, AnswerBuilder, CoachContext } from '../coach.types';
import {
  capitalizeText,
  formatBullets,
  formatNamedNutrient,
  formatNumber,
  formatNutrient,
  formatQuantity,
  joinParagraphs,
  joinSentences,
  NUTRIENT_NAMES,
} from '../formatting';
import { findNearestQuestions } from '../guidance/answerGuidance';
import { fillPlaceholders } from '../guidance/fillPlaceholders';
import type { Period, Question } from '../language/question.types';
import { answerMeals } from './answerMeals';
import { answerTrend } from './answerTrend';
import {
  averageDays,
  describeEmptyPeriod,
  describeHistoryLimit,
  describeRecentIntake,
  DIARY_NUTRIENTS,
  type DiaryNutrient,
  formatLoggedDays,
  formatPeriod,
  formatTargetGap,
  getAskedPeriod,
  getRemaining,
  getTarget,
  isDiaryNutrient,
  isSingleDay,
  selectDays,
  selectMeals,
  sumDays,
} from './diaryFigures';

const REMAINING_PATTERN =
  /\b(left|much more|still|room|short|to go|can i|eat can|away|need|and how much)\b/;
const WATER_GLASS_ML = 250;

const LIMIT_NOTES = {
  sugarG:
    'That includes the natural sugar in fruit and milk; the limit of about {sugarLimit} a day is for added sugar only.',
  sodiumMg: 'WHO advises under 2000 mg of sodium a day, which is 5 g of salt.',
};

function describeToday(nutrient: DiaryNutrient, question: Question, context: CoachContext): string {
  const { today, units } = context;
  const remaining = getRemaining(nutrient, context);
  const intake = formatNamedNutrient(nutrient, today[nutrient], units);
  const target = formatNutrient(nutrient, getTarget(nutrient, context), units);
  if (remaining <= 0) {
    return `You have had ${intake} today, ${formatTargetGap(nutrient, today[nutrient], context)}.`;
  }
  const glassCount = Math.ceil(remaining / WATER_GLASS_ML);
  const glasses = nutrient === 'waterMl' ? ` (about ${formatQuantity(glassCount, 'glass')})` : '';
  return REMAINING_PATTERN.test(question.gloss)
    ? `You have ${formatNamedNutrient(nutrient, remaining, units)} left today${glasses}. You have had ${formatNutrient(nutrient, today[nutrient], units)} of your ${target} target.`
    : `You have had ${intake} today. Your target is ${target}, so you have ${formatNutrient(nutrient, remaining, units)} left${glasses}.`;
}

function describeIntake(
  nutrient: DiaryNutrient,
  period: Period,
  question: Question,
  context: CoachContext,
): string {
  if (period.from === context.today.date) {
    return describeToday(nutrient, question, context);
  }
  const days = selectDays(period, context);
  const average = averageDays(days, nutrient);
  const intake = formatNamedNutrient(nutrient, average, context.units);
  const gap = formatTargetGap(nutrient, average, context);
  if (isSingleDay(period)) {
    return `You had ${intake} ${formatPeriod(period, context)}, ${gap}.`;
  }
  const total = formatNutrient(nutrient, sumDays(days, nutrient), context.units);
  return `You averaged ${intake} a day ${formatPeriod(period, context)}, ${gap}. That is ${total} in total over ${formatLoggedDays(days)}, not counting today.`;
}

/** Sugar and sodium have no daily summary, so they are added up from the meals. */
function describeMealNutrient(
  nutrient: 'sugarG' | 'sodiumMg',
  period: Period,
  context: CoachContext,
): string {
  const meals = selectMeals(period, context);
  if (context.meals && meals.length === 0) {
    return describeEmptyPeriod(period, context);
  }
  const { value, isComplete } = sumNutrient(
    meals.flatMap(meal => meal.items),
    nutrient,
  );
  if (!context.meals || value === null) {
    return `Your daily totals do not track ${NUTRIENT_NAMES[nutrient]}, so I cannot give you that figure. ${nutrient === 'sodiumMg' ? LIMIT_NOTES.sodiumMg : 'I can tell you how much a particular food has.'}`;
  }
  const dayCount = new Set(meals.map(meal => meal.date)).size;
  return joinSentences(
    `Your meals ${formatPeriod(period, context)} have ${isComplete ? 'about' : 'at least'}`,
    `${formatNamedNutrient(nutrient, value / dayCount)}${isSingleDay(period) ? '' : ' a day'}.`,
    fillPlaceholders(LIMIT_NOTES[nutrient], context),
  );
}

export function formatMacroLines(days: DaySummary[], context: CoachContext): string {
  return formatBullets(
    DIARY_NUTRIENTS.slice(1).map(nutrient => {
      const intake = formatNutrient(nutrient, averageDays(days, nutrient), context.units);
      const target = formatNutrient(nutrient, getTarget(nutrient, context), context.units);
      return `${capitalizeText(NUTRIENT_NAMES[nutrient])}: ${intake} of ${target}`;
    }),
  );
}

function formatRemainingLines(context: CoachContext): string {
  return formatBullets(
    DIARY_NUTRIENTS.slice(1).map(nutrient => {
      const remaining = getRemaining(nutrient, context);
      const amount = formatNutrient(nutrient, Math.abs(remaining), context.units);
      return `${capitalizeText(NUTRIENT_NAMES[nutrient])}: ${amount} ${remaining < 0 ? 'over' : 'left'}`;
    }),
  );
}

function answerUntracked(nutrientName: string, question: Question): Answer {
  return {
    text: `Katori does not track ${nutrientName}, so I cannot tell you how much you had. It tracks calories, protein, carbs, fat, fiber and water.`,
    relatedQuestions: findNearestQuestions(question).slice(0, 1),
  };
}

export const answerTotals: AnswerBuilder = (question, context) => {
  const { nutrients, gloss } = question;
  const asksForRemaining = REMAINING_PATTERN.test(gloss);
  if (question.untrackedNutrient && nutrients.every(nutrient => nutrient === 'fatG')) {
    return answerUntracked(question.untrackedNutrient, question);
  }
  if (question.periods.filter(isSingleDay).length > 1) {
    return answerTrend(question, context);
  }
  if (question.mealTypes.length > 0 && !asksForRemaining && !/\bsince\b/.test(gloss)) {
    return answerMeals(question, context);
  }

  const period = getAskedPeriod(question, context);
  const days = selectDays(period, context);
  if (days.length === 0) {
    return { text: describeEmptyPeriod(period, context) };
  }
  const isToday = period.from === context.today.date;
  const askedNutrients = nutrients.length > 0 ? nutrients : (['kcal'] as const);
  const sentences = askedNutrients.map(nutrient =>
    isDiaryNutrient(nutrient)
      ? describeIntake(nutrient, period, question, context)
      : describeMealNutrient(nutrient, period, context),
  );
  const [firstNutrient] = askedNutrients.filter(isDiaryNutrient);
  const asksAboutHabit = question.periods.length === 0 && /\b(enough|too)\b/.test(gloss);
  const showsMacros = nutrients.length === 0 || /\bmacro\b/.test(gloss);
  const glassCount = formatNumber(averageDays(days, 'waterMl') / WATER_GLASS_ML, 1);

  return {
    text: joinParagraphs(
      describeHistoryLimit(period, context),
      ...sentences,
      /\bglass/.test(gloss) && `What you drank comes to ${glassCount} glasses of 250 ml.`,
      showsMacros && isToday && asksForRemaining && formatRemainingLines(context),
      showsMacros && !(isToday && asksForRemaining) && formatMacroLines(days, context),
      isToday &&
        asksAboutHabit &&
        firstNutrient &&
        context.last7Days.length > 0 &&
        describeRecentIntake(firstNutrient, context),
      question.untrackedNutrient && `Katori does not track ${question.untrackedNutrient}.`,
    ),
    relatedQuestions:
      isToday && getRemaining('kcal', context) > 0 ? ['What should I eat next?'] : [],
  };
};
