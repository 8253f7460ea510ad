import streakSoundUrl from '../../../app/assets/sounds/raw/streak.wav';
import { version } from '../../../app/package.json';
import {
  createReminders,
  type NotificationScheduler,
} from '../../../app/src/notifications/createReminders';
import type { Device, Sound, TokenStore } from '../../../app/src/types/device.types';
import { previewState } from '../previewState';
import { camera, cropper, gallery } from './camera';
import { DateTimeField } from './DateTimeField';
import { documentPicker, files, shareSheet } from './files';
import { createFakePermission } from './permissions';
import { photoFiles } from './photoFiles';
import { recorder } from './recorder';

const TOKEN_KEY = 'sessionToken';

const tokenStore: TokenStore = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY) ?? undefined,
  saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
};

const sound: Sound = {
  async playStreakSound() {
    if (!previewState.isSilentMode) {
      previewState.playedSoundCount += 1;
      await new Audio(streakSoundUrl).play().catch(console.warn);
    }
  },
};

/** Records the plan in `previewState` and shows no notification. */
const fakeScheduler: NotificationScheduler = {
  ...createFakePermission('notifications'),
  limits: { maxPendingCount: 50, supportsDailyStartDate: true },
  async replacePendingReminders(reminders) {
    previewState.pendingReminders = reminders;
  },
  async cancelAllReminders() {
    previewState.pendingReminders = [];
  },
  setWaterActionHandler(handler) {
    previewState.pressWaterAction = handler;
  },
};

export const browserDevice: Device = {
  camera,
  gallery,
  cropper,
  files,
  photoFiles,
  recorder,
  sound,
  reminders: createReminders(fakeScheduler),
  shareSheet,
  documentPicker,
  tokenStore,
  DateTimeField,
  appVersion: `${version} (preview)`,
  async openSettings() {
    previewState.openedSettingsCount += 1;
  },
};
