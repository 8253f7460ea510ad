import type { ReactElement } from 'react';
import { useDismissedNotice } from '../../hooks/useDismissedNotice';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useSession';
import { Notice } from '../Notice';

export function VerifyEmailNotice(): ReactElement | null {
  const navigation = useMainNavigation();
  const { account } = useSession();
  const { isDismissed, dismissNotice } = useDismissedNotice('verifyEmail');
  const openVerification = (): void => navigation.navigate('VerifyEmail');

  if (!account || account.isEmailVerified || account.phone !== null) {
    return null;
  }
  // Not dismissible: without an address, the account cannot be signed in to again.
  if (account.email === null) {
    return (
      <Notice
        tone="warning"
        message="Another account verified your e-mail address. Add a new one to keep access to your diary."
        action={{ label: 'Add e-mail', onPress: openVerification }}
      />
    );
  }
  return isDismissed ? null : (
    <Notice
      tone="information"
      icon="email-outline"
      message="Verify your e-mail to protect your diary."
      action={{ label: 'Verify', onPress: openVerification }}
      onDismiss={dismissNotice}
    />
  );
}
