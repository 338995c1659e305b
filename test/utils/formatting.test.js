import {
  formatDayAndTime,
  formatTime,
  formatTimeWithSeconds,
} from '../../src/utils/formatDates';
import { formatByteSize } from '../../src/utils/formatByteSize';
import { getInitials } from '../../src/utils/getInitials';

function buildTimestamp(localDateTime) {
  return new Date(localDateTime).toISOString();
}

test.each([
  [1, '1 KB'],
  [168400, '168 KB'],
  [999499, '999 KB'],
  [999500, '1.0 MB'],
  [1700000, '1.7 MB'],
])('formatByteSize(%i) returns %s', (byteCount, expectedText) => {
  expect(formatByteSize(byteCount)).toBe(expectedText);
});

test.each([
  ['2027-01-07T00:05:09', '0:05'],
  ['2027-01-07T05:58:59', '5:58'],
  ['2027-01-07T23:50:00', '23:50'],
])('formatTime at local %s returns %s', (localDateTime, expectedText) => {
  expect(formatTime(buildTimestamp(localDateTime))).toBe(expectedText);
});

test('formatTimeWithSeconds pads minutes and seconds', () => {
  expect(formatTimeWithSeconds(buildTimestamp('2027-01-07T06:04:08'))).toBe(
    '6:04:08',
  );
});

test.each([
  ['2027-01-07T00:00', 'today, 0:00'],
  ['2027-01-06T23:59', 'Jan 6, 23:59'],
])(
  'formatDayAndTime on January 7 formats local %s as %s',
  (localDateTime, expectedText) => {
    expect(formatDayAndTime(buildTimestamp(localDateTime), '2027-01-07')).toBe(
      expectedText,
    );
  },
);

test.each([
  ['Dock Operator', 'DO'],
  ['  night shift lead ', 'NS'],
  ['Operator', 'OP'],
  ['出荷\u3000担当', '出担'],
  ['𠮷 Dock', '𠮷D'],
  ['', ''],
])('getInitials(%j) returns %j', (displayName, expectedInitials) => {
  expect(getInitials(displayName)).toBe(expectedInitials);
});
