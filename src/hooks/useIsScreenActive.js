import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

// AppState.currentState can be null or 'unknown' during launch.
const INACTIVE_STATES = ['background', 'inactive'];

/** Returns false behind another screen or a system dialog, and in the background. */
export function useIsScreenActive() {
  const isFocused = useIsFocused();
  const [appState, setAppState] = useState(() => AppState.currentState);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', setAppState);
    return () => subscription.remove();
  }, []);

  return isFocused && !INACTIVE_STATES.includes(appState);
}
