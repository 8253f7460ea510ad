import { zodResolver } from '@hookform/resolvers/zod';
import { signInRequestSchema, signUpRequestSchema } from '@katori/core/schemas/account.schemas';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useRequest } from '../../hooks/useRequest';
import { useServices } from '../../hooks/useServices';
import { startSession } from '../../store/sessionThunks';
import { Button } from '../Button';
import { Column } from '../Column';
import { FieldError } from '../FieldError';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface PasswordSignInProps {
  isSignUp: boolean;
  initialEmail: string;
  onEmailChange: (email: string) => void;
}

export function PasswordSignIn({
  isSignUp,
  initialEmail,
  onEmailChange,
}: PasswordSignInProps): ReactElement {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const { isBusy, errorMessage, runRequest, clearError } = useRequest();
  const { control, handleSubmit, setFocus, clearErrors } = useForm({
    resolver: zodResolver(isSignUp ? signUpRequestSchema : signInRequestSchema),
    defaultValues: { email: initialEmail, password: '' },
  });

  useEffect(() => {
    clearError();
    clearErrors();
  }, [clearError, clearErrors, isSignUp]);

  const submitForm = handleSubmit(credentials =>
    runRequest(async () => {
      const session = await (isSignUp ? api.signUp(credentials) : api.signIn(credentials));
      await dispatch(startSession(session));
    }),
  );

  return (
    <Column gap="lg">
      <EmailField
        control={control}
        name="email"
        label="E-mail"
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={onEmailChange}
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        isNew={isSignUp}
        onSubmitEditing={submitForm}
      />
      <FieldError message={errorMessage} />
      <Button
        label={isSignUp ? 'Create account' : 'Sign in'}
        size="large"
        isBusy={isBusy}
        onPress={submitForm}
      />
    </Column>
  );
}
