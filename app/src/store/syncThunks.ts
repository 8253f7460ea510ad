import { getErrorMessage } from '../services/ApiError';
import {
  applySyncExchange,
  clearQueueErrors,
  createSyncRequest,
  type SyncExchange,
} from '../storage/syncOperations';
import type { ActiveSession, AppThunk } from './store.types';
import { addPulledRows, finishSync, startSync } from './syncSlice';

/** Each commit of a long pull rewrites most location shards, so several pages share one commit. */
const PAGES_PER_COMMIT = 8;

/** Pushes one batch of pending rows and pulls up to `PAGES_PER_COMMIT` pages. */
function fetchExchanges({ database, abortController }: ActiveSession): AppThunk<SyncExchange[]> {
  return async (dispatch, _getState, { api }) => {
    const exchanges: SyncExchange[] = [];
    let request = await database.runTransaction(createSyncRequest);
    let hasMore = true;
    // After an abort, `api` may already hold the token of another account.
    while (hasMore && exchanges.length < PAGES_PER_COMMIT && !abortController.signal.aborted) {
      const response = await api.syncRows(request, abortController.signal);
      exchanges.push({ request, response });
      dispatch(addPulledRows(response.rows.length));
      request = { cursor: response.cursor, rows: [] };
      hasMore = response.hasMore;
    }
    return exchanges;
  };
}

function exchangeAllRows(session: ActiveSession): AppThunk {
  return async dispatch => {
    let isComplete = false;
    while (!isComplete && !session.abortController.signal.aborted) {
      const exchanges = await dispatch(fetchExchanges(session));
      const nextRequest = await session.database.runTransaction(async transaction => {
        for (const exchange of exchanges) {
          await applySyncExchange(transaction, exchange);
        }
        return createSyncRequest(transaction);
      });
      const lastResponse = exchanges.at(-1)?.response;
      isComplete =
        nextRequest.rows.length === 0 &&
        nextRequest.cursor === lastResponse?.cursor &&
        !lastResponse.hasMore;
    }
  };
}

/** Pushes every pending row and pulls every change. Resolves to false on failure. */
export function syncDiary({ retryRejectedRows = true } = {}): AppThunk<boolean> {
  return async (dispatch, _getState, { session }) => {
    if (!session) {
      return false;
    }
    const { signal } = session.abortController;
    return session.syncMutex.runExclusive(async () => {
      if (signal.aborted) {
        return false;
      }
      dispatch(startSync());
      let errorMessage: string | null = null;
      try {
        if (retryRejectedRows) {
          await session.database.runTransaction(clearQueueErrors);
        }
        await dispatch(exchangeAllRows(session));
      } catch (error) {
        errorMessage = getErrorMessage(error);
      }
      if (signal.aborted) {
        return false;
      }
      dispatch(finishSync({ errorMessage }));
      return errorMessage === null;
    });
  };
}
