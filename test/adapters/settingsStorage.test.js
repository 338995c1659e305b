import { settingsStorage } from '../../src/adapters/settingsStorage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

test('returns a stored value', async () => {
  await settingsStorage.setItem('paper', 'Letter');
  expect(await settingsStorage.getItem('paper')).toBe('Letter');
});

test('returns null for a removed key', async () => {
  await settingsStorage.setItem('paper', 'A4');
  await settingsStorage.removeItem('paper');
  expect(await settingsStorage.getItem('paper')).toBeNull();
});
