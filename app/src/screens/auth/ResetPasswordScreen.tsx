import type { ReactElement } from 'react';
import { OneTimeCodeFlow } from '../../components/Account/OneTimeCodeFlow';
import { InnerHeader } from '../../components/InnerHeader';
import { Screen } from '../../components/Screen';
import { showToast } from '../../helpers/toast.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useServices } from '../../hooks/useServices';
import type { AuthScreenProps } from '../../navigation/auth.types';
import { startSession } from '../../store/sessionThunks';

const NEW_ACCOUNT_MESSAGE =
  'No account had verified this address, so we started a new one for you.';

export function ResetPasswordScreen({ route }: AuthScreenProps<'ResetPassword'>): ReactElement {
  const { api } = useServices();
  const dispatch = useAppDispatch();
  return (
    <Screen header={<InnerHeader title="Reset password" />}>
      <OneTimeCodeFlow
        introduction="We'll e-mail you a code so that you can choose a new password. Your other phones will be signed out."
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
