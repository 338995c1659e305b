import { formatLocalDate } from '@tallybay/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const POLL_INTERVAL_MS = 5000;

// A timeout until midnight would miss changes to the clock or the time zone.
function subscribeToClock(listener) {
  const intervalId = setInterval(listener, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', listener);
  return () => {
    clearInterval(intervalId);
    subscription.remove();
  };
}

function getCurrentDate() {
  return formatLocalDate(new Date());
}

/** Returns the local date as `YYYY-MM-DD`, and rerenders when it changes. */
export function useCurrentDate() {
  return useSyncExternalStore(subscribeToClock, getCurrentDate);
}
