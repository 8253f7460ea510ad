import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { Collection, SyncRow } from '@katori/core/schemas/sync.schemas';
import { and, between, eq, gt, isNotNull, or, sql } from 'drizzle-orm';
import { accounts } from '../accounts/accounts.tables';
import type { Database } from '../database/database';
import { diaryRows } from './diary.tables';

const { placeholder } = sql;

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

const syncRowColumns = {
  collection: diaryRows.collection,
  id: diaryRows.id,
  updatedAt: diaryRows.updatedAt,
  data: diaryRows.data,
};
const storedRowColumns = {
  row: syncRowColumns,
  version: diaryRows.version,
  clampedFrom: diaryRows.clampedFrom,
};
const isAccountRow = eq(diaryRows.accountId, placeholder('accountId'));

/**
 * Reserving versions locks the account's row until commit, so versions become visible in order and
 * a cursor cannot skip one. They start from the clock in microseconds, so that cursors stay valid
 * after the database is restored from a backup.
 */
function prepareWriteRows(database: Database) {
  const microseconds = sql`(extract(epoch from clock_timestamp()) * 1000000)::bigint`;
  const reservation = database.$with('reservation').as(
    database
      .update(accounts)
      .set({
        diaryVersion: sql`greatest(${accounts.diaryVersion}, ${microseconds}) + ${placeholder('rowCount')}`,
      })
      .where(eq(accounts.id, placeholder('accountId')))
      .returning({ diaryVersion: accounts.diaryVersion }),
  );
  // A deleted account reserves nothing, and the insert then fails on its foreign key.
  const lastVersion = sql`coalesce((select diary_version from reservation), 0)`;
  return database
    .with(reservation)
    .insert(diaryRows)
    .select(
      sql`
        select ${placeholder('accountId')}::uuid, collection, id,
          ${lastVersion} - ${placeholder('rowCount')} + ordinality,
          updated_at, clamped_from, date, photo_key, data
        from unnest(
          ${placeholder('collections')}::text[], ${placeholder('ids')}::text[],
          ${placeholder('updatedAts')}::text[], ${placeholder('clampedFroms')}::text[],
          ${placeholder('dates')}::text[], ${placeholder('photoKeys')}::uuid[],
          ${placeholder('documents')}::json[]
        ) with ordinality as input(collection, id, updated_at, clamped_from, date, photo_key, data)`,
    )
    .onConflictDoUpdate({
      target: [diaryRows.accountId, diaryRows.collection, diaryRows.id],
      set: {
        version: sql`excluded.version`,
        updatedAt: sql`excluded.updated_at`,
        clampedFrom: sql`excluded.clamped_from`,
        date: sql`excluded.date`,
        photoKey: sql`excluded.photo_key`,
        data: sql`excluded.data`,
      },
      setWhere: sql`${diaryRows.version} = any(${placeholder('expectedVersions')}::bigint[])`,
    })
    .returning({ collection: diaryRows.collection, id: diaryRows.id })
    .prepare('write_diary_rows');
}

/** Reads and writes sync rows. Rows are validated before they are written, so reads cast them. */
export class DiaryRepository {
  private readonly writeRowsQuery;
  private readonly rowsByKeyQuery;
  private readonly changedRowsQuery;
  private readonly dateRangeQuery;

  constructor(private readonly database: Database) {
    this.writeRowsQuery = prepareWriteRows(database);
    this.rowsByKeyQuery = database
      .select(storedRowColumns)
      .from(diaryRows)
      .where(
        and(
          isAccountRow,
          sql`(${diaryRows.collection}, ${diaryRows.id}) in (
            select * from unnest(${placeholder('collections')}::text[], ${placeholder('ids')}::text[]))`,
        ),
      )
      .prepare('select_diary_rows_by_key');
    this.changedRowsQuery = database
      .select(storedRowColumns)
      .from(diaryRows)
      .where(and(isAccountRow, gt(diaryRows.version, placeholder('cursor'))))
      .orderBy(diaryRows.version)
      .limit(placeholder('limit'))
      .prepare('select_changed_diary_rows');
    this.dateRangeQuery = database
      .select(syncRowColumns)
      .from(diaryRows)
      .where(
        and(
          isAccountRow,
          or(
            sql`${diaryRows.collection} = 'targets'`,
            and(
              sql`${diaryRows.collection} in ('meals', 'waterLogs')`,
              between(diaryRows.date, placeholder('from'), placeholder('to')),
            ),
          ),
        ),
      )
      .prepare('select_diary_date_range');
  }

  /** Applies each write whose row is still at `expectedVersion`, and returns the keys of those. */
  writeRows(accountId: string, writes: RowWrite[]): Promise<RowKey[]> {
    const rows = writes.map(write => write.row);
    return this.writeRowsQuery.execute({
      accountId,
      rowCount: rows.length,
      collections: rows.map(row => row.collection),
      ids: rows.map(row => row.id),
      updatedAts: rows.map(row => row.updatedAt),
      clampedFroms: writes.map(write => write.clampedFrom),
      dates: rows.map(({ data }) => (data && 'date' in data ? data.date : null)),
      photoKeys: rows.map(({ data }) => (data && 'photoKey' in data ? data.photoKey : null)),
      documents: rows.map(({ data }) => data && JSON.stringify(data)),
      expectedVersions: writes.flatMap(write => write.expectedVersion ?? []),
    });
  }

  findRowsByKey(accountId: string, keys: RowKey[]): Promise<StoredRow[]> {
    return this.rowsByKeyQuery.execute({
      accountId,
      collections: keys.map(key => key.collection),
      ids: keys.map(key => key.id),
    }) as Promise<StoredRow[]>;
  }

  /** Returns up to `limit` rows with a version above `cursor`, in version order. */
  findChangedRows(accountId: string, cursor: number, limit: number): Promise<StoredRow[]> {
    return this.changedRowsQuery.execute({ accountId, cursor, limit }) as Promise<StoredRow[]>;
  }

  /** Returns the meals and water logs dated `from` to `to` inclusive, and all targets. */
  findRowsInDateRange(accountId: string, from: LocalDate, to: LocalDate): Promise<SyncRow[]> {
    return this.dateRangeQuery.execute({ accountId, from, to }) as Promise<SyncRow[]>;
  }

  /** Returns the keys of the rows of `collection` that are not deleted, oldest date first. */
  listRowKeys(accountId: string, collection: Collection): Promise<RowKey[]> {
    return this.database
      .select({ collection: diaryRows.collection, id: diaryRows.id })
      .from(diaryRows)
      .where(
        and(
          eq(diaryRows.accountId, accountId),
          eq(diaryRows.collection, collection),
          isNotNull(diaryRows.data),
        ),
      )
      .orderBy(diaryRows.date, diaryRows.version);
  }
}
