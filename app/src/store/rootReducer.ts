import { combineReducers, type Reducer } from '@reduxjs/toolkit';
import { persistReducer } from 'redux-persist';
import type { KeyValueStorage } from '../types/services.types';
import { environmentSlice } from './environmentSlice';
import { preferencesSchema, preferencesSlice } from './preferencesSlice';
import { sessionSlice } from './sessionSlice';
import type { RootState } from './store.types';
import { syncSlice } from './syncSlice';
import { tablesSlice } from './tablesSlice';

/**
 * redux-persist stores only the preferences. It replaces a value that it failed to read and cannot
 * write several keys atomically, so the diary goes through `AccountDatabase`.
 */
export function createRootReducer(storage: KeyValueStorage): Reducer<RootState> {
  return combineReducers({
    session: sessionSlice.reducer,
    tables: tablesSlice.reducer,
    sync: syncSlice.reducer,
    environment: environmentSlice.reducer,
    preferences: persistReducer(
      {
        key: 'preferences',
        version: 1,
        storage,
        timeout: 0,
        migrate: async state => state && { ...state, ...preferencesSchema.parse(state) },
      },
      preferencesSlice.reducer,
    ),
  });
}
