import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { ApiError } from '../../app/src/services/ApiError';
import { addWater, deleteMeals, saveMeals } from '../../app/src/store/diaryThunks';
import { resumeApp, setIsOnline } from '../../app/src/store/environmentSlice';
import { selectLoggedDates } from '../../app/src/store/selectors';
import { buildDeletion, buildWaterRow } from '../server/support/rows';
import { buildMeal, convertMealToRow, createSyncedDevice } from './support/builders';

const LAST_YEAR = new Date(Date.now() - 365 * millisecondsInDay);

describe('a push', () => {
  it('sends more rows than one request holds', async () => {
    const { device, getServerRows } = await createSyncedDevice();
    await device.dispatch(saveMeals(Array.from({ length: 450 }, () => buildMeal('2026-03-10'))));

    await device.syncDiary();

    expect((await getServerRows()).filter(row => row.collection === 'meals')).toHaveLength(450);
    expect(device.syncStatus.pendingRowCount).toBe(0);
  });

  it('keeps its rows pending and reports the cause when it fails', async () => {
    const { api, device } = await createSyncedDevice();
    await device.dispatch(addWater(250));
    api.failure = 'server';

    expect(await device.syncDiary()).toBe(false);

    expect(device.syncStatus).toMatchObject({
      pendingRowCount: 1,
      errorMessage: expect.stringContaining('having trouble'),
    });
  });

  it('also delivers an edit made while the request was in flight', async () => {
    const { api, device, getServerRows } = await createSyncedDevice();
    const meal = buildMeal('2026-03-10');
    await device.dispatch(saveMeals([meal]));
    vi.spyOn(api, 'syncRows').mockImplementationOnce(async request => {
      await device.dispatch(saveMeals([{ ...meal, type: 'dinner' }]));
      return api.syncRows(request);
    });

    await device.syncDiary();

    expect(await device.readMeals()).toMatchObject([{ type: 'dinner' }]);
    expect((await getServerRows()).at(-1)).toMatchObject({ data: { type: 'dinner' } });
  });

  it('marks only the rejected row as an error, and retries it on the next sync', async () => {
    const { api, device } = await createSyncedDevice();
    await device.dispatch(saveMeals([buildMeal('2026-03-10'), buildMeal('2026-03-11')]));
    vi.spyOn(api, 'syncRows').mockImplementationOnce(async ({ cursor, rows }) => {
      const response = await api.syncRows({ cursor, rows: rows.slice(1) });
      return {
        ...response,
        results: [{ status: 'rejected', message: 'No.' }, ...response.results],
      };
    });

    await device.syncDiary();
    expect(device.syncStatus).toMatchObject({ pendingRowCount: 0, rejectedRowCount: 1 });

    await device.syncDiary();
    expect(device.syncStatus).toMatchObject({ pendingRowCount: 0, rejectedRowCount: 0 });
  });

  it('wins against the version it edited although the clock is a year behind', async () => {
    const meal = buildMeal('2026-03-10');
    const { device, getServerRows } = await createSyncedDevice([convertMealToRow(meal)]);
    device.clockOffsetMs = -365 * millisecondsInDay;

    await device.dispatch(deleteMeals([meal.id]));
    await device.syncDiary();

    expect((await getServerRows()).at(-1)).toMatchObject({ id: meal.id, data: null });
  });

  it('loses to a later edit from another phone', async () => {
    const meal = buildMeal('2026-03-10');
    const { device, pushRemoteRows } = await createSyncedDevice([
      convertMealToRow(meal, LAST_YEAR),
    ]);
    device.clockOffsetMs = -millisecondsInDay;
    await device.dispatch(saveMeals([{ ...meal, type: 'snack' }]));
    await pushRemoteRows([convertMealToRow({ ...meal, type: 'dinner' })]);

    await device.syncDiary();

    expect(await device.readMeals()).toEqual([{ ...meal, type: 'dinner' }]);
  });
});

