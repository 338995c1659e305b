/** Creates a `cameraPermission` adapter; assign `status` and `requestResult` to control it. */
export function createFakeCameraPermission() {
  const cameraPermission = {
    status: 'granted',
    requestResult: 'granted',
    requestCount: 0,
    openSettingsCount: 0,
    checkPermission: async () => cameraPermission.status,
    async requestPermission() {
      cameraPermission.requestCount += 1;
      if (cameraPermission.status === 'requestable') {
        cameraPermission.status = cameraPermission.requestResult;
      }
      return cameraPermission.status;
    },
    async openSettings() {
      cameraPermission.openSettingsCount += 1;
    },
  };
  return cameraPermission;
}
