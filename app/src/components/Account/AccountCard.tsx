import { type ReactElement, useState } from 'react';
import { getEmailTask } from '../../helpers/account.helper';
import { useMainNavigation } from '../../hooks/useMainNavigation';
import { useSession } from '../../hooks/useSession';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { SignOutDialog } from './SignOutDialog';

export function AccountCard(): ReactElement | null {
  const navigation = useMainNavigation();
  const { account } = useSession();
  const [openDialog, setOpenDialog] = useState<'signOut' | 'deleteAccount'>();
  const closeDialog = (): void => setOpenDialog(undefined);
  if (!account) {
    return null;
  }

  const verificationBadge = account.isEmailVerified ? (
    <Badge label="Verified" icon="check" />
  ) : (
    <Badge label="Not verified" tone="warning" />
  );
  return (
    <Card title="Account" trailing={account.email !== null && verificationBadge}>
      {account.phone !== null && (
        <ListRow icon="cellphone" title="Mobile number" description={account.phone} />
      )}
      <ListRow
        icon="email-outline"
        title={getEmailTask(account).title}
        description={account.email ?? undefined}
        onPress={() => navigation.navigate('VerifyEmail')}
      />
      <ListRow
        icon="logout"
        title="Sign out"
        isDestructive
        onPress={() => setOpenDialog('signOut')}
      />
      <ListRow
        icon="trash-can-outline"
        title="Delete account"
        isDestructive
        onPress={() => setOpenDialog('deleteAccount')}
      />
      {openDialog === 'signOut' && <SignOutDialog account={account} onClose={closeDialog} />}
      {openDialog === 'deleteAccount' && <DeleteAccountDialog onClose={closeDialog} />}
    </Card>
  );
}
