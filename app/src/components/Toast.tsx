import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notifier } from 'react-native-notifier';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, spacing } from '../constants/layout';
import { Notice, type NoticeProps } from './Notice';

export type ToastProps = Pick<NoticeProps, 'tone' | 'message' | 'action'>;

export function Toast({ tone, message, action }: ToastProps): ReactElement {
  const insets = useSafeAreaInsets();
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
