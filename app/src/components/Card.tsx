import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { colors } from '../constants/colors';
import { radii, shadows, spacing } from '../constants/layout';
import { AppText } from './AppText';
import { Row } from './Row';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown opposite the title. */
  trailing?: ReactNode;
  variant?: 'section' | 'item' | 'tinted' | 'dark';
}

export function Card({
  title,
  trailing,
  variant = 'section',
  style,
  children,
  ...viewProps
}: CardProps): ReactElement {
  return (
    <View {...viewProps} style={[styles.card, styles[variant], style]}>
      {title !== undefined && (
        <Row>
          <AppText
            role="heading"
            variant="title"
            color={variant === 'dark' ? 'textOnDark' : 'primary'}
            fill
          >
            {title}
          </AppText>
          {trailing}
        </Row>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.card,
    backgroundColor: colors.card,
  },
  section: { borderWidth: 2, borderColor: colors.primarySurface, boxShadow: shadows.card },
  item: { borderWidth: 1, borderColor: colors.border },
  tinted: {
    borderWidth: 1,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
  dark: { borderRadius: radii.dialog, backgroundColor: colors.darkCard },
});
