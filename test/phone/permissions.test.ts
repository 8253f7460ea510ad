import { Platform } from 'react-native';
import {
  cameraPermission,
  microphonePermission,
  notificationPermission,
} from '../../app/src/device/permissions';
import { nativeModules } from './support/nativeModules';

const { check, request, requestNotifications } = nativeModules.RNPermissions;

test.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
  ['unavailable', 'denied'],
])('a check that returns %s means %s', async (systemStatus, expectedStatus) => {
  check.mockResolvedValue(systemStatus);
  expect(await cameraPermission.getPermission()).toBe(expectedStatus);
});

test('a refused request is denied even if the system would prompt again', async () => {
  request.mockResolvedValue('denied');
  expect(await cameraPermission.requestPermission()).toBe('denied');
});

test('requests use the permission names of the platform', async () => {
  await cameraPermission.requestPermission();
  await microphonePermission.requestPermission();
  expect(request.mock.calls.flat()).toEqual(
    Platform.select({
      ios: ['ios.permission.CAMERA', 'ios.permission.MICROPHONE'],
      android: ['android.permission.CAMERA', 'android.permission.RECORD_AUDIO'],
    }),
  );
});

test('blocked notifications are denied', async () => {
  request.mockResolvedValue('blocked');
  requestNotifications.mockResolvedValue({ status: 'blocked' });
  expect(await notificationPermission.requestPermission()).toBe('denied');
});
