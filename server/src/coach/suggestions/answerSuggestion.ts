import { combineNutrients } from '@katori/core/meals/combineNutrients';
import type { CoachSuggestion } from '@katori/core/schemas/coach.schemas';
import type { MealType } from '@katori/core/schemas/common.schemas';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import {
  type DiaryNutrient,
  formatCalorieBalance,
  getRemaining,
  isDiaryNutrient,
} from '../diary/diaryFigures';
import { listFoodNutrients } from '../foods/foodTraits';
import {
  capitalizeText,
  formatBullets,
  formatList,
  formatNamedNutrient,
  formatNutrients,
  joinParagraphs,
} from '../formatting';
import type { Question } from '../language/question.types';
import { chooseMealType, getMealBudget, MEAL_SHARES, type MealBudget } from './mealBudget';
import { createSuggestion, listMealOptions, type MealOption } from './mealOptions';
import { getMainFoodName, keepFirstOfEach, rankOptions } from './rankOptions';
import { describeNotes } from './suggestionNotes';

const SUGGESTION_COUNT = 3;
/** When nothing fits the budget, meals of this fraction of the usual size are offered. */
const SMALL_MEAL_FACTOR = 0.3;

export const NO_MEAL_TEXT =
  'I have no meal that meets all of those conditions. Try again with one condition fewer.';

export function formatSuggestion({ title, items }: CoachSuggestion, question: Question): string {
  const nutrients = listFoodNutrients(question);
  return `${title}: ${formatNutrients(combineNutrients(items), ['kcal', 'proteinG', ...nutrients])}`;
}

function selectOptions(rankedOptions: MealOption[], repeatCount: number): MealOption[] {
  const distinctOptions = keepFirstOfEach(rankedOptions, getMainFoodName);
  const matchingOptions = keepFirstOfEach(
    rankedOptions.filter(option => option.matchCount > 0),
    ({ items }) => items[1]?.name ?? items[0]?.name,
  );
  const variedOptions = distinctOptions.filter(
    option => option.matchCount === rankedOptions[0]?.matchCount,
  );
  const options =
    [variedOptions, matchingOptions].find(list => list.length >= SUGGESTION_COUNT) ??
    (matchingOptions.length > 1 ? matchingOptions : distinctOptions);
  const pageCount = Math.max(1, Math.floor(options.length / SUGGESTION_COUNT));
  const offset = (repeatCount % pageCount) * SUGGESTION_COUNT;
  return options.slice(offset, offset + SUGGESTION_COUNT);
}

function describeBudget(
  mealType: MealType,
  budget: MealBudget,
  fitsBudget: boolean,
  question: Question,
  context: CoachContext,
): string {
  const remainingKcal = getRemaining('kcal', context);

  const mealName = mealType === 'snack' ? 'a snack' : mealType;
  if (!fitsBudget) {
    const reason =
      budget.isForToday && remainingKcal <= 0
        ? capitalizeText(formatCalorieBalance(context))
        : `${budget.maxKcal} kcal is too little for ${mealName}`;
    return `${reason}, but do not go hungry. These are light and add only a little:`;
  }
  if (!budget.isForToday) {
    return `For ${mealName}, any of these suits your ${context.goal.calorieGoal} kcal day:`;
  }
  const shownNutrients: DiaryNutrient[] = [
    'kcal',
    'proteinG',
    ...question.nutrients.filter(isDiaryNutrient),
  ];
  const remainingAmounts = [...new Set(shownNutrients)]
    .filter(nutrient => getRemaining(nutrient, context) > 0)
    .map(nutrient => formatNamedNutrient(nutrient, getRemaining(nutrient, context), context.units));
  return `For ${mealName}, try one of these. You have ${formatList(remainingAmounts)} left today.`;
}

export const answerSuggestion: AnswerBuilder = (question, context) => {
  if (question.untrackedNutrient && question.mealTypes.length === 0) {
    return undefined;
  }
  const mealType = chooseMealType(question, context);
  const budget = getMealBudget(mealType, question, context);
  const options = listMealOptions(mealType, question, context);
  const fittingMeals = rankOptions(options, budget, question, context);
  const fittingOptions =
    fittingMeals.length > 1 || mealType === 'snack'
      ? fittingMeals
      : [
          ...fittingMeals,
          ...rankOptions(listMealOptions('snack', question, context), budget, question, context),
        ];
  const fitsBudget = fittingOptions.length > 1;
  const smallBudget = {
    ...budget,
    targetKcal: MEAL_SHARES[mealType] * context.goal.calorieGoal * SMALL_MEAL_FACTOR,
    maxKcal: Infinity,
  };
  const suggestions = selectOptions(
    fitsBudget ? fittingOptions : rankOptions(options, smallBudget, question, context),
    question.repeatCount,
  ).map(option => createSuggestion(option.items, mealType));

  if (suggestions.length === 0) {
    return { text: NO_MEAL_TEXT };
  }
  return {
    text: joinParagraphs(
      describeBudget(mealType, budget, fitsBudget, question, context),
      formatBullets(suggestions.map(suggestion => formatSuggestion(suggestion, question))),
      describeNotes(question, context),
    ),
    suggestions,
    relatedQuestions: ['Show me other options'],
  };
};
