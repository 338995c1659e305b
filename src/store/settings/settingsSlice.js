import { createSlice } from '@reduxjs/toolkit';
import { terminalReset } from '../auth/authSlice';

const initialState = {
  isScanSoundOn: true,
  isCameraOnByDefault: true,
  defaultPaper: 'A4',
};

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, { payload }) => ({ ...state, ...payload }),
  },
  extraReducers: builder => builder.addCase(terminalReset, () => initialState),
  selectors: { selectSettings: state => state },
});

export const { settingsChanged } = settingsSlice.actions;
export const { selectSettings } = settingsSlice.selectors;
