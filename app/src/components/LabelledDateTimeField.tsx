import type { ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import type { DateTimeFieldProps } from '../types/device.types';
import { AppText } from './AppText';
import { Column } from './Column';
import { SelectedValue } from './SelectedValue';

interface LabelledDateTimeFieldProps extends Omit<
  DateTimeFieldProps,
  'accessibilityLabel' | 'children'
> {
  label: string;
  valueText: string;
  /** Shares the width of a row equally with its siblings. */
  fill?: boolean;
}

/** The shared layout of `DateField` and `TimeField`. */
export function LabelledDateTimeField({
  label,
  valueText,
  fill,
  ...pickerProps
}: LabelledDateTimeFieldProps): ReactElement {
  const { DateTimeField } = useServices().device;
  const icon = pickerProps.mode === 'date' ? 'calendar-outline' : 'clock-outline';
  return (
    <Column gap="xxs" fill={fill}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <DateTimeField {...pickerProps} accessibilityLabel={`${label}, ${valueText}`}>
        <SelectedValue text={valueText} icon={icon} />
      </DateTimeField>
    </Column>
  );
}
