import { waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { wakeLock } from '../../src/adapters/wakeLock';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

describe.each([
  ['acquireLock', activateKeepAwakeAsync],
  ['releaseLock', deactivateKeepAwake],
])('%s', (methodName, libraryFunction) => {
  test('passes the scan tag', () => {
    wakeLock[methodName]();
    expect(libraryFunction).toHaveBeenCalledWith('scan');
  });

  test('logs a rejection instead of propagating it', async () => {
    const error = new Error('The current activity is no longer available');
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    libraryFunction.mockRejectedValueOnce(error);
    wakeLock[methodName]();
    await waitFor(() => expect(console.warn).toHaveBeenCalledWith(error));
  });
});
