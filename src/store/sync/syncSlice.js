import { createSelector, createSlice } from '@reduxjs/toolkit';

function addTransferStatus(item, transfer) {
  if (transfer) {
    return { ...item, ...transfer, failure: null };
  }
  return { ...item, status: item.failure ? 'failed' : 'unsent', progress: 0 };
}

export const syncSlice = createSlice({
  name: 'sync',
  initialState: {
    isOnline: true,
    masterSync: { isSyncing: false, failure: null },
    unsentItems: [],
    // Never persisted, so that a crash can't leave an inspection locked.
    transfersById: {},
  },
  reducers: {
    networkStatusChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    masterSyncChanged(state, { payload: changes }) {
      Object.assign(state.masterSync, changes);
    },
    unsentItemsLoaded(state, { payload: unsentItems }) {
      state.unsentItems = unsentItems;
    },
    transfersQueued(state, { payload: ids }) {
      for (const id of ids) {
        state.transfersById[id] = { status: 'queued', progress: 0 };
      }
    },
    transferProgressed(state, { payload: { id, progress } }) {
      // axios throttles progress events, so one can follow the response.
      if (state.transfersById[id]) {
        state.transfersById[id] = { status: 'sending', progress };
      }
    },
    transferEnded(state, { payload: id }) {
      delete state.transfersById[id];
    },
  },
  selectors: {
    selectIsOnline: state => state.isOnline,
    selectMasterSync: state => state.masterSync,
    selectUnsentCount: state => state.unsentItems.length,
    selectIsSending: (state, inspectionId) =>
      inspectionId in state.transfersById,
    selectUnsentItems: createSelector(
      [state => state.unsentItems, state => state.transfersById],
      (items, transfersById) =>
        items.map(item => addTransferStatus(item, transfersById[item.id])),
    ),
  },
});

export const {
  networkStatusChanged,
  masterSyncChanged,
  unsentItemsLoaded,
  transfersQueued,
  transferProgressed,
  transferEnded,
} = syncSlice.actions;
export const {
  selectIsOnline,
  selectMasterSync,
  selectUnsentCount,
  selectIsSending,
  selectUnsentItems,
} = syncSlice.selectors;
