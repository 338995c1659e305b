import { Vibration } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';
import Sound from 'react-native-sound';

const HAPTIC_TYPES = {
  ok: 'impactHeavy',
  warning: 'notificationWarning',
  error: 'notificationError',
};
const ERROR_VIBRATION_MS = 600;

// The Playback category ignores the iOS silent switch. Android reads it at load time.
Sound.setCategory('Playback');

const sounds = {
  ok: new Sound('scan_ok.wav', Sound.MAIN_BUNDLE),
  warning: new Sound('scan_warning.wav', Sound.MAIN_BUNDLE),
  error: new Sound('scan_error.wav', Sound.MAIN_BUNDLE),
};

export const scanFeedback = {
  playTone(kind) {
    // play has no effect while the same sound is playing.
    sounds[kind].stop(() => sounds[kind].play());
  },
  triggerVibration(kind) {
    trigger(HAPTIC_TYPES[kind], { ignoreAndroidSystemSettings: true });
    // The haptic patterns are too similar to distinguish through a glove.
    if (kind === 'error') {
      Vibration.vibrate(ERROR_VIBRATION_MS);
    }
  },
};
