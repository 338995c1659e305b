import { defineAsyncThunk } from '../defineThunk';
import { selectSettings, settingsChanged } from './settingsSlice';

const SETTINGS_KEY = 'settings';

export async function restoreSettings({ dispatch, settingsStorage }) {
  const settingsJson = await settingsStorage.getItem(SETTINGS_KEY);
  dispatch(settingsChanged(JSON.parse(settingsJson ?? '{}')));
}

export function eraseSettings({ settingsStorage }) {
  return settingsStorage.removeItem(SETTINGS_KEY);
}

/** Applies `changes` before the write, so that a switch follows the touch. */
export const updateSettings = defineAsyncThunk(
  async ({ dispatch, getState, settingsStorage }, changes) => {
    const previousSettings = selectSettings(getState());
    dispatch(settingsChanged(changes));
    try {
      const settingsJson = JSON.stringify(selectSettings(getState()));
      await settingsStorage.setItem(SETTINGS_KEY, settingsJson);
    } catch (error) {
      dispatch(settingsChanged(previousSettings));
      throw error;
    }
  },
);
