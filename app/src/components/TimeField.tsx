import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { formatClockTime, parseClockTime } from '../helpers/date.helper';
import { LabelledDateTimeField } from './LabelledDateTimeField';

interface TimeFieldProps {
  label: string;
  /** `HH:mm` */
  value: string;
  fill?: boolean;
  onChange: (clockTime: string) => void;
}

export function TimeField({ label, value, fill, onChange }: TimeFieldProps): ReactElement {
  return (
    <LabelledDateTimeField
      mode="time"
      label={label}
      value={parseClockTime(value)}
      valueText={formatClockTime(value)}
      fill={fill}
      onChange={instant => onChange(format(instant, 'HH:mm'))}
    />
  );
}
