const STORAGE_KEY = 'deviceSettings';
const DEFAULT_SETTINGS = {
  isOnline: true,
  hasCameraPermission: true,
  hasPrinter: true,
  hasSmallScreen: false,
};

export function loadDeviceSettings() {
  return {
    ...DEFAULT_SETTINGS,
    ...JSON.parse(localStorage.getItem(STORAGE_KEY)),
  };
}

export function saveDeviceSettings(settings) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(settings));
}

/** Calls `listener` in the phone's iframe when the panel saves the settings. */
export function addDeviceSettingsListener(listener) {
  window.addEventListener('storage', event => {
    if (event.key === STORAGE_KEY) {
      listener();
    }
  });
}
