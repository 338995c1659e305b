import { createSlice } from '@reduxjs/toolkit';

const initialState = { status: 'loading', failure: null };

export const startupSlice = createSlice({
  name: 'startup',
  initialState,
  reducers: {
    startupBegan: () => initialState,
    startupSucceeded: () => ({ status: 'ready', failure: null }),
    startupFailed: (_state, { payload: failure }) => ({
      status: 'failed',
      failure,
    }),
  },
  selectors: { selectStartup: state => state },
});

export const { startupBegan, startupSucceeded, startupFailed } =
  startupSlice.actions;
export const { selectStartup } = startupSlice.selectors;
