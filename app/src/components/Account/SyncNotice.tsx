import { type ReactElement, useEffect, useState } from 'react';
import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useSyncSummary } from '../../hooks/useSyncSummary';
import { syncDiary } from '../../store/syncThunks';
import { Notice } from '../Notice';

/** A sync that finishes within this time shows nothing, so the page does not jump on each save. */
const PENDING_NOTICE_DELAY_MS = 4000;

export function SyncNotice(): ReactElement | null {
  const dispatch = useAppDispatch();
  const { isSyncing } = useSyncStatus();
  const { state, icon, message } = useSyncSummary();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer =
      state === 'pending' ? setTimeout(() => setIsSlow(true), PENDING_NOTICE_DELAY_MS) : undefined;
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [state]);

  if (state === 'error') {
    const action = {
      label: isSyncing ? 'Trying…' : 'Retry',
      onPress: () => dispatch(syncDiary()),
    };
    return <Notice tone="warning" icon={icon} message={message} action={action} />;
  }
  return state === 'offline' || (state === 'pending' && isSlow) ? (
    <Notice tone="information" icon={icon} message={message} />
  ) : null;
}
