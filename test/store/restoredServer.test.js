import { selectMasters, syncMasters } from '../../src/store';
import { buildCustomer, buildStore } from '../support/masterBuilders';
import {
  createOpenInspection,
  createSyncedPhone,
  syncRecord,
} from './support/phoneBuilders';
import { syncPlanOfCounts } from './support/planBuilders';

describe('an operator’s sync after the server is restored from a backup', () => {
  let phone;
  let restoreBackup;

  beforeEach(async () => {
    phone = await createSyncedPhone();
    restoreBackup = phone.server.createBackup();
  });

  function syncNewStore(code) {
    const customerId = phone.getCustomerId('MF');
    return syncRecord(phone, 'stores', buildStore({ customerId, code }));
  }

  function restoreAndSync() {
    restoreBackup();
    return phone.dispatchOrThrow(syncMasters());
  }

  test('deactivates the customers and stores that the server lost', async () => {
    await syncRecord(phone, 'customers', buildCustomer({ code: 'NEW' }));
    await syncNewStore('077');

    await restoreAndSync();

    expect(phone.select(selectMasters)).toMatchObject({
      customers: [{ code: 'HD' }, { code: 'MF' }],
      storeCount: 5,
    });
  });

  test('deactivates a plan that the server lost', async () => {
    await syncPlanOfCounts(phone, { '012': 3 });

    await restoreAndSync();

    expect(createOpenInspection(phone).getDetails().plannedCases).toBeNull();
  });

  test('reverts an edit that the server lost', async () => {
    const id = phone.getStoreId('012');
    await syncRecord(phone, 'stores', { id, name: 'Renamed' });

    await restoreAndSync();

    expect(createOpenInspection(phone).getStoreRow('012').name).toBe(
      'Riverside',
    );
  });

  test('keeps the cases counted for a store that the server lost', async () => {
    await syncNewStore('077');
    const inspection = createOpenInspection(phone, { labels: ['MF077000001'] });

    await restoreAndSync();

    expect(inspection.getStoreRow('077').cases).toBe(1);
  });

  test('lists only the new record of a store that was entered again', async () => {
    await syncNewStore('077');
    restoreBackup();

    const { id } = await syncNewStore('077');

    const storeRows = createOpenInspection(phone).getStoreRows();
    expect(storeRows.filter(row => row.code === '077')).toMatchObject([{ id }]);
  });

  test('is followed by a sync of the changes only', async () => {
    await syncNewStore('077');
    await restoreAndSync();

    const { changedCounts } = await phone.dispatchOrThrow(syncMasters());

    expect(changedCounts.stores).toBe(0);
  });
});
