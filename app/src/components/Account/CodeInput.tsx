import { normalizeDigits } from '@katori/core/numbers/digits';
import { CODE_LENGTH } from '@katori/core/schemas/account.schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CodeField, Cursor, useClearByFocusCell } from 'react-native-confirmation-code-field';
import { colors } from '../../constants/colors';
import { radii, spacing } from '../../constants/layout';
import { AppText } from '../AppText';
import { Column } from '../Column';
import { FieldError } from '../FieldError';

const LABEL = `${CODE_LENGTH}-digit code`;

/** Leaves room for the spaces or words that are pasted along with a code. */
const MAX_PASTED_LENGTH = 100;

interface CodeInputProps {
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

function extractCode(text: string): string {
  return normalizeDigits(text).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

export function CodeInput({ value, error, onChange }: CodeInputProps): ReactElement {
  const [pressProps, getCellLayoutHandler] = useClearByFocusCell({ value, setValue: onChange });
  return (
    <Column gap="xxs">
      <AppText variant="label" aria-hidden>
        {LABEL}
      </AppText>
      <CodeField
        {...pressProps}
        aria-label={LABEL}
        autoFocus
        value={value}
        onChangeText={text => onChange(extractCode(text))}
        cellCount={CODE_LENGTH}
        maxLength={MAX_PASTED_LENGTH}
        inputMode="numeric"
        autoComplete="one-time-code"
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => (
          <View
            key={index}
            aria-hidden
            onLayout={getCellLayoutHandler(index)}
            style={[
              styles.cell,
              isFocused && styles.focused,
              error !== undefined && styles.invalid,
            ]}
          >
            <AppText variant="heading">{symbol || (isFocused && <Cursor />)}</AppText>
          </View>
        )}
      />
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  cells: { gap: spacing.xs },
  cell: {
    flex: 1,
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.input,
    borderColor: colors.borderStrong,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  focused: { borderColor: colors.primary, backgroundColor: colors.primarySurface },
  invalid: { borderColor: colors.danger },
});
