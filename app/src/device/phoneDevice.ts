import { Linking } from 'react-native';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import { createReminders } from '../notifications/createReminders';
import type { Device } from '../types/device.types';
import { cropper } from './cropper';
import { DateTimeField } from './DateTimeField';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { gallery } from './gallery';
import { notificationScheduler } from './notificationScheduler';
import { cameraPermission } from './permissions';
import { photoFiles } from './photoFiles';
import { recorder } from './recorder';
import { shareSheet } from './shareSheet';
import { createSound } from './sound';
import { tokenStore } from './tokenStore';
import { Viewfinder } from './Viewfinder';

/** Registers the notification handlers, so the entry point calls it once, at module scope. */
export function createPhoneDevice(): Device {
  return {
    camera: { ...cameraPermission, Viewfinder },
    gallery,
    cropper,
    files,
    photoFiles,
    recorder,
    sound: createSound(),
    reminders: createReminders(notificationScheduler),
    shareSheet,
    documentPicker,
    tokenStore,
    DateTimeField,
    appVersion: `${getVersion()} (${getBuildNumber()})`,
    openSettings: () => Linking.openSettings(),
  };
}
