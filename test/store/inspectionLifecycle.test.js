import {
  closeInspection,
  deleteInspection,
  discardInspection,
  editInspection,
  logOut,
  queryInspectionSummary,
  reopenInspection,
  selectHome,
  selectUnsentCount,
  sendResults,
  startInspection,
  undoLastScan,
  voidScan,
} from '../../src/store';
import {
  createClosedInspection,
  createOpenInspection,
  createSyncedPhone,
  syncRecord,
} from './support/phoneBuilders';

const LEAD_ACTIONS = [
  ['reopenInspection', reopenInspection],
  ['deleteInspection', deleteInspection],
];

function startMapleInspection(phone, details) {
  return phone.dispatch(
    startInspection({
      customerId: phone.getCustomerId('MF'),
      shipDate: '2027-01-07',
      ...details,
    }),
  );
}

describe('startInspection', () => {
  test('identifies the open inspection of the same customer instead of starting another', async () => {
    const phone = await createSyncedPhone();
    const { inspectionId } = startMapleInspection(phone);

    const { failure } = startMapleInspection(phone);

    expect(failure).toMatchObject({
      code: 'openInspectionExists',
      inspectionId,
    });
  });

  test('keeps the counts of two customers’ open inspections separate', async () => {
    const phone = await createSyncedPhone();
    const mapleInspection = createOpenInspection(phone);
    const harborInspection = createOpenInspection(phone, {
      customerCode: 'HD',
    });

    mapleInspection.scanLabel('MF012000001');

    expect(harborInspection.getDetails().totalCases).toBe(0);
    expect(phone.select(selectHome).todayInspections).toMatchObject([
      { customerName: 'Harbor Drug', state: 'open', totalCases: 0 },
      { customerName: 'Maple Foods', state: 'open', totalCases: 1 },
    ]);
  });

  test.each([
    [
      'a date that does not exist',
      { shipDate: '2027-02-30' },
      'invalidShipDate',
    ],
    ['no date', { shipDate: undefined }, 'invalidShipDate'],
    ['a memo of 501 characters', { memo: 'x'.repeat(501) }, 'memoTooLong'],
  ])('refuses %s', async (_description, details, expectedCode) => {
    const phone = await createSyncedPhone();

    expect(startMapleInspection(phone, details).failure.code).toBe(
      expectedCode,
    );
  });

  test('refuses an inactive customer', async () => {
    const phone = await createSyncedPhone();
    await syncRecord(phone, 'customers', {
      id: phone.getCustomerId('MF'),
      active: false,
    });

    expect(startMapleInspection(phone).failure.code).toBe(
      'customerUnavailable',
    );
  });

  test('requires a login', async () => {
    const phone = await createSyncedPhone();
    await phone.dispatchOrThrow(logOut());

    expect(startMapleInspection(phone).failure.code).toBe('loginRequired');
  });
});

test('edits the shipping date and memo only while the inspection is open', async () => {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });
  const inspectionId = inspection.id;
  const details = { shipDate: '2027-03-01', memo: 'Truck 4' };

  phone.dispatchOrThrow(editInspection({ inspectionId, ...details }));
  phone.dispatchOrThrow(closeInspection({ inspectionId }));
  const { failure } = phone.dispatch(
    editInspection({ inspectionId, shipDate: '2027-03-02', memo: '' }),
  );

  expect(failure.code).toBe('inspectionNotOpen');
  expect(inspection.getDetails()).toMatchObject(details);
});

describe('an inspection whose only case is void', () => {
  async function createVoidedInspection() {
    const phone = await createSyncedPhone();
    const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });
    phone.dispatchOrThrow(undoLastScan(inspection.id));
    return { phone, inspection };
  }

  test('cannot be closed', async () => {
    const { phone, inspection } = await createVoidedInspection();

    const { failure } = phone.dispatch(
      closeInspection({ inspectionId: inspection.id }),
    );

    expect(failure.code).toBe('noCountedScan');
  });

  test('can be discarded by an operator, which allows the logout', async () => {
    const { phone, inspection } = await createVoidedInspection();

    phone.dispatchOrThrow(discardInspection(inspection.id));

    expect(inspection.getDetails()).toBeNull();
    expect(await phone.dispatch(logOut())).toEqual({});
  });
});

test('refuses to discard an inspection with a counted scan', async () => {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });

  const { failure } = phone.dispatch(discardInspection(inspection.id));

  expect(failure.code).toBe('discardBlocked');
});

describe.each(LEAD_ACTIONS)('%s', (_name, createThunk) => {
  test('requires a lead', async () => {
    const phone = await createSyncedPhone();
    const { id } = createClosedInspection(phone);

    expect(phone.dispatch(createThunk(id)).failure.code).toBe('leadRequired');
  });

  test('is refused for a sent inspection', async () => {
    const phone = await createSyncedPhone({ role: 'lead' });
    const { id } = createClosedInspection(phone);
    await phone.dispatchOrThrow(sendResults());

    expect(phone.dispatch(createThunk(id)).failure.code).toBe(
      'inspectionNotClosed',
    );
  });

  test('is refused for inspections that are in flight or queued', async () => {
    const phone = await createSyncedPhone({ role: 'lead' });
    const inspections = [
      createClosedInspection(phone),
      createClosedInspection(phone),
    ];
    const sending = phone.dispatch(sendResults());

    const failureCodes = inspections.map(
      ({ id }) => phone.dispatch(createThunk(id)).failure?.code,
    );
    await sending;

    expect(failureCodes).toEqual(['sendInProgress', 'sendInProgress']);
  });
});

test('reopens a closed inspection with the next revision', async () => {
  const phone = await createSyncedPhone({ role: 'lead' });
  const inspection = createClosedInspection(phone);

  phone.dispatchOrThrow(reopenInspection(inspection.id));

  expect(inspection.getDetails()).toMatchObject({
    state: 'open',
    revision: 2,
    closedAt: null,
    totalCases: 1,
  });
  expect(phone.select(selectUnsentCount)).toBe(0);
});

test('identifies the open inspection of the same customer instead of reopening', async () => {
  const phone = await createSyncedPhone({ role: 'lead' });
  const closedInspection = createClosedInspection(phone);
  const openInspection = createOpenInspection(phone);

  const { failure } = phone.dispatch(reopenInspection(closedInspection.id));

  expect(failure).toMatchObject({
    code: 'openInspectionExists',
    inspectionId: openInspection.id,
  });
});

test('deletes an inspection with no send attempt without queuing a cancellation', async () => {
  const phone = await createSyncedPhone({ role: 'lead' });
  const inspection = createClosedInspection(phone);

  phone.dispatchOrThrow(deleteInspection(inspection.id));

  expect(phone.select(selectUnsentCount)).toBe(0);
  expect(phone.database.getAllSync('SELECT * FROM scans')).toEqual([]);
});

test('summarizes the scanned stores and the unknown labels that are not void', async () => {
  const phone = await createSyncedPhone();
  const { id } = createOpenInspection(phone, {
    labels: [
      'voided',
      'torn',
      'MF999000001',
      'HD110000001',
      'MF013000001',
      'MF008000001',
    ],
  });
  phone.dispatchOrThrow(voidScan({ inspectionId: id, sequenceNumber: 1 }));

  expect(phone.dispatch(queryInspectionSummary(id))).toMatchObject({
    storeRows: [
      { code: '008', cases: 1 },
      { code: '013', cases: 1 },
    ],
    scannedStoreCount: 2,
    unknownLabelCount: 2,
    planDifference: null,
  });
});
