import { combineNutrients } from '@katori/core/meals/combineNutrients';
import { roundToMultiple } from '@katori/core/numbers/roundNumber';
import { parseMeal } from '@katori/core/parser/parseMeal';
import { getCurrentWeightKg } from '../body/bodyFigures';
import type { CoachContext } from '../coach.types';
import { formatList, formatNumber, formatNutrient } from '../formatting';
import type { FoodNutrient } from '../language/question.types';
import { MEAL_SHARES } from '../suggestions/mealBudget';

const ADDED_SUGAR_ENERGY_SHARE = 0.05;
const TREAT_ENERGY_SHARE = 0.1;
const CEREAL_ENERGY_SHARE = 0.35;
const PROTEIN_MEAL_COUNT = 4;

const FOOD_NUTRIENTS: Record<string, FoodNutrient> = {
  kcal: 'kcal',
  protein: 'proteinG',
  fiber: 'fiberG',
  sugar: 'sugarG',
};

function getFoodValue(nutrient: FoodNutrient, mealText: string, context: CoachContext): number {
  const { items, unmatched } = parseMeal(mealText, { portionSizes: context.portionSizes });
  const value = combineNutrients(items)[nutrient];
  if (items.length === 0 || unmatched.length > 0 || value === null) {
    throw new Error(`The food table has no ${nutrient} value for "${mealText}"`);
  }
  return value;
}

/** `range` is grams per kilogram of body weight, such as `0.83` or `1.4-2`. */
function formatPerKg(range: string, context: CoachContext): string {
  const perKg = `${range.replace('-', '–')} g per kg`;
  const weightKg = getCurrentWeightKg(context);
  if (weightKg === undefined) {
    return perKg;
  }
  const grams = range.split('-').map(factor => formatNumber(Number(factor) * weightKg));
  return `${perKg} (${grams.join('–')} g at your weight)`;
}

function formatMealSplit(calorieGoal: number): string {
  return formatList(
    Object.entries(MEAL_SHARES).map(
      ([mealType, share]) => `${roundToMultiple(share * calorieGoal, 10)} kcal for ${mealType}`,
    ),
  );
}

function resolvePlaceholder(name: string, argument: string, context: CoachContext): string {
  const { goal } = context;
  const nutrient = FOOD_NUTRIENTS[name];
  if (nutrient) {
    return formatNutrient(nutrient, getFoodValue(nutrient, argument, context));
  }
  switch (name) {
    case 'calorieGoal':
      return formatNutrient('kcal', goal.calorieGoal);
    case 'proteinGoal':
      return formatNutrient('proteinG', goal.proteinG);
    case 'carbsGoal':
      return formatNutrient('carbsG', goal.carbsG);
    case 'fatGoal':
      return formatNutrient('fatG', goal.fatG);
    case 'fiberGoal':
      return formatNutrient('fiberG', goal.fiberG);
    case 'waterGoal':
      return formatNutrient('waterMl', goal.waterGoalMl, context.units);
    case 'mealProtein':
      return `${formatNumber(goal.proteinG / PROTEIN_MEAL_COUNT)} g`;
    case 'sugarLimit':
      return `${formatNumber((goal.calorieGoal * ADDED_SUGAR_ENERGY_SHARE) / 4)} g`;
    case 'treatKcal':
      return formatNutrient('kcal', roundToMultiple(goal.calorieGoal * TREAT_ENERGY_SHARE, 10));
    case 'mealSplit':
      return formatMealSplit(goal.calorieGoal);
    case 'dailyRotiCount':
      return formatNumber(
        (goal.calorieGoal * CEREAL_ENERGY_SHARE) / getFoodValue('kcal', '1 roti', context),
      );
    case 'perKg':
      return formatPerKg(argument, context);
    default:
      throw new Error(`"${name}" is not a guidance placeholder`);
  }
}

/** Fills `{proteinGoal}` from the user's targets and `{kcal:1 tsp ghee}` from the food table. */
export function fillPlaceholders(template: string, context: CoachContext): string {
  return template.replace(/\{(\w+):?([^}]*)\}/g, (_placeholder, name: string, argument: string) =>
    resolvePlaceholder(name, argument, context),
  );
}
