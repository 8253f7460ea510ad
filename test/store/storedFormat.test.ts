import { expect, it } from 'vitest';
import { selectLoggedDates, selectMealDrafts, selectProfile } from '../../app/src/store/selectors';
import { LocalApi } from '../../dev/LocalApi';
import storageVersion1 from './fixtures/storageVersion1.json';
import { TestDevice } from './support/TestDevice';

// Never edit the fixture of a released format: add a version and a migration instead.
it('opens storage of version 1', async () => {
  const device = new TestDevice(new LocalApi());
  device.token = 'token';
  for (const [key, value] of Object.entries(storageVersion1)) {
    device.storage.values.set(key, JSON.stringify(value));
  }

  await device.restartApp();

  expect(device.sessionStatus).toBe('ready');
  expect(selectProfile(device.state)).toMatchObject({ heightCm: 175, diet: 'veg' });
  expect(selectLoggedDates(device.state)).toEqual(['2026-03-10']);
  expect(selectMealDrafts(device.state)).toMatchObject([{ status: 'queued' }]);
  expect(await device.readRows()).toHaveLength(9);
  expect(await device.readTotals('2026-03')).toMatchObject([{ kcal: 120, waterMl: 250 }]);
  expect(device.syncStatus.pendingRowCount).toBe(1);
  expect(device.errorMessages).toEqual([]);
});
