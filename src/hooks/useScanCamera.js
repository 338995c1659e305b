/* global performance */
import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { selectSettings } from '../store';
import { createCameraRepeatFilter } from '../utils/cameraRepeatFilter';
import { useCameraPermission } from './useCameraPermission';

const HINT_DURATION_MS = 2500;

/**
 * Holds the camera's state on Scan. `onRead({ text, symbology })` receives each
 * read that isn't a repeat, and returns the result of recordScan.
 */
export function useScanCamera({ isEnabled, onRead }) {
  const { isCameraOnByDefault } = useSelector(selectSettings);
  const [isOn, setIsOn] = useState(isCameraOnByDefault);
  const [ignoredRead, setIgnoredRead] = useState(null);
  const [repeatFilter] = useState(createCameraRepeatFilter);
  const permissionStatus = useCameraPermission(isOn && isEnabled);
  const isRunning = isOn && isEnabled && permissionStatus === 'granted';

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    repeatFilter.handleCameraStart(performance.now());
    return () => repeatFilter.handleCameraStop(performance.now());
  }, [isRunning, repeatFilter]);

  useEffect(() => {
    if (!ignoredRead) {
      return undefined;
    }
    const timeoutId = setTimeout(() => setIgnoredRead(null), HINT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [ignoredRead]);

  function handleRead(read) {
    if (repeatFilter.acceptRead(read.text, performance.now())) {
      const { ignoreReason } = onRead(read);
      setIgnoredRead(ignoreReason === 'unusedSymbology' ? read : null);
    }
  }

  return {
    isOn,
    isRunning,
    permissionStatus,
    ignoredSymbology: ignoredRead?.symbology,
    setIsOn,
    handleRead,
  };
}
