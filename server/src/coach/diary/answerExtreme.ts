import { sumNutrient } from '@katori/core/meals/combineNutrients';
import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import { listFoodNutrients } from '../foods/foodTraits';
import {
  capitalizeText,
  formatBullets,
  formatNamedNutrient,
  formatQuantity,
  joinParagraphs,
  NUTRIENT_NAMES,
} from '../formatting';
import type { Question } from '../language/question.types';
import { describeTotalsOnly, formatMealItems } from './answerMeals';
import {
  describeEmptyPeriod,
  describeHistoryLimit,
  type DiaryNutrient,
  formatDay,
  formatPeriod,
  formatTargetGap,
  getAskedPeriod,
  getAskedRange,
  getTarget,
  isDiaryNutrient,
  isSingleDay,
  selectDays,
  selectMeals,
} from './diaryFigures';

const LOWEST_PATTERN = /\b(least|less|minimum|lightest|smallest|low)\b/;
const DAY_PATTERN = /\b(day|when)\b/;
const LISTED_RESULT_COUNT = 3;

type Superlative = 'highest' | 'lowest' | 'best' | 'worst';

function getSuperlative({ gloss }: Question): Superlative {
  if (/\b(worst|bad)\b/.test(gloss)) {
    return 'worst';
  }
  if (/\b(best|closest)\b/.test(gloss)) {
    return 'best';
  }
  return LOWEST_PATTERN.test(gloss) ? 'lowest' : 'highest';
}

/** More protein, fiber or water is better; for the rest, nearer to the target is better. */
function rateDay(day: DaySummary, nutrient: DiaryNutrient, context: CoachContext): number {
  return ['proteinG', 'fiberG', 'waterMl'].includes(nutrient)
    ? day[nutrient]
    : -Math.abs(day[nutrient] - getTarget(nutrient, context));
}

function describeExtremeDay(question: Question, context: CoachContext): string {
  const period = getAskedRange(question, context);
  const nutrient = question.nutrients.find(isDiaryNutrient) ?? 'kcal';
  const superlative = getSuperlative(question);
  const getScore = (day: DaySummary): number =>
    ({
      highest: day[nutrient],
      lowest: -day[nutrient],
      best: rateDay(day, nutrient, context),
      worst: -rateDay(day, nutrient, context),
    })[superlative];

  const [day] = selectDays(period, context).sort(
    (first, second) => getScore(second) - getScore(first),
  );
  if (!day) {
    return describeEmptyPeriod(period, context);
  }
  const adjective = superlative === 'worst' ? 'furthest-off' : superlative;
  return joinParagraphs(
    `${formatDay(day.date)} was your ${adjective} day for ${NUTRIENT_NAMES[nutrient]} ${formatPeriod(period, context)}: ${formatNamedNutrient(nutrient, day[nutrient], context.units)}, ${formatTargetGap(nutrient, day[nutrient], context)}.`,
    `Today, which is not finished, stands at ${formatNamedNutrient(nutrient, context.today[nutrient], context.units)}.`,
    describeHistoryLimit(period, context),
  );
}

function describeContributors(question: Question, context: CoachContext): string {
  const isAboutFrequency = /\b(often|frequent\w*|common\w*|repeat\w*)\b/.test(question.gloss);
  const hasTodaysMeals = context.meals?.some(meal => meal.date === context.today.date);
  const period =
    question.periods.length > 0 || (hasTodaysMeals && !isAboutFrequency)
      ? getAskedPeriod(question, context)
      : getAskedRange(question, context);
  if (!context.meals) {
    return describeTotalsOnly(period, question, context);
  }
  const meals = selectMeals(period, context);
  const items = meals.flatMap(meal => meal.items);
  const [nutrient = 'kcal'] = listFoodNutrients(question);
  const groups = /\bmeal\b/.test(question.gloss)
    ? meals.map(meal => ({
        label: `${meal.type}${isSingleDay(period) ? '' : ` on ${formatDay(meal.date)}`} (${formatMealItems(meal)})`,
        items: meal.items,
      }))
    : [...new Set(items.map(item => item.name))].map(name => ({
        label: name,
        items: items.filter(item => item.name === name),
      }));
  const isLowest = getSuperlative(question) === 'lowest';
  const lines = groups
    .map(group => ({
      label: capitalizeText(group.label),
      value: isAboutFrequency
        ? group.items.length
        : (sumNutrient(group.items, nutrient).value ?? 0),
    }))
    .sort((first, second) => (second.value - first.value) * (isLowest ? -1 : 1))
    .slice(0, LISTED_RESULT_COUNT)
    .map(
      ({ label, value }) =>
        `${label}: ${isAboutFrequency ? formatQuantity(value, 'time') : formatNamedNutrient(nutrient, value)}`,
    );
  if (lines.length === 0) {
    return describeEmptyPeriod(period, context);
  }
  const heading = isAboutFrequency
    ? 'You logged these most often'
    : `These gave you the ${isLowest ? 'least' : 'most'} ${NUTRIENT_NAMES[nutrient]}`;
  return `${heading} ${formatPeriod(period, context)}:\n${formatBullets(lines)}`;
}

/** Names the day, meal or food with the most or least of a nutrient. */
export const answerExtreme: AnswerBuilder = (question, context) => {
  const isAboutFood =
    /\b(meal|food|item|dish|thing|often|frequently|where|source|from|what (gave|did|is eat))\b/;
  const isAboutDay =
    /\bwhich day|what day\b/.test(question.gloss) ||
    (!isAboutFood.test(question.gloss) &&
      (DAY_PATTERN.test(question.gloss) || !question.periods.some(isSingleDay)));
  return { text: (isAboutDay ? describeExtremeDay : describeContributors)(question, context) };
};
