import { getLocalDate, parseLocalDate } from '@katori/core/days/localDate';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { LabelledDateTimeField } from './LabelledDateTimeField';

interface DateFieldProps {
  label: string;
  value: LocalDate;
  maximumDate: LocalDate;
  fill?: boolean;
  onChange: (date: LocalDate) => void;
}

export function DateField({
  label,
  value,
  maximumDate,
  fill,
  onChange,
}: DateFieldProps): ReactElement {
  const handleChange = (instant: Date) => {
    const date = getLocalDate(instant, 0);
    if (date <= maximumDate) {
      onChange(date);
    }
  };
  return (
    <LabelledDateTimeField
      mode="date"
      label={label}
      value={parseLocalDate(value)}
      valueText={format(parseLocalDate(value), 'd MMM yyyy')}
      maximumDate={parseLocalDate(maximumDate)}
      fill={fill}
      onChange={handleChange}
    />
  );
}
