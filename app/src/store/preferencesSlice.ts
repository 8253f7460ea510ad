import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { closeSession } from './sessionSlice';

export const preferencesSchema = z.object({ dismissedNoticeIds: z.array(z.string()).catch([]) });

const initialState: z.infer<typeof preferencesSchema> = { dismissedNoticeIds: [] };

/** Interface state that belongs to this phone and never syncs. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    dismissNotice(state, action: PayloadAction<string>) {
      state.dismissedNoticeIds.push(action.payload);
    },
  },
  extraReducers: builder => builder.addCase(closeSession, () => initialState),
});

export const { dismissNotice } = preferencesSlice.actions;
