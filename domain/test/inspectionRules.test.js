import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  canCloseInspection,
  canDeleteInspection,
  canDiscardInspection,
  canEditInspection,
  canReopenInspection,
  canSendInspection,
  getScanLimitStatus,
} from '../index.js';

const INSPECTION_STATES = ['open', 'closed', 'sent'];

function listAllowedStates(isAllowed, { totalCases = 1, role = 'operator' }) {
  return INSPECTION_STATES.filter(state =>
    isAllowed({ state, totalCases }, { role }),
  );
}

describe('inspection state rules', () => {
  for (const [behavior, isAllowed, conditions, expectedStates] of [
    ['allows editing only while open', canEditInspection, {}, ['open']],
    ['allows closing only while open', canCloseInspection, {}, ['open']],
    [
      'refuses closing with no counted scan',
      canCloseInspection,
      { totalCases: 0 },
      [],
    ],
    [
      'allows discarding an open inspection with no counted scan',
      canDiscardInspection,
      { totalCases: 0 },
      ['open'],
    ],
    ['refuses discarding with a counted scan', canDiscardInspection, {}, []],
    ['allows sending only while closed', canSendInspection, {}, ['closed']],
    [
      'allows a lead to reopen only while closed',
      canReopenInspection,
      { role: 'lead' },
      ['closed'],
    ],
    ['refuses reopening by an operator', canReopenInspection, {}, []],
    [
      'allows a lead to delete only while closed',
      canDeleteInspection,
      { role: 'lead' },
      ['closed'],
    ],
    ['refuses deleting by an operator', canDeleteInspection, {}, []],
  ]) {
    it(behavior, () => {
      assert.deepEqual(
        listAllowedStates(isAllowed, conditions),
        expectedStates,
      );
    });
  }
});

describe('getScanLimitStatus', () => {
  for (const [scanCount, expectedStatus] of [
    [4499, 'normal'],
    [4500, 'nearLimit'],
    [4999, 'nearLimit'],
    [5000, 'full'],
  ]) {
    it(`returns ${expectedStatus} for ${scanCount} scans`, () => {
      assert.equal(getScanLimitStatus(scanCount), expectedStatus);
    });
  }
});
