import { act } from '@testing-library/react-native';

afterEach(() => jest.useRealTimers());

/**
 * Stops timers and both clocks for the rest of the test. Call it after the last
 * request, because sockets need real timers.
 */
export function installFakeTimers() {
  jest.useFakeTimers({
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
}

export async function advanceTime(durationMs) {
  await act(async () => jest.advanceTimersByTime(durationMs));
}
