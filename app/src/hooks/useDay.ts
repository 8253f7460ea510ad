import { createDaySummary } from '@katori/core/days/daySummary';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { DaySummary, WaterLog } from '@katori/core/schemas/diary.schemas';
import type { Meal } from '@katori/core/schemas/meal.schemas';
import { useMemo } from 'react';
import { useEntities } from './useEntities';
import { useMeals } from './useMeals';
import { usePartitions } from './usePartitions';
import type { LoadState } from './useTables';
import { useTargets } from './useTargets';

interface Day extends LoadState {
  meals: Meal[];
  waterLogs: WaterLog[];
  summary: DaySummary;
}

/** Returns the entries of `date`, oldest first, and their totals. */
export function useDay(date: LocalDate): Day {
  const { calorieGoal } = useTargets(date);
  const { meals, ...mealState } = useMeals(date, date);
  const waterPartitions = usePartitions('waterLogs', date, date);
  const { entities, ...waterState } = useEntities('waterLogs', waterPartitions);
  const waterLogs = useMemo(
    () =>
      entities
        .filter(waterLog => waterLog.date === date)
        .sort((first, second) => Date.parse(first.loggedAt) - Date.parse(second.loggedAt)),
    [date, entities],
  );
  const summary = useMemo(
    () => createDaySummary({ date, meals, waterLogs, calorieGoal }),
    [calorieGoal, date, meals, waterLogs],
  );
  return {
    meals,
    waterLogs,
    summary,
    isLoading: mealState.isLoading || waterState.isLoading,
    hasError: mealState.hasError || waterState.hasError,
    reload() {
      mealState.reload();
      waterState.reload();
    },
  };
}
