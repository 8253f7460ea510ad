import type { Collection } from '@katori/core/schemas/sync.schemas';
import { useMemo } from 'react';
import { type Entity, getEntities } from '../storage/rowEntities';
import { defineRowTable } from '../storage/tableDefinitions';
import { type LoadState, useTables } from './useTables';

/** Loads `partitions`, which must be memoised, and returns their rows that are not deleted. */
export function useEntities<Name extends Collection>(
  collection: Name,
  partitions: string[],
): LoadState & { entities: Entity<Name>[] } {
  const definitions = useMemo(() => partitions.map(defineRowTable), [partitions]);
  const { records, ...loadState } = useTables(definitions);
  const entities = useMemo(() => getEntities(collection, records), [collection, records]);
  return { entities, ...loadState };
}
