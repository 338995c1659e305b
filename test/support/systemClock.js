// Only Date is replaced, because sockets and animations need real timers.
const REAL_TIMER_NAMES = [
  'cancelAnimationFrame',
  'clearImmediate',
  'clearInterval',
  'clearTimeout',
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setImmediate',
  'setInterval',
  'setTimeout',
];

afterEach(() => jest.useRealTimers());

/** Sets the running wall clock to a local time such as `2027-01-07T23:50`, for this test. */
export function setSystemClock(localDateTime) {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: REAL_TIMER_NAMES,
    now: new Date(localDateTime),
  });
}
