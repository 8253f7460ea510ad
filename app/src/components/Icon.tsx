import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';
import { type ColorName, colors } from '../constants/colors';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Icons are hidden from screen readers; the enclosing control carries the label. */
export function Icon({ name, size = 20, color = 'primary' }: IconProps): ReactElement {
  return <MaterialDesignIcons name={name} size={size} color={colors[color]} aria-hidden />;
}
