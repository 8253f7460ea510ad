import { syncRowSchema, type PushResult, type SyncRow } from '@katori/core/schemas/sync.schemas';
import { describeValidationError } from '../http/validation';
import type { RowKey, RowWrite, StoredRow } from './diary.types';
import type { DiaryRepository } from './DiaryRepository';
import { resolvePush } from './resolvePush';

interface PendingRow {
  /** The row's index in the request. */
  index: number;
  row: SyncRow;
}

interface PushOutcome {
  results: PushResult[];
  writtenRows: SyncRow[];
}

function formatRowKey({ collection, id }: RowKey): string {
  return `${collection}/${id}`;
}

/**
 * Resolves `pendingRows` against `storedRows` and writes the winners in one statement. Records what
 * was settled in `outcome`, and returns the rows whose stored version turned out to be different.
 */
async function attemptWrites(
  writeRows: (writes: RowWrite[]) => Promise<RowKey[]>,
  pendingRows: PendingRow[],
  storedRows: StoredRow[],
  outcome: PushOutcome,
): Promise<PendingRow[]> {
  const storedRowsByKey = new Map(storedRows.map(stored => [formatRowKey(stored.row), stored]));
  const attempts = new Map<string, { index: number; result: PushResult; write: RowWrite }>();
  const now = new Date();

  for (const { index, row } of pendingRows) {
    const key = formatRowKey(row);
    // A statement can write a row only once, so a repeated key waits for the next attempt.
    if (attempts.has(key)) {
      continue;
    }
    const { result, write } = resolvePush(row, storedRowsByKey.get(key), now);
    if (write) {
      attempts.set(key, { index, result, write });
    } else {
      outcome.results[index] = result;
    }
  }

  const writes = [...attempts.values()].map(attempt => attempt.write);
  const writtenKeys = new Set(writes.length > 0 ? (await writeRows(writes)).map(formatRowKey) : []);
  for (const [key, { index, result, write }] of attempts) {
    if (writtenKeys.has(key)) {
      outcome.results[index] = result;
      outcome.writtenRows.push(write.row);
    }
  }
  return pendingRows.filter(({ index }) => outcome.results[index] === undefined);
}

/**
 * Validates and stores pushed rows with optimistic concurrency. The first attempt assumes that every
 * row is new, as most are; only the rows that conflict are read and resolved again.
 */
export async function pushRows(
  diary: DiaryRepository,
  accountId: string,
  inputs: unknown[],
): Promise<PushOutcome> {
  const outcome: PushOutcome = { results: [], writtenRows: [] };
  let pendingRows: PendingRow[] = [];
  for (const [index, input] of inputs.entries()) {
    const parsed = syncRowSchema.safeParse(input);
    if (parsed.success) {
      pendingRows.push({ index, row: parsed.data });
    } else {
      outcome.results[index] = {
        status: 'rejected',
        message: describeValidationError(parsed.error),
      };
    }
  }

  const writeRows = (writes: RowWrite[]): Promise<RowKey[]> => diary.writeRows(accountId, writes);
  pendingRows = await attemptWrites(writeRows, pendingRows, [], outcome);
  while (pendingRows.length > 0) {
    const conflictingRows = pendingRows.map(pending => pending.row);
    const storedRows = await diary.findRowsByKey(accountId, conflictingRows);
    pendingRows = await attemptWrites(writeRows, pendingRows, storedRows, outcome);
  }
  return outcome;
}
