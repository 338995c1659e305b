import { fireEvent, screen } from '@testing-library/react-native';
import {
  createWarehouse,
  startRealServer,
} from '../reliability/support/realServer';
import { launchSyncedApp } from '../support/appDriver';
import {
  closeInspection,
  pressButton,
  scanByKeyboard,
  sendResults,
  startInspection,
} from '../support/appSteps';
import { queryDatabase, queryStoreCounts } from '../support/queryDatabase.mjs';
import { getStoreCases, getTotalCases } from '../support/scanSteps';
import { decodeBarcode, drawBarcode } from './support/barcodeImages';
import {
  buildGs1Barcode,
  buildItfBarcode,
  createScmCustomer,
} from './support/scmLabels';

const CASE_COUNT = 200;
const STORE_CODES = Array.from({ length: 25 }, (_, index) => `0${101 + index}`);
// Stores 0012 and 0021 belong to the customer that createWarehouse creates.
const OTHER_CUSTOMER_SCANS = [
  { source: 'camera', barcode: buildItfBarcode('0012', 1) },
  { source: 'bluetooth', barcode: buildGs1Barcode('0021', 1) },
  { source: 'camera', barcode: { bcid: 'code128', text: 'HD0012000001' } },
];

jest.setTimeout(300000);

let server;

beforeAll(async () => {
  server = await startRealServer();
});

afterAll(() => server?.stopServer());

// The periods are coprime, so each layout occurs with each kind of reader. The
// modulus 41 gives the stores unequal counts.
function buildCaseScans() {
  return Array.from({ length: CASE_COUNT }, (_, index) => {
    const storeCode = STORE_CODES[((index * 7) % 41) % STORE_CODES.length];
    const buildBarcode = index % 2 === 0 ? buildItfBarcode : buildGs1Barcode;
    return {
      storeCode,
      barcode: buildBarcode(storeCode, index + 1),
      source: index % 3 === 0 ? 'bluetooth' : 'camera',
      hasIdentifier: index % 5 === 0,
    };
  });
}

// The same label from the other reader, which the camera's repeat filter can't drop.
function buildDuplicateScan({ barcode, source, hasIdentifier }) {
  return {
    barcode,
    source: source === 'camera' ? 'bluetooth' : 'camera',
    hasIdentifier: !hasIdentifier,
  };
}

async function typeKeystrokes(text) {
  const input = screen.getByTestId('keyboard-wedge-input');
  for (let length = 1; length < text.length; length += 1) {
    fireEvent.changeText(input, text.slice(0, length));
  }
  await scanByKeyboard(text);
}

async function scanBarcodeImages(app, scans) {
  await screen.findByTestId('camera-view');
  for (const { barcode, source, hasIdentifier } of scans) {
    const read = await decodeBarcode(await drawBarcode(barcode));
    const text = (hasIdentifier ? read.symbologyIdentifier : '') + read.text;
    if (source === 'camera') {
      await app.scanByCamera(text, read.symbology);
    } else {
      await typeKeystrokes(text);
    }
  }
}

// The table renders only its first rows until it has a size.
async function renderAllStoreRows() {
  const table = screen.getByTestId('store-table');
  const layout = { width: 400, height: 2000 };
  fireEvent(table, 'layout', { nativeEvent: { layout } });
  fireEvent(table, 'contentSizeChange', layout.width, layout.height);
  await screen.findByTestId(`store-row-${STORE_CODES.at(-1)}`);
}

function extractStoreCounts(html) {
  const matches = html.matchAll(
    /<td class="code">(\d+)<.*?<td class="count cases">(\d+)</g,
  );
  return [...matches].map(([, code, cases]) => ({
    code,
    cases: Number(cases),
  }));
}

test('counts 200 decoded SCM labels equally on Scan, in the quantity list and in PostgreSQL', async () => {
  const caseScans = buildCaseScans();
  const duplicateScans = caseScans.slice(0, 12).map(buildDuplicateScan);
  const expectedCounts = STORE_CODES.map(code => ({
    code,
    cases: caseScans.filter(scan => scan.storeCode === code).length,
  }));
  const warehouse = await createWarehouse(server);
  const customer = await createScmCustomer(warehouse.organization, STORE_CODES);
  const app = await launchSyncedApp({
    serverUrl: server.serverUrl,
    credentials: warehouse.getCredentials('operator'),
  });

  await app.setOnline(false);
  await startInspection(customer.name);
  await scanBarcodeImages(app, [
    ...caseScans.slice(0, CASE_COUNT / 2),
    ...duplicateScans.slice(0, 6),
    ...OTHER_CUSTOMER_SCANS,
  ]);
  await app.restart();
  await pressButton(new RegExp(customer.name));
  await scanBarcodeImages(app, [
    ...duplicateScans.slice(6),
    ...caseScans.slice(CASE_COUNT / 2),
  ]);

  await renderAllStoreRows();
  expect(getTotalCases()).toHaveTextContent(String(CASE_COUNT));
  for (const { code, cases } of expectedCounts) {
    expect(getStoreCases(code)).toHaveTextContent(String(cases));
  }

  await closeInspection();
  await pressButton('Quantity list');
  await pressButton('Print');
  const [{ html }] = app.adapters.pdfExporter.printedDocuments;
  expect(extractStoreCounts(html)).toEqual(expectedCounts);

  await pressButton('Back');
  await pressButton('Done');
  await app.setOnline(true);
  await sendResults();
  expect(await queryStoreCounts(server.databaseUrl)).toEqual(expectedCounts);
  expect(
    await queryDatabase(
      server.databaseUrl,
      'SELECT result, count(*)::integer FROM scans GROUP BY result ORDER BY result',
    ),
  ).toEqual([
    { result: 'duplicate', count: duplicateScans.length },
    { result: 'ok', count: CASE_COUNT },
    { result: 'wrongCustomer', count: OTHER_CUSTOMER_SCANS.length },
  ]);
});
