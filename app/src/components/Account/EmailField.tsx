import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../FormField';

export function EmailField<Input extends FieldValues, Output>(
  fieldProps: FormFieldProps<Input, Output>,
): ReactElement {
  return (
    <FormField
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      placeholder="name@example.com"
      {...fieldProps}
    />
  );
}
