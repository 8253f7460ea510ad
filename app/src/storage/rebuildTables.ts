import { CHUNK_SEPARATOR } from './chunks';
import { openRowTables, setPartition } from './rowOperations';
import {
  defineQueueTable,
  defineRowTable,
  PULL_STATE_TABLE,
  QUEUE_PREFIX,
  ROWS_PREFIX,
} from './tableDefinitions';
import type { Transaction } from './Transaction';

function listPartitions(tableKeys: string[]): Set<string> {
  const firstChunkKeys = tableKeys.filter(key => !key.includes(CHUNK_SEPARATOR));
  return new Set(
    [ROWS_PREFIX, QUEUE_PREFIX].flatMap(prefix =>
      firstChunkKeys.filter(key => key.startsWith(prefix)).map(key => key.slice(prefix.length)),
    ),
  );
}

/** A pending row is in both the row table and the queue, so each restores the other. */
async function rebuildPartition(transaction: Transaction, partition: string): Promise<void> {
  const rows = await transaction.openTable(defineRowTable(partition));
  const queue = await transaction.openTable(defineQueueTable(partition));
  for (const { row } of queue.getRecords()) {
    rows.putRecord(row);
  }
  await openRowTables(transaction, rows.getRecords());
  for (const row of rows.getRecords()) {
    setPartition(transaction, row, partition);
    if (queue.isCorrupt) {
      // Pushing a row that the server already has changes nothing.
      queue.putRecord({ row, error: null });
    }
  }
  transaction.changedPartitions.add(partition);
}

/**
 * Makes all tables consistent with the readable rows and queues. Resets the pull cursor if synced
 * rows may be missing, so that the server sends them again.
 */
export async function rebuildTables(transaction: Transaction, tableKeys: string[]): Promise<void> {
  const pullStateTable = await transaction.openTable(PULL_STATE_TABLE);
  const [pullState] = pullStateTable.getRecords();
  let needsFullPull = pullState === undefined;
  for (const partition of listPartitions(tableKeys)) {
    await rebuildPartition(transaction, partition);
    needsFullPull ||= (await transaction.openTable(defineRowTable(partition))).isCorrupt;
  }
  if (needsFullPull) {
    const hasPulled = pullState ? pullState.phase !== 'initial' : pullStateTable.isCorrupt;
    pullStateTable.putRecord({ cursor: 0, phase: hasPulled ? 'repair' : 'initial' });
  }
}
