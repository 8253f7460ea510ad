import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { Api } from './api.types';
import type { Device } from './device.types';

/** `setMany` must be atomic. */
export type KeyValueStorage = Pick<
  AsyncStorage,
  'getItem' | 'setItem' | 'removeItem' | 'setMany' | 'removeMany' | 'getAllKeys'
>;

/** The implementations that an entry point hands to `App`. */
export interface Services {
  api: Api;
  device: Device;
  storage: KeyValueStorage;
  /** Returns the unsubscribe function. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): () => void;
}
