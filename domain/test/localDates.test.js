import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { addDays, formatLocalDate, parseLocalDate } from '../index.js';

// In this zone the clock skips from 00:00 to 01:00 on 2027-09-05.
process.env.TZ = 'America/Santiago';

describe('local dates', () => {
  it('formats a time before local midnight as the local date', () => {
    assert.equal(
      formatLocalDate(new Date('2027-01-08T02:50:00Z')),
      '2027-01-07',
    );
  });

  it('parses a date that has no midnight', () => {
    assert.equal(formatLocalDate(parseLocalDate('2027-09-05')), '2027-09-05');
  });

  it('subtracts days across a year boundary', () => {
    assert.equal(addDays('2027-01-07', -7), '2026-12-31');
  });
});
