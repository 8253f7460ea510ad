import { sumNutrients } from '@katori/core/nutrition/totals';
import { eq, getTableColumns, sql } from 'drizzle-orm';
import { accounts } from '../accounts/accounts.tables';
import type { Database } from '../database/database';
import { diaryRows } from './diary.tables';
import type { RowKey, RowWrite } from './diary.types';

const { placeholder } = sql;

/** Applies each write whose row is still at `expectedVersion`, and returns the keys of those. */
export type RowWriter = (accountId: string, writes: RowWrite[]) => Promise<RowKey[]>;

function createInputRecord({ row, clampedFrom }: RowWrite, versionOffset: number): object {
  const { collection, id, updatedAt, data } = row;
  const meal = row.collection === 'meals' ? row.data : null;
  const waterLog = row.collection === 'waterLogs' ? row.data : null;
  return {
    collection,
    id,
    versionOffset,
    updatedAt,
    clampedFrom,
    // Sent as text, because PostgreSQL cannot unpack JSON that contains NUL.
    data: data && JSON.stringify(data),
    date: data && 'date' in data ? data.date : null,
    photoKey: meal?.photoKey,
    ...sumNutrients(meal?.items ?? []),
    waterMl: waterLog?.ml ?? 0,
  };
}

/**
 * Prepares the one statement that writes diary rows. Reserving versions locks the account's row until
 * commit, so versions become visible in order and a cursor cannot skip one. They start from the clock
 * in microseconds, so that cursors stay valid after the database is restored from a backup.
 */
export function createRowWriter(database: Database): RowWriter {
  const rowCount = placeholder('rowCount');
  const microseconds = sql`(extract(epoch from clock_timestamp()) * 1000000)::bigint`;
  const reservation = database.$with('reservation').as(
    database
      .update(accounts)
      .set({ diaryVersion: sql`greatest(${accounts.diaryVersion}, ${microseconds}) + ${rowCount}` })
      .where(eq(accounts.id, placeholder('accountId')))
      .returning({ diaryVersion: accounts.diaryVersion }),
  );

  // Lists the table's columns in order. A deleted account reserves nothing, and the insert then
  // fails on its foreign key.
  const newRows = sql`
    select ${placeholder('accountId')}::uuid, collection, id,
      coalesce((select diary_version from reservation), 0) - ${rowCount} + "versionOffset",
      "updatedAt", "clampedFrom", data::json, date, "photoKey",
      kcal, "proteinG", "carbsG", "fatG", "fiberG", "waterMl"
    from json_to_recordset(${placeholder('records')}) as input(
      collection text, id text, "versionOffset" integer,
      "updatedAt" text, "clampedFrom" text, data text, date text, "photoKey" uuid,
      kcal float, "proteinG" float, "carbsG" float, "fatG" float, "fiberG" float, "waterMl" float
    )`;

  const newValues = Object.entries(getTableColumns(diaryRows)).map(([key, column]) => [
    key,
    sql`excluded.${sql.identifier(column.name)}`,
  ]);

  const statement = database
    .with(reservation)
    .insert(diaryRows)
    .select(newRows)
    .onConflictDoUpdate({
      target: [diaryRows.accountId, diaryRows.collection, diaryRows.id],
      set: Object.fromEntries(newValues),
      setWhere: sql`${diaryRows.version} = any(${placeholder('expectedVersions')}::bigint[])`,
    })
    .returning({ collection: diaryRows.collection, id: diaryRows.id })
    .prepare('write_diary_rows');

  return (accountId, writes) =>
    statement.execute({
      accountId,
      rowCount: writes.length,
      records: JSON.stringify(writes.map((write, index) => createInputRecord(write, index + 1))),
      expectedVersions: writes.flatMap(write => write.expectedVersion ?? []),
    });
}
