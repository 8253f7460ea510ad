import { type Collection, type SyncRow, syncRowSchema } from '@katori/core/schemas/sync.schemas';
import { getNextUpdatedAt } from '@katori/core/sync/mergeRule';
import { getPartition, getRowPartition, isPartitionedByMonth } from './partitions';
import { defineLocationTable, defineQueueTable, defineRowTable } from './tableDefinitions';
import type { Transaction } from './Transaction';

interface RowKey {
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

function findPartition(transaction: Transaction, key: RowKey): string | undefined {
  if (!isPartitionedByMonth(key.collection)) {
    return getPartition(key.collection, key.id);
  }
  return transaction.getTable(defineLocationTable(key.id)).findRecord(formatRowKey(key))?.[1];
}

/**
 * Opens every table that holds or will hold one of `rows`. The functions below require this and
 * are synchronous, because awaiting each of 40,000 pulled rows is slow on Hermes.
 */
export async function openRowTables(transaction: Transaction, rows: SyncRow[]): Promise<void> {
  const monthlyRows = rows.filter(row => isPartitionedByMonth(row.collection));
  await transaction.openTables(monthlyRows.map(row => defineLocationTable(row.id)));

  const targetPartitions = rows.map(getRowPartition);
  const currentPartitions = rows.flatMap(row => findPartition(transaction, row) ?? []);
  const partitions = [...new Set([...targetPartitions, ...currentPartitions])];
  await transaction.openTables([
    ...partitions.map(defineRowTable),
    ...partitions.map(defineQueueTable),
  ]);
}

export function setPartition(transaction: Transaction, key: RowKey, partition: string): void {
  if (findPartition(transaction, key) !== partition) {
    transaction.getTable(defineLocationTable(key.id)).putRecord([formatRowKey(key), partition]);
  }
}

/** Returns the phone's version of a row, which may be a deletion marker. */
export function findRow(
  transaction: Transaction,
  key: RowKey,
): { row: SyncRow; isQueued: boolean; partition: string } | undefined {
  const partition = findPartition(transaction, key);
  if (partition === undefined) {
    return undefined;
  }
  const row = transaction.getTable(defineRowTable(partition)).findRecord(key.id);
  const queueEntry = transaction.getTable(defineQueueTable(partition)).findRecord(key.id);
  return row && { row, isQueued: queueEntry !== undefined, partition };
}

export function enqueueRow(
  transaction: Transaction,
  partition: string,
  row: SyncRow,
  error: string | null = null,
): void {
  transaction.getTable(defineQueueTable(partition)).putRecord({ row, error });
  transaction.changedPartitions.add(partition);
}

export function dequeueRow(transaction: Transaction, partition: string, id: string): void {
  transaction.getTable(defineQueueTable(partition)).deleteRecord(id);
  transaction.changedPartitions.add(partition);
}

/** Replaces the phone's version of `row`, moving it if its date is in another partition. */
export function putRow(
  transaction: Transaction,
  row: SyncRow,
  syncState: 'pending' | 'synced',
): void {
  const previousPartition = findPartition(transaction, row);
  const canMove = row.data !== null && isPartitionedByMonth(row.collection);
  const partition = canMove ? getRowPartition(row) : (previousPartition ?? getRowPartition(row));

  if (previousPartition !== undefined) {
    dequeueRow(transaction, previousPartition, row.id);
    if (previousPartition !== partition) {
      transaction.getTable(defineRowTable(previousPartition)).deleteRecord(row.id);
    }
  }
  transaction.getTable(defineRowTable(partition)).putRecord(row);
  if (syncState === 'pending') {
    enqueueRow(transaction, partition, row);
  }
  setPartition(transaction, row, partition);
  transaction.changedPartitions.add(partition);
}

/** Validates, stamps and queues local edits. Throws a `ZodError` if any `data` is invalid. */
export async function applyEdits(
  transaction: Transaction,
  edits: RowEdit[],
  now: Date,
): Promise<void> {
  const rows = edits.map(edit => syncRowSchema.parse({ ...edit, updatedAt: now.toISOString() }));
  await openRowTables(transaction, rows);
  for (const row of rows) {
    const updatedAt = getNextUpdatedAt(now, findRow(transaction, row)?.row.updatedAt);
    putRow(transaction, { ...row, updatedAt }, 'pending');
  }
}
