import { deviceInfo } from '../../src/adapters/deviceInfo';

jest.mock('react-native-device-info', () => ({
  getUniqueId: async () => 'device-1',
  getModel: () => 'Pixel 6a',
  getVersion: () => '1.2.3',
}));

test('resolves the unique ID', async () => {
  await expect(deviceInfo.getUniqueId()).resolves.toBe('device-1');
});

test('returns the model and the app version synchronously', () => {
  expect(deviceInfo.getDeviceModel()).toBe('Pixel 6a');
  expect(deviceInfo.getAppVersion()).toBe('1.2.3');
});
