import type { LocalDate } from '@katori/core/schemas/common.schemas';
import type { Collection, SyncRow } from '@katori/core/schemas/sync.schemas';
import { and, between, eq, gt, isNotNull, or, sql, sum } from 'drizzle-orm';
import type { Database } from '../database/database';
import { diaryRows } from './diary.tables';
import type { DateTotals, RowKey, StoredRow } from './diary.types';
import { createRowWriter, type RowWriter } from './rowWriter';

const { placeholder } = sql;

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
const isEntry = sql`${diaryRows.collection} in ('meals', 'waterLogs')`;
const isTargets = sql`${diaryRows.collection} = 'targets'`;
const isEntryInRangeOrTargets = and(
  isAccountRow,
  or(
    and(isEntry, between(diaryRows.date, placeholder('from'), placeholder('to'))),
    and(isTargets, isNotNull(diaryRows.date)),
  ),
);

/** Reads and writes sync rows. Rows are validated before they are written, so reads cast them. */
export class DiaryRepository {
  readonly writeRows: RowWriter;
  private readonly rowsByKeyQuery;
  private readonly changedRowsQuery;
  private readonly dayRowsQuery;
  private readonly dateTotalsQuery;
  private readonly profileAndFoodsQuery;

  constructor(private readonly database: Database) {
    this.writeRows = createRowWriter(database);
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
    this.dayRowsQuery = database
      .select(syncRowColumns)
      .from(diaryRows)
      .where(isEntryInRangeOrTargets)
      .prepare('select_diary_day_rows');
    this.dateTotalsQuery = database
      .select({
        date: sql<LocalDate>`${diaryRows.date}`,
        kcal: sum(diaryRows.kcal).mapWith(Number),
        proteinG: sum(diaryRows.proteinG).mapWith(Number),
        carbsG: sum(diaryRows.carbsG).mapWith(Number),
        fatG: sum(diaryRows.fatG).mapWith(Number),
        fiberG: sum(diaryRows.fiberG).mapWith(Number),
        waterMl: sum(diaryRows.waterMl).mapWith(Number),
        entryCount: sql`count(*) filter (where ${isEntry})`.mapWith(Number),
        targets: sql<
          DateTotals['targets']
        >`json_agg(${diaryRows.data}) filter (where ${isTargets})`,
      })
      .from(diaryRows)
      .where(isEntryInRangeOrTargets)
      .groupBy(diaryRows.date)
      .orderBy(diaryRows.date)
      .prepare('select_diary_date_totals');
    this.profileAndFoodsQuery = database
      .select(syncRowColumns)
      .from(diaryRows)
      .where(and(isAccountRow, sql`${diaryRows.collection} in ('profile', 'userFoods')`))
      .prepare('select_profile_and_foods');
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

  /** Returns the meals and water logs of `date`, and all targets. */
  findDayRows(accountId: string, date: LocalDate): Promise<SyncRow[]> {
    return this.dayRowsQuery.execute({ accountId, from: date, to: date }) as Promise<SyncRow[]>;
  }

  /** Returns the dates with an entry from `from` to `to` inclusive, and all dates with targets. */
  findDateTotals(accountId: string, from: LocalDate, to: LocalDate): Promise<DateTotals[]> {
    return this.dateTotalsQuery.execute({ accountId, from, to });
  }

  findProfileAndFoodRows(accountId: string): Promise<SyncRow[]> {
    return this.profileAndFoodsQuery.execute({ accountId }) as Promise<SyncRow[]>;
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
