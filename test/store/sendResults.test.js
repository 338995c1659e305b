import {
  closeInspection,
  deleteInspection,
  discardInspection,
  reopenInspection,
  selectIsSending,
  selectUnsentCount,
  selectUnsentItems,
  sendResults,
  undoLastScan,
} from '../../src/store';
import {
  createClosedInspection,
  createOpenInspection,
  createSyncedPhone,
  holdNextRequest,
  waitForRequest,
} from './support/phoneBuilders';

function listStatuses(phone) {
  return phone.select(selectUnsentItems).map(item => item.status);
}

test('sends the closed inspections and not the open one', async () => {
  const phone = await createSyncedPhone();
  const closedIds = [
    createClosedInspection(phone).id,
    createClosedInspection(phone).id,
  ];
  createOpenInspection(phone, { labels: ['MF012000001'] });

  const outcome = await phone.dispatch(sendResults());

  expect(outcome).toEqual({ sentCount: 2, failedCount: 0 });
  expect(phone.select(selectUnsentCount)).toBe(0);
  expect(phone.server.listInspections().map(({ id }) => id)).toEqual(closedIds);
});

test('uploads every record with its source, author and void', async () => {
  const phone = await createSyncedPhone();
  const inspection = createOpenInspection(phone, {
    labels: ['MF012000001', 'torn'],
  });
  inspection.scanLabel('MF013000002', { source: 'manual' });
  phone.dispatchOrThrow(undoLastScan(inspection.id));
  phone.dispatchOrThrow(closeInspection({ inspectionId: inspection.id }));

  await phone.dispatchOrThrow(sendResults());

  const userId = phone.users.operator.id;
  expect(phone.server.listInspections()[0].scans).toMatchObject([
    {
      sequenceNumber: 1,
      storeId: phone.getStoreId('012'),
      void: false,
      userId,
    },
    { sequenceNumber: 2, result: 'unreadable', raw: 'torn', storeId: null },
    {
      source: 'manual',
      void: true,
      voidedAt: expect.any(Number),
      voidedByUserId: userId,
    },
  ]);
});

test('lists the size of the request body in bytes', async () => {
  const phone = await createSyncedPhone();
  createClosedInspection(phone, { memo: '冷蔵便' });
  const [{ sizeBytes }] = phone.select(selectUnsentItems);

  await phone.dispatchOrThrow(sendResults());

  const { body } = phone.server.requests.at(-1);
  expect(sizeBytes).toBe(Buffer.byteLength(JSON.stringify(body)));
});

test('reports the status of each item, and sends none twice at once', async () => {
  const phone = await createSyncedPhone();
  createClosedInspection(phone);
  createClosedInspection(phone);
  const releaseRequest = holdNextRequest(phone);
  const sending = phone.dispatch(sendResults());
  await waitForRequest(phone, '/inspections');

  expect(listStatuses(phone)).toEqual(['sending', 'queued']);
  expect(await phone.dispatch(sendResults())).toEqual({
    sentCount: 0,
    failedCount: 0,
  });

  releaseRequest();
  expect(await sending).toEqual({ sentCount: 2, failedCount: 0 });
});

test.each([
  [{ isOffline: true }, 'connectionLost'],
  [{ refusal: 500 }, 'serverError'],
  [{ refusal: 413 }, 'uploadTooLarge'],
  [{ refusal: 409 }, 'requestRejected'],
  [{ refusal: 'html' }, 'unexpectedResponse'],
])(
  'keeps an inspection unsent after %j, with the reason %s across restarts',
  async (switches, code) => {
    const phone = await createSyncedPhone();
    const { id } = createClosedInspection(phone);
    phone.server.setSwitches(switches);

    await phone.dispatch(sendResults());
    await phone.restartApp();

    expect(phone.select(selectUnsentItems)).toMatchObject([
      { id, status: 'failed', failure: { code } },
    ]);
  },
);

