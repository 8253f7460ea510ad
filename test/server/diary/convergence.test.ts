import { randomUUID } from 'node:crypto';
import type { SyncRow } from '@katori/core/schemas/sync.schemas';
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ApiError } from '../../../app/src/services/ApiError';
import { createHttpApi } from '../../../app/src/services/createHttpApi';
import type { FileAccess } from '../../../app/src/services/meal.service';
import {
  deleteMeals,
  deleteWeight,
  saveMeals,
  saveWaterLog,
  saveWeight,
} from '../../../app/src/store/diaryThunks';
import { selectLoggedDates } from '../../../app/src/store/selectors';
import { signOut } from '../../../app/src/store/sessionThunks';
import { buildMeal } from '../../store/support/builders';
import { TestDevice } from '../../store/support/TestDevice';
import type { TestUser } from '../../support/apiClient';
import { buildWaterRow, pullAllRows } from '../support/rows';
import { setUpServer } from '../support/setUpServer';

const server = await setUpServer();

const DATES = ['2025-12-31', '2026-01-01', '2026-02-15'];
const MEAL_IDS = [randomUUID(), randomUUID(), randomUUID()];
/** The server accepts a stamp up to five minutes ahead as it is, and clamps a later one. */
const UNCLAMPED_OFFSETS_MS = [0, -3 * millisecondsInDay, -5000, 2 * millisecondsInMinute];
const CLAMPED_OFFSET_MS = 400 * millisecondsInDay;

function createStepsArbitrary(clockOffsetsMs: number[]) {
  const step = fc.record({
    action: fc.oneof(
      fc.constantFrom('saveMeal', 'saveWeight', 'addWater'),
      fc.constantFrom('saveMeal', 'deleteMeal', 'deleteWeight'),
      fc.constantFrom('sync', 'loseResponse', 'killDuringSync'),
      fc.constantFrom('sync', 'restart', 'signOutAndIn', 'failCommit'),
    ),
    deviceIndex: fc.nat(2),
    clockOffsetMs: fc.constantFrom(...clockOffsetsMs),
    mealId: fc.constantFrom(...MEAL_IDS),
    date: fc.constantFrom(...DATES),
    amount: fc.integer({ min: 50, max: 300 }),
  });
  return fc.array(step, { minLength: 20, maxLength: 40 });
}

type Step = ReturnType<typeof createStepsArbitrary> extends fc.Arbitrary<(infer T)[]> ? T : never;

async function createDevice(user: TestUser) {
  const device = new TestDevice(createHttpApi(server.url, {} as FileAccess));
  await device.signIn(user);
  return device;
}

/** Syncs, calling `injectFault` after the server has handled the first request. */
async function syncWithFault(device: TestDevice, injectFault: () => unknown) {
  const { syncRows } = device.api;
  device.api.syncRows = async request => {
    device.api.syncRows = syncRows;
    const response = await syncRows(request);
    await injectFault();
    return response;
  };
  await device.syncDiary();
}

/** Returns the id of the row that `step` wrote, if it wrote one. */
async function runStep(device: TestDevice, user: TestUser, step: Step) {
  const { mealId, date, amount } = step;
  const waterRow = buildWaterRow(amount, date);
  device.clockOffsetMs = step.clockOffsetMs;
  switch (step.action) {
    case 'saveMeal':
      await device.dispatch(saveMeals([{ ...buildMeal(date, amount), id: mealId }]));
      return mealId;
    case 'deleteMeal':
      await device.dispatch(deleteMeals([mealId]));
      return mealId;
    case 'saveWeight':
      await device.dispatch(saveWeight({ date, kg: amount }));
      return date;
    case 'deleteWeight':
      await device.dispatch(deleteWeight(date));
      return date;
    case 'addWater':
      await device.dispatch(saveWaterLog({ ...waterRow.data, id: waterRow.id }));
      return waterRow.id;
    case 'sync':
      expect(await device.syncDiary()).toBe(true);
      break;
    case 'loseResponse':
      await syncWithFault(device, () => Promise.reject(new ApiError('timeout')));
      break;
    case 'killDuringSync':
      await syncWithFault(device, () => device.restartApp());
      break;
    case 'failCommit':
      await syncWithFault(device, () => (device.storage.areWritesFailing = true));
      device.storage.areWritesFailing = false;
      break;
    case 'restart':
      await device.restartApp();
      break;
    case 'signOutAndIn':
      await device.dispatch(signOut());
      await device.signIn(user);
  }
}

