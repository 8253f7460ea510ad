import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { MessagePage } from '../components/Account/MessagePage';
import { Button } from '../components/Button';
import { colors } from '../constants/colors';
import { formatNumber } from '../helpers/number.helper';
import { useAppDispatch } from '../hooks/useAppDispatch';
import { useIsOnline } from '../hooks/useIsOnline';
import { useSyncStatus } from '../hooks/useSyncStatus';
import { signOut } from '../store/sessionThunks';
import { syncDiary } from '../store/syncThunks';

const OFFLINE_MESSAGE = "You're offline. The download continues as soon as you reconnect.";

/** Shown after a sign-in until the account's whole diary is on the phone. */
export function RestoreScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { isSyncing, pulledRowCount, errorMessage } = useSyncStatus();
  const failureMessage = useIsOnline() ? errorMessage : OFFLINE_MESSAGE;
  const signOutButton = (
    <Button label="Sign out" variant="link" onPress={() => dispatch(signOut())} />
  );

  if (failureMessage !== null && !isSyncing) {
    return (
      <MessagePage
        icon="cloud-off-outline"
        title="Couldn't get your diary"
        message={failureMessage}
      >
        <Button label="Try again" onPress={() => dispatch(syncDiary())} />
        {signOutButton}
      </MessagePage>
    );
  }
  const progress =
    pulledRowCount > 1 ? `${formatNumber(pulledRowCount)} entries so far.` : 'This takes a moment.';
  return (
    <MessagePage icon="cloud-download-outline" title="Getting your diary" message={progress}>
      <ActivityIndicator size="large" color={colors.accent} aria-hidden />
      {signOutButton}
    </MessagePage>
  );
}
