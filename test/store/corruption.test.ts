import { describe, expect, it } from 'vitest';
import { StorageVersionError } from '../../app/src/storage/chunks';
import { saveMeals } from '../../app/src/store/diaryThunks';
import { saveMealDraft } from '../../app/src/store/draftThunks';
import { selectLoggedDates, selectMealDrafts } from '../../app/src/store/selectors';
import { restoreSession } from '../../app/src/store/sessionThunks';
import {
  buildDraft,
  buildMeal,
  convertMealToRow,
  createSyncedDevice,
  FIRST_USER,
} from './support/builders';

const CORRUPT_TEXT = '{"version":1,"hasNext":false,"records":[{"truncated';

const februaryMeal = buildMeal('2026-02-10', 111);
const marchMeal = buildMeal('2026-03-10', 222);
const pendingMeal = buildMeal('2026-03-11', 333);

/** Returns a stopped app whose table `tableKey` was rewritten by `corruptValue`. */
async function createCorruptDevice(tableKey: string, corruptValue: (text: string) => string) {
  const fixture = await createSyncedDevice(
    [februaryMeal, marchMeal].map(meal => convertMealToRow(meal)),
  );
  await fixture.device.dispatch(saveMeals([pendingMeal]));
  const { storage } = fixture.device;
  const key = storage.getKey(tableKey) ?? tableKey;
  storage.values.set(key, corruptValue(storage.values.get(key)!));
  return fixture;
}

describe.each([
  ['the index', 'index'],
  ['the pull state', 'pullState'],
  ['the profile', 'rows/profile'],
  ['a month of meals', 'rows/meals/2026-03'],
  ['a queue', 'queue/meals/2026-03'],
  ['a month of totals', 'totals/2026-03'],
  ['a location shard', `locations/${pendingMeal.id.slice(0, 2)}`],
])('with a corrupt value in %s', (_description, tableKey) => {
  async function createRepairedDevice() {
    const fixture = await createCorruptDevice(tableKey, () => CORRUPT_TEXT);
    await fixture.device.restartApp();
    await fixture.device.syncDiary();
    return fixture;
  }

  it('the whole diary is back after one sync', async () => {
    const { device } = await createRepairedDevice();

    expect(device.sessionStatus).toBe('ready');
    expect(new Set(await device.readMeals())).toEqual(
      new Set([februaryMeal, marchMeal, pendingMeal]),
    );
    expect(selectLoggedDates(device.state)).toEqual(['2026-02-10', '2026-03-10', '2026-03-11']);
    expect(await device.readTotals('2026-03')).toMatchObject([{ kcal: 222 }, { kcal: 333 }]);
  });

  it('the pending row reaches the server', async () => {
    const { getServerRows } = await createRepairedDevice();

    expect((await getServerRows()).map(row => row.id)).toContain(pendingMeal.id);
  });

  it('the corrupt text is preserved and reported once', async () => {
    const { device } = await createRepairedDevice();

    await device.restartApp();
    await device.dispatch(saveMeals([pendingMeal]));

    expect(device.storage.hasText(CORRUPT_TEXT)).toBe(true);
    expect(device.errorMessages).toEqual([expect.stringContaining('damaged')]);
  });
});

it('keeps the valid records of a value that has one invalid record', async () => {
  const { device } = await createSyncedDevice();
  const [validDraft, invalidDraft] = [buildDraft(), buildDraft()];
  await device.dispatch(saveMealDraft(invalidDraft));
  await device.dispatch(saveMealDraft(validDraft));
  const key = device.storage.getKey('drafts');
  device.storage.values.set(key, device.storage.values.get(key)!.replace(invalidDraft.id, '?'));

  await device.restartApp();

  expect(selectMealDrafts(device.state)).toEqual([validDraft]);
});

it('does not show onboarding to a user whose profile is corrupt', async () => {
  const { device } = await createCorruptDevice('rows/profile', () => CORRUPT_TEXT);

  await device.restartApp();

  expect(device.sessionStatus).toBe('restoring');
});

it('stays usable offline when a month is corrupt', async () => {
  const { device } = await createCorruptDevice('rows/meals/2026-03', () => CORRUPT_TEXT);

  await device.restartApp();

  expect(await device.readMeals()).toEqual([februaryMeal, pendingMeal]);
  expect(device.sessionStatus).toBe('ready');
});

it('keeps the diary for the next sign-in when the stored account is corrupt', async () => {
  const { device } = await createCorruptDevice('signedInAccount', () => CORRUPT_TEXT);
  await device.restartApp();
  expect(device.sessionStatus).toBe('signedOut');

  await device.signIn(FIRST_USER);

  expect(await device.readMeals()).toEqual([februaryMeal, marchMeal, pendingMeal]);
});

it('refuses a value from a later release and leaves it unchanged', async () => {
  const { device } = await createCorruptDevice('index', text =>
    text.replace('"version":1', '"version":2'),
  );
  const valuesBefore = new Map(device.storage.values);

  await expect(device.restartApp()).rejects.toThrow(StorageVersionError);

  expect(device.storage.values).toEqual(valuesBefore);
});

describe('a failed read', () => {
  it('fails the write that needed it instead of overwriting the month', async () => {
    const { device } = await createSyncedDevice([convertMealToRow(marchMeal)]);
    device.storage.unreadableKeyPattern = /rows\/meals/;

    expect(await device.dispatch(saveMeals([pendingMeal]))).toBe(false);

    device.storage.unreadableKeyPattern = undefined;
    expect(await device.readMeals()).toEqual([marchMeal]);
  });

  it('fails the start-up, which then succeeds on a retry', async () => {
    const { device } = await createSyncedDevice();
    device.killApp();
    device.storage.unreadableKeyPattern = /rows\/profile/;
    await expect(device.dispatch(restoreSession())).rejects.toThrow('Simulated read failure');

    device.storage.unreadableKeyPattern = undefined;
    await device.dispatch(restoreSession());

    expect(device.sessionStatus).toBe('ready');
  });
});
