import { isGoalMet } from '@katori/core/days/daySummary';
import type { CoachMeal } from '@katori/core/schemas/coach.schemas';
import type { MealType } from '@katori/core/schemas/common.schemas';
import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { CoachContext } from '../../../server/src/coach/coach.types';

type Figures = [kcal: number, proteinG: number, carbsG: number, fatG: number, fiberG: number];
type Item = [name: string, qty: number, unit: string, ...figures: Figures];

const CALORIE_GOAL = 2211;

function createDay(
  date: string,
  [kcal, proteinG, carbsG, fatG, fiberG]: Figures,
  waterMl: number,
): DaySummary {
  return {
    date,
    kcal,
    proteinG,
    carbsG,
    fatG,
    fiberG,
    waterMl,
    goalMet: isGoalMet(kcal, CALORIE_GOAL),
  };
}

function createMeal(date: string, type: MealType, items: Item[]): CoachMeal {
  return {
    date,
    type,
    items: items.map(([name, qty, unit, kcal, proteinG, carbsG, fatG, fiberG]) => ({
      ...{ foodId: null, name, qty, unit, grams: null },
      ...{ kcal, proteinG, carbsG, fatG, fiberG, sugarG: 4, sodiumMg: 300 },
    })),
  };
}

/** The required fields for a vegetarian who is losing weight, on Friday 8 January 2027. */
export const MINIMAL_CONTEXT: CoachContext = {
  goal: {
    goal: 'lose',
    diet: 'veg',
    calorieGoal: CALORIE_GOAL,
    proteinG: 96,
    carbsG: 319,
    fatG: 61,
    fiberG: 31,
    waterGoalMl: 2750,
  },
  today: createDay('2027-01-08', [1340, 60, 170, 47, 18], 1500),
  last7Days: [
    createDay('2027-01-01', [2100, 70, 300, 69, 24], 2000),
    createDay('2027-01-02', [2680, 66, 360, 108, 20], 1750),
    createDay('2027-01-03', [2450, 74, 330, 93, 22], 2250),
    createDay('2027-01-04', [1820, 98, 235, 54, 33], 3000),
    createDay('2027-01-06', [2200, 84, 310, 69, 28], 2750),
    createDay('2027-01-07', [2070, 88, 290, 62, 29], 2500),
  ],
};

/** The same diary with the optional fields that the app sends. */
export const FULL_CONTEXT: CoachContext = {
  ...MINIMAL_CONTEXT,
  localTime: '19:15',
  streak: { current: 3, best: 12 },
  body: {
    sex: 'male',
    age: 30,
    heightCm: 175,
    weights: [
      { date: '2026-12-04', kg: 82.5 },
      { date: '2027-01-06', kg: 80 },
    ],
  },
  meals: [
    createMeal('2027-01-07', 'breakfast', [['Idli', 4, 'piece', 400, 14, 80, 4, 6]]),
    createMeal('2027-01-07', 'lunch', [['Rajma chawal', 1.5, 'plate', 820, 30, 130, 20, 14]]),
    createMeal('2027-01-07', 'dinner', [
      ['Roti', 3, 'piece', 360, 12, 66, 5, 6],
      ['Palak paneer', 2, 'katori', 490, 32, 14, 33, 3],
    ]),
    createMeal('2027-01-08', 'breakfast', [['Poha', 1, 'plate', 330, 8, 56, 9, 4]]),
    createMeal('2027-01-08', 'lunch', [
      ['Roti', 3, 'piece', 360, 12, 66, 5, 6],
      ['Soya curry', 2, 'katori', 390, 35, 20, 18, 6],
    ]),
    createMeal('2027-01-08', 'snack', [['Samosa', 1, 'piece', 260, 5, 28, 15, 2]]),
  ],
};
