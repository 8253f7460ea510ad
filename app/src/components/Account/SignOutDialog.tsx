import type { Account } from '@katori/core/schemas/account.schemas';
import type { ReactElement } from 'react';
import { formatCount } from '../../helpers/number.helper';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useMealDrafts } from '../../hooks/useMealDrafts';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { signOut } from '../../store/sessionThunks';
import { Dialog } from '../Dialog';
import { Notice } from '../Notice';

interface SignOutDialogProps {
  account: Account;
  onClose: () => void;
}

function getAccessWarning({ email, isEmailVerified, phone }: Account): string | undefined {
  if (isEmailVerified || phone !== null) {
    return undefined;
  }
  return email === null
    ? "This account has no e-mail address, so you won't be able to sign in again. Add one first."
    : "Your e-mail isn't verified, so only your password can get you back in.";
}

export function SignOutDialog({ account, onClose }: SignOutDialogProps): ReactElement {
  const dispatch = useAppDispatch();
  const { pendingRowCount, rejectedRowCount } = useSyncStatus();
  const unsyncedCount = pendingRowCount + rejectedRowCount + useMealDrafts().length;
  const accessWarning = getAccessWarning(account);
  return (
    <Dialog
      title="Sign out?"
      message="Your diary stays in your account and is removed from this phone."
      confirmLabel="Sign out"
      isDestructive
      onConfirm={() => dispatch(signOut())}
      onCancel={onClose}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          icon="cloud-off-outline"
          title={`${formatCount(unsyncedCount, 'change')} not synced yet`}
          message="Unsynced changes reach your account only when you sign in again on this phone."
        />
      )}
      {accessWarning !== undefined && <Notice tone="warning" message={accessWarning} />}
    </Dialog>
  );
}
