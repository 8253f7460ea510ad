import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { type ColorName, colors } from '../constants/colors';
import { radii, spacing } from '../constants/layout';
import type { TextVariant } from '../constants/typography';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { fill: 'primary', border: 'primary', text: 'textOnFill' },
  soft: { fill: 'primarySurface', border: 'primaryBorder', text: 'primary' },
  outline: { fill: 'card', border: 'border', text: 'primary' },
  neutral: { fill: 'neutralSurface', border: 'border', text: 'text' },
  danger: { fill: 'danger', border: 'danger', text: 'textOnFill' },
  water: { fill: 'water', border: 'water', text: 'textOnFill' },
  link: { fill: 'transparent', border: 'transparent', text: 'primary' },
} satisfies Record<string, Record<'fill' | 'border' | 'text', ColorName>>;

const LABEL_VARIANTS = { small: 'label', medium: 'rowTitle', large: 'title' } satisfies Record<
  string,
  TextVariant
>;

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof LABEL_VARIANTS;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  size = 'medium',
  isBusy = false,
  fill,
  disabled,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const palette = VARIANTS[variant];
  const surface = { backgroundColor: colors[palette.fill], borderColor: colors[palette.border] };
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      {...touchableProps}
      style={[styles.button, styles[size], surface, fill && styles.fill, style]}
    >
      {isBusy && <ActivityIndicator color={colors[palette.text]} />}
      {icon && !isBusy && (
        <Icon name={icon} size={size === 'small' ? 16 : 20} color={palette.text} />
      )}
      <AppText variant={LABEL_VARIANTS[size]} weight="bold" color={palette.text} align="center">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  small: { gap: spacing.xxs },
  medium: { minHeight: 48 },
  large: { minHeight: 52, borderRadius: radii.card },
  fill: { flex: 1, paddingHorizontal: spacing.xs },
});
