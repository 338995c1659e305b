import { createCameraRepeatFilter } from '../../src/utils/cameraRepeatFilter';

function createFilterAfterRead(text) {
  const filter = createCameraRepeatFilter();
  filter.acceptRead(text, 0);
  return filter;
}

function createRestartedFilter(text, { stopTimeMs, startTimeMs }) {
  const filter = createFilterAfterRead(text);
  filter.handleCameraStop(stopTimeMs);
  filter.handleCameraStart(startTimeMs);
  return filter;
}

test('rejects a value that was out of view for less than 1500 ms', () => {
  expect(createFilterAfterRead('A').acceptRead('A', 1499)).toBe(false);
});

test('accepts a value that was out of view for 1500 ms', () => {
  expect(createFilterAfterRead('A').acceptRead('A', 1500)).toBe(true);
});

test('accepts a different value immediately', () => {
  expect(createFilterAfterRead('A').acceptRead('B', 1)).toBe(true);
});

test('rejects a value for as long as it stays in view', () => {
  const filter = createFilterAfterRead('A');
  const results = [1000, 2000, 3000].map(timeMs =>
    filter.acceptRead('A', timeMs),
  );
  expect(results).toEqual([false, false, false]);
});

test('rejects a value that is in view before and after a camera restart', () => {
  const filter = createRestartedFilter('A', {
    stopTimeMs: 100,
    startTimeMs: 60000,
  });
  expect(filter.acceptRead('A', 62000)).toBe(false);
});

test('accepts a value that left the view before the camera stopped', () => {
  const filter = createRestartedFilter('A', {
    stopTimeMs: 1500,
    startTimeMs: 2000,
  });
  expect(filter.acceptRead('A', 2001)).toBe(true);
});

test('accepts a value that was out of view after a camera restart', () => {
  const filter = createRestartedFilter('A', {
    stopTimeMs: 100,
    startTimeMs: 60000,
  });
  expect(filter.acceptRead('A', 63500)).toBe(true);
});
