import { expect, test } from 'vitest';
import {
  buildDeletion,
  buildItem,
  buildMealRow,
  buildTargetsRow,
  buildWaterRow,
  syncRows,
} from '../support/rows';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();
const user = await server.signUp();

const dinner = buildMealRow({
  date: '2026-03-10',
  eatenAt: '2026-03-10T15:00:00.000Z',
  items: [buildItem({ kcal: 1000, proteinG: 30 }), buildItem({ kcal: 500, proteinG: null })],
});
const breakfast = buildMealRow({
  date: '2026-03-10',
  eatenAt: '2026-03-10T03:00:00.000Z',
  items: [buildItem({ kcal: 400, proteinG: 12.5 })],
});
const deletedMeal = buildMealRow({ date: '2026-03-10' });
await syncRows(user, [
  buildTargetsRow(2000, '2026-01-01'),
  buildTargetsRow(1500, '2026-03-11'),
  buildMealRow({ date: '2026-03-09' }),
  dinner,
  breakfast,
  deletedMeal,
  buildDeletion(deletedMeal),
  buildWaterRow(250, '2026-03-10'),
  buildWaterRow(500, '2026-03-10'),
  buildMealRow({ date: '2026-03-12', items: [buildItem({ kcal: 1900 })] }),
  buildWaterRow(300, '2026-03-13'),
  buildWaterRow(300, '2026-03-14'),
]);

test('a day sums its meals and water', async () => {
  expect((await user.get('/days/2026-03-10')).body.summary).toEqual({
    date: '2026-03-10',
    kcal: 1900,
    proteinG: 42.5,
    carbsG: 60,
    fatG: 9,
    fiberG: 9,
    waterMl: 750,
    goalMet: true,
  });
});

test('a day lists its meals in the order eaten, without deleted ones', async () => {
  expect((await user.get('/days/2026-03-10')).body.meals).toEqual([
    { id: breakfast.id, ...breakfast.data },
    { id: dinner.id, ...dinner.data },
  ]);
});

test('a day without entries has zero totals', async () => {
  expect((await user.get('/days/2026-03-11')).body).toMatchObject({
    summary: { kcal: 0, waterMl: 0, goalMet: false },
    meals: [],
    waterLogs: [],
  });
});

test('a range includes both ends and judges each day by the goal of that day', async () => {
  expect((await user.get('/days?from=2026-03-10&to=2026-03-13')).body.days).toMatchObject([
    { date: '2026-03-10', kcal: 1900, proteinG: 42.5, waterMl: 750, goalMet: true },
    { date: '2026-03-12', kcal: 1900, waterMl: 0, goalMet: false },
    { date: '2026-03-13', kcal: 0, waterMl: 300, goalMet: false },
  ]);
});

test.each([
  '/days/2026-02-30',
  '/days?from=2026-03-11&to=2026-03-10',
  '/days?from=2025-01-01&to=2026-01-02',
])('%s is refused', async path => {
  expect((await user.get(path)).status).toBe(400);
});
