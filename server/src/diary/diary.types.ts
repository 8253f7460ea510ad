import type { DaySummary } from '@katori/core/schemas/diary.schemas';
import type { DatedTargets } from '@katori/core/schemas/profile.schemas';
import type { Collection, SyncRow } from '@katori/core/schemas/sync.schemas';

export interface RowKey {
  collection: Collection;
  id: string;
}

export interface StoredRow {
  row: SyncRow;
  version: number;
  clampedFrom: string | null;
}

export interface RowWrite {
  row: SyncRow;
  clampedFrom: string | null;
  /** The `version` that this write replaces; `undefined` when the row is expected to be new. */
  expectedVersion: number | undefined;
}

export interface DateTotals extends Omit<DaySummary, 'goalMet'> {
  /** The number of meals and water logs. */
  entryCount: number;
  /** The targets that apply from this date, if any start on it. */
  targets: DatedTargets[] | null;
}
