import { type ReactElement, useSyncExternalStore } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, shadows, spacing } from '../constants/layout';
import { activeToast, hideToast } from '../helpers/toast.helper';
import { Notice } from './Notice';

/** Shows the active toast `bottomOffset` points above the bottom edge of its parent. */
export function Toast({ bottomOffset }: { bottomOffset: number }): ReactElement | null {
  const toast = useSyncExternalStore(activeToast.subscribe, activeToast.getValue);
  if (!toast) {
    return null;
  }
  return (
    <View style={[styles.toast, { bottom: bottomOffset }]}>
      <Notice {...toast} onDismiss={hideToast} />
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    borderRadius: radii.card,
    boxShadow: shadows.dialog,
  },
});
