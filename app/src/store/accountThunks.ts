import type { Account, EmailCode } from '@katori/core/schemas/account.schemas';
import { saveStoredAccount } from '../storage/storedAccount';
import { setAccount } from './sessionSlice';
import type { AppThunk } from './store.types';

/** Ignores an `account` whose session ended during the request. */
function updateAccount(account: Account): AppThunk {
  return (dispatch, getState, { sessionMutex, storage }) =>
    sessionMutex.runExclusive(async () => {
      if (getState().session.account?.id === account.id) {
        dispatch(setAccount(account));
        await saveStoredAccount(storage, account);
      }
    });
}

/** Keeps the stored account on failure; the next resume or reconnect tries again. */
export function refreshAccount(): AppThunk {
  return (dispatch, _getState, { api }) =>
    api
      .getAccount()
      .then(account => dispatch(updateAccount(account)))
      .catch(() => undefined);
}

export function verifyEmail(request: EmailCode): AppThunk {
  return async (dispatch, _getState, { api }) => {
    await dispatch(updateAccount(await api.verifyEmail(request)));
  };
}
