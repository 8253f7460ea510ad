import { createListenerMiddleware, isAnyOf, type Middleware } from '@reduxjs/toolkit';
import { refreshAccount } from './accountThunks';
import { resumeApp } from './environmentSlice';
import { openSession } from './sessionSlice';
import type { AppDispatch, RootState } from './store.types';
import { schedulePush } from './syncSlice';
import { syncDiary } from './syncThunks';
import { revokeSignedOutToken } from './tokenRevocation';

const PUSH_DEBOUNCE_MS = 300;
const FIRST_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 300_000;

const isSyncTrigger = isAnyOf(openSession, resumeApp, schedulePush);

/** Exponential back-off. The jitter spreads the retries of many phones after a server outage. */
function getRetryDelayMs(retryIndex: number): number {
  const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** retryIndex, MAX_RETRY_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Syncs after sign-in, start-up, a write, a reconnect and a resume, and retries on failure. */
export function createSyncScheduler(): Middleware<object, RootState> {
  const listener = createListenerMiddleware<RootState>();
  listener.startListening.withTypes<RootState, AppDispatch>()({
    predicate: (action, state, previousState) =>
      isSyncTrigger(action) || (state.environment.isOnline && !previousState.environment.isOnline),

    async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
      const canSync = (): boolean =>
        getState().environment.isOnline && getState().session.account !== null;
      const isPush = schedulePush.match(action);

      cancelActiveListeners();
      if (isPush) {
        await delay(PUSH_DEBOUNCE_MS);
      } else if (canSync()) {
        void dispatch(refreshAccount());
      } else if (getState().environment.isOnline) {
        void dispatch(revokeSignedOutToken());
      }
      for (let retryIndex = 0; canSync(); retryIndex += 1) {
        if (await dispatch(syncDiary({ retryRejectedRows: !isPush }))) {
          return;
        }
        await delay(getRetryDelayMs(retryIndex));
      }
    },
  });
  return listener.middleware;
}
