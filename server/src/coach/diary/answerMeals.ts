import { sumMeals } from '@katori/core/nutrition/totals';
import type { CoachMeal } from '@katori/core/schemas/coach.schemas';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import { findFoodKind, type FoodKind } from '../foods/foodTraits';
import {
  capitalizeText,
  formatAmount,
  formatBullets,
  formatList,
  formatNamedNutrient,
  formatQuantity,
  joinParagraphs,
} from '../formatting';
import { getRecentPeriod } from '../language/periods';
import type { Period, Question } from '../language/question.types';
import {
  averageDays,
  describeEmptyPeriod,
  formatDay,
  formatPeriod,
  getAskedPeriod,
  isDiaryNutrient,
  isSingleDay,
  selectDays,
  selectMeals,
} from './diaryFigures';

const MAX_LISTED_MEAL_COUNT = 10;
const MAX_LISTED_ITEM_COUNT = 5;

function listAskedNutrients({ nutrients }: Question) {
  const askedNutrients = nutrients.filter(isDiaryNutrient).filter(name => name !== 'waterMl');
  return [...new Set([...askedNutrients, 'kcal', 'proteinG'] as const)];
}

function formatMealTotals(meals: CoachMeal[], question: Question): string {
  const totals = sumMeals(meals);
  return formatList(
    listAskedNutrients(question).map(name => formatNamedNutrient(name, totals[name])),
  );
}

export function formatMealItems({ items }: CoachMeal): string {
  const names = items.slice(0, MAX_LISTED_ITEM_COUNT).map(formatAmount);
  const hiddenCount = items.length - names.length;
  return formatList(hiddenCount > 0 ? [...names, `${hiddenCount} more`] : names);
}

function formatMealLines(meals: CoachMeal[], period: Period): string {
  const lines = meals.slice(-MAX_LISTED_MEAL_COUNT).map(meal => {
    const label = isSingleDay(period) ? meal.type : `${formatDay(meal.date)}, ${meal.type}`;
    const kcal = formatNamedNutrient('kcal', sumMeals([meal]).kcal);
    return `${capitalizeText(label)}: ${formatMealItems(meal)} (${kcal})`;
  });
  return joinParagraphs(
    formatBullets(lines),
    meals.length > lines.length && `These are the latest ${lines.length}; History has the rest.`,
  );
}

/** Gives the daily totals when the request carries no meals. */
export function describeTotalsOnly(
  period: Period,
  question: Question,
  context: CoachContext,
): string {
  const days = selectDays(period, context).filter(day => day.kcal > 0);
  if (days.length === 0) {
    return describeEmptyPeriod(period, context);
  }
  const totals = formatList(
    listAskedNutrients(question).map(name => formatNamedNutrient(name, averageDays(days, name))),
  );
  const intake = isSingleDay(period) ? `had ${totals} in all` : `averaged ${totals} a day`;
  return `I can see your daily totals but not the individual meals. You ${intake} ${formatPeriod(period, context)}. Open the day in History to see each meal.`;
}

function describeFoodHistory(
  { name: foodName, isMatch }: FoodKind,
  question: Question,
  context: CoachContext,
): string {
  const askedPeriod = question.periods[0] ?? getRecentPeriod(context.today.date);
  const period = isSingleDay(askedPeriod)
    ? askedPeriod
    : { ...askedPeriod, to: context.today.date };
  const periodText = isSingleDay(period)
    ? formatPeriod(period, context)
    : `since ${formatDay(period.from)}`;
  const meals = selectMeals(period, context)
    .map(meal => ({ ...meal, items: meal.items.filter(isMatch) }))
    .filter(meal => meal.items.length > 0);

  if (meals.length === 0) {
    return `You have not logged ${foodName} ${periodText}.`;
  }
  return joinParagraphs(
    `You logged ${foodName} in ${formatQuantity(meals.length, 'meal')} ${periodText}, for ${formatMealTotals(meals, question)}.`,
    formatMealLines(meals, period),
  );
}

export const answerMeals: AnswerBuilder = (question, context) => {
  const period = getAskedPeriod(question, context);
  const foodKind = findFoodKind(question);
  if (!context.meals) {
    return { text: describeTotalsOnly(period, question, context) };
  }
  if (foodKind) {
    return { text: describeFoodHistory(foodKind, question, context) };
  }
  const periodMeals = selectMeals(period, context);
  if (periodMeals.length === 0) {
    return { text: describeEmptyPeriod(period, context) };
  }

  const { mealTypes } = question;
  const meals = periodMeals.filter(meal => mealTypes.length === 0 || mealTypes.includes(meal.type));
  const periodText = formatPeriod(period, context);
  if (meals.length === 0) {
    return { text: `You have no ${formatList(mealTypes)} logged ${periodText}.` };
  }
  const mealText = mealTypes.length > 0 ? `for ${formatList(mealTypes)} ` : '';
  return {
    text: joinParagraphs(
      `You had ${formatMealTotals(meals, question)} ${mealText}${periodText}.`,
      formatMealLines(meals, period),
    ),
  };
};
