import type { PushResult, SyncRow } from '@katori/core/schemas/sync.schemas';
import { compareRowVersions, getNextUpdatedAt } from '@katori/core/sync/mergeRule';
import type { RowWrite, StoredRow } from './diary.types';

const MAX_CLOCK_SKEW_MS = 5 * 60 * 1000;

interface Resolution {
  result: PushResult;
  /** Missing when the stored row stays. */
  write?: RowWrite;
}

/**
 * Decides between a pushed row and the stored one. A row stamped in the future is treated as
 * written at `now`, so that it wins today but not against later edits.
 */
export function resolvePush(
  pushedRow: SyncRow,
  stored: StoredRow | undefined,
  now: Date,
): Resolution {
  function acceptRow(updatedAt: string, clampedFrom: string | null): Resolution {
    return {
      result: { status: 'applied', updatedAt },
      write: { row: { ...pushedRow, updatedAt }, clampedFrom, expectedVersion: stored?.version },
    };
  }

  // Clamping a retry again would move it ahead of the edits made since the first attempt.
  if (stored?.clampedFrom === pushedRow.updatedAt) {
    return { result: { status: 'superseded', row: stored.row } };
  }
  if (Date.parse(pushedRow.updatedAt) > now.getTime() + MAX_CLOCK_SKEW_MS) {
    return acceptRow(getNextUpdatedAt(now, stored?.row.updatedAt), pushedRow.updatedAt);
  }
  if (stored === undefined) {
    return acceptRow(pushedRow.updatedAt, null);
  }

  const order = compareRowVersions(pushedRow, stored.row);
  if (order > 0) {
    return acceptRow(pushedRow.updatedAt, stored.clampedFrom);
  }
  if (order < 0) {
    return { result: { status: 'superseded', row: stored.row } };
  }
  return { result: { status: 'applied', updatedAt: pushedRow.updatedAt } };
}
