import { fakeFileSystem } from './fakeFileSystem';
import { fakeNotifee } from './fakeNotifee';

const eventEmitter = { addListener() {}, removeListeners() {} };

/** Passwords by service. */
export const keychainEntries = new Map<string, string>();

/** Replacements for the native side only, so that each library's JavaScript runs unchanged. */
export const nativeModules = {
  NotifeeApiModule: fakeNotifee,
  RNFSManager: fakeFileSystem,
  RNCConfigModule: { getConfig: () => ({ config: { API_URL: 'https://katori.test' } }) },
  RNPermissions: {
    check: jest.fn(async () => 'granted'),
    request: jest.fn(async () => 'granted'),
    checkNotifications: jest.fn(async () => ({ status: 'granted' })),
    requestNotifications: jest.fn(async () => ({ status: 'granted' })),
  },
  RNKeychainManager: {
    setGenericPasswordForOptions: jest.fn(async ({ service }, _username, password) => {
      keychainEntries.set(service, password);
      return { service };
    }),
    getGenericPasswordForOptions: async ({ service }) =>
      keychainEntries.has(service) && { password: keychainEntries.get(service) },
    resetGenericPasswordForOptions: async ({ service }) => keychainEntries.delete(service),
  },
  ImagePicker: { launchImageLibrary: jest.fn() },
  RNCImageCropPicker: { openCropper: jest.fn(), clean: jest.fn() },
  RNShare: {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(async () => ({ success: true })),
  },
  RNDocumentPicker: { pick: jest.fn(), keepLocalCopy: jest.fn() },
  RNCDatePicker: { open: jest.fn() },
  RNCTimePicker: { open: jest.fn() },
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
  VolumeManager: { ...eventEmitter, getRingerMode: jest.fn(), setActive: jest.fn() },
  VolumeManagerSilentListener: eventEmitter,
};

/** The Nitro hybrid object of react-native-nitro-sound. */
export const nativeSound = {
  setSubscriptionDuration: jest.fn(),
  addRecordBackListener: jest.fn(),
  removeRecordBackListener: jest.fn(),
  addPlaybackEndListener: jest.fn(),
  startRecorder: jest.fn(async path => `file://${path}`),
  stopRecorder: jest.fn(async () => `file://${nativeSound.startRecorder.mock.lastCall[0]}`),
  startPlayer: jest.fn(async uri => uri),
};

/** The photo output of react-native-vision-camera. */
export const nativePhotoOutput = {
  capturePhotoToFile: jest.fn(async () => ({ filePath: '/tmp/capture.jpg' })),
};
