import { NativeModules } from 'react-native';
import { resetFileSystem } from './fakeFileSystem';
import { pendingNotifications } from './fakeNotifee';
import { keychainEntries, nativeModules } from './nativeModules';

Object.assign(NativeModules, nativeModules);

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-device-info', () =>
  require('react-native-device-info/jest/react-native-device-info-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => require('./nativeModules').nativeSound },
}));

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  CommonResolutions: {},
  usePhotoOutput: jest.fn(() => require('./nativeModules').nativePhotoOutput),
}));

beforeEach(() => {
  resetFileSystem();
  pendingNotifications.clear();
  keychainEntries.clear();
});
