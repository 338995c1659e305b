import { useEffect, useRef, useState } from 'react';
import { useAdapters } from './useAdapters';

/**
 * Returns the permission status, or null until it is known. It is checked each
 * time `isActive` becomes true, as on a return from system settings.
 */
export function useCameraPermission(isActive) {
  const { cameraPermission } = useAdapters();
  const [status, setStatus] = useState(null);
  const hasRequestedRef = useRef(false);

  useEffect(() => {
    async function resolveStatus() {
      const checkedStatus = await cameraPermission.checkPermission();
      // The system dialog itself toggles isActive, so a request on every
      // activation would show it again after each denial.
      if (checkedStatus !== 'requestable' || hasRequestedRef.current) {
        return checkedStatus;
      }
      hasRequestedRef.current = true;
      return cameraPermission.requestPermission();
    }

    if (isActive) {
      resolveStatus().then(setStatus, () => setStatus('unavailable'));
    }
  }, [isActive, cameraPermission]);

  return status;
}
