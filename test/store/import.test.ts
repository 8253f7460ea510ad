import { randomUUID } from 'node:crypto';
import { parseDiaryExport } from '@katori/core/export/diaryImport';
import { expect, it } from 'vitest';
import { deleteMeals, saveMeals } from '../../app/src/store/diaryThunks';
import { importDiary } from '../../app/src/store/transferThunks';
import { buildMeal, convertMealToRow, createSyncedDevice } from './support/builders';

const meal = buildMeal('2026-03-10');

async function createExport(rows = [convertMealToRow(meal)]) {
  const { api, device } = await createSyncedDevice(rows);
  return { sourceDevice: device, diaryImport: parseDiaryExport(await api.exportDiary()) };
}

it("adds another account's export and syncs it", async () => {
  const { diaryImport } = await createExport();
  const { device, getServerRows } = await createSyncedDevice();

  expect(await device.dispatch(importDiary(diaryImport))).toBe(1);
  await device.syncDiary();

  expect(await device.readMeals()).toEqual([meal]);
  expect((await getServerRows()).map(row => row.id)).toContain(meal.id);
});

it('changes nothing the second time', async () => {
  const { diaryImport } = await createExport();
  const { device } = await createSyncedDevice();
  await device.dispatch(importDiary(diaryImport));
  const rowsBefore = await device.readRows();

  expect(await device.dispatch(importDiary(diaryImport))).toBe(0);

  expect(await device.readRows()).toEqual(rowsBefore);
});

it('keeps an edit made after the export', async () => {
  const { sourceDevice, diaryImport } = await createExport();
  await sourceDevice.dispatch(saveMeals([{ ...meal, date: '2026-04-01' }]));

  await sourceDevice.dispatch(importDiary(diaryImport));

  expect(await sourceDevice.readMeals()).toEqual([{ ...meal, date: '2026-04-01' }]);
});

it('replaces a version that is older than the export', async () => {
  const { diaryImport } = await createExport();
  const olderRow = convertMealToRow({ ...meal, type: 'snack' }, new Date('2020-01-01'));
  const { device } = await createSyncedDevice([olderRow]);

  await device.dispatch(importDiary(diaryImport));

  expect(await device.readMeals()).toEqual([meal]);
});

it('restores a meal whose deletion has synced', async () => {
  const { sourceDevice, diaryImport } = await createExport();
  await sourceDevice.dispatch(deleteMeals([meal.id]));
  await sourceDevice.syncDiary();

  await sourceDevice.dispatch(importDiary(diaryImport));
  await sourceDevice.syncDiary();

  expect(await sourceDevice.readMeals()).toEqual([meal]);
});

it("drops the reference to another account's photo", async () => {
  const { diaryImport } = await createExport([
    convertMealToRow({ ...meal, photoKey: randomUUID() }),
  ]);
  const { device } = await createSyncedDevice();

  await device.dispatch(importDiary(diaryImport));

  expect(await device.readMeals()).toMatchObject([{ id: meal.id, photoKey: null }]);
});

it('says how to continue when storage is full', async () => {
  const { diaryImport } = await createExport();
  const { device } = await createSyncedDevice();
  device.storage.areWritesFailing = true;

  await expect(device.dispatch(importDiary(diaryImport))).rejects.toThrow('Free some storage');
});
