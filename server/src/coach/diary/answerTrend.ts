import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import {
  formatBullets,
  formatNamedNutrient,
  formatNutrient,
  joinParagraphs,
  NUTRIENT_NAMES,
  roundNutrient,
} from '../formatting';
import { getDayPeriod, getRecentPeriod } from '../language/periods';
import type { Period, Question } from '../language/question.types';
import {
  averageDays,
  describeEmptyPeriod,
  describeHistoryLimit,
  describeRecentIntake,
  type DiaryNutrient,
  formatDay,
  formatLoggedDays,
  formatPeriod,
  getAskedRange,
  getTarget,
  isDiaryNutrient,
  isSingleDay,
  selectDays,
} from './diaryFigures';

/** A change between the earlier and the later days below this fraction counts as steady. */
const STEADY_FRACTION = 0.05;
const MIN_TREND_DAY_COUNT = 4;

function formatDayLines(
  days: DaySummary[],
  nutrient: DiaryNutrient,
  context: CoachContext,
): string {
  return formatBullets(
    days.map(
      day => `${formatDay(day.date)}: ${formatNutrient(nutrient, day[nutrient], context.units)}`,
    ),
  );
}

function comparePeriods(
  periods: [Period, Period],
  nutrient: DiaryNutrient,
  context: CoachContext,
): string {
  const emptyPeriod = periods.find(period => selectDays(period, context).length === 0);
  if (emptyPeriod) {
    return describeEmptyPeriod(emptyPeriod, context);
  }
  const getValue = (period: Period): number =>
    roundNutrient(nutrient, averageDays(selectDays(period, context), nutrient));
  const [firstText, secondText] = periods.map(period => {
    const intake = formatNamedNutrient(nutrient, getValue(period), context.units);
    return `${intake} ${isSingleDay(period) ? '' : 'a day '}${formatPeriod(period, context)}`;
  });
  const difference = getValue(periods[0]) - getValue(periods[1]);
  const differenceText = `${formatNutrient(nutrient, Math.abs(difference), context.units)} ${difference > 0 ? 'more' : 'less'}`;
  const target = formatNutrient(nutrient, getTarget(nutrient, context), context.units);
  return `You had ${firstText}, ${difference === 0 ? 'the same as' : `${differenceText} than`} the ${secondText}. Your target is ${target}.`;
}

function findComparedPeriods(
  { periods, gloss }: Question,
  { today }: CoachContext,
): [Period, Period] | undefined {
  const [first, second] = periods;
  if (!first || !periods.some(isSingleDay)) {
    return undefined;
  }
  if (second) {
    return [first, second];
  }
  return first.from === today.date || /\b(average|usual|normal)\b/.test(gloss)
    ? [first, getRecentPeriod(today.date)]
    : [getDayPeriod(today.date, 0), first];
}

function describeDirection(
  days: DaySummary[],
  nutrient: DiaryNutrient,
  context: CoachContext,
): string {
  if (days.length < MIN_TREND_DAY_COUNT) {
    return `With ${formatLoggedDays(days)}, it is too early to see a trend in your ${NUTRIENT_NAMES[nutrient]}.`;
  }
  const halfCount = Math.floor(days.length / 2);
  const earlier = averageDays(days.slice(0, halfCount), nutrient);
  const later = averageDays(days.slice(-halfCount), nutrient);
  const direction = later > earlier ? 'rising' : 'falling';
  const isSteady = Math.abs(later - earlier) <= earlier * STEADY_FRACTION;
  return `Your intake of ${NUTRIENT_NAMES[nutrient]} is ${isSteady ? 'steady' : direction}: ${formatNutrient(nutrient, later, context.units)} a day over the latest ${halfCount} logged days, against ${formatNutrient(nutrient, earlier, context.units)} over the first ${halfCount}.`;
}

/** Compares two periods, or lists the days of one with their direction. */
export const answerTrend: AnswerBuilder = (question, context) => {
  const nutrients = question.nutrients.filter(isDiaryNutrient);
  const comparedPeriods = findComparedPeriods(question, context);
  if (comparedPeriods) {
    const comparedNutrients = nutrients.length > 0 ? nutrients : (['kcal', 'proteinG'] as const);
    const paragraphs = comparedNutrients.map(name =>
      comparePeriods(comparedPeriods, name, context),
    );
    return { text: joinParagraphs(...new Set(paragraphs)) };
  }
  const [nutrient = 'kcal'] = nutrients;
  const period = getAskedRange(question, context);
  const days = selectDays(period, context);
  if (days.length === 0) {
    return { text: describeEmptyPeriod(period, context) };
  }
  const comparesWeeks = /\b(than|versus|to|with) last week\b/.test(question.gloss);
  return {
    text: joinParagraphs(
      describeHistoryLimit(
        comparesWeeks ? getRecentPeriod(context.today.date, 14) : period,
        context,
      ),
      describeDirection(days, nutrient, context),
      formatDayLines(days, nutrient, context),
      describeRecentIntake(nutrient, context),
    ),
  };
};

function isOnTarget(day: DaySummary, nutrient: DiaryNutrient, context: CoachContext): boolean {
  if (nutrient === 'kcal') {
    return day.goalMet;
  }
  const gap = roundNutrient(nutrient, day[nutrient]) - getTarget(nutrient, context);
  return nutrient === 'carbsG' || nutrient === 'fatG' ? gap <= 0 : gap >= 0;
}

export const answerDaysOnTarget: AnswerBuilder = (question, context) => {
  const nutrient = question.nutrients.find(isDiaryNutrient) ?? 'kcal';
  const period = getAskedRange(question, context);
  const days = selectDays(period, context);
  if (days.length === 0) {
    return { text: describeEmptyPeriod(period, context) };
  }
  const target = getTarget(nutrient, context);
  const missedDays = days.filter(day => !isOnTarget(day, nutrient, context));
  const overCount = missedDays.filter(day => day[nutrient] > target).length;
  const targetText = formatNamedNutrient(nutrient, target, context.units);
  return {
    text: joinParagraphs(
      `You met your target of ${targetText}${nutrient === 'kcal' ? ', within 10%,' : ''} on ${days.length - missedDays.length} of ${formatLoggedDays(days)} ${formatPeriod(period, context)}.` +
        (nutrient === 'kcal' && missedDays.length > 0
          ? ` Of the rest, ${overCount} went over and ${missedDays.length - overCount} fell short.`
          : ''),
      formatDayLines(days, nutrient, context),
      describeHistoryLimit(period, context),
    ),
  };
};
