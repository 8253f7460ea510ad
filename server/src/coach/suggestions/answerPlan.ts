import { sumMeals } from '@katori/core/nutrition/totals';
import type { MealType } from '@katori/core/schemas/common.schemas';
import { RANGES } from '@katori/core/schemas/limits';
import type { AnswerBuilder, CoachContext } from '../coach.types';
import { getRemaining } from '../diary/diaryFigures';
import {
  capitalizeText,
  formatBullets,
  formatNamedNutrient,
  joinParagraphs,
  joinSentences,
} from '../formatting';
import type { Question } from '../language/question.types';
import { answerSuggestion, formatSuggestion, NO_MEAL_TEXT } from './answerSuggestion';
import { findStatedKcal, findStatedProtein, MEAL_SHARES } from './mealBudget';
import { createSuggestion, listMealOptions, type MealOption } from './mealOptions';
import { getMainFoodName, rankOptions } from './rankOptions';
import { describeNotes } from './suggestionNotes';

const REST_OF_DAY_PATTERN = /\b(rest of|left)\b/;
/** A plan gets one more snack above each of these totals. */
const EXTRA_SNACK_KCAL = [2400, 3000];
/** A plan that falls short of a target by more than this fraction says so. */
const TOLERATED_SHORTFALL = 0.1;

interface PlanTargets {
  kcal: number;
  proteinG: number;
}

interface PlannedMeal extends MealOption {
  mealType: MealType;
}

function listMealTypes(
  targets: PlanTargets,
  isRestOfDay: boolean,
  context: CoachContext,
): MealType[] {
  const remainingShare = targets.kcal / context.goal.calorieGoal;
  if (isRestOfDay && remainingShare < 0.9) {
    return remainingShare < 0.6 ? ['snack', 'dinner'] : ['lunch', 'snack', 'dinner'];
  }
  const [morningSnack = [], nightSnack = []] = EXTRA_SNACK_KCAL.map((kcal): MealType[] =>
    targets.kcal > kcal ? ['snack'] : [],
  );
  return ['breakfast', ...morningSnack, 'lunch', 'snack', 'dinner', ...nightSnack];
}

/** Chooses the meals in turn, giving each its share of what the earlier ones left. */
function planMeals(
  mealTypes: MealType[],
  targets: PlanTargets,
  question: Question,
  context: CoachContext,
): PlannedMeal[] {
  const meals: PlannedMeal[] = [];
  mealTypes.forEach((mealType, index) => {
    const planned = sumMeals(meals);
    const share =
      MEAL_SHARES[mealType] /
      mealTypes.slice(index).reduce((sum, type) => sum + MEAL_SHARES[type], 0);
    const budget = {
      targetKcal: (targets.kcal - planned.kcal) * share,
      maxKcal: targets.kcal - planned.kcal,
      proteinG: Math.max(0, targets.proteinG - planned.proteinG) * share,
      isForToday: false,
    };
    const usedNames = meals.map(getMainFoodName);
    const options = rankOptions(
      listMealOptions(mealType, question, context),
      budget,
      question,
      context,
    ).filter(
      option =>
        !usedNames.includes(getMainFoodName(option)) &&
        meals.every(meal => meal.template !== option.template),
    );
    const option = options[question.repeatCount] ?? options[0];
    if (option) {
      meals.push({ ...option, mealType });
    }
  });
  return meals;
}

export const answerPlan: AnswerBuilder = (question, context) => {
  const { gloss, mealTypes } = question;
  const { goal } = context;
  const isRestOfDay = REST_OF_DAY_PATTERN.test(gloss);
  const targets = isRestOfDay
    ? {
        kcal: getRemaining('kcal', context),
        proteinG: Math.max(0, getRemaining('proteinG', context)),
      }
    : {
        kcal: Math.max(findStatedKcal(gloss) ?? goal.calorieGoal, RANGES.calorieGoal.min),
        proteinG: findStatedProtein(gloss) ?? goal.proteinG,
      };
  const isAboutOneMeal = mealTypes.length === 1 && !/\b(day|morning)\b/.test(gloss);
  if (isAboutOneMeal || targets.kcal < goal.calorieGoal * MEAL_SHARES.dinner) {
    return answerSuggestion(question, context);
  }

  const meals = planMeals(listMealTypes(targets, isRestOfDay, context), targets, question, context);
  if (meals.length === 0) {
    return { text: NO_MEAL_TEXT };
  }
  const totals = sumMeals(meals);
  const suggestions = meals.map(meal => createSuggestion(meal.items, meal.mealType));
  const isShort = (name: keyof PlanTargets): boolean =>
    totals[name] < targets[name] * (1 - TOLERATED_SHORTFALL);
  const formatTargets = ({ kcal, proteinG }: PlanTargets): string =>
    `${formatNamedNutrient('kcal', kcal)} and ${formatNamedNutrient('proteinG', proteinG)}`;

  return {
    text: joinParagraphs(
      isRestOfDay
        ? `Here is a plan for the ${formatTargets(targets)} you have left today:`
        : `Here is a day's plan for ${formatTargets(targets)}:`,
      formatBullets(
        suggestions.map(
          meal => `${capitalizeText(meal.mealType)} – ${formatSuggestion(meal, question)}`,
        ),
      ),
      joinSentences(
        `In all: ${formatTargets(totals)}, with ${formatNamedNutrient('fiberG', totals.fiberG)}.`,
        isShort('kcal') && 'Take larger portions to make up the remaining calories.',
        isShort('proteinG') && 'It falls short on protein, so add another protein food if you can.',
        /\b(week|month|\d+ day)\b/.test(gloss) &&
          'I plan one day at a time; ask for another plan to get a different day.',
        describeNotes(question, context),
      ),
    ),
    suggestions,
    relatedQuestions: ['Show me another plan'],
  };
};
