import { compareByDate } from '@katori/core/days/localDate';
import type { WeightLog } from '@katori/core/schemas/diary.schemas';
import { useMemo } from 'react';
import { useEntities } from './useEntities';
import { usePartitions } from './usePartitions';
import type { LoadState } from './useTables';

/** Loads every weight, oldest first. */
export function useWeights(): LoadState & { weights: WeightLog[] } {
  const partitions = usePartitions('weightLogs');
  const { entities, ...loadState } = useEntities('weightLogs', partitions);
  const weights = useMemo(() => [...entities].sort(compareByDate), [entities]);
  return { weights, ...loadState };
}