describe('a pull', () => {
  const oldMeal = buildMeal('2020-05-05');
  const oldMealRow = convertMealToRow(oldMeal, LAST_YEAR);

  it('deletes a row in a month that is not loaded', async () => {
    const { device, pushRemoteRows } = await createSyncedDevice([oldMealRow]);
    await device.restartApp();

    await pushRemoteRows([buildDeletion(oldMealRow)]);
    await device.syncDiary();

    expect(await device.readMeals()).toEqual([]);
    expect(selectLoggedDates(device.state)).toEqual([]);
  });

  it('moves a row out of a month that is not loaded', async () => {
    const { device, pushRemoteRows } = await createSyncedDevice([oldMealRow]);
    await device.restartApp();
    const movedMeal = { ...oldMeal, date: '2021-06-06' };

    await pushRemoteRows([convertMealToRow(movedMeal)]);
    await device.syncDiary();

    expect(await device.readMeals()).toEqual([movedMeal]);
    expect(selectLoggedDates(device.state)).toEqual(['2021-06-06']);
  });

  it('skips no row after a failure between pages', async () => {
    const { api, device, pushRemoteRows } = await createSyncedDevice();
    await pushRemoteRows(Array.from({ length: 2500 }, () => buildWaterRow()));
    const syncRows = api.syncRows.bind(api);
    vi.spyOn(api, 'syncRows')
      .mockImplementationOnce(syncRows)
      .mockRejectedValueOnce(new ApiError('timeout'));
    expect(await device.syncDiary()).toBe(false);

    await device.syncDiary();

    const rows = await device.readRows();
    expect(rows.filter(row => row.collection === 'waterLogs')).toHaveLength(2500);
  });

  it('keeps the pages that arrived before a failure', async () => {
    const { api, device, pushRemoteRows } = await createSyncedDevice();
    await pushRemoteRows([oldMealRow, ...Array.from({ length: 1500 }, () => buildWaterRow())]);
    const syncRows = api.syncRows.bind(api);
    vi.spyOn(api, 'syncRows')
      .mockRejectedValue(new ApiError('offline'))
      .mockImplementationOnce(syncRows);

    await device.syncDiary();

    expect(await device.readMeals()).toEqual([oldMeal]);
  });

  it('receives a page again that it failed to store', async () => {
    const { device, pushRemoteRows } = await createSyncedDevice();
    await pushRemoteRows([oldMealRow]);
    device.storage.areWritesFailing = true;
    expect(await device.syncDiary()).toBe(false);

    device.storage.areWritesFailing = false;
    await device.syncDiary();

    expect(await device.readMeals()).toEqual([oldMeal]);
  });
});

describe('the scheduler', () => {
  beforeEach(() => void vi.useFakeTimers());
  afterEach(() => void vi.useRealTimers());

  async function createOnlineDevice() {
    const fixture = await createSyncedDevice();
    fixture.device.dispatch(setIsOnline(true));
    await vi.advanceTimersByTimeAsync(1000);
    return { ...fixture, syncSpy: vi.spyOn(fixture.api, 'syncRows') };
  }

  it('pushes a burst of writes in one request', async () => {
    const { device, syncSpy } = await createOnlineDevice();

    await device.dispatch(addWater(250));
    await device.dispatch(addWater(250));
    await vi.advanceTimersByTimeAsync(1000);

    expect(syncSpy.mock.calls.map(([request]) => request.rows.length)).toEqual([2]);
  });

  it('sends nothing while offline and pushes on reconnect', async () => {
    const { device, syncSpy } = await createOnlineDevice();
    device.dispatch(setIsOnline(false));
    await device.dispatch(addWater(250));
    await vi.advanceTimersByTimeAsync(60_000);
    expect(syncSpy).not.toHaveBeenCalled();

    device.dispatch(setIsOnline(true));
    await vi.advanceTimersByTimeAsync(0);

    expect(device.syncStatus.pendingRowCount).toBe(0);
  });

  it('pulls on resume', async () => {
    const { device, pushRemoteRows } = await createOnlineDevice();
    await pushRemoteRows([convertMealToRow(buildMeal('2026-03-10'))]);

    device.dispatch(resumeApp());
    await vi.advanceTimersByTimeAsync(0);

    expect(selectLoggedDates(device.state)).toEqual(['2026-03-10']);
  });

  it('backs off while the server fails', async () => {
    const { api, device, syncSpy } = await createOnlineDevice();
    api.failure = 'server';

    device.dispatch(resumeApp());
    await vi.advanceTimersByTimeAsync(62_500);

    // The delays are 1-2, 2-4, 4-8, 8-16 and 16-32 s; a seventh attempt needs at least 63 s.
    expect(syncSpy).toHaveBeenCalledTimes(6);
  });

  it('recovers within five minutes of the end of a long outage', async () => {
    const { api, device } = await createOnlineDevice();
    api.failure = 'server';
    await device.dispatch(addWater(250));
    await vi.advanceTimersByTimeAsync(3_600_000);

    api.failure = undefined;
    await vi.advanceTimersByTimeAsync(300_000);

    expect(device.syncStatus).toMatchObject({ pendingRowCount: 0, errorMessage: null });
  });
});
