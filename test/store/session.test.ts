import { describe, expect, it, vi } from 'vitest';
import { saveMeals } from '../../app/src/store/diaryThunks';
import { saveMealDraft } from '../../app/src/store/draftThunks';
import { selectMealDrafts } from '../../app/src/store/selectors';
import { deleteAccount, signOut } from '../../app/src/store/sessionThunks';
import { LocalApi } from '../../dev/LocalApi';
import {
  buildDraft,
  buildMeal,
  convertMealToRow,
  createSyncedDevice,
  FIRST_USER,
  SECOND_USER,
} from './support/builders';
import { TestDevice } from './support/TestDevice';

const syncedMeal = buildMeal('2026-03-10');
const pendingMeal = buildMeal('2026-03-11');
const draft = buildDraft();

async function createUsedDevice() {
  const fixture = await createSyncedDevice([convertMealToRow(syncedMeal)]);
  await fixture.device.dispatch(saveMeals([pendingMeal]));
  await fixture.device.dispatch(saveMealDraft(draft));
  return fixture;
}

describe.each(['sign-out', '401'])('after a %s', cause => {
  async function createSignedOutDevice() {
    const fixture = await createUsedDevice();
    const { api, device } = fixture;
    api.failure = cause === '401' ? 'unauthorised' : 'offline';
    await (cause === '401' ? device.syncDiary() : device.dispatch(signOut()));
    await vi.waitUntil(() => device.storage.getKey('index') === undefined, { interval: 1 });
    api.failure = undefined;
    return fixture;
  }

  it('the synced rows are gone from the phone', async () => {
    const { device } = await createSignedOutDevice();

    expect(device.sessionStatus).toBe('signedOut');
    expect(device.storage.hasText(syncedMeal.id)).toBe(false);
    expect(device.state.tables).toEqual({});
  });

  it('reminders and cached photos are cleared, and queued photos are not', async () => {
    const { device } = await createSignedOutDevice();

    expect(device.deviceCalls).toEqual(['clearReminders', 'clearCache']);
  });

  it('the same account gets its pending rows and drafts back', async () => {
    const { device, getServerRows } = await createSignedOutDevice();
    await device.restartApp();

    await device.signIn(FIRST_USER);
    await device.syncDiary();

    expect(await device.readMeals()).toEqual([pendingMeal, syncedMeal]);
    expect(selectMealDrafts(device.state)).toEqual([draft]);
    expect((await getServerRows()).map(row => row.id)).toContain(pendingMeal.id);
  });

  it('another account neither sees nor pushes them', async () => {
    const { device, getServerRows } = await createSignedOutDevice();

    await device.signIn(SECOND_USER);
    await device.syncDiary();

    expect(await device.readRows()).toEqual([]);
    expect(selectMealDrafts(device.state)).toEqual([]);
    expect(await getServerRows()).toEqual([]);
  });

  it("they outlast another account's session", async () => {
    const { device } = await createSignedOutDevice();
    await device.signIn(SECOND_USER);
    await device.dispatch(deleteAccount());

    await device.signIn(FIRST_USER);

    expect(await device.readMeals()).toEqual([pendingMeal]);
  });
});

it('deletes the token after a 401', async () => {
  const { api, device } = await createSyncedDevice();
  api.failure = 'unauthorised';

  await device.syncDiary();

  await expect.poll(() => device.token, { interval: 1 }).toBeUndefined();
});

it('discards a response that arrives after another account signed in', async () => {
  const { api, device, getServerRows } = await createUsedDevice();
  vi.spyOn(api, 'syncRows').mockImplementationOnce(async request => {
    const response = await api.syncRows(request);
    await device.dispatch(signOut());
    await device.signIn(SECOND_USER);
    return { ...response, hasMore: true };
  });

  expect(await device.syncDiary()).toBe(false);

  expect(await device.readRows()).toEqual([]);
  expect(await getServerRows()).toEqual([]);
});

describe('the session status', () => {
  it('is onboarding for a new account, without a pull', async () => {
    const device = new TestDevice(new LocalApi());

    await device.signIn(FIRST_USER);

    expect(device.sessionStatus).toBe('onboarding');
  });

  it('is restoring on a new phone until the first pull succeeds', async () => {
    const { api } = await createSyncedDevice();
    const newDevice = new TestDevice(api);
    await newDevice.signIn(FIRST_USER);
    api.failure = 'offline';
    await newDevice.syncDiary();
    await newDevice.restartApp();
    expect(newDevice.sessionStatus).toBe('restoring');

    api.failure = undefined;
    await newDevice.syncDiary();

    expect(newDevice.sessionStatus).toBe('ready');
  });

  it('is ready after a restart without a connection', async () => {
    const { api, device } = await createSyncedDevice();
    api.failure = 'offline';

    await device.restartApp();

    expect(device.sessionStatus).toBe('ready');
  });

  it('is signedOut when only the keychain survived a reinstall', async () => {
    const { device } = await createSyncedDevice();
    device.storage.values.clear();

    await device.restartApp();

    expect(device.sessionStatus).toBe('signedOut');
  });
});

it('keeps the diary for the next sign-in when the token cannot be decrypted', async () => {
  const { device } = await createUsedDevice();
  device.isTokenUnreadable = true;
  await device.restartApp();
  expect(device.sessionStatus).toBe('signedOut');

  await device.signIn(FIRST_USER);

  expect(await device.readMeals()).toEqual([syncedMeal, pendingMeal]);
});

it('removes only the synced rows at the next start when the token is missing', async () => {
  const { device } = await createUsedDevice();
  device.token = undefined;

  await device.restartApp();

  expect(device.storage.hasText(syncedMeal.id)).toBe(false);
  expect(device.storage.hasText(pendingMeal.id)).toBe(true);
});

describe('account deletion', () => {
  it('wipes pending rows, drafts and queued photos too', async () => {
    const { device } = await createUsedDevice();

    await device.dispatch(deleteAccount());

    const keys = await device.storage.getAllKeys();
    expect(keys.filter(key => key !== 'persist:preferences')).toEqual([]);
    expect(device.deviceCalls).toContain(`deleteQueuedPhoto ${draft.id}`);
  });

  it('deletes water added from a reminder that is not in the diary yet', async () => {
    const { device } = await createUsedDevice();
    device.waterActions = [{ id: 'action-id' }];

    await device.dispatch(deleteAccount());

    expect(device.deviceCalls).toContain('deleteWaterAction action-id');
  });

  it('wipes nothing unless the server confirms', async () => {
    const { api, device } = await createUsedDevice();
    api.failure = 'offline';

    await expect(device.dispatch(deleteAccount())).rejects.toMatchObject({ kind: 'offline' });

    expect(await device.readMeals()).toEqual([syncedMeal, pendingMeal]);
  });
});
