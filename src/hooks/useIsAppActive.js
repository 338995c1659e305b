import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

// AppState.currentState can be null or 'unknown' during launch.
const INACTIVE_STATES = ['background', 'inactive'];

/** Returns false while the app is in the background or behind a system dialog. */
export function useIsAppActive() {
  const [appState, setAppState] = useState(() => AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return !INACTIVE_STATES.includes(appState);
}