function sortRows(rows: SyncRow[]) {
  return rows.toSorted((first, second) => first.id.localeCompare(second.id));
}

/** Runs `steps` on three devices of a new account, then syncs each device twice. */
async function runScenario(steps: Step[]) {
  const user = await server.signUp();
  const devices = await Promise.all([user, user, user].map(createDevice));
  const versionsById = new Map<string, SyncRow[]>();
  for (const step of steps) {
    const device = devices[step.deviceIndex]!;
    const rowId = await runStep(device, user, step);
    if (rowId) {
      const writtenRow = (await device.readRows()).find(row => row.id === rowId)!;
      versionsById.set(rowId, [...(versionsById.get(rowId) ?? []), writtenRow]);
    }
  }
  for (const device of [...devices, ...devices]) {
    expect(await device.syncDiary()).toBe(true);
  }
  return { devices, versionsById, serverRows: sortRows((await pullAllRows(user)).rows) };
}

async function expectDeviceToMatch(device: TestDevice, serverRows: SyncRow[]) {
  const meals = serverRows.flatMap(row => (row.collection === 'meals' && row.data) || []);
  const loggedDates = DATES.filter(date => meals.some(meal => meal.date === date));

  expect(sortRows(await device.readRows())).toEqual(serverRows);
  expect(device.syncStatus).toMatchObject({ pendingRowCount: 0, rejectedRowCount: 0 });
  expect(device.errorMessages).toEqual([]);
  expect(selectLoggedDates(device.state)).toEqual(loggedDates);
  for (const date of loggedDates) {
    const dayMeals = meals.filter(meal => meal.date === date);
    const kcal = dayMeals.reduce((total, meal) => total + meal.items[0]!.kcal, 0);
    expect(await device.readTotals(date.slice(0, 7))).toMatchObject([{ date, kcal }]);
  }
}

it('converges three devices without losing, duplicating or inventing a row', async () => {
  const stepsArbitrary = createStepsArbitrary([...UNCLAMPED_OFFSETS_MS, CLAMPED_OFFSET_MS]);
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async steps => {
      const { devices, versionsById, serverRows } = await runScenario(steps);

      for (const device of devices) {
        await expectDeviceToMatch(device, serverRows);
      }
      expect(serverRows.map(row => row.id).sort()).toEqual([...versionsById.keys()].sort());
      for (const row of serverRows) {
        expect(versionsById.get(row.id)!.map(version => version.data)).toContainEqual(row.data);
      }
    }),
    { numRuns: 15 },
  );
});

it('ends with the version of each row that has the latest updatedAt', async () => {
  await fc.assert(
    fc.asyncProperty(createStepsArbitrary(UNCLAMPED_OFFSETS_MS), async steps => {
      const { versionsById, serverRows } = await runScenario(steps);

      for (const [rowId, versions] of versionsById) {
        const latestStamp = versions
          .map(version => version.updatedAt)
          .sort()
          .at(-1);
        const latestVersions = versions.filter(version => version.updatedAt === latestStamp);
        expect(latestVersions).toContainEqual(serverRows.find(row => row.id === rowId));
      }
    }),
    { numRuns: 10 },
  );
});

it('lets a correct clock edit a row that a clock in the future wrote', async () => {
  const user = await server.signUp();
  const [fastDevice, correctDevice] = [await createDevice(user), await createDevice(user)];
  const meal = buildMeal(DATES[0]!);
  fastDevice.clockOffsetMs = CLAMPED_OFFSET_MS;
  await fastDevice.dispatch(saveMeals([meal]));
  await fastDevice.syncDiary();

  correctDevice.clockOffsetMs = 1000;
  await correctDevice.dispatch(saveMeals([{ ...meal, type: 'dinner' }]));
  await correctDevice.syncDiary();
  await fastDevice.syncDiary();

  expect(await fastDevice.readMeals()).toEqual([{ ...meal, type: 'dinner' }]);
});
