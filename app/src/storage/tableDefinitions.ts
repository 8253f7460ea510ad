import { localDateSchema } from '@katori/core/schemas/common.schemas';
import { type SyncRow, syncRowSchema } from '@katori/core/schemas/sync.schemas';
import { z } from 'zod';
import { type MealDraft, mealDraftSchema } from '../types/draft.types';

/** A list of records with unique ids, stored under `key` within one account's namespace. */
export interface TableDefinition<Item> {
  key: string;
  schema: z.ZodType<Item>;
  getId(record: Item): string;
  /** Keeps the table in memory although no screen observes it. */
  isCached?: boolean;
}

export const ROWS_PREFIX = 'rows/';
export const QUEUE_PREFIX = 'queue/';

/** The current version of each row in `partition`, synced or not. */
export function defineRowTable(partition: string): TableDefinition<SyncRow> {
  return { key: ROWS_PREFIX + partition, schema: syncRowSchema, getId: row => row.id };
}

const queueEntrySchema = z.object({
  row: syncRowSchema,
  /** The server's reason for rejecting `row`, or `null` while it is pending. */
  error: z.string().nullable(),
});
type QueueEntry = z.infer<typeof queueEntrySchema>;

/** A copy of each row in `partition` that the server has not acknowledged. */
export function defineQueueTable(partition: string): TableDefinition<QueueEntry> {
  return { key: QUEUE_PREFIX + partition, schema: queueEntrySchema, getId: entry => entry.row.id };
}

const locationSchema = z.tuple([z.string(), z.string()]);

/** `[collection/id, partition]` pairs, sharded by the first two hexadecimal digits of the id. */
export function defineLocationTable(rowId: string): TableDefinition<[string, string]> {
  const key = `locations/${rowId.slice(0, 2)}`;
  return { key, schema: locationSchema, getId: ([rowKey]) => rowKey, isCached: true };
}

// Unbounded, so that no sum of valid meals is read back as corrupt.
const dayTotalsSchema = z.object({
  date: localDateSchema,
  kcal: z.number(),
  proteinG: z.number(),
  carbsG: z.number(),
  fatG: z.number(),
  fiberG: z.number(),
  waterMl: z.number(),
});
export type DayTotals = z.infer<typeof dayTotalsSchema>;

/** The totals of each day in `month` that has a meal. */
export function defineTotalsTable(month: string): TableDefinition<DayTotals> {
  return { key: `totals/${month}`, schema: dayTotalsSchema, getId: totals => totals.date };
}

const indexEntrySchema = z.object({
  partition: z.string(),
  /** Bit `n - 1` is set when day `n` of the month has a meal. Zero values are omitted. */
  mealDayMask: z.int().optional(),
  pendingCount: z.int().optional(),
  errorCount: z.int().optional(),
});
type IndexEntry = z.infer<typeof indexEntrySchema>;

/** One entry for each partition that exists. */
export const INDEX_TABLE: TableDefinition<IndexEntry> = {
  key: 'index',
  schema: indexEntrySchema,
  getId: entry => entry.partition,
};

const pullStateSchema = z.object({
  cursor: z.int(),
  /** `initial` and `repair` last until a pull from cursor 0 reaches its last page. */
  phase: z.enum(['initial', 'repair', 'complete']),
});
type PullState = z.infer<typeof pullStateSchema>;

/** Holds one record. */
export const PULL_STATE_TABLE: TableDefinition<PullState> = {
  key: 'pullState',
  schema: pullStateSchema,
  getId: () => 'pullState',
};

export const DRAFT_TABLE: TableDefinition<MealDraft> = {
  key: 'drafts',
  schema: mealDraftSchema,
  getId: draft => draft.id,
};
