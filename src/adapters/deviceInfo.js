import { getModel, getUniqueId, getVersion } from 'react-native-device-info';

export const deviceInfo = {
  getUniqueId,
  getDeviceModel: getModel,
  getAppVersion: getVersion,
};
