import type { ThunkAction, ThunkDispatch, UnknownAction } from '@reduxjs/toolkit';
import type { Mutex } from 'async-mutex';
import type { PersistState } from 'redux-persist';
import type { AccountDatabase } from '../storage/AccountDatabase';
import type { Api } from '../types/api.types';
import type { PhotoFiles, Reminders, TokenStore } from '../types/device.types';
import type { KeyValueStorage } from '../types/services.types';
import type { environmentSlice } from './environmentSlice';
import type { preferencesSlice } from './preferencesSlice';
import type { sessionSlice } from './sessionSlice';
import type { syncSlice } from './syncSlice';
import type { tablesSlice } from './tablesSlice';

export interface StoreDependencies {
  api: Api;
  storage: KeyValueStorage;
  device: {
    tokenStore: TokenStore;
    reminders: Pick<Reminders, 'clearReminders' | 'getWaterActions' | 'deleteWaterAction'>;
    photoFiles: Pick<PhotoFiles, 'clearCache' | 'deleteQueuedPhoto'>;
  };
  getNow(): Date;
  /** Shows a banner with `message`, which is worded for users. */
  showError(message: string): void;
}

/** The resources of one signed-in session. */
export interface ActiveSession {
  database: AccountDatabase;
  syncMutex: Mutex;
  /** Aborted when the session ends. */
  abortController: AbortController;
  /** True from a failed sync request until a fast response. Requests are smaller meanwhile. */
  isConnectionSlow: boolean;
}

export interface ThunkContext extends StoreDependencies {
  session: ActiveSession | undefined;
  /** Keeps a sign-in from overlapping the clean-up of the previous session. */
  sessionMutex: Mutex;
}

export interface RootState {
  session: ReturnType<typeof sessionSlice.reducer>;
  tables: ReturnType<typeof tablesSlice.reducer>;
  sync: ReturnType<typeof syncSlice.reducer>;
  environment: ReturnType<typeof environmentSlice.reducer>;
  preferences: ReturnType<typeof preferencesSlice.reducer> & { _persist: PersistState };
}

export type AppDispatch = ThunkDispatch<RootState, ThunkContext, UnknownAction>;
export type AppThunk<Result = void> = ThunkAction<
  Promise<Result>,
  RootState,
  ThunkContext,
  UnknownAction
>;
