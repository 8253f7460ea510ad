import { compareByDate } from '@katori/core/days/localDate';
import type { WeightLog } from '@katori/core/schemas/diary.schemas';
import { useMemo } from 'react';
import { selectPartitions } from '../store/selectors';
import { useAppSelector } from './useAppSelector';
import { useEntities } from './useEntities';
import type { LoadState } from './useTables';

/** Loads every weight, oldest first. */
export function useWeights(): LoadState & { weights: WeightLog[] } {
  const partitions = useAppSelector(state => selectPartitions(state, 'weightLogs'));
  const { entities, ...loadState } = useEntities('weightLogs', partitions);
  const weights = useMemo(() => [...entities].sort(compareByDate), [entities]);
  return { weights, ...loadState };
}
