const TONE_URLS = {
  ok: require('../../../src/assets/sounds/scan_ok.wav'),
  warning: require('../../../src/assets/sounds/scan_warning.wav'),
  error: require('../../../src/assets/sounds/scan_error.wav'),
};
// The files are at full scale, for a warehouse.
const DESKTOP_VOLUME = 0.15;

export const browserScanFeedback = {
  playTone(kind) {
    const audio = new Audio(TONE_URLS[kind]);
    audio.volume = DESKTOP_VOLUME;
    audio.autoplay = true;
  },
  triggerVibration() {},
};
