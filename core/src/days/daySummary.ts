import { sumMeals } from '../nutrition/totals';
import type { LocalDate } from '../schemas/common.schemas';
import type { DaySummary, WaterLog } from '../schemas/diary.schemas';
import type { MealData } from '../schemas/meal.schemas';

/** True when the displayed (rounded) `kcal` is within ±10% of `calorieGoal`, edges included. */
export function isGoalMet(kcal: number, calorieGoal: number): boolean {
  return Math.abs(Math.round(kcal) - calorieGoal) * 10 <= calorieGoal;
}

interface DayEntries {
  date: LocalDate;
  meals: readonly Pick<MealData, 'items'>[];
  waterLogs: readonly Pick<WaterLog, 'ml'>[];
  calorieGoal: number;
}

export function createDaySummary({ date, meals, waterLogs, calorieGoal }: DayEntries): DaySummary {
  const totals = sumMeals(meals);
  return {
    date,
    ...totals,
    waterMl: waterLogs.reduce((total, log) => total + log.ml, 0),
    goalMet: isGoalMet(totals.kcal, calorieGoal),
  };
}
