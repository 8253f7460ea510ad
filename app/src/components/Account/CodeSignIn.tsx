import type { CodeRecipient } from '@katori/core/schemas/account.schemas';
import { type ReactElement, useEffect, useState } from 'react';
import { NEW_ACCOUNT_MESSAGE, UNVERIFIED_ADDRESS_WARNING } from '../../helpers/account.helper';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import { startSession } from '../../store/sessionThunks';
import { OneTimeCodeFlow } from './OneTimeCodeFlow';

const INTRODUCTION = "No password needed: we'll send you a code.";

interface CodeSignInProps {
  isSignUp: boolean;
  initialAddress: string;
  onAddressChange: (address: string) => void;
}

function createRecipient(address: string): CodeRecipient {
  return address.includes('@') ? { email: address } : { phone: address };
}

export function CodeSignIn({ isSignUp, ...addressProps }: CodeSignInProps): ReactElement {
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
      introduction={isSignUp ? INTRODUCTION : `${INTRODUCTION} ${UNVERIFIED_ADDRESS_WARNING}`}
      acceptsPhone={acceptsPhone}
      submitLabel="Continue"
      requestCode={address => api.requestCode(createRecipient(address))}
      submitCode={async ({ address, code }) => {
        const session = await api.signInWithCode({ ...createRecipient(address), code });
        await dispatch(startSession(session));
        if (session.isNewAccount && !isSignUp) {
          showToast({ tone: 'information', message: NEW_ACCOUNT_MESSAGE });
        }
      }}
    />
  );
}
