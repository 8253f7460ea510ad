import {
  MAX_PUSH_ROW_COUNT,
  type SyncRequest,
  type SyncResponse,
} from '@katori/core/schemas/sync.schemas';
import { ApiError, getErrorMessage } from '../services/ApiError';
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

/** About 65 kB of meals, which 2G transfers in both directions within the request's timeout. */
const SLOW_CONNECTION_ROW_COUNT = 50;
/** At this speed a full page, which is 20 times larger, also arrives within the timeout. */
const FAST_RESPONSE_MS = 2000;

const STORAGE_ERROR_MESSAGE =
  "This phone couldn't store your diary. Check that it has free storage.";

function sendSyncRequest(session: ActiveSession, request: SyncRequest): AppThunk<SyncResponse> {
  return async (_dispatch, _getState, { api, getNow }) => {
    const pageSize = session.isConnectionSlow ? SLOW_CONNECTION_ROW_COUNT : undefined;
    const startTime = getNow().getTime();
    try {
      const response = await api.syncRows({ ...request, pageSize });
      if (getNow().getTime() - startTime < FAST_RESPONSE_MS) {
        session.isConnectionSlow = false;
      }
      return response;
    } catch (error) {
      // Any failure counts, because Android reports a timeout as a network error.
      session.isConnectionSlow = true;
      throw error;
    }
  };
}

/**
 * Pushes one batch of pending rows, pulls up to `PAGES_PER_COMMIT` pages and commits what arrived,
 * also when a request fails. Resolves to true when nothing is left to push or pull.
 */
function syncBatch(session: ActiveSession): AppThunk<boolean> {
  const { database } = session;
  const { signal } = session.abortController;

  function readRequest(): Promise<SyncRequest> {
    const maxRowCount = session.isConnectionSlow ? SLOW_CONNECTION_ROW_COUNT : MAX_PUSH_ROW_COUNT;
    return database.runTransaction(transaction => createSyncRequest(transaction, maxRowCount));
  }

  return async dispatch => {
    const exchanges: SyncExchange[] = [];
    let request = await readRequest();
    let hasMore = true;
    try {
      // After an abort, `api` may already hold the token of another account.
      while (hasMore && exchanges.length < PAGES_PER_COMMIT && !signal.aborted) {
        const response = await dispatch(sendSyncRequest(session, request));
        exchanges.push({ request, response });
        dispatch(addPulledRows(response.rows.length));
        request = { cursor: response.cursor, rows: [] };
        hasMore = response.hasMore;
      }
    } finally {
      await database.runTransaction(async transaction => {
        for (const exchange of exchanges) {
          await applySyncExchange(transaction, exchange);
        }
      });
    }
    const nextRequest = await readRequest();
    return !hasMore && nextRequest.rows.length === 0 && nextRequest.cursor === request.cursor;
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
        let isComplete = false;
        while (!isComplete && !signal.aborted) {
          isComplete = await dispatch(syncBatch(session));
        }
      } catch (error) {
        errorMessage = error instanceof ApiError ? getErrorMessage(error) : STORAGE_ERROR_MESSAGE;
      }
      if (signal.aborted) {
        return false;
      }
      dispatch(finishSync({ errorMessage }));
      return errorMessage === null;
    });
  };
}
