import type { Account } from '@katori/core/schemas/account.schemas';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  account: Account | null;
  /** The account whose session the server ended, until the next sign-in. */
  expiredAccount: Account | null;
}

const initialState: SessionState = { account: null, expiredAccount: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    openSession: (_state, action: PayloadAction<Account>) => ({
      account: action.payload,
      expiredAccount: null,
    }),
    setAccount(state, action: PayloadAction<Account>) {
      state.account = action.payload;
    },
    closeSession: (state, action: PayloadAction<{ isExpired: boolean }>) => ({
      account: null,
      expiredAccount: action.payload.isExpired ? state.account : null,
    }),
  },
});

export const { openSession, setAccount, closeSession } = sessionSlice.actions;
