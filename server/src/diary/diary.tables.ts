import type { Collection, SyncRow } from '@katori/core/schemas/sync.schemas';
import { sql } from 'drizzle-orm';
import {
  bigint,
  doublePrecision,
  index,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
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
    /** `json`, not `jsonb`, which refuses NUL and unpaired surrogates. `null` marks a deletion. */
    data: json('data').$type<SyncRow['data']>(),

    // Derived from `data`, so that queries filter and sum without parsing it.
    date: text('date'),
    photoKey: uuid('photo_key'),
    kcal: doublePrecision('kcal').notNull(),
    proteinG: doublePrecision('protein_g').notNull(),
    carbsG: doublePrecision('carbs_g').notNull(),
    fatG: doublePrecision('fat_g').notNull(),
    fiberG: doublePrecision('fiber_g').notNull(),
    waterMl: doublePrecision('water_ml').notNull(),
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
