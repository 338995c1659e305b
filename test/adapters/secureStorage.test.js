import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { secureStorage } from '../../src/adapters/secureStorage';

jest.mock('react-native-keychain', () => {
  // The package requires its native module at import; the enums stay real.
  require('react-native').NativeModules.RNKeychainManager = {};
  return {
    ...jest.requireActual('react-native-keychain'),
    getGenericPassword: jest.fn(),
    resetGenericPassword: jest.fn(),
    setGenericPassword: jest.fn(),
  };
});

test('stores a value on this device only, without a biometric prompt', async () => {
  await secureStorage.setItem('token', 'secret');
  expect(setGenericPassword).toHaveBeenCalledWith('token', 'secret', {
    service: 'token',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('reads the password of the service that the key names', async () => {
  getGenericPassword.mockResolvedValue({ password: 'secret' });
  expect(await secureStorage.getItem('token')).toBe('secret');
  expect(getGenericPassword).toHaveBeenCalledWith({ service: 'token' });
});

test('returns null for a missing key', async () => {
  getGenericPassword.mockResolvedValue(false);
  expect(await secureStorage.getItem('token')).toBeNull();
});

test('removes only the service that the key names', async () => {
  await secureStorage.removeItem('token');
  expect(resetGenericPassword).toHaveBeenCalledWith({ service: 'token' });
});
