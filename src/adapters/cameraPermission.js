import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  RESULTS,
} from 'react-native-permissions';

const CAMERA_PERMISSION = Platform.select({
  ios: PERMISSIONS.IOS.CAMERA,
  android: PERMISSIONS.ANDROID.CAMERA,
});
// On Android, check returns DENIED for a blocked permission; only request returns BLOCKED.
const STATUSES_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.DENIED]: 'requestable',
  [RESULTS.BLOCKED]: 'blocked',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

export const cameraPermission = {
  checkPermission: async () =>
    STATUSES_BY_RESULT[await check(CAMERA_PERMISSION)],
  requestPermission: async () =>
    STATUSES_BY_RESULT[await request(CAMERA_PERMISSION)],
  openSettings: () => openSettings('application'),
};
