import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { Collection } from '@katori/core/schemas/sync.schemas';
import { shallowEqual } from 'react-redux';
import { getPartition } from '../storage/partitions';
import { selectPartitions, selectToday } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/**
 * Returns the partitions of `collection`, oldest first, limited to the dates `from` to `to` if
 * given. The partition of `to`, or else of today, is included before it exists, so that its first
 * row appears without a loading state.
 */
export function usePartitions(collection: Collection, from?: LocalDate, to?: LocalDate): string[] {
  return useAppSelector(state => {
    const latestPartition = getPartition(collection, to ?? selectToday(state));
    const partitions = selectPartitions(state, collection)
      .filter(partition => from === undefined || partition >= getPartition(collection, from))
      .filter(partition => to === undefined || partition <= latestPartition);
    return [...new Set([...partitions, latestPartition])].sort();
  }, shallowEqual);
}
