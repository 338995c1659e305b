import { runInThisContext } from 'node:vm';
import {
  closeInspection,
  createQuantityListPdf,
  selectHome,
  sendResults,
  undoLastScan,
} from '../../src/store';
import { createOpenInspection } from '../store/support/phoneBuilders';
import { setSystemClock } from '../support/systemClock';
import {
  createWarehouse,
  startRealServer,
  withSyncedPhone,
} from './support/realServer';

const TIME_ZONES = ['Asia/Tokyo', 'America/Los_Angeles', 'UTC'];
// Ten minutes before and after the midnight that ends January.
const INSPECTION_STARTS = [
  ['Asia/Tokyo', '2027-01-31T23:50+09:00', '2027-01-31'],
  ['Asia/Tokyo', '2027-02-01T00:10+09:00', '2027-02-01'],
  ['America/Los_Angeles', '2027-01-31T23:50-08:00', '2027-01-31'],
  ['America/Los_Angeles', '2027-02-01T00:10-08:00', '2027-02-01'],
  ['UTC', '2027-01-31T23:50Z', '2027-01-31'],
  ['UTC', '2027-02-01T00:10Z', '2027-02-01'],
];
const MONTHS_BY_SHIP_DATE = {
  '2027-01-31': { from: '2027-01-01', to: '2027-01-31' },
  '2027-02-01': { from: '2027-02-01', to: '2027-02-28' },
};
const HOUR_MS = 60 * 60 * 1000;

// Jest gives a test a copy of process.env, in which TZ has no effect.
const hostEnvironment = runInThisContext('process.env');
const hostTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

afterEach(() => {
  hostEnvironment.TZ = hostTimeZone;
});

async function closeAndSend(phone, inspectionId) {
  phone.dispatchOrThrow(closeInspection({ inspectionId }));
  await phone.dispatchOrThrow(sendResults());
}

describe.each(TIME_ZONES)('with the server in %s', serverTimeZone => {
  let server;

  beforeAll(async () => {
    server = await startRealServer({
      TZ: serverTimeZone,
      PGOPTIONS: `-c timezone=${serverTimeZone}`,
    });
  });

  afterAll(() => server.stopServer());

  test.each(INSPECTION_STARTS)(
    'an inspection started in %s at %s ships on %s on Home, in the PDF and in the report',
    async (phoneTimeZone, startTime, shipDate) => {
      const warehouse = await createWarehouse(server);
      hostEnvironment.TZ = phoneTimeZone;
      setSystemClock(startTime);
      await withSyncedPhone(server.serverUrl, warehouse, async phone => {
        const { id } = createOpenInspection(phone, {
          labels: ['HD0012000001'],
        });

        // Two days later, the print time has neither of the shipping dates.
        setSystemClock(Date.now() + 48 * HOUR_MS);
        await phone.restartApp();
        const home = phone.select(selectHome);
        await closeAndSend(phone, id);
        await phone.dispatchOrThrow(
          createQuantityListPdf({ inspectionId: id }),
        );

        const [{ html }] = phone.adapters.pdfExporter.documents;
        const report = await warehouse.getAsAdmin(
          '/api/reports',
          MONTHS_BY_SHIP_DATE[shipDate],
        );
        expect(home.olderUnsentInspections).toMatchObject([{ shipDate }]);
        expect(html).toContain(shipDate);
        expect(report.items).toMatchObject([{ shipDate, cases: 1 }]);
      });
    },
  );

  test('Undo voids the last case scanned after the clock is set back', async () => {
    const warehouse = await createWarehouse(server);
    await withSyncedPhone(server.serverUrl, warehouse, async phone => {
      const inspection = createOpenInspection(phone, {
        labels: ['HD0012000001'],
      });
      setSystemClock('1970-01-02T00:00');
      inspection.scanLabel('HD0021000001');

      phone.dispatchOrThrow(undoLastScan(inspection.id));
      await closeAndSend(phone, inspection.id);

      const report = await warehouse.getAsAdmin('/api/reports');
      expect(report.items).toMatchObject([{ storeCode: '0012', cases: 1 }]);
    });
  });
});
