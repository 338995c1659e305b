import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const LOCK_TAG = 'scan';

// Both calls reject on Android when the Activity has been destroyed.
export const wakeLock = {
  acquireLock() {
    activateKeepAwakeAsync(LOCK_TAG).catch(console.warn);
  },
  releaseLock() {
    deactivateKeepAwake(LOCK_TAG).catch(console.warn);
  },
};
