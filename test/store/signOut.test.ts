import { describe, expect, it, vi } from 'vitest';
import { setIsOnline } from '../../app/src/store/environmentSlice';
import { signOut } from '../../app/src/store/sessionThunks';
import { buildMeal, convertMealToRow, createSyncedDevice, SECOND_USER } from './support/builders';

it('deletes the token once the server has revoked it', async () => {
  const { device } = await createSyncedDevice();

  await device.dispatch(signOut());

  expect(device.token).toBeUndefined();
});

describe('the token of an offline sign-out', () => {
  async function signOutOffline() {
    const { api, device } = await createSyncedDevice();
    const { token } = device;
    api.failure = 'offline';
    await device.dispatch(signOut());
    api.failure = undefined;
    return { device, token, signOutSpy: vi.spyOn(api, 'signOut') };
  }

  it('does not reopen the session after a restart', async () => {
    const { device } = await signOutOffline();

    await device.restartApp();

    expect(device.sessionStatus).toBe('signedOut');
  });

  it('is revoked and deleted on reconnect', async () => {
    const { device, token, signOutSpy } = await signOutOffline();

    device.dispatch(setIsOnline(true));

    await expect.poll(() => device.token, { interval: 1 }).toBeUndefined();
    expect(signOutSpy).toHaveBeenCalledWith(token);
  });

  it('is revoked at the next start', async () => {
    const { device, token, signOutSpy } = await signOutOffline();

    await device.restartApp();

    await expect.poll(() => signOutSpy, { interval: 1 }).toHaveBeenCalledWith(token);
  });

  it('is revoked when a sign-in replaces it', async () => {
    const { device, token, signOutSpy } = await signOutOffline();

    await device.signIn(SECOND_USER);

    expect(signOutSpy.mock.calls).toEqual([[token]]);
  });
});

it('keeps the token of a sign-in that happens during the revocation', async () => {
  const { api, device } = await createSyncedDevice();
  vi.spyOn(api, 'signOut').mockImplementationOnce(() => device.signIn(SECOND_USER));
  await device.dispatch(signOut());

  await device.restartApp();

  expect(device.state.session.account?.email).toBe(SECOND_USER.email);
});

it('removes the synced rows at the next start after a kill during the sign-out', async () => {
  const meal = buildMeal('2026-03-10');
  const { device } = await createSyncedDevice([convertMealToRow(meal)]);
  await device.storage.removeItem('signedInAccount');

  await device.restartApp();

  expect(device.storage.hasText(meal.id)).toBe(false);
});

it('stays signed out after a restart although storage refused every removal', async () => {
  const { api, device } = await createSyncedDevice();
  api.failure = 'offline';
  vi.spyOn(device.storage, 'removeMany').mockRejectedValue(new Error('Simulated failure.'));
  await device.dispatch(signOut());

  await device.restartApp();

  expect(device.sessionStatus).toBe('signedOut');
});