test('continues with the next item after a failure', async () => {
  const phone = await createSyncedPhone();
  const { id } = createClosedInspection(phone);
  createClosedInspection(phone);
  phone.server.queueSwitches({ refusal: 503 });

  const outcome = await phone.dispatch(sendResults());

  expect(outcome).toEqual({ sentCount: 1, failedCount: 1 });
  expect(phone.select(selectUnsentItems)).toMatchObject([{ id }]);
  expect(phone.select(selectIsSending, id)).toBe(false);
});

test('sends only the item given as inspectionId', async () => {
  const phone = await createSyncedPhone();
  createClosedInspection(phone);
  const { id } = createClosedInspection(phone);

  await phone.dispatchOrThrow(sendResults({ inspectionId: id }));

  expect(phone.server.listInspections()).toMatchObject([{ id }]);
});

test('makes no further request after a 401, and leaves every item unsent', async () => {
  const phone = await createSyncedPhone();
  createClosedInspection(phone);
  createClosedInspection(phone);
  phone.server.revokeTokens();
  const earlierRequestCount = phone.server.requests.length;

  const { failure } = await phone.dispatch(sendResults());

  expect(failure.code).toBe('sessionExpired');
  expect(phone.server.requests).toHaveLength(earlierRequestCount + 1);
  expect(listStatuses(phone)).toEqual(['unsent', 'unsent']);
});

describe('after the server commits and its response is lost', () => {
  async function createUnacknowledgedInspection() {
    const phone = await createSyncedPhone({ role: 'lead' });
    const inspection = createClosedInspection(phone);
    phone.server.queueSwitches({ isResponseDropped: true });
    await phone.dispatchOrThrow(sendResults());
    return { phone, inspection };
  }

  test('a retry marks the inspection sent, and the server has it once', async () => {
    const { phone, inspection } = await createUnacknowledgedInspection();

    await phone.dispatchOrThrow(sendResults());

    expect(inspection.getDetails()).toMatchObject({
      state: 'sent',
      sentAt: expect.any(String),
    });
    expect(phone.server.listInspections()).toHaveLength(1);
  });

  test('cases added after a reopen replace the earlier revision', async () => {
    const { phone, inspection } = await createUnacknowledgedInspection();
    phone.dispatchOrThrow(reopenInspection(inspection.id));
    inspection.scanLabel('MF012000002');
    phone.dispatchOrThrow(closeInspection({ inspectionId: inspection.id }));

    await phone.dispatchOrThrow(sendResults());

    expect(phone.server.listInspections()).toMatchObject([
      { revision: 2, totalCases: 2 },
    ]);
  });

  test('different scans at the same revision stay unsent, with the reason', async () => {
    const { phone } = await createUnacknowledgedInspection();
    phone.database.runSync("UPDATE scans SET raw = 'MF012000009'");

    await phone.dispatchOrThrow(sendResults());

    expect(phone.select(selectUnsentItems)).toMatchObject([
      { failure: { code: 'contentConflict' } },
    ]);
  });

  test('a delete queues a cancellation until the server acknowledges it', async () => {
    const { phone, inspection } = await createUnacknowledgedInspection();
    phone.dispatchOrThrow(deleteInspection(inspection.id));
    phone.server.queueSwitches({ refusal: 'html' });
    await phone.dispatchOrThrow(sendResults());
    await phone.restartApp();
    expect(phone.select(selectUnsentItems)).toMatchObject([
      { isCancellation: true, customerName: 'Maple Foods', status: 'failed' },
    ]);

    await phone.dispatchOrThrow(sendResults());

    expect(phone.server.requests.at(-1).body).toEqual({
      id: inspection.id,
      revision: 2,
      cancelled: true,
    });
    expect(phone.select(selectUnsentCount)).toBe(0);
  });

  test('a discard after a reopen also cancels the inspection', async () => {
    const { phone, inspection } = await createUnacknowledgedInspection();
    phone.dispatchOrThrow(reopenInspection(inspection.id));
    phone.dispatchOrThrow(undoLastScan(inspection.id));
    phone.dispatchOrThrow(discardInspection(inspection.id));

    await phone.dispatchOrThrow(sendResults());

    expect(phone.server.listInspections()).toMatchObject([
      { revision: 3, cancelled: true },
    ]);
  });
});
