import type { ReminderSettings, WaterProgress } from '@katori/core/reminders/reminder.types';
import type { ComponentType, ReactNode, Ref } from 'react';

/** `undetermined`: not granted, and `requestPermission` may still show the system prompt. */
export type PermissionStatus = 'granted' | 'undetermined' | 'denied';

export interface PermissionControl {
  getPermission(): Promise<PermissionStatus>;
  /** Prompts only when the system allows it, so it is safe to call on every use. */
  requestPermission(): Promise<'granted' | 'denied'>;
}

/** A file on the phone. `uri` is valid as an `<Image>` source until the app restarts. */
export interface LocalFile {
  uri: string;
  mimeType: string;
}

export interface ViewfinderHandle {
  /** Returns a temporary JPEG for `Cropper.cropPhoto`. */
  capturePhoto(): Promise<LocalFile>;
}

/** The viewfinder fills its parent. */
export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  /** False while the screen is not focused, which releases the camera. */
  isActive: boolean;
  /** Called when the phone has no back camera or the camera fails to start. */
  onError(error: Error): void;
}

export interface Camera extends PermissionControl {
  Viewfinder: ComponentType<ViewfinderProps>;
}

export interface Gallery {
  /** Opens the system picker, which needs no permission. Returns undefined on cancellation. */
  pickPhoto(): Promise<LocalFile | undefined>;
}

export interface Cropper {
  /**
   * Opens the crop screen and deletes the temporary `photo` afterwards. Returns an upright,
   * temporary JPEG whose long edge is at most 1280 px, or undefined on cancellation.
   */
  cropPhoto(photo: LocalFile): Promise<LocalFile | undefined>;
}

export interface Files {
  /** Adds `file` to a multipart body, as the file part named `fieldName`. */
  appendToFormData(formData: FormData, fieldName: string, file: LocalFile): Promise<void>;
  /** Deletes a temporary photo or recording. A missing file is not an error. */
  deleteFile(file: LocalFile): Promise<void>;
}

export interface PhotoDownload {
  /** The cache key. */
  photoKey: string;
  url: string;
  /** Sent as the bearer token. */
  token: string;
}

/**
 * Queued photos are addressed by `photoId`, such as the meal id. Persist that id and never a URI:
 * iOS moves the app's container on every update.
 */
export interface PhotoFiles {
  /** Moves a temporary JPEG to permanent storage. */
  saveQueuedPhoto(photoId: string, photo: LocalFile): Promise<LocalFile>;
  findQueuedPhoto(photoId: string): Promise<LocalFile | undefined>;
  /** A missing photo is not an error. */
  deleteQueuedPhoto(photoId: string): Promise<void>;
  /** Moves an uploaded photo into the cache, which saves its download. */
  cacheQueuedPhoto(photoId: string, photoKey: string): Promise<void>;
  /** Returns the cached copy, downloading it first if needed. Rejects on any status but 200. */
  loadServerPhoto(download: PhotoDownload): Promise<LocalFile>;
  /** Deletes every cached server photo, recording and shared file. Queued photos stay. */
  clearCache(): Promise<void>;
}

export interface Recorder extends PermissionControl {
  /** `onLevel` receives the input level, from 0 to 1, about ten times a second. */
  startRecording(onLevel: (level: number) => void): Promise<void>;
  /** Returns a temporary file, which the caller deletes with `Files.deleteFile`. */
  stopRecording(): Promise<LocalFile>;
}

export interface Sound {
  /** Plays nothing in silent mode. Never rejects. */
  playStreakSound(): Promise<void>;
}

/** A press of a reminder's "+250 ml" button that is not in the diary yet. */
export interface WaterAction {
  /** A UUID. Used as the water log's id, so that applying an action twice adds one entry. */
  id: string;
  accountId: string;
  ml: number;
  date: string;
  loggedAt: string;
}

export interface ReminderSchedule {
  accountId: string;
  settings: ReminderSettings;
  progress: WaterProgress;
}

/** Apart from permissions and `clearReminders`, only `useWaterReminders` calls this. */
export interface Reminders extends PermissionControl {
  /** Replaces every scheduled reminder. */
  scheduleReminders(schedule: ReminderSchedule): Promise<void>;
  /** Cancels scheduled and displayed reminders. Call on sign-out, a 401 and account deletion. */
  clearReminders(): Promise<void>;
  /** Actions are stored durably, also when the app is not running, until they are deleted. */
  getWaterActions(accountId: string): Promise<WaterAction[]>;
  deleteWaterAction(actionId: string): Promise<void>;
  /** Calls `listener` after each new action is stored. Returns the unsubscribe function. */
  subscribeToWaterActions(listener: () => void): () => void;
}

export interface TextFile {
  fileName: string;
  mimeType: string;
  contents: string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also on cancellation. */
  shareFile(file: TextFile): Promise<void>;
}

interface PickedDocument {
  fileName: string;
  byteCount: number;
  /** Reads the document as UTF-8. Check `byteCount` first. */
  readText(): Promise<string>;
}

export interface DocumentPicker {
  /** Returns undefined on cancellation. */
  pickDocument(): Promise<PickedDocument | undefined>;
}

export interface TokenStore {
  loadToken(): Promise<string | undefined>;
  saveToken(token: string): Promise<void>;
  deleteToken(): Promise<void>;
}

/** A pressable that shows `children`, such as the formatted value, and opens the system picker. */
export interface DateTimeFieldProps {
  /** The part of the picked value that is meaningful. */
  mode: 'date' | 'time';
  value: Date;
  /** Applies to the `date` mode. */
  maximumDate?: Date;
  onChange(value: Date): void;
  /** Replaces `children` for screen readers, so it must include the value. */
  accessibilityLabel: string;
  children: ReactNode;
}

/** Everything the app needs from the phone. The entry point hands in the implementation. */
export interface Device {
  camera: Camera;
  gallery: Gallery;
  cropper: Cropper;
  files: Files;
  photoFiles: PhotoFiles;
  recorder: Recorder;
  sound: Sound;
  reminders: Reminders;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  tokenStore: TokenStore;
  DateTimeField: ComponentType<DateTimeFieldProps>;
  /** For example `0.1.0 (1)`. */
  appVersion: string;
  /** Opens the app's page in the system settings. */
  openSettings(): Promise<void>;
}
