const OUT_OF_VIEW_MS = 1500;
// The camera reports no frame while it starts, and no event when it has started.
const CAMERA_STARTUP_MS = 2000;

/**
 * Rejects each value until it has been out of view for OUT_OF_VIEW_MS.
 * Every `nowMs` is from one monotonic clock.
 */
export function createCameraRepeatFilter() {
  const expiryTimesByText = new Map();
  let textsInViewAtStop = [];

  function deleteExpiredEntries(nowMs) {
    for (const [text, expiryTimeMs] of expiryTimesByText) {
      if (expiryTimeMs <= nowMs) {
        expiryTimesByText.delete(text);
      }
    }
  }

  /** Records that `text` is in view, and returns true unless it is a repeat. */
  function acceptRead(text, nowMs) {
    deleteExpiredEntries(nowMs);
    const isRepeat = expiryTimesByText.has(text);
    expiryTimesByText.set(text, nowMs + OUT_OF_VIEW_MS);
    return !isRepeat;
  }

  // A label doesn't leave the view because the camera stops. Otherwise a case
  // voided in the scan log would be counted again on the return to Scan.
  function handleCameraStop(nowMs) {
    deleteExpiredEntries(nowMs);
    textsInViewAtStop = [...expiryTimesByText.keys()];
  }

  function handleCameraStart(nowMs) {
    for (const text of textsInViewAtStop) {
      expiryTimesByText.set(text, nowMs + CAMERA_STARTUP_MS + OUT_OF_VIEW_MS);
    }
  }

  return { acceptRead, handleCameraStart, handleCameraStop };
}
