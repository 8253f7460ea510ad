import type { Account } from '@katori/core/schemas/account.schemas';
import { selectSessionStatus, type SessionStatus } from '../store/selectors';
import { useAppSelector } from './useAppSelector';

interface SessionInfo {
  status: SessionStatus;
  account: Account | null;
  /** The account whose session the server ended, until the next sign-in. */
  expiredAccount: Account | null;
}

export function useSession(): SessionInfo {
  const status = useAppSelector(selectSessionStatus);
  return { status, ...useAppSelector(state => state.session) };
}
