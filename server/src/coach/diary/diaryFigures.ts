import { countDaysBetween, parseLocalDate } from '@katori/core/days/localDate';
import type { CoachMeal } from '@katori/core/schemas/coach.schemas';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import { format } from 'date-fns/format';
import type { CoachContext } from '../coach.types';
import { formatNamedNutrient, formatNutrient, formatQuantity, roundNutrient } from '../formatting';
import { getDayPeriod, getRecentPeriod, HISTORY_DAY_COUNT } from '../language/periods';
import type { Nutrient, Period, Question } from '../language/question.types';

export const DIARY_NUTRIENTS = ['kcal', 'proteinG', 'carbsG', 'fatG', 'fiberG', 'waterMl'] as const;
export type DiaryNutrient = (typeof DIARY_NUTRIENTS)[number];

const HABIT_PATTERN = /\b(average|daily|generally|normally|progress|trend)\b/;

export function isDiaryNutrient(nutrient: Nutrient): nutrient is DiaryNutrient {
  return nutrient !== 'sugarG' && nutrient !== 'sodiumMg';
}

export function getTarget(nutrient: DiaryNutrient, { goal }: CoachContext): number {
  if (nutrient === 'kcal') {
    return goal.calorieGoal;
  }
  return nutrient === 'waterMl' ? goal.waterGoalMl : goal[nutrient];
}

/** Subtracts the displayed (rounded) intake, so that the figures in a reply add up. */
export function getRemaining(nutrient: DiaryNutrient, context: CoachContext): number {
  return getTarget(nutrient, context) - roundNutrient(nutrient, context.today[nutrient]);
}

export function sumDays(days: readonly DaySummary[], nutrient: DiaryNutrient): number {
  return days.reduce((sum, day) => sum + day[nutrient], 0);
}

export function averageDays(days: readonly DaySummary[], nutrient: DiaryNutrient): number {
  return sumDays(days, nutrient) / days.length;
}

export function isSingleDay(period: Period): boolean {
  return period.from === period.to;
}

function isInPeriod(date: LocalDate, period: Period): boolean {
  return period.from <= date && date <= period.to;
}

/** Returns the period that `question` names; by default today, or the last 7 days for a habit. */
export function getAskedPeriod(question: Question, { today }: CoachContext): Period {
  const [period] = question.periods;
  const isAboutHabit = HABIT_PATTERN.test(question.gloss) && !/\bleft\b/.test(question.gloss);
  if (/\baverage\b/.test(question.gloss) && period?.from === today.date) {
    return getRecentPeriod(today.date);
  }
  return (
    question.periods.find(candidate => !isSingleDay(candidate)) ??
    period ??
    (isAboutHabit ? getRecentPeriod(today.date) : getDayPeriod(today.date, 0))
  );
}

/** Returns the range of days that `question` names, by default the last 7. */
export function getAskedRange(question: Question, { today }: CoachContext): Period {
  return question.periods.find(period => !isSingleDay(period)) ?? getRecentPeriod(today.date);
}

/** Returns the logged days in `period`. A range leaves out the unfinished today. */
export function selectDays(period: Period, { today, last7Days }: CoachContext): DaySummary[] {
  const pastDays = last7Days.filter(day => day.date < today.date);
  const days = isSingleDay(period) ? [...pastDays, today] : pastDays;
  return days.filter(day => isInPeriod(day.date, period));
}

export function selectMeals(period: Period, { meals = [] }: CoachContext): CoachMeal[] {
  return meals.filter(meal => isInPeriod(meal.date, period));
}

export function formatDay(date: LocalDate): string {
  return format(parseLocalDate(date), 'EEEE d MMM');
}

/** Formats "today", "on Monday 4 Jan" or "in the last 7 days". */
export function formatPeriod(period: Period, { today }: CoachContext): string {
  const dayCount = countDaysBetween(period.from, today.date);
  if (isSingleDay(period)) {
    return ['tomorrow', 'today', 'yesterday'][dayCount + 1] ?? `on ${formatDay(period.from)}`;
  }
  return countDaysBetween(period.to, today.date) === 1
    ? `in the last ${Math.min(dayCount, HISTORY_DAY_COUNT)} days`
    : `from ${formatDay(period.from)} to ${formatDay(period.to)}`;
}

export function formatLoggedDays(days: readonly DaySummary[]): string {
  return formatQuantity(days.length, 'logged day');
}

/** Explains that `period` starts before the days that a request carries, if it does. */
export function describeHistoryLimit(period: Period, { today }: CoachContext): string | undefined {
  return countDaysBetween(period.from, today.date) > HISTORY_DAY_COUNT
    ? 'I can see only today and the 7 days before it; History and Progress go further back.'
    : undefined;
}

export function describeEmptyPeriod(period: Period, context: CoachContext): string {
  if (period.from > context.today.date) {
    return `Tomorrow starts afresh, with a goal of ${context.goal.calorieGoal} kcal and ${context.goal.proteinG} g protein.`;
  }
  if (period.from === context.today.date) {
    return `You have no meals logged today, so all of your ${context.goal.calorieGoal} kcal are left. Tap the green plus to log one.`;
  }
  return (
    describeHistoryLimit(period, context) ??
    `You have no meals logged ${formatPeriod(period, context)}, so I have no figures for that. You can add a missed meal from History.`
  );
}

/** Formats how far `value` is from the target, such as "36 g under your 96 g target". */
export function formatTargetGap(
  nutrient: DiaryNutrient,
  value: number,
  context: CoachContext,
): string {
  const target = getTarget(nutrient, context);
  const targetText = `your ${formatNutrient(nutrient, target, context.units)} target`;
  const gap = roundNutrient(nutrient, value) - target;
  if (gap === 0) {
    return `exactly ${targetText}`;
  }
  return `${formatNutrient(nutrient, Math.abs(gap), context.units)} ${gap > 0 ? 'over' : 'under'} ${targetText}`;
}

/** Quotes the recent average of `nutrient`, or today's intake when no earlier day is logged. */
export function describeRecentIntake(
  nutrient: DiaryNutrient,
  context: CoachContext,
): string | undefined {
  const { today, units } = context;
  const days = selectDays(getRecentPeriod(today.date), context);
  if (days.length === 0) {
    return today[nutrient] > 0
      ? `You have logged ${formatNamedNutrient(nutrient, today[nutrient], units)} so far today.`
      : undefined;
  }
  const average = averageDays(days, nutrient);
  return `Over your last ${formatLoggedDays(days)} you averaged ${formatNamedNutrient(nutrient, average, units)}, ${formatTargetGap(nutrient, average, context)}.`;
}

/** Formats what is left of today's calories as a clause, also when nothing is. */
export function formatCalorieBalance(context: CoachContext): string {
  const remainingKcal = getRemaining('kcal', context);
  return remainingKcal >= 0
    ? `you have ${remainingKcal} kcal left today`
    : `you are already ${-remainingKcal} kcal over today's goal`;
}
