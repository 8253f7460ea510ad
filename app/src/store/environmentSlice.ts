import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const environmentSlice = createSlice({
  name: 'environment',
  initialState: {
    isOnline: true,
    /** Milliseconds since the epoch, refreshed every minute and on resume. */
    currentTime: 0,
  },
  reducers: {
    setIsOnline(state, action: PayloadAction<boolean>) {
      state.isOnline = action.payload;
    },
    setCurrentTime(state, action: PayloadAction<number>) {
      state.currentTime = action.payload;
    },
  },
});

export const { setIsOnline, setCurrentTime } = environmentSlice.actions;

/** Dispatched when the app returns to the foreground. */
export const resumeApp = createAction('environment/resumeApp');
