/** Creates a `deviceInfo` adapter whose unique ID is `deviceId`. */
export function createFakeDeviceInfo(deviceId) {
  return {
    getUniqueId: async () => deviceId,
    getDeviceModel: () => 'Test phone',
    getAppVersion: () => '1.0.0',
  };
}
