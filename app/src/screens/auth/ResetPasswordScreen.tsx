import type { ReactElement } from 'react';
import { OneTimeCodeFlow } from '../../components/Account/OneTimeCodeFlow';
import { InnerHeader } from '../../components/InnerHeader';
import { Screen } from '../../components/Screen';
import { NEW_ACCOUNT_MESSAGE, UNVERIFIED_ADDRESS_WARNING } from '../../helpers/account.helper';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useServices } from '../../hooks/useServices';
import type { AuthScreenProps } from '../../navigation/auth.types';
import { startSession } from '../../store/sessionThunks';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  return (
    <Screen header={<InnerHeader title="Reset password" />}>
      <OneTimeCodeFlow
        introduction={`We'll e-mail you a code to set a new password, which signs out your other phones. ${UNVERIFIED_ADDRESS_WARNING}`}
        initialAddress={route.params.email}
        asksForPassword
        submitLabel="Save and sign in"
        requestCode={email => api.requestCode({ email })}
        submitCode={async ({ address, code, password }) => {
          const session = await api.resetPassword({ email: address, code, password });
          await dispatch(startSession(session));
          showToast(
            session.isNewAccount
              ? { tone: 'information', message: NEW_ACCOUNT_MESSAGE }
              : { tone: 'success', message: 'Password changed.' },
          );
        }}
      />
    </Screen>
  );
}
