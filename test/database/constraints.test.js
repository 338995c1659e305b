import { randomUUID } from 'node:crypto';
import { insertInspection } from '../../src/database/inspections';
import { insertScan } from '../../src/database/scans';
import {
  createOpenInspection,
  createSyncedPhone,
} from '../store/support/phoneBuilders';

test.each([
  ['store and serial', { raw: 'other', serial: 'abc001' }],
  ['raw', { raw: 'mf012abc001', serial: 'other' }],
])(
  'rejects a second counted scan with the same %s, in any letter case',
  async (_description, fields) => {
    const phone = await createSyncedPhone();
    const inspection = createOpenInspection(phone, { labels: ['MF012ABC001'] });
    const scan = {
      ...inspection.queryLog().scans[0],
      ...fields,
      id: randomUUID(),
      inspectionId: inspection.id,
      sequenceNumber: 2,
      store: inspection.getStoreRow('012'),
      userId: phone.users.operator.id,
    };

    expect(() => insertScan(phone.database, scan)).toThrow('UNIQUE constraint');
  },
);

test('rejects a second open inspection for one customer', async () => {
  const phone = await createSyncedPhone();
  const inspection = {
    ...createOpenInspection(phone).getDetails(),
    id: randomUUID(),
    createdAt: new Date(),
  };

  expect(() => insertInspection(phone.database, inspection)).toThrow(
    'UNIQUE constraint',
  );
});

test('rejects the deletion of a store that has scans', async () => {
  const phone = await createSyncedPhone();
  createOpenInspection(phone, { labels: ['MF012000001'] });

  expect(() => phone.database.execSync('DELETE FROM stores')).toThrow(
    'FOREIGN KEY constraint',
  );
});
