import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { closeSession } from './sessionSlice';

interface SyncState {
  isSyncing: boolean;
  /** The number of rows pulled by the current or last sync. */
  pulledRowCount: number;
  /** Why the last sync failed, worded for users; `null` after a success. */
  errorMessage: string | null;
}

const initialState: SyncState = { isSyncing: false, pulledRowCount: 0, errorMessage: null };

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    startSync(state) {
      state.isSyncing = true;
      state.pulledRowCount = 0;
    },
    addPulledRows(state, action: PayloadAction<number>) {
      state.pulledRowCount += action.payload;
    },
    finishSync(state, action: PayloadAction<{ errorMessage: string | null }>) {
      state.isSyncing = false;
      state.errorMessage = action.payload.errorMessage;
    },
  },
  extraReducers: builder => builder.addCase(closeSession, () => initialState),
});

export const { startSync, addPulledRows, finishSync } = syncSlice.actions;

/** Asks the scheduler to push rows that were just queued. */
export const schedulePush = createAction('sync/schedulePush');
