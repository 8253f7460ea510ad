import type { PlannedReminder } from '@katori/core/reminders/reminder.types';
import type { TextFile } from '../../app/src/types/device.types';
import type { LocalApi } from '../LocalApi';

export type PermissionName = 'camera' | 'microphone' | 'notifications';

/** The simulated phone's settings. Tests and the browser console may change them at any time. */
interface PreviewSettings {
  deniedPermissions: PermissionName[];
  isSilentMode: boolean;
  /** Replaces the server with `LocalApi`. Read once, at start-up. */
  usesLocalApi: boolean;
}

/** The settings, and what the app has asked the stand-ins to do. */
interface PreviewState extends PreviewSettings {
  localApi?: LocalApi;
  playedSoundCount: number;
  openedSettingsCount: number;
  pendingReminders: PlannedReminder[];
  sharedFiles: TextFile[];
  /** Presses "+250 ml" on a reminder. */
  pressWaterAction?: () => Promise<void>;
}

declare global {
  interface Window {
    initialPreviewSettings?: Partial<PreviewSettings>;
    previewState: PreviewState;
  }
}

export const previewState: PreviewState = {
  deniedPermissions: [],
  isSilentMode: false,
  usesLocalApi: false,
  ...window.initialPreviewSettings,
  playedSoundCount: 0,
  openedSettingsCount: 0,
  pendingReminders: [],
  sharedFiles: [],
};

window.previewState = previewState;
