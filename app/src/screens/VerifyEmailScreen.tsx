import { type ReactElement, useState } from 'react';
import { OneTimeCodeFlow } from '../components/Account/OneTimeCodeFlow';
import { InnerHeader } from '../components/InnerHeader';
import { Screen } from '../components/Screen';
import { getEmailTask } from '../helpers/account.helper';
import { showToast } from '../helpers/toast.helper';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useServices } from '../hooks/useServices';
import { useSession } from '../hooks/useSession';
import type { MainScreenProps } from '../navigation/navigation.types';
import { verifyEmail } from '../store/accountThunks';

export function VerifyEmailScreen({ navigation }: MainScreenProps<'VerifyEmail'>): ReactElement {
  const { account } = useSession();
  const { api } = useServices();
  const dispatch = useAppDispatch();
  // Fixed on opening, so that the title does not change while the screen closes.
  const [task] = useState(() => getEmailTask(account));
  return (
    <Screen header={<InnerHeader title={task.title} />}>
      <OneTimeCodeFlow
        introduction={task.introduction}
        initialAddress={account?.isEmailVerified ? '' : (account?.email ?? '')}
        submitLabel="Verify"
        requestCode={email => api.requestEmailCode(email)}
        submitCode={async ({ address, code }) => {
          await dispatch(verifyEmail({ email: address, code }));
          showToast({ tone: 'success', message: 'E-mail address verified.' });
          if (navigation.isFocused()) {
            navigation.goBack();
          }
        }}
      />
    </Screen>
  );
}
