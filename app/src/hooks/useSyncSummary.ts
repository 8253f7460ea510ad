import type { IconName } from '../components/Icon';
import { formatCount } from '../helpers/number.helper';
import { useIsOnline } from './useIsOnline';
import { useSyncStatus } from './useSyncStatus';

interface SyncSummary {
  state: 'synced' | 'pending' | 'offline' | 'error';
  icon: IconName;
  message: string;
}

/** Words the sync status for users. */
export function useSyncSummary(): SyncSummary {
  const isOnline = useIsOnline();
  const { pendingRowCount, rejectedRowCount, errorMessage } = useSyncStatus();
  const unsyncedCount = pendingRowCount + rejectedRowCount;
  const changes = formatCount(unsyncedCount, 'change');

  if (!isOnline) {
    const detail =
      unsyncedCount > 0 ? `${changes} will sync when you reconnect.` : 'You can keep logging.';
    return { state: 'offline', icon: 'cloud-off-outline', message: `You're offline. ${detail}` };
  }
  if (errorMessage !== null || rejectedRowCount > 0) {
    const message =
      unsyncedCount > 0
        ? `Couldn't sync. ${changes} saved on this phone only.`
        : "Couldn't check your account for changes.";
    return { state: 'error', icon: 'cloud-alert-outline', message };
  }
  return unsyncedCount > 0
    ? { state: 'pending', icon: 'cloud-upload-outline', message: `Syncing ${changes}…` }
    : { state: 'synced', icon: 'cloud-check-outline', message: 'Everything is synced.' };
}
