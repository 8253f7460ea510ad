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
import { selectMealDrafts, selectToday } from './selectors';
import { closeSession, openSession } from './sessionSlice';
import type { ActiveSession, AppThunk } from './store.types';
import { schedulePush } from './syncSlice';
import { setTables } from './tablesSlice';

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

type EndReason = 'signedOut' | 'expired' | 'accountDeleted';

/** Pending rows and drafts stay for the same account, unless it was deleted. */
export function endSession(session: ActiveSession | undefined, reason: EndReason): AppThunk {
  return (dispatch, getState, context) =>
    context.sessionMutex.runExclusive(async () => {
      const { api, device, storage } = context;
      const { account } = getState().session;
      if (!session || session !== context.session || !account) {
        return;
      }
      context.session = undefined;
      session.abortController.abort();
      api.setAuthorisation(undefined);
      await session.database.closeDatabase();
      const isDeleted = reason === 'accountDeleted';
      const deletedDrafts = isDeleted ? selectMealDrafts(getState()) : [];
      dispatch(closeSession({ isExpired: reason === 'expired' }));

      const results = await Promise.allSettled([
        deleteStoredAccount(storage),
        isDeleted ? removeAccountData(storage, account.id) : removeSyncedData(storage),
        device.tokenStore.deleteToken(),
        device.reminders.clearReminders(),
        device.photoFiles.clearCache(),
        ...deletedDrafts.map(draft => device.photoFiles.deleteQueuedPhoto(draft.id)),
      ]);
      if (results.some(result => result.status === 'rejected')) {
        context.showError(CLEAN_UP_MESSAGE);
      }
    });
}

function activateSession(account: Account, token: string, isNewAccount = false): AppThunk {
  return async (dispatch, getState, context) => {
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

    const session = { database, syncMutex: new Mutex(), abortController: new AbortController() };
    context.session = session;
    context.api.setAuthorisation({
      token,
      onUnauthorised: () => void dispatch(endSession(session, 'expired')),
    });
    dispatch(openSession(account));
  };
}

/** Opens the stored session, if there is one. Rejects when storage or the keychain is unreadable. */
export function restoreSession(): AppThunk {
  return (dispatch, _getState, context) =>
    context.sessionMutex.runExclusive(async () => {
      const [account, token] = await Promise.all([
        loadStoredAccount(context.storage),
        context.device.tokenStore.loadToken(),
      ]);
      // The iOS keychain outlives an uninstall, so a token alone is not a session.
      if (account && token && !context.session) {
        await dispatch(activateSession(account, token));
      }
    });
}

/** Stores and opens a session that the server just issued. */
export function startSession({ account, token, isNewAccount }: Session): AppThunk {
  return (dispatch, _getState, context) =>
    context.sessionMutex.runExclusive(async () => {
      const { device, storage } = context;
      if (context.session) {
        return;
      }
      // In this order, a kill at any point cannot pair one account with another's token.
      await deleteStoredAccount(storage);
      await removeSyncedData(storage, account.id);
      await device.tokenStore.saveToken(token);
      await saveStoredAccount(storage, account);
      await dispatch(activateSession(account, token, isNewAccount));
    });
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { api, session }) => {
    // Signing out works offline. The token is deleted from the phone even if it is not revoked.
    api.signOut().catch(() => undefined);
    await dispatch(endSession(session, 'signedOut'));
  };
}
