import { AccessibilityInfo } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { ErrorBanner } from '../components/ErrorBanner';
import type { NoticeProps } from '../components/Notice';
import { ObservableValue } from './ObservableValue';

type ToastContent = Pick<NoticeProps, 'tone' | 'message' | 'action'>;

const CONFIRMATION_DURATION_MS = 2000;
const READING_DURATION_MS = 6000;

export const activeToast = new ObservableValue<ToastContent | undefined>(undefined);
let hideTimer: ReturnType<typeof setTimeout> | undefined;

export function hideToast(): void {
  clearTimeout(hideTimer);
  activeToast.setValue(undefined);
}

function replaceToast(toast: ToastContent, durationMs: number): void {
  clearTimeout(hideTimer);
  hideTimer = setTimeout(hideToast, durationMs);
  activeToast.setValue(toast);
  AccessibilityInfo.announceForAccessibility(toast.message);
}

function showErrorBanner(message: string): void {
  Notifier.showNotification({
    Component: ErrorBanner,
    componentProps: { message },
    duration: READING_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** An error appears at the top of the window, where an open sheet or dialog does not cover it. */
export function showToast({ tone, message }: Pick<ToastContent, 'tone' | 'message'>): void {
  if (tone === 'error') {
    showErrorBanner(message);
  } else {
    const durationMs = tone === 'success' ? CONFIRMATION_DURATION_MS : READING_DURATION_MS;
    replaceToast({ tone, message }, durationMs);
  }
}

/** Returns a function that hides this toast, unless another has replaced it. */
export function showUndoToast(message: string, onUndo: () => void): () => void {
  const handlePress = () => {
    hideToast();
    onUndo();
  };
  const action = { label: 'Undo', onPress: handlePress };
  replaceToast({ tone: 'success', message, action }, READING_DURATION_MS);
  return () => {
    if (activeToast.getValue()?.action === action) {
      hideToast();
    }
  };
}
