import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startServerProcess } from '../../test/support/serverProcess.mjs';
import { createTemporaryDatabase } from '../../test/support/temporaryDatabase.mjs';
import { fetchXlsxRows } from './support/exportFiles.js';
import {
  createWarehouse,
  fetchItems,
  fetchJson,
  sendInspection,
} from './support/inspections.js';

const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
after(dropDatabase);

const MARCH = { from: '2027-03-01', to: '2027-03-31' };

// Started at 00:10 in Tokyo and at 23:50 in Los Angeles; in UTC, neither is in March.
const INSPECTIONS_NEAR_MIDNIGHT = [
  { shipDate: '2027-03-01', createdAt: '2027-02-28T15:10:00.000Z' },
  { shipDate: '2027-03-31', createdAt: '2027-04-01T06:50:00.000Z' },
];

async function fetchShipDates(warehouse, { id }) {
  const records = [
    await fetchJson(warehouse, `/api/inspections/${id}/quantity-list`),
    ...(await fetchItems(warehouse, '/api/inspections', MARCH)),
    ...(await fetchItems(warehouse, '/api/shipments', MARCH)),
    ...(await fetchItems(warehouse, '/api/reports', MARCH)),
  ];
  const [, [exportedDate]] = await fetchXlsxRows(warehouse, MARCH);
  return [...records.map(record => record.shipDate), exportedDate];
}

for (const timeZone of ['Asia/Tokyo', 'America/Los_Angeles', 'UTC']) {
  test(`keeps the phone's shipping date with the server and database in ${timeZone}`, async testContext => {
    const server = await startServerProcess({
      databaseUrl,
      environment: { TZ: timeZone, PGOPTIONS: `-c timezone=${timeZone}` },
    });
    testContext.after(() => server.stopServer());

    for (const inspection of INSPECTIONS_NEAR_MIDNIGHT) {
      const warehouse = await createWarehouse(server);
      const upload = await sendInspection(warehouse, inspection);
      assert.deepEqual(
        await fetchShipDates(warehouse, upload),
        Array(5).fill(inspection.shipDate),
      );
    }
  });
}
