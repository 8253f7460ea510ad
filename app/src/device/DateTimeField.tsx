import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { Touchable } from '../components/Touchable';
import type { DateTimeFieldProps } from '../types/device.types';

/** Opens Android's picker dialog, or iOS's picker wheels in a sheet. */
export function DateTimeField(props: DateTimeFieldProps): ReactElement {
  const { mode, value, maximumDate, accessibilityLabel } = props;
  const [sheetValue, setSheetValue] = useState<Date>();

  function confirmValue(pickedValue: Date): void {
    setSheetValue(undefined);
    props.onChange(pickedValue);
  }

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'ios') {
      setSheetValue(value);
      return;
    }
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      onValueChange: (_event, pickedValue) => confirmValue(pickedValue),
    });
  }

  return (
    <>
      <Touchable
        aria-label={accessibilityLabel}

        onPress={openPicker}
      >
        {props.children}
      </Touchable>
      {sheetValue && (
        <Sheet
          title={accessibilityLabel}
          closeLabel="Cancel"
          footer={<Button label="Done" onPress={() => confirmValue(sheetValue)} />}
          onClose={() => setSheetValue(undefined)}
        >
          <DateTimePicker
            mode={mode}
            display="spinner"
            value={sheetValue}

            maximumDate={maximumDate}
            style={styles.picker}
            onValueChange={(_event, pickedValue) => setSheetValue(pickedValue)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
