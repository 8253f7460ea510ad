import { isGoalMet } from '@katori/core/days/daySummary';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import { getTargetsForDate } from '@katori/core/targets/targetHistory';
import { useMemo } from 'react';
import { parsePartition } from '../storage/partitions';
import { defineTotalsTable } from '../storage/tableDefinitions';
import { usePartitions } from './usePartitions';
import { type LoadState, useTables } from './useTables';
import { useTargetHistory } from './useTargetHistory';

/** Returns the days from `from` to `to` that have a meal, oldest first, without loading meals. */
export function useDaySummaries(
  from: LocalDate,
  to: LocalDate,
): LoadState & { summaries: DaySummary[] } {
  const targetHistory = useTargetHistory();
  const partitions = usePartitions('meals', from, to);
  const definitions = useMemo(
    () => partitions.map(partition => defineTotalsTable(parsePartition(partition).period)),
    [partitions],
  );
  const { records, ...loadState } = useTables(definitions);
  const summaries = useMemo(
    () =>
      records
        .filter(day => day.date >= from && day.date <= to)
        .map(day => {
          const targets = getTargetsForDate(targetHistory, day.date);
          const goalMet = targets !== undefined && isGoalMet(day.kcal, targets.calorieGoal);
          return { ...day, goalMet };
        }),
    [from, records, targetHistory, to],
  );
  return { summaries, ...loadState };
}
