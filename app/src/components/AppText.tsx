import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { type ColorName, colors } from '../constants/colors';
import { fonts, MAX_FONT_SCALE, type TextVariant, textVariants } from '../constants/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  weight?: keyof typeof fonts;
  align?: TextStyle['textAlign'];
  /** Takes the remaining width of a row. */
  fill?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  fill,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
      style={[
        styles.text,
        textVariants[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // Without flexShrink, text in a row overflows on a phone instead of wrapping.
  text: { flexShrink: 1 },
  fill: { flex: 1 },
});
