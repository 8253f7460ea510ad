import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import {
  Platform,
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { colors } from '../constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/layout';
import { fonts, MAX_FONT_SCALE } from '../constants/typography';
import { AppText } from './AppText';
import { Column } from './Column';
import { FieldError } from './FieldError';
import { Row } from './Row';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  unit?: string;
  hint?: string;
  error?: string;
  trailing?: ReactNode;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
  frameStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

/** Android shows no keyboard for a field that takes focus before its dialog's window does. */
const ANDROID_AUTO_FOCUS_DELAY_MS = 250;

export function TextField({
  label,
  isLabelHidden,
  unit,
  hint,
  error,
  trailing,
  fill,
  frameStyle,
  style,
  ref,
  autoFocus,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef<TextInput>(null);
  useImperativeHandle<TextInput | null, TextInput | null>(ref, () => inputRef.current, []);

  const isAutoFocusDelayed = autoFocus && Platform.OS === 'android';
  useEffect(() => {
    if (!isAutoFocusDelayed) {
      return undefined;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), ANDROID_AUTO_FOCUS_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isAutoFocusDelayed]);

  return (
    <Column gap="xxs" fill={fill}>
      {!isLabelHidden && (
        <AppText variant="label" aria-hidden>
          {label}
        </AppText>
      )}
      <Row
        gap="xxs"
        style={[
          styles.frame,
          frameStyle,
          isFocused && styles.focused,
          error !== undefined && styles.invalid,
        ]}
      >
        <TextInput
          ref={inputRef}
          autoFocus={autoFocus && !isAutoFocusDelayed}
          // An iOS number pad gets its Done button only from an explicit `returnKeyType`.
          returnKeyType={inputProps.multiline ? undefined : 'done'}
          aria-label={label}
          accessibilityHint={unit}
          placeholderTextColor={colors.placeholder}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
        />
        {unit !== undefined && (
          <AppText color="textSecondary" aria-hidden style={styles.unit}>
            {unit}
          </AppText>
        )}
        {trailing}
      </Row>
      <FieldError message={error} />
      {hint !== undefined && error === undefined && (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    fontFamily: fonts.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { textAlignVertical: 'top' },
  unit: { flexShrink: 0, paddingRight: spacing.md },
});
