import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { createHttpApi } from '../services/createHttpApi';
import type { Device } from '../types/device.types';
import type { Services } from '../types/services.types';

const DATABASE_NAME = 'katori';

export function createServices(apiBaseUrl: string, device: Device): Services {
  // The default probes of netinfo and of Android call Google, and say nothing about our server.
  NetInfo.configure({
    reachabilityUrl: `${apiBaseUrl.replace(/\/$/, '')}/reachability`,
    reachabilityTest: async response => response.status === 204,
    useNativeReachability: false,
  });
  return {
    api: createHttpApi(apiBaseUrl, device),
    device,
    storage: createAsyncStorage(DATABASE_NAME),
  };
}
