import type { Collection, SyncRow } from '@katori/core/schemas/sync.schemas';
import { sql } from 'drizzle-orm';
import { bigint, index, json, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { accounts } from '../accounts/accounts.tables';

/** The latest version of every sync row, in all collections. */
export const diaryRows = pgTable(
  'diary_rows',
  {
    accountId: uuid('account_id')
      .notNull()
      .references(() => accounts.id, { onDelete: 'cascade' }),
    collection: text('collection').$type<Collection>().notNull(),
    id: text('id').notNull(),
    /** The pull cursor. Within an account it increases in commit order. */
    version: bigint('version', { mode: 'number' }).notNull(),
    /** An ISO 8601 string, kept verbatim because the merge rule compares strings. */
    updatedAt: text('updated_at').notNull(),
    /** The last future `updatedAt` that the server replaced. It identifies a retry of that push. */
    clampedFrom: text('clamped_from'),
    /** Copied from `data` for indexing. */
    date: text('date'),
    /** Copied from `data` for indexing. */
    photoKey: uuid('photo_key'),
    /** `json`, not `jsonb`, which refuses NUL and unpaired surrogates. `null` marks a deletion. */
    data: json('data').$type<SyncRow['data']>(),
  },
  table => [
    primaryKey({ columns: [table.accountId, table.collection, table.id] }),
    index().on(table.accountId, table.version),
    index().on(table.accountId, table.collection, table.date),
    index()
      .on(table.accountId, table.photoKey)
      .where(sql`${table.photoKey} is not null`),
  ],
);
