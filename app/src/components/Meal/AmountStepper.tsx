import { isWeighed } from '@katori/core/meals/editAmount';
import { stepAmount } from '@katori/core/meals/stepAmount';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors } from '../../constants/colors';
import { MIN_TOUCH_SIZE, radii } from '../../constants/layout';
import { fonts, MAX_FIXED_FONT_SCALE } from '../../constants/typography';
import type { AmountEditor } from '../../hooks/useAmountEditor';
import { IconButton } from '../IconButton';

interface AmountStepperProps {
  editor: AmountEditor;
  /** When given, the minus button removes the food once it is at its smallest step. */
  onRemove?: () => void;
}

/** Edits the quantity, or the grams of a weighed amount. */
export function AmountStepper({ editor, onRemove }: AmountStepperProps): ReactElement {
  const { amount, changeAmount } = editor;
  const [field, label] = isWeighed(amount)
    ? (['grams', 'Grams'] as const)
    : (['qty', 'Quantity'] as const);
  const smallerAmount = stepAmount(amount, -1);
  const largerAmount = stepAmount(amount, 1);
  return (
    <View style={[styles.frame, editor.errorMessage !== undefined && styles.invalid]}>
      {onRemove && !smallerAmount ? (
        <IconButton
          icon="trash-can-outline"
          label={`Remove ${amount.name}`}
          color="danger"
          onPress={onRemove}
        />
      ) : (
        <IconButton
          icon="minus"
          label={`Less ${amount.name}`}
          disabled={!smallerAmount}
          onPress={() => smallerAmount && changeAmount(smallerAmount)}
        />
      )}
      <TextInput
        aria-label={`${label} of ${amount.name}`}
        maxFontSizeMultiplier={MAX_FIXED_FONT_SCALE}
        {...editor.getInputProps(field)}
        style={[styles.input, field === 'grams' && styles.gramsInput]}
      />
      <IconButton
        icon="plus"
        label={`More ${amount.name}`}
        disabled={!largerAmount}
        onPress={() => largerAmount && changeAmount(largerAmount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  invalid: { borderColor: colors.danger },
  input: {
    width: MIN_TOUCH_SIZE,
    padding: 0,
    fontFamily: fonts.bold,
    fontSize: 16,
    color: colors.text,
    textAlign: 'center',
  },
  gramsInput: { width: 56 },
});
