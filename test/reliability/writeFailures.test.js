import { formatLocalDate } from '@tallybay/domain';
import {
  changeRecord,
  createCustomerWithStores,
  createDocumentSetting,
} from '../../server/test/support/builders';
import { markSendAttempted } from '../../src/database/uploads';
import {
  deleteInspection,
  loadInspection,
  selectUnsentCount,
  sendResults,
  syncMasters,
  undoLastScan,
} from '../../src/store';
import {
  readAllTables,
  writeDatabaseBeforePlans,
} from '../database/support/databaseContents';
import {
  createClosedInspection,
  createOpenInspection,
} from '../store/support/phoneBuilders';
import { createHeadlessPhone } from '../support/headlessPhone';
import {
  createWarehouse,
  startRealServer,
  withSyncedPhone,
} from './support/realServer';

const LABELS = ['HD0012000001', 'HD0021000001', 'HD0012000001', 'torn'];

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server.stopServer());

// Calls `runTrial(writeNumber)` for 1, 2, … until it resolves to a write count below that.
async function repeatForEveryWrite(runTrial) {
  let writeNumber = 1;
  while ((await runTrial(writeNumber)) >= writeNumber) {
    writeNumber += 1;
  }
  expect(writeNumber).toBeGreaterThan(2);
}

/**
 * Runs `scenario` on a new phone and organization once per SQLite write of the
 * operation that it passes to `failAndRestart`, with that write failing.
 */
function runWithEveryWriteFailing(scenario) {
  return repeatForEveryWrite(async writeNumber => {
    const warehouse = await createWarehouse(server);
    let writeCount;
    await withSyncedPhone(server.serverUrl, warehouse, phone => {
      async function failAndRestart(operation) {
        const initialWriteCount = phone.database.getWriteCount();
        phone.database.failWrite(writeNumber);
        const result = await operation();
        writeCount = phone.database.getWriteCount() - initialWriteCount;
        await phone.restartApp();
        return result;
      }
      return scenario({ phone, warehouse, failAndRestart });
    });
    return writeCount;
  });
}

function expectStoredCases(phone, inspection, expectedCases) {
  phone.dispatchOrThrow(loadInspection(inspection.id));
  const rowCases = inspection.getStoreRows().map(row => row.cases);
  expect(inspection.queryLog({ status: 'ok' }).totalCount).toBe(expectedCases);
  expect(inspection.getDetails().totalCases).toBe(expectedCases);
  expect(rowCases.reduce((sum, cases) => sum + cases)).toBe(expectedCases);
}

async function changeEveryKindOfMaster({ organization, customer }) {
  await createDocumentSetting(organization);
  await createCustomerWithStores(organization);
  await changeRecord(organization, `/api/customers/${customer.id}`, {
    name: 'Renamed',
  });
  await organization.adminClient
    .post(`/api/customers/${customer.id}/plan-imports`)
    .query({ shipDate: formatLocalDate(new Date()) })
    .attach('file', Buffer.from('Store code,Label\n0012,CASE-1\n'), 'plan.csv')
    .expect(200);
}

function readMasters({ database }) {
  const tables = readAllTables(database);
  // Both of these rows also have times, which change with every restart or sync.
  return {
    ...tables,
    terminal: null,
    sync_state: tables.sync_state[0].master_version,
  };
}

test('OK tones equal stored cases after a failure at any write of a scan', () =>
  runWithEveryWriteFailing(async ({ phone, failAndRestart }) => {
    const inspection = createOpenInspection(phone);

    await failAndRestart(() => LABELS.map(raw => inspection.scanLabel(raw)));

    const { tones } = phone.adapters.scanFeedback;
    expect(tones).toHaveLength(LABELS.length);
    expectStoredCases(
      phone,
      inspection,
      tones.filter(tone => tone === 'ok').length,
    );
  }));

test('Undo removes a case only when it reports success', () =>
  runWithEveryWriteFailing(async ({ phone, failAndRestart }) => {
    const inspection = createOpenInspection(phone, { labels: LABELS });

    const { failure } = await failAndRestart(() =>
      phone.dispatch(undoLastScan(inspection.id)),
    );

    expectStoredCases(phone, inspection, failure ? 2 : 1);
  }));

test.each([false, true])(
  'masters are wholly old or wholly new after a failure at any write of a sync with isForced %s',
  isForced =>
    runWithEveryWriteFailing(async ({ phone, warehouse, failAndRestart }) => {
      const oldMasters = readMasters(phone);
      await changeEveryKindOfMaster(warehouse);

      const { failure } = await failAndRestart(() =>
        phone.dispatch(syncMasters({ isForced })),
      );
      const mastersAfterRestart = readMasters(phone);
      await phone.dispatchOrThrow(syncMasters());
      const newMasters = readMasters(phone);

      expect(newMasters.planned_labels).toHaveLength(1);
      expect(mastersAfterRestart).toEqual(failure ? oldMasters : newMasters);
    }),
);

test('a retry delivers each inspection once after a failure at any write of a send', () =>
  runWithEveryWriteFailing(async ({ phone, warehouse, failAndRestart }) => {
    createClosedInspection(phone, { labels: LABELS });
    createClosedInspection(phone, { labels: ['HD0012000002'] });

    await failAndRestart(() => phone.dispatch(sendResults()));
    await phone.dispatchOrThrow(sendResults());

    const { items } = await warehouse.getAsAdmin('/api/shipments');
    expect(items).toMatchObject([{ totalCases: 3, overlapCount: 0 }]);
    expect(phone.select(selectUnsentCount)).toBe(0);
  }));

test('the server counts only what the phone keeps after a failure at any write of a send', () =>
  runWithEveryWriteFailing(async ({ phone, warehouse, failAndRestart }) => {
    const { id } = createClosedInspection(phone, { labels: LABELS });

    await failAndRestart(() => phone.dispatch(sendResults()));
    const isDeleted = !phone.dispatch(deleteInspection(id)).failure;
    await phone.dispatchOrThrow(sendResults());

    const { totals } = await warehouse.getAsAdmin('/api/reports');
    expect(totals.totalCases).toBe(isDeleted ? 0 : 2);
  }));

test('an inspection or its cancellation remains after a failure at any write of a delete', () =>
  runWithEveryWriteFailing(async ({ phone, failAndRestart }) => {
    const { id } = createClosedInspection(phone, { labels: LABELS });
    markSendAttempted(phone.database, id);

    await failAndRestart(() => phone.dispatch(deleteInspection(id)));

    expect(phone.select(selectUnsentCount)).toBe(1);
  }));

test.each([
  ['a new database', () => {}, 0],
  ['a database from before shipping plans', writeDatabaseBeforePlans, 2],
])(
  '%s opens whole after a failure at any write of its migration',
  (_description, prepareDatabase, expectedScanCount) =>
    repeatForEveryWrite(async failingWriteNumber => {
      const phone = createHeadlessPhone(server.serverUrl);
      try {
        prepareDatabase(phone);
        const initialWriteCount = phone.database.getWriteCount();
        await phone.restartApp({ failingWriteNumber });
        const writeCount = phone.database.getWriteCount() - initialWriteCount;

        expect(await phone.restartApp()).toEqual({});
        const tables = readAllTables(phone.database);
        expect(tables.scans).toHaveLength(expectedScanCount);
        expect(tables.planned_labels).toEqual([]);
        return writeCount;
      } finally {
        phone.uninstallApp();
      }
    }),
);
