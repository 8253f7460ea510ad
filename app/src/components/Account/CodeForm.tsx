import { zodResolver } from '@hookform/resolvers/zod';
import { CODE_LENGTH, codeSchema, newPasswordSchema } from '@katori/core/schemas/account.schemas';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRequest } from '../../hooks/useRequest';
import { Button } from '../Button';
import { CodeInput } from './CodeInput';
import { PasswordField } from './PasswordField';

const codeFormSchema = z.object({ code: codeSchema, password: z.string() });
const codeAndPasswordFormSchema = codeFormSchema.extend({ password: newPasswordSchema });
export type CodeFormValues = z.infer<typeof codeFormSchema>;

interface CodeFormProps {
  asksForPassword: boolean;
  submitLabel: string;
  onSubmit: (values: CodeFormValues) => Promise<void>;
}

export function CodeForm({ asksForPassword, submitLabel, onSubmit }: CodeFormProps): ReactElement {
  const { isBusy, errorMessage, runRequest, clearError } = useRequest();
  const { control, handleSubmit, setFocus, clearErrors } = useForm({
    resolver: zodResolver(asksForPassword ? codeAndPasswordFormSchema : codeFormSchema),
    defaultValues: { code: '', password: '' },
    reValidateMode: 'onSubmit',
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const submitForm = handleSubmit(values => runRequest(() => onSubmit(values)));

  function handleCodeChange(code: string): void {
    field.onChange(code);
    clearError();
    clearErrors('code');
    // The server limits attempts, so a key press that leaves the code unchanged must not submit.
    if (code.length < CODE_LENGTH || code === field.value) {
      return;
    }
    if (asksForPassword) {
      setFocus('password');
    } else {
      void submitForm();
    }
  }

  return (
    <>
      <CodeInput
        value={field.value}
        error={fieldState.error?.message ?? errorMessage}
        onChange={handleCodeChange}
      />
      {asksForPassword && (
        <PasswordField
          control={control}
          name="password"
          label="New password"
          isNew
          onChangeText={() => clearErrors('password')}
          onSubmitEditing={submitForm}
        />
      )}
      <Button label={submitLabel} size="large" isBusy={isBusy} onPress={submitForm} />
    </>
  );
}
