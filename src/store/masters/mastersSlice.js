import { createSlice } from '@reduxjs/toolkit';

export const mastersSlice = createSlice({
  name: 'masters',
  initialState: { lastMasterSyncAt: null, customers: [], storeCount: 0 },
  reducers: { mastersLoaded: (_state, { payload }) => payload },
  selectors: { selectMasters: state => state },
});

export const { mastersLoaded } = mastersSlice.actions;
export const { selectMasters } = mastersSlice.selectors;
