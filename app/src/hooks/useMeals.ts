import { compareByDate } from '@katori/core/days/localDate';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { Meal } from '@katori/core/schemas/meal.schemas';
import { useMemo } from 'react';
import { useEntities } from './useEntities';
import { usePartitions } from './usePartitions';
import type { LoadState } from './useTables';

/** Returns the meals dated `from` to `to` inclusive, oldest first. */
export function useMeals(from: LocalDate, to: LocalDate): LoadState & { meals: Meal[] } {
  const { entities, ...loadState } = useEntities('meals', usePartitions('meals', from, to));
  const meals = useMemo(
    () =>
      entities
        .filter(meal => meal.date >= from && meal.date <= to)
        .sort(
          (first, second) =>
            compareByDate(first, second) || Date.parse(first.eatenAt) - Date.parse(second.eatenAt),
        ),
    [entities, from, to],
  );
  return { meals, ...loadState };
}
