import { createSelector, createSlice } from '@reduxjs/toolkit';
import { scanCommitted } from './loadedInspectionSlice';

function buildHome(today, inspections) {
  const todayInspections = inspections.filter(({ isToday }) => isToday);
  return {
    today,
    todayInspections,
    olderUnsentInspections: inspections.filter(({ isToday }) => !isToday),
    todayCases: todayInspections.reduce(
      (sum, { totalCases }) => sum + totalCases,
      0,
    ),
  };
}

export const homeSlice = createSlice({
  name: 'home',
  initialState: { today: null, inspections: [] },
  reducers: { homeLoaded: (_state, { payload }) => payload },
  extraReducers: builder =>
    builder.addCase(scanCommitted, (state, { payload }) => {
      const card = state.inspections.find(
        ({ id }) => id === payload.inspectionId,
      );
      if (card) {
        card.totalCases = payload.totals.totalCases;
      }
    }),
  selectors: {
    selectHome: createSelector(
      [state => state.today, state => state.inspections],
      buildHome,
    ),
  },
});

export const { homeLoaded } = homeSlice.actions;
export const { selectHome } = homeSlice.selectors;
