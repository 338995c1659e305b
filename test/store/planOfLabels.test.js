import { SYMBOLOGIES } from '@tallybay/domain';
import { queryInspectionSummary, undoLastScan } from '../../src/store';
import {
  createOpenInspection,
  createSyncedPhone,
  syncRecord,
} from './support/phoneBuilders';
import { syncPlanOfLabels } from './support/planBuilders';

const SSCC = '095212340000001034';

// Store 013 lists one label as a whole barcode and one as a serial.
async function createPlannedInspection(labels) {
  const phone = await createSyncedPhone();
  const plan = await syncPlanOfLabels(phone, {
    '012': [SSCC],
    '013': ['MF013000001', '000002'],
  });
  const inspection = createOpenInspection(phone, { labels });
  const getPlanDifference = () =>
    phone.dispatch(queryInspectionSummary(inspection.id)).planDifference;
  return { phone, plan, inspection, getPlanDifference };
}

test('enables every symbology once a plan of labels arrives', async () => {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone);
  expect(inspection.getDetails().symbologies).toEqual(['code128']);

  await syncPlanOfLabels(phone, { '012': [SSCC] });

  expect(inspection.getDetails().symbologies).toEqual(SYMBOLOGIES);
});

test.each([SSCC, `00${SSCC}`, `]C100${SSCC}`])(
  'counts the read %s for the plan’s store',
  async label => {
    const { inspection } = await createPlannedInspection([label]);

    expect(inspection.queryLog().scans).toMatchObject([
      { result: 'ok', storeCode: '012', serial: SSCC },
    ]);
    expect(inspection.getStoreRow('012').isComplete).toBe(true);
  },
);

test('keeps an unlisted label with no store unreadable', async () => {
  const { inspection } = await createPlannedInspection([]);

  expect(inspection.scanLabel('00095212340000009999').result).toBe(
    'unreadable',
  );
});

test('matches parsed scans with the plan by raw, or by store and serial', async () => {
  const { phone, getPlanDifference } = await createPlannedInspection([
    'MF013000001',
    'MF013000002',
  ]);

  expect(phone.adapters.scanFeedback.tones).toEqual(['ok', 'ok']);
  expect(getPlanDifference().stores).toMatchObject([
    { code: '012', missingLabels: [SSCC] },
  ]);
});

test.each([
  ['MF013000002', '000002'],
  ['000002', 'MF013000002'],
])(
  'counts one case read as %s and then as %s once',
  async (firstRead, secondRead) => {
    const { inspection } = await createPlannedInspection([firstRead]);

    expect(inspection.scanLabel(secondRead).result).toBe('duplicate');
  },
);

test('does not let an unlisted case make up for a missing label', async () => {
  const { inspection, getPlanDifference } = await createPlannedInspection([
    SSCC,
    'MF013000001',
    'MF013000009',
  ]);

  expect(inspection.getBanner()).toMatchObject({
    kind: 'warning',
    title: 'Not in the plan',
  });
  expect(inspection.getStoreRow('013')).toMatchObject({
    cases: 2,
    plannedCases: 2,
    isComplete: false,
  });
  expect(getPlanDifference().stores).toMatchObject([
    { code: '013', missingCases: 1, extraCases: 1, missingLabels: ['000002'] },
  ]);
});

test('lists a label as missing again after Undo', async () => {
  const { phone, inspection, getPlanDifference } =
    await createPlannedInspection(['MF013000001', 'MF013000002', SSCC]);
  expect(getPlanDifference().hasDifference).toBe(false);

  phone.dispatchOrThrow(undoLastScan(inspection.id));

  expect(getPlanDifference().stores).toMatchObject([{ missingLabels: [SSCC] }]);
});

test('does not count a case again after a new plan moves its label to another store', async () => {
  const { phone, plan, inspection } = await createPlannedInspection([SSCC]);

  await syncPlanOfLabels(phone, { '008': [SSCC] }, { id: plan.id });

  expect(inspection.scanLabel(`00${SSCC}`).result).toBe('duplicate');
  expect(inspection.getStoreRow('012').cases).toBe(1);
});

test('gives reads with an ignored prefix no record and no tone', async () => {
  const { phone, inspection } = await createPlannedInspection([]);
  await syncRecord(phone, 'customers', {
    id: phone.getCustomerId('MF'),
    ignoredPrefixes: ['420', '91'],
  });

  ['42012345', '910012', `00${SSCC}`].forEach(raw => inspection.scanLabel(raw));

  expect(inspection.getDetails()).toMatchObject({
    totalCases: 1,
    scanCount: 1,
  });
  expect(phone.adapters.scanFeedback.tones).toEqual(['ok']);
});
