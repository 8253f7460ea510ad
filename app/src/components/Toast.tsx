import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, spacing } from '../constants/layout';
import { Notice, type NoticeProps } from './Notice';

export type ToastContent = Pick<NoticeProps, 'tone' | 'message' | 'action'>;

interface ToastProps extends ToastContent {
  /** Notifier keeps a hidden toast mounted, where a screen reader could still press its action. */
  hiddenSignal: AbortSignal;
}

export function Toast({ tone, message, action, hiddenSignal }: ToastProps): ReactElement | null {
  const insets = useSafeAreaInsets();
  const isHidden = useSyncExternalStore(
    onChange => {
      hiddenSignal.addEventListener('abort', onChange);
      return () => hiddenSignal.removeEventListener('abort', onChange);
    },
    () => hiddenSignal.aborted,
  );
  if (isHidden) {
    return null;
  }

  const hideToast = () => Notifier.hideNotification();
  const handleActionPress = () => {
    hideToast();
    action?.onPress();
  };
  return (
    <View style={[styles.toast, { marginBottom: insets.bottom }]}>
      <Notice
        tone={tone}
        message={message}
        action={action && { label: action.label, onPress: handleActionPress }}
        onDismiss={hideToast}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: spacing.lg, borderRadius: radii.card, boxShadow: shadows.dialog },
});
