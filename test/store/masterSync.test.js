import {
  selectMasters,
  selectMasterSync,
  syncMasters,
  undoLastScan,
  watchNetworkStatus,
} from '../../src/store';
import { buildLabelFormat } from '../support/masterBuilders';
import {
  createLoggedInPhone,
  createOpenInspection,
  createSyncedPhone,
  syncRecord,
} from './support/phoneBuilders';

test('downloads every master at the first sync', async () => {
  const phone = await createLoggedInPhone();
  expect(phone.select(selectMasters).lastMasterSyncAt).toBeNull();

  await phone.dispatchOrThrow(syncMasters());

  expect(phone.select(selectMasters)).toMatchObject({
    lastMasterSyncAt: expect.any(String),
    customers: [{ name: 'Harbor Drug' }, { name: 'Maple Foods' }],
    storeCount: 5,
  });
});

test('downloads only the records changed since the last sync', async () => {
  const phone = await createSyncedPhone();
  phone.server.saveRecord('stores', {
    id: phone.getStoreId('012'),
    name: 'New',
  });
  await phone.restartApp();

  const { changedCounts } = await phone.dispatch(syncMasters());

  expect(changedCounts).toEqual({
    customers: 0,
    stores: 1,
    labelFormats: 0,
    documentSettings: 0,
    shippingPlans: 0,
  });
});

test('keeps a failure reason across restarts until a sync succeeds', async () => {
  const phone = await createLoggedInPhone();
  phone.server.queueSwitches({ refusal: 'html' });

  await phone.dispatch(syncMasters());
  await phone.restartApp();
  expect(phone.select(selectMasterSync).failure.code).toBe(
    'unexpectedResponse',
  );
  expect(phone.select(selectMasters).lastMasterSyncAt).toBeNull();

  await phone.dispatchOrThrow(syncMasters());
  expect(phone.select(selectMasterSync)).toEqual({
    isSyncing: false,
    failure: null,
  });
});

test('refuses to sync with no connection', async () => {
  const phone = await createLoggedInPhone();
  phone.dispatch(watchNetworkStatus());
  phone.adapters.networkStatus.setOnline(false);

  const { failure } = await phone.dispatch(syncMasters());

  expect(failure.message).toBe('No connection');
});

test('refuses a second sync while one is in progress', async () => {
  const phone = await createLoggedInPhone();

  const outcomes = await Promise.all([
    phone.dispatch(syncMasters()),
    phone.dispatch(syncMasters()),
  ]);

  expect(outcomes.map(({ failure }) => failure?.code)).toEqual([
    undefined,
    'syncInProgress',
  ]);
});

describe('a sync during an inspection', () => {
  async function createInspectionWithOneCase() {
    const phone = await createSyncedPhone({ role: 'lead' });
    const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });
    return { phone, inspection };
  }

  test('hides an inactive customer and lets its inspection continue', async () => {
    const { phone, inspection } = await createInspectionWithOneCase();

    await syncRecord(phone, 'customers', {
      id: phone.getCustomerId('MF'),
      active: false,
    });

    expect(phone.select(selectMasters).customers).toMatchObject([
      { code: 'HD' },
    ]);
    expect(inspection.scanLabel('MF012000002').result).toBe('ok');
  });

  test('keeps counting an inactive store that has an ok scan, even a void one', async () => {
    const { phone, inspection } = await createInspectionWithOneCase();
    phone.dispatchOrThrow(undoLastScan(inspection.id));

    await syncRecord(phone, 'stores', {
      id: phone.getStoreId('012'),
      active: false,
    });
    inspection.scanLabel('MF012000001');

    expect(inspection.getStoreRow('012').cases).toBe(1);
  });

  test('makes an inactive store with no ok scan unknown', async () => {
    const { phone, inspection } = await createInspectionWithOneCase();

    await syncRecord(phone, 'stores', {
      id: phone.getStoreId('013'),
      active: false,
    });

    expect(inspection.getStoreRow('013')).toBeUndefined();
    expect(inspection.scanLabel('MF013000001').result).toBe('unknownStore');
  });

  test('does not reclassify a scan when its store arrives', async () => {
    const { phone, inspection } = await createInspectionWithOneCase();
    inspection.scanLabel('MF077000001');

    await syncRecord(phone, 'stores', {
      customerId: phone.getCustomerId('MF'),
      code: '77',
      name: 'Lakeside',
    });
    inspection.scanLabel('MF077000001');

    expect(inspection.queryLog().scans.map(scan => scan.result)).toEqual([
      'ok',
      'unknownStore',
      'ok',
    ]);
    expect(inspection.getStoreRow('77').cases).toBe(1);
  });

  test('detects a duplicate whose format now gives another serial', async () => {
    const { phone, inspection } = await createInspectionWithOneCase();

    await syncRecord(phone, 'labelFormats', {
      id: phone.masters.labelFormats[0].id,
      serialStart: 7,
      serialLength: 4,
    });

    expect(inspection.scanLabel('MF012000001').result).toBe('duplicate');
  });

  test('tries the formats in the customer’s order, and skips inactive ones', async () => {
    const { phone, inspection } = await createInspectionWithOneCase();
    const formats = [
      buildLabelFormat({ serialLength: 2, active: false }),
      buildLabelFormat({ serialLength: 3 }),
      buildLabelFormat({ serialLength: 4 }),
    ];
    [...formats]
      .reverse()
      .forEach(format => phone.server.saveRecord('labelFormats', format));

    await syncRecord(phone, 'customers', {
      id: phone.getCustomerId('MF'),
      labelFormatIds: formats.map(format => format.id),
    });
    inspection.scanLabel('MF012123456');

    expect(inspection.queryLog().scans[0].serial).toBe('123');
  });

  test('keeps each count with its store when two stores exchange codes', async () => {
    const { phone, inspection } = await createInspectionWithOneCase();
    phone.server.saveRecord('stores', {
      id: phone.getStoreId('012'),
      code: '013',
    });

    await syncRecord(phone, 'stores', {
      id: phone.getStoreId('013'),
      code: '012',
    });

    expect(inspection.getStoreRow('013')).toMatchObject({
      name: 'Riverside',
      cases: 1,
    });
    expect(inspection.scanLabel('MF012000001').result).toBe('duplicate');
  });

  test('deactivates stores absent from a forced sync and keeps the names of scanned ones', async () => {
    const { phone, inspection } = await createInspectionWithOneCase();
    phone.server.deleteRecord('stores', phone.getStoreId('012'));
    phone.server.deleteRecord('stores', phone.getStoreId('013'));

    await phone.dispatchOrThrow(syncMasters({ isForced: true }));

    expect(inspection.getStoreRows()).toMatchObject([
      { name: 'Station Front', cases: 0 },
      { name: 'Riverside', cases: 1 },
    ]);
  });

  test('counts for the active store when an absent one had the same code', async () => {
    const { phone, inspection } = await createInspectionWithOneCase();
    phone.server.deleteRecord('stores', phone.getStoreId('013'));
    phone.server.saveRecord('stores', {
      customerId: phone.getCustomerId('MF'),
      code: '013',
      name: 'New Hilltop',
    });

    await phone.dispatchOrThrow(syncMasters({ isForced: true }));
    inspection.scanLabel('MF013000001');

    expect(inspection.getStoreRow('013')).toMatchObject({
      name: 'New Hilltop',
      cases: 1,
    });
  });
});

test('requires a lead for a forced sync', async () => {
  const phone = await createSyncedPhone();

  const { failure } = await phone.dispatch(syncMasters({ isForced: true }));

  expect(failure.code).toBe('leadRequired');
});
