import type { Account, Session } from '@katori/core/schemas/account.schemas';
import { Mutex } from 'async-mutex';
import { AccountDatabase } from '../storage/AccountDatabase';
import { removeAccountData, removeSyncedData } from '../storage/accountKeys';
import { getPartition } from '../storage/partitions';
import {
  deleteStoredAccount,
  loadStoredAccount,
  saveStoredAccount,
} from '../storage/storedAccount';
import {
  defineRowTable,
  DRAFT_TABLE,
  INDEX_TABLE,
  PULL_STATE_TABLE,
} from '../storage/tableDefinitions';
import { resumeApp } from './environmentSlice';
import { selectMealDrafts, selectToday } from './selectors';
import { closeSession, openSession } from './sessionSlice';
import type { ActiveSession, AppThunk, ThunkContext } from './store.types';
import { schedulePush } from './syncSlice';
import { clearTables, setTables } from './tablesSlice';
import { findSignedOutToken, revokeSignedOutToken } from './tokenRevocation';

const REPAIR_MESSAGE =
  'Some data on this phone was damaged. Katori is restoring it from your account.';
const CLEAN_UP_MESSAGE = "You are signed out, but some data couldn't be removed from this phone.";

/** The tables that selectors read without a loading state. */
const START_UP_TABLES = [
  INDEX_TABLE,
  PULL_STATE_TABLE,
  DRAFT_TABLE,
  ...['profile', 'targets', 'milestones', 'userFoods', 'favourites'].map(defineRowTable),
];

/** Attempts every removal, also when one fails. Pending rows and drafts stay. */
async function removeSessionData({ device, storage, showError }: ThunkContext): Promise<void> {
  // Either removal ends the session. It goes first, so that a kill cannot leave half a diary open.
  const sessionResults = await Promise.allSettled([
    deleteStoredAccount(storage).catch(() => device.tokenStore.deleteToken()),
  ]);
  const dataResults = await Promise.allSettled([
    removeSyncedData(storage),
    device.reminders.clearReminders(),
    device.photoFiles.clearCache(),
  ]);
  if ([...sessionResults, ...dataResults].some(result => result.status === 'rejected')) {
    showError(CLEAN_UP_MESSAGE);
  }
}

/** Does nothing if `session` has already ended. */
function endSession(
  session: ActiveSession | undefined,
  cause: 'signOut' | 'expiry' | 'accountDeletion',
): AppThunk {
  return (dispatch, _getState, context) =>
    context.sessionMutex.runExclusive(async () => {
      if (!session || session !== context.session) {
        return;
      }
      context.session = undefined;
      session.abortController.abort();
      context.api.setAuthorisation(undefined);
      await session.database.closeDatabase();
      dispatch(closeSession({ isExpired: cause === 'expiry' }));
      await removeSessionData(context);
      if (cause !== 'signOut') {
        // The server has already revoked the token, so a failure to delete it is harmless.
        await context.device.tokenStore.deleteToken().catch(() => undefined);
      }
    });
}

function activateSession(account: Account, token: string, isNewAccount = false): AppThunk {
  return async (dispatch, getState, context) => {
    // An activation that failed part-way may have loaded tables of another account.
    dispatch(clearTables());
    const database = new AccountDatabase(context.storage, account.id, {
      onTablesChanged: tables => dispatch(setTables(tables)),
      onCorruptionRepaired() {
        context.showError(REPAIR_MESSAGE);
        dispatch(schedulePush());
      },
    });
    await database.openDatabase();
    if (isNewAccount) {
      await database.runTransaction(async transaction => {
        (await transaction.openTable(PULL_STATE_TABLE)).putRecord({ cursor: 0, phase: 'complete' });
      });
    }
    await database.observeTables(START_UP_TABLES);
    // Saves Today its loading state. On failure, Today reads these again and offers a retry.
    const today = selectToday(getState());
    const todayPartitions = [getPartition('meals', today), getPartition('waterLogs', today)];
    await database.observeTables(todayPartitions.map(defineRowTable)).catch(() => undefined);

    const session: ActiveSession = {
      database,
      syncMutex: new Mutex(),
      abortController: new AbortController(),
      isConnectionSlow: false,
    };
    context.session = session;
    context.api.setAuthorisation({
      token,
      onUnauthorised: () => void dispatch(endSession(session, 'expiry')),
    });
    dispatch(openSession(account));
  };
}

/** Opens the stored session, if there is one. Rejects when storage is unreadable. */
export function restoreSession(): AppThunk {
  return (dispatch, _getState, context) =>
    context.sessionMutex.runExclusive(async () => {
      // The session outlives an Android activity.
      if (context.session) {
        dispatch(resumeApp());
        return;
      }
      const [account, token] = await Promise.all([
        loadStoredAccount(context.storage),
        context.device.tokenStore.loadToken().catch(() => null),
      ]);
      // The keychain failed, as it does once Android has copied the app's files to a new phone
      // without their key. Signing in again replaces the token and reopens the account's tables.
      if (token === null) {
        return;
      }
      if (account && token) {
        await dispatch(activateSession(account, token));
      } else if (account || (await findSignedOutToken(context))) {
        // Completes a sign-out that was interrupted or offline.
        await removeSessionData(context);
        void dispatch(revokeSignedOutToken());
      }
    });
}

/** Stores and opens a session that the server just issued. */
export function startSession({ account, token, isNewAccount }: Session): AppThunk {
  return (dispatch, _getState, context) =>
    context.sessionMutex.runExclusive(async () => {
      const { api, device, storage } = context;
      if (context.session) {
        return;
      }
      // In this order, a kill at any point cannot pair one account with another's token.
      await deleteStoredAccount(storage);
      await removeSyncedData(storage, account.id);
      const previousToken = await findSignedOutToken(context);
      if (previousToken !== undefined) {
        // The last attempt: the keychain holds one token.
        api.signOut(previousToken).catch(() => undefined);
      }
      await device.tokenStore.saveToken(token);
      await saveStoredAccount(storage, account);
      await dispatch(activateSession(account, token, isNewAccount));
    });
}

/** Works offline: the token is then revoked once the server is reachable. */
export function signOut(): AppThunk {
  return async (dispatch, _getState, { session }) => {
    await dispatch(endSession(session, 'signOut'));
    await dispatch(revokeSignedOutToken());
  };
}

function deleteWaterActions(accountId: string): AppThunk {
  return async (_dispatch, _getState, { device }) => {
    for (const action of await device.reminders.getWaterActions(accountId)) {
      await device.reminders.deleteWaterAction(action.id);
    }
  };
}

/** Wipes the phone, including pending rows and drafts, once the server confirms the deletion. */
export function deleteAccount(): AppThunk {
  return async (dispatch, getState, { api, device, session, storage, showError }) => {
    const { account } = getState().session;
    const drafts = selectMealDrafts(getState());
    if (!account) {
      return;
    }
    await api.deleteAccount();
    await dispatch(endSession(session, 'accountDeletion'));
    await Promise.all([
      removeAccountData(storage, account.id),
      dispatch(deleteWaterActions(account.id)),
      ...drafts.map(draft => device.photoFiles.deleteQueuedPhoto(draft.id)),
    ]).catch(() => showError(CLEAN_UP_MESSAGE));
  };
}
