import { tokenStore } from '../../app/src/device/tokenStore';
import { nativeModules } from './support/nativeModules';

test('loads the saved token', async () => {
  await tokenStore.saveToken('secret');
  expect(await tokenStore.loadToken()).toBe('secret');
});

test('loads undefined after the token is deleted', async () => {
  await tokenStore.saveToken('secret');
  await tokenStore.deleteToken();
  expect(await tokenStore.loadToken()).toBeUndefined();
});

test('keeps the token out of backups and readable without a prompt', async () => {
  await tokenStore.saveToken('secret');
  expect(
    nativeModules.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0],
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});
