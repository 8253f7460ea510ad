import { syncResponseSchema } from '@katori/core/schemas/sync.schemas';
import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import type { TestUser } from '../../support/apiClient';
import {
  buildDeletion,
  buildItem,
  buildMealRow,
  buildProfileRow,
  buildWaterRow,
  buildWeightRow,
  pullAllRows,
  syncRows,
  UPDATED_AT,
} from '../support/rows';
import { setUpServer } from '../support/setUpServer';

const EARLIER = '2026-03-10T07:00:00.000Z';
const FAR_FUTURE = '2099-01-01T00:00:00.000Z';

const server = await setUpServer();
let user: TestUser;

beforeEach(async () => {
  user = await server.signUp();
});

function getTimestampIn(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

describe('push', () => {
  test('stores rows so that a new phone pulls them unchanged', async () => {
    const rows = [buildProfileRow(), buildMealRow(), buildWaterRow(), buildWeightRow(70.5)];
    await syncRows(user, rows);
    expect((await pullAllRows(user)).rows).toEqual(rows);
  });

  test('rejects an invalid row with its field and range, and applies the others', async () => {
    const { results } = await syncRows(user, [
      buildWaterRow(),
      buildWeightRow(400),
      7,
      buildMealRow(),
    ]);
    expect(results).toMatchObject([
      { status: 'applied' },
      { status: 'rejected', message: expect.stringMatching(/data\.kg.*300/) },
      { status: 'rejected' },
      { status: 'applied' },
    ]);
  });

  test('acknowledges a retry without storing a new version', async () => {
    const row = buildMealRow();
    const { cursor } = await syncRows(user, [row]);
    expect(await syncRows(user, [row], cursor)).toEqual({
      results: [{ status: 'applied', updatedAt: UPDATED_AT }],
      rows: [],
      cursor,
      hasMore: false,
    });
  });

  test('answers an older edit with the stored row', async () => {
    await syncRows(user, [buildWeightRow(70)]);
    const response = syncResponseSchema.parse(await syncRows(user, [buildWeightRow(80, EARLIER)]));
    expect(response.results).toEqual([{ status: 'superseded', row: buildWeightRow(70) }]);
  });

  test('does not restore a deleted row from an older edit', async () => {
    const row = buildMealRow();
    const deletion = buildDeletion(row);
    await syncRows(user, [deletion]);
    expect((await syncRows(user, [row])).rows).toEqual([deletion]);
  });

  test('keeps the latest of several versions of a row in one request', async () => {
    const versions = [buildWeightRow(60, EARLIER), buildWeightRow(70), buildWeightRow(80, EARLIER)];
    expect((await syncRows(user, versions)).rows).toEqual([buildWeightRow(70)]);
  });

  test('keeps the latest of many concurrent edits', async () => {
    const versions = Array.from({ length: 30 }, (_, index) =>
      buildWeightRow(50 + index, `2026-03-10T08:00:${10 + index}.000Z`),
    );
    const [shuffledVersions] = fc.sample(fc.shuffledSubarray(versions, { minLength: 30 }), 1);
    await Promise.all(shuffledVersions!.map(row => syncRows(user, [row])));
    expect((await pullAllRows(user)).rows).toEqual([versions.at(-1)]);
  });

  test('refuses more than 200 rows', async () => {
    const { status, body } = await user.post('/sync', { rows: Array(201).fill(buildWaterRow()) });
    expect([status, body.message]).toEqual([400, expect.stringContaining('200')]);
  });
});

describe('a clock set in the future', () => {
  test("is replaced by the server's time", async () => {
    const { results, rows } = await syncRows(user, [buildWeightRow(70, FAR_FUTURE)]);
    expect(Date.parse(rows[0]!.updatedAt)).toBeLessThanOrEqual(Date.now());
    expect(results).toEqual([{ status: 'applied', updatedAt: rows[0]!.updatedAt }]);
  });

  test('is trusted when it is less than five minutes ahead', async () => {
    const row = buildWeightRow(70, getTimestampIn(240_000));
    expect((await syncRows(user, [row])).rows).toEqual([row]);
  });

  test('still replaces a stored version that is slightly ahead of the server', async () => {
    await syncRows(user, [buildWeightRow(70, getTimestampIn(240_000))]);
    const { rows } = await syncRows(user, [buildWeightRow(60, FAR_FUTURE)]);
    expect(rows).toMatchObject([{ data: { kg: 60 } }]);
  });

  test('loses to a later edit from a correct clock, even when its push is retried', async () => {
    const laterEdit = buildWeightRow(60, getTimestampIn(60_000));
    await syncRows(user, [buildWeightRow(70, FAR_FUTURE)]);
    await syncRows(user, [laterEdit]);
    expect((await syncRows(user, [buildWeightRow(70, FAR_FUTURE)])).rows).toEqual([laterEdit]);
  });
});

describe('pull', () => {
  test('returns only the rows changed since the cursor', async () => {
    const meal = buildMealRow();
    const { cursor } = await syncRows(user, [meal, buildWaterRow()]);
    const deletion = buildDeletion(meal);
    await syncRows(user, [deletion]);
    expect((await pullAllRows(user, cursor)).rows).toEqual([deletion]);
  });

  test('returns a long diary in pages of 1000 rows', async () => {
    for (let batchIndex = 0; batchIndex < 6; batchIndex++) {
      await syncRows(
        user,
        Array.from({ length: 200 }, () => buildWaterRow()),
      );
    }
    const firstPage = await syncRows(user, []);
    const secondPage = await syncRows(user, [], firstPage.cursor);
    expect([firstPage.rows.length, firstPage.hasMore]).toEqual([1000, true]);
    expect([secondPage.rows.length, secondPage.hasMore]).toEqual([200, false]);
  });

  test('returns a smaller page on request', async () => {
    const rows = [buildWaterRow(), buildWaterRow(), buildWaterRow()];
    const { body } = await user.post('/sync', { rows, pageSize: 2 });
    expect(body).toMatchObject({ rows: rows.slice(0, 2), hasMore: true });
  });

  test('does not skip a write that started first and commits last', async () => {
    await server.queryRows(`
      create function delay_commit() returns trigger language plpgsql
        as $$ begin perform pg_sleep(0.5); return null; end $$;
      create trigger delay_commit after insert on diary_rows for each row
        when (new.account_id = '${user.accountId}' and new.collection = 'meals')
        execute function delay_commit()`);
    const slowPush = syncRows(user, [buildMealRow()]);
    const sleepQuery =
      "select from pg_stat_activity where wait_event = 'PgSleep' and datname = current_database()";
    await expect
      .poll(() => server.queryRows(sleepQuery), { interval: 5, timeout: 10_000 })
      .toHaveLength(1);

    const fastPush = await syncRows(user, [buildWaterRow()]);
    await slowPush;
    const laterPull = await pullAllRows(user, fastPush.cursor);
    expect([...fastPush.rows, ...laterPull.rows]).toHaveLength(2);
  });
});

describe('unusual input', () => {
  test.each(['dal\u0000', 'dal \ud83d', '"},{"\\ NULL', "'; drop table accounts; --", 'दाल 🍛'])(
    'the food name %j is stored verbatim',
    async name => {
      const row = buildMealRow({ items: [buildItem({ name })] });
      expect((await syncRows(user, [row])).rows).toEqual([row]);
    },
  );

  test.each(['dal\u0000', 'dal\ud83d'])('the row id %j is rejected', async id => {
    const row = { collection: 'favourites', id, updatedAt: UPDATED_AT, data: { foodId: id } };
    expect((await syncRows(user, [row])).results).toMatchObject([{ status: 'rejected' }]);
  });

  test('any JSON value in any field of a row gets a result for that row', async () => {
    const row = buildMealRow();
    const field = fc.constantFrom(...Object.keys(row), ...Object.keys(row.data));
    const mutatedRow = fc
      .tuple(field, fc.jsonValue({ stringUnit: 'binary' }))
      .map(([name, value]) => ({ ...row, data: { ...row.data, [name]: value }, [name]: value }));
    const { results } = await syncRows(user, fc.sample(mutatedRow, 200));
    expect(results.filter(result => result.status)).toHaveLength(200);
  });
});
