import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  compareStoreWithPlan,
  compareWithPlan,
  findMissingLabels,
  getPlanWarning,
} from '../index.js';

describe('getPlanWarning', () => {
  for (const [description, scanFigures, expectedWarning] of [
    ['without a plan', { planKind: null, cases: 5, plannedCases: 0 }, null],
    [
      'for the last planned case',
      { planKind: 'counts', cases: 48, plannedCases: 48 },
      null,
    ],
    [
      'for a case beyond the planned count',
      { planKind: 'counts', cases: 49, plannedCases: 48 },
      'overPlan',
    ],
    [
      'for a store that a plan of counts omits',
      { planKind: 'counts', cases: 1, plannedCases: 0 },
      'notInPlan',
    ],
    [
      'for an unlisted label',
      { planKind: 'labels', isPlannedLabel: false, cases: 1, plannedCases: 2 },
      'notInPlan',
    ],
    [
      'for a listed label that follows an unlisted one',
      { planKind: 'labels', isPlannedLabel: true, cases: 3, plannedCases: 2 },
      null,
    ],
  ]) {
    it(`returns ${expectedWarning} ${description}`, () => {
      assert.equal(getPlanWarning(scanFigures), expectedWarning);
    });
  }
});

describe('findMissingLabels', () => {
  const planLines = [{ storeId: 'riverside', label: 'A1' }];

  it('omits a label that a scan matches by raw', () => {
    assert.deepEqual(
      findMissingLabels(planLines, [
        { storeId: 'riverside', raw: 'a1', serial: '1' },
      ]),
      [],
    );
  });

  it('matches a scan with a null serial by raw', () => {
    assert.deepEqual(
      findMissingLabels(planLines, [
        { storeId: 'riverside', raw: 'A1', serial: null },
      ]),
      [],
    );
  });

  it('omits a label that a scan matches by store and serial', () => {
    assert.deepEqual(
      findMissingLabels(planLines, [
        { storeId: 'riverside', raw: 'HD110A1', serial: 'A1' },
      ]),
      [],
    );
  });

  it('returns a label whose serial was scanned for another store', () => {
    assert.deepEqual(
      findMissingLabels(planLines, [
        { storeId: 'hilltop', raw: 'HD111A1', serial: 'A1' },
      ]),
      planLines,
    );
  });
});

describe('compareStoreWithPlan', () => {
  it('marks a store complete when its count equals the plan', () => {
    assert.equal(
      compareStoreWithPlan({ cases: 48, plannedCases: 48 }).isComplete,
      true,
    );
  });

  it('reports both a missing label and the unlisted case that replaced it', () => {
    assert.deepEqual(
      compareStoreWithPlan({ cases: 3, plannedCases: 3, missingLabelCount: 1 }),
      {
        missingCases: 1,
        extraCases: 1,
        isComplete: false,
      },
    );
  });
});

describe('compareWithPlan', () => {
  it("doesn't offset one store's shortage with another's surplus", () => {
    const storeRows = [
      { cases: 47, plannedCases: 48 },
      { cases: 37, plannedCases: 36 },
    ];
    assert.deepEqual(compareWithPlan(storeRows), {
      plannedCases: 84,
      missingCases: 1,
      extraCases: 1,
      hasDifference: true,
    });
  });
});
