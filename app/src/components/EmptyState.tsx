import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Column } from './Column';
import { Icon, type IconName } from './Icon';

interface EmptyStateProps {
  icon?: IconName;
  title: string;
  hint: string;
  /** The buttons for the next step. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <Column gap="sm" align="center" style={styles.frame}>
      {icon && <Icon name={icon} size={32} color="accent" />}
      <AppText variant="rowTitle" align="center">
        {title}
      </AppText>
      <AppText variant="detail" color="textMuted" align="center">
        {hint}
      </AppText>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    padding: spacing.lg,
    borderRadius: radii.button,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
});
