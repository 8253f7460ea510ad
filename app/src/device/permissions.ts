import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  type PermissionStatus as SystemStatus,
  PERMISSIONS,
  request,
  requestNotifications,
} from 'react-native-permissions';
import type { PermissionControl, PermissionStatus } from '../types/device.types';

// The library's `denied` means "not granted, but requestable"; a final refusal is `blocked`.
const PERMISSION_STATUSES: Record<SystemStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'undetermined',
  blocked: 'denied',
  unavailable: 'denied',
};

function createPermissionControl(
  checkStatus: () => Promise<SystemStatus>,
  requestStatus: () => Promise<SystemStatus>,
): PermissionControl {
  return {
    getPermission: async () => PERMISSION_STATUSES[await checkStatus()],
    requestPermission: async () =>
      PERMISSION_STATUSES[await requestStatus()] === 'granted' ? 'granted' : 'denied',
  };
}

const [camera, microphone] =
  Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.CAMERA, PERMISSIONS.IOS.MICROPHONE]
    : [PERMISSIONS.ANDROID.CAMERA, PERMISSIONS.ANDROID.RECORD_AUDIO];

export const cameraPermission = createPermissionControl(
  () => check(camera),
  () => request(camera),
);

export const microphonePermission = createPermissionControl(
  () => check(microphone),
  () => request(microphone),
);

export const notificationPermission = createPermissionControl(
  async () => (await checkNotifications()).status,
  async () => (await requestNotifications(['alert', 'sound'])).status,
);
