import type { Collection, RowData, SyncRow } from '@katori/core/schemas/sync.schemas';

type Entry<Name extends Collection> = RowData<Name> & { id: string };

/** Returns the id and data of each row of `collection` that is not deleted. */
export function selectEntries<Name extends Collection>(
  rows: readonly Pick<SyncRow, 'collection' | 'id' | 'data'>[],
  collection: Name,
): Entry<Name>[] {
  return rows
    .filter(row => row.collection === collection && row.data !== null)
    .map(row => ({ id: row.id, ...row.data }) as Entry<Name>);
}
