import type { DiaryEntries } from '@katori/core/export/diaryCsv';
import { type DiaryImport, ImportError, resolveImportedRow } from '@katori/core/export/diaryImport';
import type { Collection, SyncRow } from '@katori/core/schemas/sync.schemas';
import { getRowPartition } from '../storage/partitions';
import { type Entity, getEntities } from '../storage/rowEntities';
import { findRow, openRowTables, putRow } from '../storage/rowOperations';
import { defineRowTable } from '../storage/tableDefinitions';
import { runTransaction } from './databaseThunks';
import { selectPartitions, selectSyncStatus } from './selectors';
import type { AppThunk } from './store.types';
import { schedulePush } from './syncSlice';
import { syncDiary } from './syncThunks';

/** Bounds the memory of one transaction, and how long a save waits behind it. */
const IMPORT_BATCH_SIZE = 4000;

const INTERRUPTED_IMPORT_MESSAGE =
  "The import stopped early because this phone couldn't save it. Free some storage and import the file again; nothing will be doubled.";

function readCollection<Name extends Collection>(collection: Name): AppThunk<Entity<Name>[]> {
  return async (dispatch, getState) => {
    const definitions = selectPartitions(getState(), collection).map(defineRowTable);
    const tables = await dispatch(
      runTransaction(transaction =>
        Promise.all(definitions.map(definition => transaction.getRecords(definition))),
      ),
    );
    return getEntities(collection, tables.flat());
  };
}

/** Reads the whole diary from the phone, including rows that are not synced yet. */
export function readDiaryEntries(): AppThunk<DiaryEntries> {
  return async dispatch => ({
    meals: await dispatch(readCollection('meals')),
    waterLogs: await dispatch(readCollection('waterLogs')),
    weightLogs: await dispatch(readCollection('weightLogs')),
  });
}

/** Resolves to true when the server has every row, so that its export is complete. */
export function syncBeforeExport(): AppThunk<boolean> {
  return async (dispatch, getState) => {
    await dispatch(syncDiary());
    const { pendingRowCount, rejectedRowCount } = selectSyncStatus(getState());
    return pendingRowCount + rejectedRowCount === 0;
  };
}

/** Makes the rows of each partition adjacent, so that few batches rewrite it. */
function groupByPartition(rows: SyncRow[]): SyncRow[] {
  const rowsByPartition: Record<string, SyncRow[]> = {};
  for (const row of rows) {
    (rowsByPartition[getRowPartition(row)] ??= []).push(row);
  }
  return Object.values(rowsByPartition).flat();
}

/** Queues the rows of a validated export. Resolves to the number of rows added or replaced. */
export function importDiary({ accountId, rows }: DiaryImport): AppThunk<number> {
  return async (dispatch, getState, { session, getNow }) => {
    if (!session) {
      return 0;
    }
    const options = { now: getNow(), isSameAccount: accountId === getState().session.account?.id };
    const groupedRows = groupByPartition(rows);
    let importedCount = 0;
    try {
      for (let index = 0; index < groupedRows.length; index += IMPORT_BATCH_SIZE) {
        const batch = groupedRows.slice(index, index + IMPORT_BATCH_SIZE);
        importedCount += await session.database.runTransaction(async transaction => {
          await openRowTables(transaction, batch);
          const resolvedRows = batch.flatMap(
            row => resolveImportedRow(row, findRow(transaction, row)?.row, options) ?? [],
          );
          resolvedRows.forEach(row => putRow(transaction, row, 'pending'));
          return resolvedRows.length;
        });
      }
    } catch {
      throw new ImportError(INTERRUPTED_IMPORT_MESSAGE);
    } finally {
      dispatch(schedulePush());
    }
    return importedCount;
  };
}
