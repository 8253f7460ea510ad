import type {
  PushResult,
  SyncRequest,
  SyncResponse,
  SyncRow,
} from '@katori/core/schemas/sync.schemas';
import { compareRowVersions } from '@katori/core/sync/mergeRule';
import { dequeueRow, enqueueRow, findRow, openRowTables, putRow } from './rowOperations';
import { defineQueueTable, INDEX_TABLE, PULL_STATE_TABLE } from './tableDefinitions';
import type { Transaction } from './Transaction';

export interface SyncExchange {
  request: SyncRequest;
  response: SyncResponse;
}

export async function createSyncRequest(
  transaction: Transaction,
  maxRowCount: number,
): Promise<SyncRequest> {
  const rows: SyncRow[] = [];
  for (const { partition, pendingCount } of await transaction.getRecords(INDEX_TABLE)) {
    if (pendingCount && rows.length < maxRowCount) {
      const queue = await transaction.getRecords(defineQueueTable(partition));
      rows.push(...queue.filter(entry => entry.error === null).map(entry => entry.row));
    }
  }
  const [pullState] = await transaction.getRecords(PULL_STATE_TABLE);
  return { cursor: pullState?.cursor ?? 0, rows: rows.slice(0, maxRowCount) };
}

/** Makes every rejected row pending again. */
export async function clearQueueErrors(transaction: Transaction): Promise<void> {
  for (const { partition, errorCount } of await transaction.getRecords(INDEX_TABLE)) {
    if (errorCount) {
      const queue = await transaction.openTable(defineQueueTable(partition));
      queue.replaceRecords(queue.getRecords().map(({ row }) => ({ row, error: null })));
      transaction.changedPartitions.add(partition);
    }
  }
}

function applyPushResult(transaction: Transaction, pushedRow: SyncRow, result: PushResult): void {
  const local = findRow(transaction, pushedRow);
  // A row edited during the request stays pending.
  if (!local || compareRowVersions(local.row, pushedRow) !== 0) {
    return;
  }
  if (result.status === 'rejected') {
    enqueueRow(transaction, local.partition, pushedRow, result.message);
  } else if (result.status === 'superseded') {
    putRow(transaction, result.row, 'synced');
  } else if (result.updatedAt !== pushedRow.updatedAt) {
    putRow(transaction, { ...pushedRow, updatedAt: result.updatedAt }, 'synced');
  } else {
    dequeueRow(transaction, local.partition, pushedRow.id);
  }
}

/** A queued row is kept: the server decides that conflict when the row is pushed. */
function applyPulledRow(transaction: Transaction, pulledRow: SyncRow): void {
  const local = findRow(transaction, pulledRow);
  if (!local || (!local.isQueued && compareRowVersions(local.row, pulledRow) !== 0)) {
    putRow(transaction, pulledRow, 'synced');
  }
}

/** Applies a response's results, rows and cursor in one transaction, so that no row is skipped. */
export async function applySyncExchange(
  transaction: Transaction,
  { request, response }: SyncExchange,
): Promise<void> {
  const winningRows = response.results.flatMap(result => ('row' in result ? [result.row] : []));
  await openRowTables(transaction, [...request.rows, ...winningRows, ...response.rows]);
  for (const [index, pushedRow] of request.rows.entries()) {
    const result = response.results[index];
    if (!result) {
      throw new Error(`The sync response has no result at index ${index}.`);
    }
    applyPushResult(transaction, pushedRow, result);
  }
  for (const pulledRow of response.rows) {
    applyPulledRow(transaction, pulledRow);
  }
  const pullStateTable = await transaction.openTable(PULL_STATE_TABLE);
  const [pullState] = pullStateTable.getRecords();
  // The cursors differ when a repair reset the stored one during the request.
  if (pullState?.cursor === request.cursor) {
    const phase = response.hasMore ? pullState.phase : 'complete';
    pullStateTable.putRecord({ cursor: response.cursor, phase });
  }
}
