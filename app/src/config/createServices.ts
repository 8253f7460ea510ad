import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createHttpApi } from '../services/createHttpApi';
import type { Device } from '../types/device.types';
import type { Services } from '../types/services.types';
import { subscribeToConnectivity } from './connectivity';

const DATABASE_NAME = 'katori';

export function createServices(apiBaseUrl: string, device: Device): Services {
  return {
    api: createHttpApi(apiBaseUrl, device),
    device,
    storage: createAsyncStorage(DATABASE_NAME),
    subscribeToConnectivity: listener => subscribeToConnectivity(apiBaseUrl, listener),
  };
}
