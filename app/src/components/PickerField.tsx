import { Picker } from '@react-native-picker/picker';
import { type ReactElement, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors } from '../constants/colors';
import { MIN_TOUCH_SIZE, radii, spacing } from '../constants/layout';
import { fonts } from '../constants/typography';
import { getOptionLabel } from '../helpers/option.helper';
import type { Option } from '../types/option.types';
import { AppText } from './AppText';
import { Column } from './Column';
import { SelectedValue } from './SelectedValue';
import { Sheet } from './Sheet';
import { Touchable } from './Touchable';

interface PickerFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** On iOS the picker is a tall wheel, so it opens in a sheet; on Android it is a dropdown. */
export function PickerField<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: PickerFieldProps<Value>): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const text = getOptionLabel(options, value);
  const handleValueChange = (_value: Value, index: number) =>
    onChange(options[index]?.value ?? value);
  const pickerProps = {
    accessibilityLabel: label,
    selectedValue: value,
    onValueChange: handleValueChange,
    children: options.map(option => (
      <Picker.Item
        key={option.value}
        label={option.label}
        value={option.value}
        style={styles.item}
      />
    )),
  };
  return (
    <Column gap="xxs">
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      {Platform.OS === 'ios' ? (
        <Touchable aria-label={`${label}, ${text}`} onPress={() => setIsSheetOpen(true)}>
          <SelectedValue text={text} icon="chevron-down" />
        </Touchable>
      ) : (
        <View style={styles.frame}>
          <Picker
            {...pickerProps}
            mode="dropdown"
            dropdownIconColor={colors.primary}
            style={[styles.item, styles.dropdown]}
          />
        </View>
      )}
      {isSheetOpen && (
        <Sheet title={label} closeLabel="Done" onClose={() => setIsSheetOpen(false)}>
          <Picker {...pickerProps} itemStyle={styles.item} />
        </Sheet>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.input,
  },
  dropdown: { minHeight: MIN_TOUCH_SIZE, borderWidth: 0, backgroundColor: colors.transparent },
  item: { fontFamily: fonts.regular, fontSize: 16, color: colors.text },
});
