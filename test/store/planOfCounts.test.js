import { addDays, parseLocalDate } from '@tallybay/domain';
import {
  closeInspection,
  editInspection,
  queryInspectionSummary,
  reopenInspection,
  sendResults,
  syncMasters,
} from '../../src/store';
import { setSystemClock } from '../support/systemClock';
import {
  createOpenInspection,
  createSyncedPhone,
  syncRecord,
} from './support/phoneBuilders';
import { syncPlanOfCounts } from './support/planBuilders';

async function createPlannedInspection(labels) {
  const phone = await createSyncedPhone({ role: 'lead' });
  const plan = await syncPlanOfCounts(phone, { '012': 2, '013': 1 });
  const inspection = createOpenInspection(phone, { labels });
  const closeWithReason = differenceReason =>
    phone.dispatch(
      closeInspection({ inspectionId: inspection.id, differenceReason }),
    );
  return { phone, plan, inspection, closeWithReason };
}

test('lists planned stores first, with their planned cases and completion', async () => {
  const { inspection } = await createPlannedInspection(['MF013000001']);

  expect(inspection.getDetails()).toMatchObject({
    planKind: 'counts',
    plannedCases: 3,
  });
  expect(inspection.getStoreRows()).toMatchObject([
    { code: '012', cases: 0, plannedCases: 2, isComplete: false },
    { code: '013', cases: 1, plannedCases: 1, isComplete: true },
    { code: '008', cases: 0, plannedCases: 0, isComplete: false },
  ]);
});

test.each([
  ['MF013000002', 'Over the plan'],
  ['MF008000001', 'Not in the plan'],
])('counts %s with the warning "%s" and its own tone', async (label, title) => {
  const { phone, inspection } = await createPlannedInspection([
    'MF013000001',
    label,
  ]);

  expect(inspection.getDetails().totalCases).toBe(2);
  expect(inspection.getBanner()).toMatchObject({ kind: 'warning', title });
  expect(phone.adapters.scanFeedback.tones).toEqual(['ok', 'warning']);
});

test('plays the error tone for a duplicate in a store that is over the plan', async () => {
  const { phone } = await createPlannedInspection([
    'MF008000001',
    'MF008000001',
  ]);

  expect(phone.adapters.scanFeedback.tones).toEqual(['warning', 'error']);
});

test('lists short and over stores even when the totals are equal', async () => {
  const { phone, inspection } = await createPlannedInspection([
    'MF008000001',
    'MF012000001',
    'MF013000001',
  ]);

  const { planDifference } = phone.dispatch(
    queryInspectionSummary(inspection.id),
  );

  expect(planDifference).toMatchObject({
    hasDifference: true,
    stores: [
      { code: '008', missingCases: 0, extraCases: 1 },
      { code: '012', missingCases: 1, extraCases: 0 },
    ],
  });
});

test.each([
  ['no reason', undefined, 'differenceReasonRequired'],
  ['a blank reason', '  ', 'differenceReasonRequired'],
  ['a reason of 201 characters', 'x'.repeat(201), 'reasonTooLong'],
])(
  'refuses to close with a difference and %s',
  async (_description, reason, expectedCode) => {
    const { closeWithReason } = await createPlannedInspection(['MF012000001']);

    expect(closeWithReason(reason).failure.code).toBe(expectedCode);
  },
);

test('sends the reason for a difference', async () => {
  const { phone, closeWithReason } = await createPlannedInspection([
    'MF012000001',
  ]);
  const differenceReason = 'Counted on another terminal';

  closeWithReason(differenceReason);
  await phone.dispatchOrThrow(sendResults());

  expect(phone.server.listInspections()).toMatchObject([{ differenceReason }]);
});

test('drops the reason when the difference is corrected after a reopen', async () => {
  const { phone, inspection, closeWithReason } = await createPlannedInspection([
    'MF012000001',
    'MF012000002',
  ]);
  closeWithReason('Out of stock');
  phone.dispatchOrThrow(reopenInspection(inspection.id));
  inspection.scanLabel('MF013000001');

  closeWithReason(undefined);

  expect(inspection.getDetails()).toMatchObject({
    state: 'closed',
    differenceReason: null,
  });
});

test('changes the planned figures and no scan when the plan is replaced', async () => {
  const { phone, plan, inspection } = await createPlannedInspection([
    'MF012000001',
  ]);
  const previousLog = inspection.queryLog();

  await syncPlanOfCounts(phone, { '008': 5 }, { id: plan.id });

  expect(inspection.getDetails()).toMatchObject({
    plannedCases: 5,
    totalCases: 1,
  });
  expect(inspection.getStoreRow('012')).toMatchObject({
    cases: 1,
    plannedCases: 0,
  });
  expect(inspection.queryLog()).toEqual(previousLog);
});

test('removes the planned figures when the plan is withdrawn', async () => {
  const { phone, plan, inspection } = await createPlannedInspection([]);

  await syncRecord(phone, 'shippingPlans', { id: plan.id, active: false });

  expect(inspection.getDetails()).toMatchObject({
    planKind: null,
    plannedCases: null,
  });
});

test('uses the plan of the new shipping date after an edit', async () => {
  const { phone, plan, inspection } = await createPlannedInspection([]);
  const shipDate = addDays(plan.shipDate, 1);
  await syncPlanOfCounts(phone, { '012': 9 }, { shipDate });

  phone.dispatchOrThrow(
    editInspection({ inspectionId: inspection.id, shipDate }),
  );

  expect(inspection.getDetails().plannedCases).toBe(9);
});

test('deactivates a recent plan that is absent from a forced sync', async () => {
  const { phone, plan, inspection } = await createPlannedInspection([]);
  phone.server.deleteRecord('shippingPlans', plan.id);

  await phone.dispatchOrThrow(syncMasters({ isForced: true }));

  expect(inspection.getDetails().plannedCases).toBeNull();
});

test('keeps a plan that is too old to be in a forced sync', async () => {
  const { phone, plan, inspection } = await createPlannedInspection([]);
  setSystemClock(parseLocalDate(addDays(plan.shipDate, 8)));

  const { changedCounts } = await phone.dispatch(
    syncMasters({ isForced: true }),
  );

  expect(changedCounts.shippingPlans).toBe(0);
  expect(inspection.getDetails().plannedCases).toBe(3);
});
