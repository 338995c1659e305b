import { setTimeout as waitForTimeout } from 'node:timers/promises';
import { formatLocalDate } from '@tallybay/domain';
import {
  closeInspection,
  loadInspection,
  logIn,
  logOut,
  queryScanLog,
  recordScan,
  selectInspection,
  selectScanBanner,
  selectStoreRows,
  startInspection,
  syncMasters,
} from '../../../src/store';
import { createHeadlessPhone } from '../../support/headlessPhone';
import { buildMasters } from '../../support/masterBuilders';
import { startSeededServer } from '../../support/seededServer';

const createdPhones = [];

afterEach(async () => {
  for (const phone of createdPhones.splice(0)) {
    await phone.server.stopServer();
    phone.uninstallApp();
  }
});

/** A phone that has never been launched, and an in-memory server with `masters`. */
export async function createInstalledPhone({ masters = buildMasters() } = {}) {
  const seededServer = await startSeededServer(masters);
  const phone = {
    ...seededServer,
    ...createHeadlessPhone(seededServer.server.serverUrl),
    masters,
    getCustomerId: code =>
      masters.customers.find(customer => customer.code === code).id,
    getStoreId: code => masters.stores.find(store => store.code === code).id,
  };
  createdPhones.push(phone);
  return phone;
}

export async function createLaunchedPhone(options) {
  const phone = await createInstalledPhone(options);
  await phone.restartApp();
  return phone;
}

export async function createLoggedInPhone({ role, ...options } = {}) {
  const phone = await createLaunchedPhone(options);
  await phone.dispatchOrThrow(logIn(phone.getCredentials(role)));
  return phone;
}

export async function createLoggedOutPhone() {
  const phone = await createLoggedInPhone();
  await phone.dispatchOrThrow(logOut());
  return phone;
}

export async function createSyncedPhone(options) {
  const phone = await createLoggedInPhone(options);
  await phone.dispatchOrThrow(syncMasters());
  return phone;
}

/** Saves a master or plan on the server, syncs it to `phone` and returns it. */
export async function syncRecord(phone, collection, fields) {
  const record = phone.server.saveRecord(collection, fields);
  await phone.dispatchOrThrow(syncMasters());
  return record;
}

/** Starts and loads an inspection, scans `labels`, and returns accessors for it. */
export function createOpenInspection(
  phone,
  { customerCode = 'MF', labels = [], ...details } = {},
) {
  const { inspectionId } = phone.dispatchOrThrow(
    startInspection({
      customerId: phone.getCustomerId(customerCode),
      shipDate: formatLocalDate(new Date()),
      ...details,
    }),
  );
  phone.dispatchOrThrow(loadInspection(inspectionId));

  const getStoreRows = () => phone.select(selectStoreRows, inspectionId);
  const scanLabel = (raw, read) =>
    phone.dispatch(
      recordScan({ inspectionId, raw, source: 'bluetooth', ...read }),
    );
  labels.forEach(label => scanLabel(label));
  return {
    id: inspectionId,
    scanLabel,
    getStoreRows,
    getStoreRow: code => getStoreRows().find(row => row.code === code),
    getDetails: () => phone.select(selectInspection, inspectionId),
    getBanner: () => phone.select(selectScanBanner, inspectionId),
    queryLog: filter =>
      phone.dispatchOrThrow(queryScanLog({ inspectionId, ...filter })),
  };
}

export function createClosedInspection(phone, options) {
  const inspection = createOpenInspection(phone, {
    labels: ['MF012000001'],
    ...options,
  });
  phone.dispatchOrThrow(closeInspection({ inspectionId: inspection.id }));
  return inspection;
}

/** Copies the only scan of `inspection` as duplicates, up to `scanCount` records. */
export function fillWithDuplicates(phone, inspection, scanCount) {
  phone.database.runSync(
    `WITH RECURSIVE numbers (value) AS (
       SELECT 2 UNION ALL SELECT value + 1 FROM numbers WHERE value < ?)
     INSERT INTO scans (inspection_id, sequence_number, id, raw, raw_key,
                        label_format_id, store_id, serial, result, source,
                        user_id, scanned_at)
     SELECT inspection_id, value, format('%08d%s', value, substr(id, 9)), raw,
            raw_key, label_format_id, store_id, serial, 'duplicate', source,
            user_id, scanned_at
     FROM scans, numbers WHERE inspection_id = ?`,
    [scanCount, inspection.id],
  );
}

/** Holds the server's next request until the returned function is called. */
export function holdNextRequest(phone, switches) {
  let releaseRequest;
  const delayUntil = new Promise(resolve => {
    releaseRequest = resolve;
  });
  phone.server.queueSwitches({ ...switches, delayUntil });
  return releaseRequest;
}

export async function waitForRequest(phone, path, expectedCount = 1) {
  const countRequests = () =>
    phone.server.requests.filter(request => request.path === path).length;
  while (countRequests() < expectedCount) {
    await waitForTimeout(5);
  }
}
