import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { radii } from '../../constants/layout';
import { MAX_FIXED_FONT_SCALE, textVariants } from '../../constants/typography';
import { FormField, type FormFieldProps } from '../FormField';

/** The large, typeable value above a ruler or wheel. */
export function ReadoutField<Input extends FieldValues, Output>(
  props: FormFieldProps<Input, Output>,
): ReactElement {
  return (
    <FormField
      isLabelHidden
      selectTextOnFocus
      keyboardType="decimal-pad"
      maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
      frameStyle={styles.frame}
      style={[styles.input, props.unit !== undefined && !props.fill && styles.unitOffset]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Balances the unit at the right, so that the value is centred over the ruler's needle.
  unitOffset: { paddingLeft: 48 },
  frame: {
    borderRadius: radii.dialog,
    borderColor: colors.primaryBorder,
    backgroundColor: colors.primarySurface,
  },
  input: {
    fontFamily: textVariants.readout.fontFamily,
    fontSize: textVariants.readout.fontSize,
    color: colors.primary,
    textAlign: 'center',
  },
});
