import { MIN_PASSWORD_LENGTH } from '@katori/core/schemas/account.schemas';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { FormField, type FormFieldProps } from '../FormField';
import { IconButton } from '../IconButton';

export function PasswordField<Input extends FieldValues, Output>({
  isNew,
  ...fieldProps
}: FormFieldProps<Input, Output> & { isNew: boolean }): ReactElement {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      {...fieldProps}
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      enterKeyHint="done"
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters.` : undefined}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textSecondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
    />
  );
}
