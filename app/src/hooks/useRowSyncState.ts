import type { Collection } from '@katori/core/schemas/sync.schemas';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { defineQueueTable, defineRowTable } from '../storage/tableDefinitions';
import { selectIndex, selectTable } from '../store/selectors';
import type { RootState } from '../store/store.types';
import { useAppSelector } from './useAppSelector';
import { useTables } from './useTables';

/** A row on screen belongs to a loaded partition, so the queues of the others are not read. */
function selectLoadedUnsyncedPartitions(state: RootState): string[] {
  return selectIndex(state)
    .filter(entry => entry.pendingCount ?? entry.errorCount)
    .map(entry => entry.partition)
    .filter(partition => selectTable(state, defineRowTable(partition)));
}

export function useRowSyncState(
  collection: Collection,
  id: string,
): 'pending' | 'synced' | 'error' {
  const partitions = useAppSelector(selectLoadedUnsyncedPartitions, shallowEqual);
  const { records } = useTables(useMemo(() => partitions.map(defineQueueTable), [partitions]));
  const hasSyncFailed = useAppSelector(
    ({ environment, sync }) => environment.isOnline && sync.errorMessage !== null,
  );
  const entry = records.find(({ row }) => row.collection === collection && row.id === id);
  if (!entry) {
    return 'synced';
  }
  return entry.error !== null || hasSyncFailed ? 'error' : 'pending';
}
