import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { Collection } from '@katori/core/schemas/sync.schemas';
import { shallowEqual } from 'react-redux';
import { getPartition } from '../storage/partitions';
import { selectPartitions } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

/**
 * Returns the partitions of `collection` that cover `from` to `to`, oldest first. That of `to` is
 * included before it exists, so that its first row appears without a loading state.
 */
export function usePartitions(collection: Collection, from: LocalDate, to: LocalDate): string[] {
  const first = getPartition(collection, from);
  const last = getPartition(collection, to);
  return useAppSelector(state => {
    const partitions = selectPartitions(state, collection);
    return [...partitions.filter(partition => partition >= first && partition < last), last];
  }, shallowEqual);
}
