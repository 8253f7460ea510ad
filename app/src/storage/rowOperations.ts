import { type Collection, type SyncRow, syncRowSchema } from '@katori/core/schemas/sync.schemas';
import { getNextUpdatedAt } from '@katori/core/sync/mergeRule';
import { getPartition, getRowPartition, isPartitionedByMonth } from './partitions';
import { defineLocationTable, defineQueueTable, defineRowTable } from './tableDefinitions';
import type { Transaction } from './Transaction';

export interface RowKey {
  collection: Collection;
  id: string;
}

export interface RowEdit extends RowKey {
  /** The row's new data, or `null` to delete it. */
  data: object | null;
}

function formatRowKey({ collection, id }: RowKey): string {
  return `${collection}/${id}`;
}

export async function findPartition(
  transaction: Transaction,
  key: RowKey,
): Promise<string | undefined> {
  if (!isPartitionedByMonth(key.collection)) {
    return getPartition(key.collection, key.id);
  }
  const locations = await transaction.openTable(defineLocationTable(key.id));
  return locations.findRecord(formatRowKey(key))?.[1];
}

export async function setPartition(
  transaction: Transaction,
  key: RowKey,
  partition: string,
): Promise<void> {
  if ((await findPartition(transaction, key)) !== partition) {
    const locations = await transaction.openTable(defineLocationTable(key.id));
    locations.putRecord([formatRowKey(key), partition]);
  }
}

/** Returns the phone's version of a row, which may be a deletion marker. */
export async function findRow(
  transaction: Transaction,
  key: RowKey,
): Promise<{ row: SyncRow; isQueued: boolean; partition: string } | undefined> {
  const partition = await findPartition(transaction, key);
  if (partition === undefined) {
    return undefined;
  }
  const row = (await transaction.openTable(defineRowTable(partition))).findRecord(key.id);
  const queue = await transaction.openTable(defineQueueTable(partition));
  return row && { row, isQueued: queue.findRecord(key.id) !== undefined, partition };
}

export async function dequeueRow(
  transaction: Transaction,
  partition: string,
  id: string,
): Promise<void> {
  (await transaction.openTable(defineQueueTable(partition))).deleteRecord(id);
  transaction.changedPartitions.add(partition);
}

/** Replaces the phone's version of `row`, moving it if its date is in another partition. */
export async function putRow(
  transaction: Transaction,
  row: SyncRow,
  syncState: 'pending' | 'synced',
): Promise<void> {
  const previousPartition = await findPartition(transaction, row);
  const canMove = row.data !== null && isPartitionedByMonth(row.collection);
  const partition = canMove ? getRowPartition(row) : (previousPartition ?? getRowPartition(row));

  if (previousPartition !== undefined) {
    await dequeueRow(transaction, previousPartition, row.id);
    if (previousPartition !== partition) {
      (await transaction.openTable(defineRowTable(previousPartition))).deleteRecord(row.id);
    }
  }
  (await transaction.openTable(defineRowTable(partition))).putRecord(row);
  if (syncState === 'pending') {
    (await transaction.openTable(defineQueueTable(partition))).putRecord({ row, error: null });
  }
  await setPartition(transaction, row, partition);
  transaction.changedPartitions.add(partition);
}

/** Validates, stamps and queues a local edit. Throws a `ZodError` if `edit.data` is invalid. */
export async function applyEdit(transaction: Transaction, edit: RowEdit, now: Date): Promise<void> {
  const previous = await findRow(transaction, edit);
  const updatedAt = getNextUpdatedAt(now, previous?.row.updatedAt);
  await putRow(transaction, syncRowSchema.parse({ ...edit, updatedAt }), 'pending');
}
