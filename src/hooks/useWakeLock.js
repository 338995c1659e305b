import { useEffect } from 'react';
import { useAdapters } from './useAdapters';

export function useWakeLock(isEnabled) {
  const { wakeLock } = useAdapters();

  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    wakeLock.acquireLock();
    return () => {
      wakeLock.releaseLock();
    };
  }, [isEnabled, wakeLock]);
}
