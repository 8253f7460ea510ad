import { getLocalDate, parseLocalDate } from '@katori/core/days/localDate';
import type { LocalDate } from '@katori/core/schemas/common.schemas';
import { format } from 'date-fns';
import type { ReactElement } from 'react';
import { useServices } from '../hooks/useServices';
import { AppText } from './AppText';
import { Column } from './Column';
import { SelectedValue } from './SelectedValue';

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
  const { DateTimeField } = useServices().device;
  const text = format(parseLocalDate(value), 'd MMM yyyy');
  const handleChange = (instant: Date) => {
    const date = getLocalDate(instant, 0);
    if (date <= maximumDate) {
      onChange(date);
    }
  };
  return (
    <Column gap="xxs" fill={fill}>
      <AppText variant="label" aria-hidden>
        {label}
      </AppText>
      <DateTimeField
        mode="date"
        accessibilityLabel={`${label}, ${text}`}
        value={parseLocalDate(value)}
        maximumDate={parseLocalDate(maximumDate)}
        onChange={handleChange}
      >
        <SelectedValue text={text} icon="calendar-outline" />
      </DateTimeField>
    </Column>
  );
}
