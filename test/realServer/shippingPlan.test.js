import { formatLocalDate } from '@tallybay/domain';
import { screen } from '@testing-library/react-native';
import { importPlan } from '../../server/test/support/imports';
import {
  createWarehouse,
  startRealServer,
} from '../reliability/support/realServer';
import { launchSyncedApp } from '../support/appDriver';
import {
  pressButton,
  pressControl,
  sendResults,
  startInspection,
} from '../support/appSteps';
import { readFixture } from '../support/scanMasters';
import { getStoreCases, scanLabels } from '../support/scanSteps';
import { setSystemClock } from '../support/systemClock';
import { buildItfBarcode, createScmCustomer } from './support/scmLabels';

const PLANNED_STORE_CODES = ['0008', '0012', '0013', '0021'];

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server?.stopServer());

async function createCustomerWithPlan({ organization }, shipDate) {
  const customer = await createScmCustomer(organization, PLANNED_STORE_CODES);
  const planCsv = readFixture('plan-counts.csv');
  await importPlan(organization, customer, shipDate, planCsv);
  return customer;
}

test('reports a shortage against an imported plan on Scan, on Summary and in the shipment', async () => {
  // The server sends only recent plans. At noon, the date can't change during the test.
  const shipDate = formatLocalDate(new Date());
  setSystemClock(`${shipDate}T12:00`);
  const warehouse = await createWarehouse(server);
  const customer = await createCustomerWithPlan(warehouse, shipDate);
  const app = await launchSyncedApp({
    serverUrl: server.serverUrl,
    credentials: warehouse.getCredentials('operator'),
  });

  await app.setOnline(false);
  await startInspection(customer.name);
  await scanLabels(
    Array.from(
      { length: 47 },
      (_, index) => buildItfBarcode('0012', index + 1).text,
    ),
  );
  expect(getStoreCases('0012')).toHaveTextContent('47 / 48');

  await pressButton('Finish');
  expect(screen.getByTestId('store-difference-0012')).toHaveTextContent(
    '1 case missing from the plan',
  );

  await pressButton('Close inspection');
  await pressControl('radio', 'Out of stock');
  await pressButton('Close inspection');
  await pressButton('Done');
  await app.setOnline(true);
  await sendResults();
  const { items } = await warehouse.getAsAdmin('/api/shipments');
  expect(items).toMatchObject([{ shipDate, totalCases: 47 }]);
  const shipment = await warehouse.getAsAdmin(`/api/shipments/${items[0].id}`);
  expect(shipment.stores).toContainEqual(
    expect.objectContaining({
      storeCode: '0012',
      cases: 47,
      plannedCases: 48,
      missingCases: 1,
    }),
  );
  expect(shipment.inspections).toMatchObject([
    { differenceReason: 'Out of stock' },
  ]);
});
