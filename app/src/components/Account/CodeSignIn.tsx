import type { CodeRecipient } from '@katori/core/schemas/account.schemas';
import { type ReactElement, useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { startSession } from '../../store/sessionThunks';
import { OneTimeCodeFlow } from './OneTimeCodeFlow';

interface CodeSignInProps {
  initialAddress: string;
  onAddressChange: (address: string) => void;
}

function createRecipient(address: string): CodeRecipient {
  return address.includes('@') ? { email: address } : { phone: address };
}

export function CodeSignIn(addressProps: CodeSignInProps): ReactElement {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const [acceptsPhone, setAcceptsPhone] = useState(false);

  useEffect(() => {
    if (isOnline) {
      api.getSignInMethods().then(
        methods => setAcceptsPhone(methods.phoneCode),
        () => setAcceptsPhone(false),
      );
    }
  }, [api, isOnline]);

  return (
    <OneTimeCodeFlow
      {...addressProps}
      introduction="No password needed. We'll send you a code, and create your account if you're new."
      acceptsPhone={acceptsPhone}
      submitLabel="Continue"
      requestCode={address => api.requestCode(createRecipient(address))}
      submitCode={async ({ address, code }) => {
        const session = await api.signInWithCode({ ...createRecipient(address), code });
        await dispatch(startSession(session));
      }}
    />
  );
}
