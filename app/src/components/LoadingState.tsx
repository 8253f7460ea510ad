import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors } from '../constants/colors';
import { spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Column } from './Column';

export function LoadingState({ message }: { message: string }): ReactElement {
  return (
    <Column gap="md" align="center" aria-live="polite" style={styles.frame}>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      <AppText color="textMuted" align="center">
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'center', padding: spacing.xl },
});
