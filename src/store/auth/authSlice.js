import { createSlice } from '@reduxjs/toolkit';

const initialState = {
  terminal: null,
  user: null,
  isTerminalRejected: false,
  sessionFailure: null,
};

export const authSlice = createSlice({
  name: 'auth',
  initialState,
  reducers: {
    sessionLoaded: (_state, { payload: { terminal, user } }) => ({
      ...initialState,
      terminal,
      user,
    }),
    sessionEnded(state, { payload: failure }) {
      state.user = null;
      state.sessionFailure = failure;
    },
    terminalRejected(state) {
      state.isTerminalRejected = true;
    },
    terminalReset: () => initialState,
  },
  selectors: {
    selectUser: state => state.user,
    selectTerminal: state => state.terminal,
    selectSessionFailure: state => state.sessionFailure,
    selectNeedsTerminalCode: state =>
      state.terminal === null || state.isTerminalRejected,
  },
});

export const { sessionLoaded, sessionEnded, terminalRejected, terminalReset } =
  authSlice.actions;
export const {
  selectUser,
  selectTerminal,
  selectSessionFailure,
  selectNeedsTerminalCode,
} = authSlice.selectors;
