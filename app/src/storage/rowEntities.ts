import type { Collection, RowData, SyncRow } from '@katori/core/schemas/sync.schemas';

export type Entity<Name extends Collection> = RowData<Name> & { id: string };

/** Returns the data and id of each row of `collection` that is not deleted. */
export function getEntities<Name extends Collection>(
  collection: Name,
  rows: readonly SyncRow[],
): Entity<Name>[] {
  return rows
    .filter(row => row.collection === collection && row.data !== null)
    .map(row => ({ ...row.data, id: row.id }) as Entity<Name>);
}
