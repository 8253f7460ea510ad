import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { formatClockTime, parseClockTime } from '../helpers/date.helper';
import { useServices } from '../hooks/useServices';
import { AppText } from './AppText';
import { Column } from './Column';
import { SelectedValue } from './SelectedValue';

interface TimeFieldProps {
  label: string;
  /** `HH:mm` */
  value: string;
  fill?: boolean;
  onChange: (clockTime: string) => void;
}

export function TimeField({ label, value, fill, onChange }: TimeFieldProps): ReactElement {
  const { DateTimeField } = useServices().device;
  const text = formatClockTime(value);
  return (
    <Column gap="xxs" fill={fill}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <DateTimeField
        mode="time"
        accessibilityLabel={`${label}, ${text}`}
        value={parseClockTime(value)}
        onChange={instant => onChange(format(instant, 'HH:mm'))}
      >
        <SelectedValue text={text} icon="clock-outline" />
      </DateTimeField>
    </Column>
  );
}
