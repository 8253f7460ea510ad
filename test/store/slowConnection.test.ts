import { expect, it, vi } from 'vitest';
import { ApiError } from '../../app/src/services/ApiError';
import { saveMeals } from '../../app/src/store/diaryThunks';
import type { LocalApi } from '../../dev/LocalApi';
import { buildMeal, convertMealToRow, createSyncedDevice } from './support/builders';

const meals = Array.from({ length: 200 }, () => buildMeal('2026-03-10'));

/** Makes a request time out when it or its response holds more than 100 rows. */
function limitBandwidth(api: LocalApi, device: { clockOffsetMs: number }) {
  const syncRows = api.syncRows.bind(api);
  vi.spyOn(api, 'syncRows').mockImplementation(async request => {
    device.clockOffsetMs += 30_000;
    const response = request.rows.length <= 100 && (await syncRows(request));
    if (!response || response.rows.length > 100) {
      throw new ApiError('timeout');
    }
    return response;
  });
}

it('completes a long pull on the retry after a timeout', async () => {
  const { api, device, pushRemoteRows } = await createSyncedDevice();
  await pushRemoteRows(meals.map(meal => convertMealToRow(meal)));
  limitBandwidth(api, device);
  await device.syncDiary();

  await device.syncDiary();

  expect(await device.readMeals()).toHaveLength(200);
});

it('completes a long push on the retry after a timeout', async () => {
  const { api, device } = await createSyncedDevice();
  await device.dispatch(saveMeals(meals));
  limitBandwidth(api, device);
  await device.syncDiary();

  await device.syncDiary();

  expect(device.syncStatus.pendingRowCount).toBe(0);
});

it('returns to full pages after one fast response', async () => {
  const { api, device, pushRemoteRows } = await createSyncedDevice();
  await pushRemoteRows(meals.map(meal => convertMealToRow(meal)));
  api.failure = 'offline';
  await device.syncDiary();
  api.failure = undefined;
  const syncSpy = vi.spyOn(api, 'syncRows');

  await device.syncDiary();

  expect(syncSpy.mock.settledResults.map(({ value }) => value.rows.length)).toEqual([50, 150]);
});
