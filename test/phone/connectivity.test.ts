import { DeviceEventEmitter, NativeModules } from 'react-native';

jest.unmock('@react-native-community/netinfo');

/** What Android reports on a network where its own check against Google fails. */
const UNVALIDATED_STATE = { type: 'cellular', isConnected: true, isInternetReachable: false };

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ ...UNVALIDATED_STATE, isInternetReachable: true }),
};

/** Subscribes with a server that answers each probe with `status` after `latencyMs`. */
async function subscribeWithServer(status: number, latencyMs: number) {
  jest
    .spyOn(globalThis, 'fetch')
    .mockImplementation(() => new Promise(resolve => setTimeout(resolve, latencyMs, { status })));
  const listener = jest.fn();
  const { subscribeToConnectivity } = require('../../app/src/config/connectivity');
  subscribeToConnectivity('https://katori.test', listener);
  await jest.advanceTimersByTimeAsync(latencyMs);
  return listener;
}

beforeEach(() => jest.useFakeTimers());

test("the phone is online when the server answers although Android's own check fails", async () => {
  const listener = await subscribeWithServer(204, 100);

  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', UNVALIDATED_STATE);
  await jest.advanceTimersByTimeAsync(100);

  expect(listener).toHaveBeenLastCalledWith(true);
});

test('the phone stays online when a probe takes 40 seconds', async () => {
  const listener = await subscribeWithServer(204, 40_000);

  expect(listener).not.toHaveBeenCalledWith(false);
});

test("the phone is offline behind a Wi-Fi network's login page", async () => {
  const listener = await subscribeWithServer(200, 100);

  expect(listener).toHaveBeenLastCalledWith(false);
});
