import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { saveMeals } from '../../app/src/store/diaryThunks';
import { selectLoggedDates } from '../../app/src/store/selectors';
import { importDiary } from '../../app/src/store/transferThunks';
import { createDiaryRows, LAST_DIARY_DATE } from '../../tools/bench/createDiaryRows';
import { buildMeal, createSyncedDevice } from './support/builders';
import type { TestDevice } from './support/TestDevice';

async function createDeviceWithImport(dayCount: number) {
  const { device } = await createSyncedDevice();
  await device.dispatch(importDiary({ accountId: '', rows: createDiaryRows(dayCount) }));
  return device;
}

async function measureTraffic(device: TestDevice) {
  await device.restartApp();
  const startUpLength = device.storage.transferredLength;
  await device.dispatch(saveMeals([buildMeal(LAST_DIARY_DATE)]));
  return { startUpLength, saveLength: device.storage.transferredLength - startUpLength };
}

describe('after importing ten years offline', () => {
  let device: TestDevice;

  beforeAll(async () => {
    vi.setSystemTime(`${LAST_DIARY_DATE}T22:00`);
    device = await createDeviceWithImport(3653);
  }, 120_000);

  afterAll(() => void vi.useRealTimers());

  it('every row is pending', () => {
    expect(device.syncStatus.pendingRowCount).toBe(3653 * (4 + 8) + 3);
  });

  it('no stored value exceeds 1 MB', () => {
    const byteCounts = [...device.storage.values.values()].map(value => Buffer.byteLength(value));

    expect(Math.max(...byteCounts)).toBeLessThanOrEqual(1_000_000);
  });

  it('start-up knows every logged date and reads the meals of this month only', async () => {
    await device.restartApp();

    expect(selectLoggedDates(device.state)).toHaveLength(3653);
    expect(device.storage.readKeys.filter(key => key.includes('/meals/'))).toEqual([
      device.storage.getKey('rows/meals/2026-11'),
    ]);
  });

  it('start-up and a save transfer at most 1.5 times what they do with one month', async () => {
    const oneMonth = await measureTraffic(await createDeviceWithImport(30));
    const tenYears = await measureTraffic(device);

    expect(tenYears.startUpLength / oneMonth.startUpLength).toBeLessThanOrEqual(1.5);
    expect(tenYears.saveLength / oneMonth.saveLength).toBeLessThanOrEqual(1.5);
  });
});
