import { diaryExportSchema } from '@katori/core/schemas/export.schemas';
import { expect, test } from 'vitest';
import {
  buildDeletion,
  buildItem,
  buildMealRow,
  buildProfileRow,
  buildTargetsRow,
  buildWaterRow,
  syncRows,
} from '../support/rows';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

async function exportRows(...batches: unknown[][]) {
  const user = await server.signUp();
  for (const rows of batches) {
    await syncRows(user, rows);
  }
  return diaryExportSchema.parse((await user.get('/export')).body);
}

test('an empty account exports a versioned document', async () => {
  expect(await exportRows()).toMatchObject({
    format: 'katori-export',
    version: 1,
    profile: null,
    meals: [],
  });
});

test('a meal is exported with its items and their totals', async () => {
  const { id, updatedAt, data, collection } = buildMealRow({ items: [buildItem(), buildItem()] });
  const { meals } = await exportRows([{ id, updatedAt, data, collection }]);
  expect(meals).toEqual([
    { id, updatedAt, ...data, totals: { kcal: 240, protein: 7, carbs: 40, fat: 6, fiber: 6 } },
  ]);
});

test('the profile carries the latest targets', async () => {
  const targets = [buildTargetsRow(1800, '2026-03-01'), buildTargetsRow(2200, '2026-01-01')];
  const { profile } = await exportRows([buildProfileRow(), ...targets]);
  expect(profile).toMatchObject({ id: 'profile', heightCm: 160, calorieGoal: 1800 });
});

test('entries are ordered by date', async () => {
  const dates = ['2026-03-02', '2026-03-03', '2026-03-01'];
  const { meals } = await exportRows(dates.map(date => buildMealRow({ date })));
  expect(meals.map(meal => meal.date)).toEqual(['2026-03-01', '2026-03-02', '2026-03-03']);
});

test('deleted rows are omitted', async () => {
  const meal = buildMealRow();
  expect((await exportRows([meal, buildDeletion(meal)])).meals).toEqual([]);
});

test('a collection longer than one batch is exported in full', async () => {
  const batches = [1, 2, 3].map(() => Array.from({ length: 200 }, () => buildWaterRow()));
  const { waterLogs } = await exportRows(...batches);
  expect(waterLogs.map(log => log.id)).toEqual(batches.flat().map(row => row.id));
});
