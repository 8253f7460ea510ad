import { createSlice, freeze, type PayloadAction } from '@reduxjs/toolkit';
import type { RecordsByTableKey } from '../storage/AccountDatabase';
import { closeSession } from './sessionSlice';

const initialState: RecordsByTableKey = {};

/** Mirrors the tables that screens observe. It changes only after a commit to storage. */
export const tablesSlice = createSlice({
  name: 'tables',
  initialState,
  reducers: {
    clearTables: () => initialState,
    setTables(state, action: PayloadAction<RecordsByTableKey>) {
      for (const [key, records] of Object.entries(action.payload)) {
        // Immer does not traverse a frozen array.
        state[key] = freeze(records);
      }
    },
  },
  extraReducers: builder => builder.addCase(closeSession, () => initialState),
});

export const { clearTables, setTables } = tablesSlice.actions;
