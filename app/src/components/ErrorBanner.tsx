import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, shadows, spacing } from '../constants/layout';
import { Notice } from './Notice';

/** Holds no button: Notifier wraps it in a native button, which cancels any press inside it. */
export function ErrorBanner({ message }: { message: string }): ReactElement {
  const marginTop = useSafeAreaInsets().top + spacing.sm;
  return (
    <View style={[styles.banner, { marginTop }]}>
      <Notice tone="error" message={message} />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: spacing.lg, borderRadius: radii.card, boxShadow: shadows.dialog },
});
