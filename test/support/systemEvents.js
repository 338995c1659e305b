import { AppState, BackHandler } from 'react-native';

// Returns the live set of the listeners that are registered for `eventName`.
function captureListeners(emitter, eventName) {
  const listeners = new Set();
  jest
    .spyOn(emitter, 'addEventListener')
    .mockImplementation((name, listener) => {
      if (name === eventName) {
        listeners.add(listener);
      }
      return { remove: () => listeners.delete(listener) };
    });
  return listeners;
}

/** Emits the operating system's events, which React Native's Jest preset doesn't. */
export function createSystemEventEmitter() {
  const appStateListeners = captureListeners(AppState, 'change');
  const backListeners = captureListeners(BackHandler, 'hardwareBackPress');
  AppState.currentState = 'active';
  return {
    emitAppState(appState) {
      AppState.currentState = appState;
      [...appStateListeners].forEach(listener => listener(appState));
    },
    // As on Android, the newest listener is first and `true` stops the event.
    emitBackPress() {
      return [...backListeners].reverse().some(listener => listener());
    },
  };
}
