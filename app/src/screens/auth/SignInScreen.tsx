import { type ReactElement, useState } from 'react';
import { CodeSignIn } from '../../components/Account/CodeSignIn';
import { PasswordSignIn } from '../../components/Account/PasswordSignIn';
import { Button } from '../../components/Button';
import { InnerHeader } from '../../components/InnerHeader';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useSession } from '../../hooks/useSession';
import type { AuthScreenProps } from '../../navigation/auth.types';

const METHODS = [
  { value: 'password', label: 'Password' },
  { value: 'code', label: 'One-time code' },
] as const;

export function SignInScreen({ navigation, route }: AuthScreenProps<'SignIn'>): ReactElement {
  const isSignUp = route.params.mode === 'signUp';
  const { expiredAccount } = useSession();
  const [address, setAddress] = useState(expiredAccount?.phone ?? expiredAccount?.email ?? '');
  const [method, setMethod] = useState(expiredAccount?.phone ? 'code' : 'password');
  const title = isSignUp ? 'Create your account' : 'Welcome back';

  return (
    <Screen header={<InnerHeader title={title} onBack={() => navigation.popTo('Welcome')} />}>
      {expiredAccount && !isSignUp && (
        <Notice
          tone="information"
          message="Your session has ended. Sign in again; anything not yet synced is kept on this phone."
        />
      )}
      <SegmentedControl
        label="Sign-in method"
        options={METHODS}
        value={method}
        onChange={setMethod}
      />
      {method === 'password' ? (
        <PasswordSignIn isSignUp={isSignUp} initialEmail={address} onEmailChange={setAddress} />
      ) : (
        <CodeSignIn isSignUp={isSignUp} initialAddress={address} onAddressChange={setAddress} />
      )}
      {method === 'password' && !isSignUp && (
        <Button
          label="Forgot password?"
          variant="link"
          onPress={() => navigation.navigate('ResetPassword', { email: address })}
        />
      )}
      {method === 'password' && (
        <Button
          label={isSignUp ? 'I already have an account' : "I'm new to Katori"}
          variant="outline"
          onPress={() => navigation.setParams({ mode: isSignUp ? 'signIn' : 'signUp' })}
        />
      )}
    </Screen>
  );
}
