/** Creates a `scanFeedback` adapter that records each `kind` in call order. */
export function createFakeScanFeedback() {
  const tones = [];
  const vibrations = [];
  return {
    tones,
    vibrations,
    playTone(kind) {
      tones.push(kind);
    },
    triggerVibration(kind) {
      vibrations.push(kind);
    },
  };
}
