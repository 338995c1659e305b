/** Creates a `networkStatus` adapter that starts online. It blocks no request. */
export function createFakeNetworkStatus() {
  const listeners = new Set();
  let isOnline = true;
  return {
    addListener(listener) {
      listeners.add(listener);
      listener(isOnline);
      return () => {
        listeners.delete(listener);
      };
    },
    setOnline(nextIsOnline) {
      isOnline = nextIsOnline;
      listeners.forEach(listener => listener(isOnline));
    },
  };
}
