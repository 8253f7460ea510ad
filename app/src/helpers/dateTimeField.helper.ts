import { max, min, set } from 'date-fns';
import type { DateTimeFieldProps } from '../types/device.types';

/**
 * Returns `value` with the date or the time of `pickedValue`, according to `mode`, clamped to the
 * field's limits. Android's time picker does not enforce limits itself.
 */
export function applyPickedDateTime(
  pickedValue: Date,
  { mode, value, minimumDate, maximumDate }: DateTimeFieldProps,
): Date {
  const [dateSource, timeSource] = mode === 'date' ? [pickedValue, value] : [value, pickedValue];
  const mergedValue = set(dateSource, {
    hours: timeSource.getHours(),
    minutes: timeSource.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
  const raisedValue = minimumDate ? max([mergedValue, minimumDate]) : mergedValue;
  return maximumDate ? min([raisedValue, maximumDate]) : raisedValue;
}
