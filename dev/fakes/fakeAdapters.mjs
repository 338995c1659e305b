import { createFakeCameraPermission } from './fakeCameraPermission.mjs';
import { createFakeDeviceInfo } from './fakeDeviceInfo.mjs';
import { createFakeNetworkStatus } from './fakeNetworkStatus.mjs';
import { createFakePdfExporter } from './fakePdfExporter.mjs';
import { createFakeScanFeedback } from './fakeScanFeedback.mjs';
import { createFakeStorage } from './fakeStorage.mjs';
import { createFakeWakeLock } from './fakeWakeLock.mjs';

/** Creates every adapter that isn't a component, so it runs without React Native. */
export function createFakeAdapters({ database, deviceId = 'test-device' }) {
  return {
    database,
    secureStorage: createFakeStorage(),
    settingsStorage: createFakeStorage(),
    cameraPermission: createFakeCameraPermission(),
    networkStatus: createFakeNetworkStatus(),
    scanFeedback: createFakeScanFeedback(),
    pdfExporter: createFakePdfExporter(),
    deviceInfo: createFakeDeviceInfo(deviceId),
    wakeLock: createFakeWakeLock(),
  };
}
