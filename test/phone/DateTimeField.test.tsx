import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeField } from '../../app/src/device/DateTimeField';
import { nativeModules } from './support/nativeModules';

/** Turns the picker to `pickedValue` and presses `button`. Returns the value passed to `onChange`. */
async function pickValue(pickedValue: string, props, button: 'Done' | 'Cancel' = 'Done') {
  const timestamp = new Date(pickedValue).getTime();
  const action = button === 'Done' ? `${props.mode}SetAction` : 'dismissedAction';
  nativeModules.RNCDatePicker.open.mockResolvedValue({ action, timestamp });
  nativeModules.RNCTimePicker.open.mockResolvedValue({ action, timestamp });
  const onChange = jest.fn();
  const value = new Date('2026-03-10T13:30');
  render(
    <DateTimeField accessibilityLabel="Eaten at" value={value} onChange={onChange} {...props} />,
  );

  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Eaten at' })));
  if (Platform.OS === 'ios') {
    fireEvent(screen.UNSAFE_getByType('RNDateTimePicker'), 'change', {
      nativeEvent: { timestamp },
    });
    fireEvent.press(screen.getByRole('button', { name: button }));
  }
  return onChange.mock.lastCall?.[0];
}

test('reports the picked date', async () => {
  expect((await pickValue('2026-03-08T00:00', { mode: 'date' })).getDate()).toBe(8);
});

test('reports the picked time', async () => {
  expect((await pickValue('2026-01-01T08:15', { mode: 'time' })).toTimeString()).toMatch(/^08:15/);
});

test('cancelling changes nothing', async () => {
  expect(await pickValue('2026-03-08T00:00', { mode: 'date' }, 'Cancel')).toBeUndefined();
});
