import { getInstantOnDate } from '@katori/core/days/localDate';
import { getMealType } from '@katori/core/meals/mealType';
import type { MealType } from '@katori/core/schemas/common.schemas';
import type { CoachContext } from '../coach.types';
import { getRemaining } from '../diary/diaryFigures';
import { findNumber } from '../language/patterns';
import type { Question } from '../language/question.types';
import { TAG_PATTERNS } from './mealTemplates';

/** Each meal's usual fraction of the day's calories. */
export const MEAL_SHARES: Record<MealType, number> = {
  breakfast: 0.25,
  lunch: 0.35,
  snack: 0.1,
  dinner: 0.3,
};

const MIN_MAIN_MEAL_KCAL = 300;
const LIGHT_MEAL_FACTOR = 0.55;
const DRINK_FACTOR = 0.3;
const LARGE_MEAL_FACTOR = 1.35;

const SNACK_PATTERN =
  /\b(preworkout|postworkout|sweet(?! (potato|corn))|starters?|crave|crunchy|crispy|salty|drink|thirsty|movie|tea (time|with)|with tea|munch|street|roadside|fruit)\b/;
const LIGHT_PATTERN =
  /\b(light|small|minimal|(had|ate|after) a (heavy|big) (lunch|breakfast|meal|day)|(low|less|least|zero|few)( in)? calorie|calorie (less|least))\b/;
const LARGE_PATTERN = /\b(heavy|big|(high|more|most)( in)? calorie|calorie dense|bulk\w*)\b/;

export interface MealBudget {
  targetKcal: number;
  maxKcal: number;
  /** The protein that the question asks for. */
  proteinG: number | undefined;
  /** False for a meal on another day, which today's remaining calories do not limit. */
  isForToday: boolean;
}

export function findStatedKcal(gloss: string): number | undefined {
  return findNumber(
    /(\d{2,4}) calorie|\b(?:under|below|within|less than|about|around) (\d{3,4})\b(?! (?:g|ml|rupees|rs)\b)/,
    gloss,
  );
}

export function findStatedProtein(gloss: string): number | undefined {
  return findNumber(/(\d+) (?:more )?(?:g )?(?:more |and )?(?:of )?protein/, gloss);
}

export function getCurrentMealType({
  today,
  localTime,
  dayStartHour = 0,
}: CoachContext): MealType | undefined {
  return localTime === undefined
    ? undefined
    : getMealType(getInstantOnDate(today.date, localTime, dayStartHour), dayStartHour);
}

function isMealLogged(mealType: MealType, { meals = [], today }: CoachContext): boolean {
  return meals.some(meal => meal.date === today.date && meal.type === mealType);
}

/** Returns the meal that the question names or implies, otherwise the one that is due next. */
export function chooseMealType(question: Question, context: CoachContext): MealType {
  // In "I had a heavy lunch, suggest dinner" the meal asked for comes last.
  const statedMealType = question.mealTypes.at(-1);
  const availableKcal = findStatedKcal(question.gloss) ?? getRemaining('kcal', context);
  const currentMealType = getCurrentMealType(context);
  if (TAG_PATTERNS.preWorkout.test(question.gloss)) {
    return 'snack';
  }
  if (statedMealType) {
    return statedMealType;
  }
  const asksForMeal = /\b(meal|restaurant|order|cook|make)\b/.test(question.gloss);
  const asksForSnack =
    SNACK_PATTERN.test(question.affirmedGloss) && !/\bpostworkout meal\b/.test(question.gloss);
  if (asksForSnack || availableKcal < MIN_MAIN_MEAL_KCAL) {
    return 'snack';
  }
  const isMainMealDue =
    currentMealType && currentMealType !== 'snack' && !isMealLogged(currentMealType, context);
  if (isMainMealDue) {
    return currentMealType;
  }
  if (currentMealType && !asksForMeal) {
    return 'snack';
  }
  return context.today.kcal < context.goal.calorieGoal * 0.4 ? 'lunch' : 'dinner';
}

export function getMealBudget(
  mealType: MealType,
  question: Question,
  context: CoachContext,
): MealBudget {
  const { gloss, periods } = question;
  const isForToday =
    !periods.some(period => period.from > context.today.date) &&
    (mealType === 'snack' || !isMealLogged(mealType, context));
  const availableKcal = isForToday ? getRemaining('kcal', context) : context.goal.calorieGoal;
  const statedKcal = findStatedKcal(gloss);
  const lightFactor = LIGHT_PATTERN.test(gloss) ? LIGHT_MEAL_FACTOR : 1;
  const sizeFactor =
    LARGE_PATTERN.test(gloss) && lightFactor === 1 ? LARGE_MEAL_FACTOR : lightFactor;
  const drinkFactor =
    TAG_PATTERNS.drink.test(gloss) && !/\b(protein|postworkout|weightgain)\b/.test(gloss)
      ? DRINK_FACTOR
      : 1;
  const usualKcal = drinkFactor * MEAL_SHARES[mealType] * context.goal.calorieGoal * sizeFactor;
  const maxKcal = Math.max(0, Math.min(statedKcal ?? Infinity, availableKcal));
  return {
    targetKcal: Math.min(statedKcal ?? usualKcal, maxKcal),
    maxKcal,
    proteinG: findStatedProtein(gloss),
    isForToday,
  };
}
