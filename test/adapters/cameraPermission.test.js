import { Platform } from 'react-native';
import { check, openSettings, request } from 'react-native-permissions';
import { cameraPermission } from '../../src/adapters/cameraPermission';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

const EXPECTED_PERMISSION = `${Platform.OS}.permission.CAMERA`;

describe.each([
  ['checkPermission', check],
  ['requestPermission', request],
])('%s', (methodName, libraryFunction) => {
  test(`passes ${EXPECTED_PERMISSION}`, async () => {
    await cameraPermission[methodName]();
    expect(libraryFunction).toHaveBeenLastCalledWith(EXPECTED_PERMISSION);
  });

  test.each([
    ['granted', 'granted'],
    ['denied', 'requestable'],
    ['blocked', 'blocked'],
    ['unavailable', 'unavailable'],
  ])('maps result %s to status %s', async (result, expectedStatus) => {
    libraryFunction.mockResolvedValueOnce(result);
    expect(await cameraPermission[methodName]()).toBe(expectedStatus);
  });
});

test("opens the app's settings when it is called with a press event", async () => {
  await cameraPermission.openSettings({ nativeEvent: {} });
  expect(openSettings).toHaveBeenCalledWith('application');
});
