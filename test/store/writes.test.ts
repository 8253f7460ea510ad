import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  addWater,
  deleteMeals,
  saveMeals,
  saveWeight,
  updateProfile,
} from '../../app/src/store/diaryThunks';
import { deleteMealDraft, saveMealDraft, updateMealDraft } from '../../app/src/store/draftThunks';
import { setCurrentTime } from '../../app/src/store/environmentSlice';
import { dismissNotice } from '../../app/src/store/preferencesSlice';
import {
  selectLoggedDates,
  selectMealDrafts,
  selectProfile,
  selectToday,
} from '../../app/src/store/selectors';
import { readDiaryEntries } from '../../app/src/store/transferThunks';
import { buildDraft, buildMeal, createSyncedDevice } from './support/builders';

describe('a local write', () => {
  it('survives a kill and stays pending', async () => {
    const { device } = await createSyncedDevice();
    const meal = buildMeal('2026-03-10');

    expect(await device.dispatch(saveMeals([meal]))).toBe(true);
    await device.restartApp();

    expect(await device.readMeals()).toEqual([meal]);
    expect(device.syncStatus.pendingRowCount).toBe(1);
  });

  it('is reported and changes nothing when storage fails', async () => {
    const { device } = await createSyncedDevice();
    device.storage.areWritesFailing = true;

    expect(await device.dispatch(saveMeals([buildMeal('2026-03-10')]))).toBe(false);

    expect(device.errorMessages).toEqual([expect.stringContaining('free storage')]);
    expect(await device.readMeals()).toEqual([]);
    expect(selectLoggedDates(device.state)).toEqual([]);
  });

  it('saves none of its rows when one is invalid', async () => {
    const { device } = await createSyncedDevice();
    const meals = [buildMeal('2026-03-10'), buildMeal('2026-03-10', -1)];

    expect(await device.dispatch(saveMeals(meals))).toBe(false);

    expect(device.errorMessages).toEqual([expect.stringContaining('out of range')]);
    expect(await device.readMeals()).toEqual([]);
  });

  it('keeps both of two concurrent profile changes', async () => {
    const { device } = await createSyncedDevice();

    await Promise.all([
      device.dispatch(updateProfile({ diet: 'egg' })),
      device.dispatch(updateProfile({ heightCm: 180 })),
    ]);

    expect(selectProfile(device.state)).toMatchObject({ diet: 'egg', heightCm: 180 });
  });

  it('keeps one weight per date', async () => {
    const { device } = await createSyncedDevice();

    await device.dispatch(saveWeight({ date: '2015-01-01', kg: 72 }));

    const { weightLogs } = await device.dispatch(readDiaryEntries());
    expect(weightLogs).toMatchObject([{ date: '2015-01-01', kg: 72 }]);
  });

  it('moves a meal whose date changes to another month', async () => {
    const { device } = await createSyncedDevice();
    const meal = buildMeal('2026-03-01');
    await device.dispatch(saveMeals([meal]));
    await device.restartApp();

    await device.dispatch(saveMeals([{ ...meal, date: '2026-02-28' }]));

    expect(await device.readMeals()).toEqual([{ ...meal, date: '2026-02-28' }]);
    expect(await device.readTotals('2026-03')).toEqual([]);
    expect(device.syncStatus.pendingRowCount).toBe(1);
  });
});

describe('derived data', () => {
  it('totals the meals and water of each day that has a meal', async () => {
    const { device } = await createSyncedDevice();

    await device.dispatch(saveMeals([buildMeal('2026-03-31', 300), buildMeal('2026-03-31', 450)]));
    await device.dispatch(addWater(250, '2026-03-31'));
    await device.dispatch(addWater(500, '2026-03-30'));

    expect(await device.readTotals('2026-03')).toMatchObject([
      { date: '2026-03-31', kcal: 750, waterMl: 250 },
    ]);
  });

  it('lists the logged dates in ascending order', async () => {
    const { device } = await createSyncedDevice();
    const dates = ['2026-03-31', '2025-12-09', '2026-03-01'];

    await device.dispatch(saveMeals(dates.map(date => buildMeal(date))));

    expect(selectLoggedDates(device.state)).toEqual(['2025-12-09', '2026-03-01', '2026-03-31']);
  });

  it('drops a logged date when its last meal is deleted', async () => {
    const { device } = await createSyncedDevice();
    const meal = buildMeal('2026-03-10');
    await device.dispatch(saveMeals([meal, buildMeal('2026-03-11')]));

    await device.dispatch(deleteMeals([meal.id]));

    expect(selectLoggedDates(device.state)).toEqual(['2026-03-11']);
  });
});

describe('the day-start hour', () => {
  it.each([
    ['2026-03-10T03:59', '2026-03-09'],
    ['2026-03-10T04:00', '2026-03-10'],
  ])('of 4 makes local time %s part of %s', async (localTime, expectedDate) => {
    const { device } = await createSyncedDevice();
    await device.dispatch(updateProfile({ dayStartHour: 4 }));

    device.dispatch(setCurrentTime(Date.parse(localTime)));

    expect(selectToday(device.state)).toBe(expectedDate);
  });

  it('dates water logged before that hour to the previous day', async () => {
    const { device } = await createSyncedDevice();
    await device.dispatch(updateProfile({ dayStartHour: 4 }));
    vi.setSystemTime('2026-03-10T02:00');
    onTestFinished(() => void vi.useRealTimers());

    await device.dispatch(addWater(250));

    const { waterLogs } = await device.dispatch(readDiaryEntries());
    expect(waterLogs).toMatchObject([{ date: '2026-03-09', ml: 250 }]);
  });
});

describe('a draft', () => {
  it('survives a kill without being queued for sync', async () => {
    const { device } = await createSyncedDevice();
    const draft = buildDraft();

    await device.dispatch(saveMealDraft(draft));
    await device.restartApp();

    expect(selectMealDrafts(device.state)).toEqual([draft]);
    expect(device.syncStatus.pendingRowCount).toBe(0);
  });

  it('is not restored by an update that follows its deletion', async () => {
    const { device } = await createSyncedDevice();
    const draft = buildDraft();
    await device.dispatch(saveMealDraft(draft));
    await device.dispatch(deleteMealDraft(draft.id));

    await device.dispatch(updateMealDraft(draft.id, { status: 'review' }));

    expect(selectMealDrafts(device.state)).toEqual([]);
  });
});

it('keeps a notice dismissed after a restart', async () => {
  const { device } = await createSyncedDevice();
  device.dispatch(dismissNotice('exampleNotice'));
  await vi.waitUntil(() => device.storage.hasText('exampleNotice'));

  await device.restartApp();

  await expect.poll(() => device.state.preferences.dismissedNoticeIds).toEqual(['exampleNotice']);
});
