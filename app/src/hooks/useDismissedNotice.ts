import { dismissNotice } from '../store/preferencesSlice';
import { useAppDispatch } from './useAppDispatch';
import { useAppSelector } from './useAppSelector';

interface DismissedNotice {
  isDismissed: boolean;
  dismissNotice(): void;
}

/** Remembers on this phone, until sign-out, that the notice `noticeId` was dismissed. */
export function useDismissedNotice(noticeId: string): DismissedNotice {
  const dispatch = useAppDispatch();
  return {
    isDismissed: useAppSelector(state => state.preferences.dismissedNoticeIds.includes(noticeId)),
    dismissNotice: () => dispatch(dismissNotice(noticeId)),
  };
}
