jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

const KINDS = ['ok', 'warning', 'error'];

// react-native-sound runs unmodified, so its file name rules are tested too.
function createNativeSoundModule(soundCalls, loadError) {
  const fileNames = [];
  return {
    addListener() {},
    removeListeners() {},
    getDirectories: () => ({ MainBundlePath: '/Tallybay.app' }),
    setCategory: category => soundCalls.push(`setCategory ${category}`),
    prepare(fileName, key, options, callback) {
      fileNames[key] = fileName;
      soundCalls.push(`prepare ${fileName}`);
      callback(loadError);
    },
    stop(key, callback) {
      soundCalls.push(`stop ${fileNames[key]}`);
      callback();
    },
    play: key => soundCalls.push(`play ${fileNames[key]}`),
  };
}

function loadAdapter({ loadError = null } = {}) {
  jest.resetModules();
  const soundCalls = [];
  const { NativeModules, Platform, Vibration } = require('react-native');
  NativeModules.RNSound = createNativeSoundModule(soundCalls, loadError);
  const { trigger } = require('react-native-haptic-feedback');
  const { scanFeedback } = require('../../src/adapters/scanFeedback');
  return { scanFeedback, soundCalls, trigger, Platform, Vibration };
}

test('selects the Playback category before it loads a tone', () => {
  expect(loadAdapter().soundCalls[0]).toBe('setCategory Playback');
});

test.each(KINDS)('restarts the bundled %s tone', kind => {
  const { scanFeedback, soundCalls, Platform } = loadAdapter();
  const expectedFileName = Platform.select({
    ios: `/Tallybay.app/scan_${kind}.wav`,
    android: `scan_${kind}`,
  });
  scanFeedback.playTone(kind);
  expect(soundCalls.slice(-2)).toEqual([
    `stop ${expectedFileName}`,
    `play ${expectedFileName}`,
  ]);
});

test('does not throw when a tone failed to load', () => {
  const { scanFeedback } = loadAdapter({ loadError: { code: -1 } });
  expect(() => scanFeedback.playTone('ok')).not.toThrow();
});

test.each([
  ['ok', 'impactHeavy'],
  ['warning', 'notificationWarning'],
  ['error', 'notificationError'],
])(
  'maps %s to haptic type %s, regardless of system settings',
  (kind, expectedType) => {
    const { scanFeedback, trigger } = loadAdapter();
    scanFeedback.triggerVibration(kind);
    expect(trigger).toHaveBeenCalledWith(expectedType, {
      ignoreAndroidSystemSettings: true,
    });
  },
);

test.each([
  ['ok', []],
  ['warning', []],
  ['error', [[600]]],
])('adds a long vibration only for an error: %s', (kind, expectedCalls) => {
  const { scanFeedback, Vibration } = loadAdapter();
  scanFeedback.triggerVibration(kind);
  expect(Vibration.vibrate.mock.calls).toEqual(expectedCalls);
});
