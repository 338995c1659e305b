/** Creates a `wakeLock` adapter that records its state in `isLocked`. */
export function createFakeWakeLock() {
  const wakeLock = {
    isLocked: false,
    acquireLock() {
      wakeLock.isLocked = true;
    },
    releaseLock() {
      wakeLock.isLocked = false;
    },
  };
  return wakeLock;
}
