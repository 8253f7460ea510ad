import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { type ColorName, colors } from '../constants/colors';
import { radii } from '../constants/layout';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** The accessible name. */
  label: string;
  variant?: 'plain' | 'outline' | 'solid';
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  variant = 'plain',
  color = 'primary',
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      aria-label={label}
      {...touchableProps}
      style={[styles.plain, styles[variant], style]}
    >
      <Icon name={icon} size={24} color={variant === 'solid' ? 'textOnFill' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  plain: { alignItems: 'center', borderRadius: radii.card },
  outline: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.divider },
  solid: { backgroundColor: colors.primary, borderRadius: radii.pill },
});
