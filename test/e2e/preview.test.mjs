import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { launchChromium } from '../support/chromium.mjs';
import { queryDatabase, queryStoreCounts } from '../support/queryDatabase.mjs';
import { createTemporaryDatabase } from '../support/temporaryDatabase.mjs';
import {
  findFreePorts,
  startDevelopmentProcess,
} from './support/developmentProcess.mjs';

const STEP_TIMEOUT_MS = 120000;
const SCANNED_STORE_CODES = ['0001', '0002', '0001'];
const EXPECTED_COUNTS = [
  { code: '0001', cases: 2 },
  { code: '0002', cases: 1 },
];

// The tests share these and run in order: the later ones use the first one's data.
let database;
let ports;
let developmentProcess;
let browser;
let page;
let phone;

before(async () => {
  database = await createTemporaryDatabase();
  browser = await launchChromium();
  page = await browser.newPage({ viewport: { width: 1280, height: 860 } });
  page.setDefaultTimeout(STEP_TIMEOUT_MS);
  // Home lists a sent inspection only until midnight.
  await page.clock.setSystemTime('2027-01-07T12:00');
  phone = page.getByTitle('Phone').contentFrame();
  ports = await findFreePorts();
});

afterEach(async () => {
  // An open preview reloads itself when Metro returns.
  await page?.goto('about:blank');
  await developmentProcess?.stopProcess();
});

after(async () => {
  await browser?.close();
  await database?.dropDatabase();
});

/** Starts `npm run dev`, opens the printed preview URL and returns the output. */
async function openPreview() {
  developmentProcess = startDevelopmentProcess({
    ...ports,
    DATABASE_URL: database.databaseUrl,
  });
  const output = await developmentProcess.waitUntilReady();
  await page.goto(output.match(/phone preview +(\S+)/)[1]);
  return output;
}

function pressButton(name, scope = phone) {
  return scope.getByRole('button', { name, exact: true }).click();
}

async function logInAsPrinted(output) {
  const [, orgCode] = output.match(/organization code +(\S+)/);
  const [, terminalCode] = output.match(/terminal codes +([^,]+)/);
  const [, loginId, password] = output.match(/operator login +(\S+) \/ (\S+)/);
  for (const [label, text] of [
    ['Organization code', orgCode],
    ['Terminal code', terminalCode],
    ['User ID', loginId],
    ['Password', password],
  ]) {
    await phone.getByLabel(label, { exact: true }).fill(text);
  }
  await pressButton('Log in');
}

async function startInspection(customerLabel) {
  await pressButton('New inspection');
  await phone.getByRole('combobox', { name: 'Customer' }).click();
  await pressButton(customerLabel);
  await pressButton('Start scanning');
}

test('a first run takes a shipment from login through offline scanning to PostgreSQL', async () => {
  await logInAsPrinted(await openPreview());
  await phone.getByTestId('tab-Sync').click();
  await pressButton('Sync masters');
  await phone.getByTestId('tab-Home').click();
  await startInspection('Maple Foods (MAPLE)');

  await page.getByRole('switch', { name: 'Online' }).uncheck();
  await phone.getByRole('button', { name: 'Turn torch on' }).waitFor();
  for (const storeCode of SCANNED_STORE_CODES) {
    await page.getByLabel(`Maple Foods SCM label ${storeCode}`).click();
  }
  await phone.getByLabel('Total: 3 cases').waitFor();

  await pressButton('Finish');
  await pressButton('Close inspection');
  await pressButton('Close inspection', phone.getByTestId('dialog'));
  await pressButton('Quantity list');
  const quantityList = phone.getByTitle('Document').contentFrame();
  await quantityList.getByRole('row', { name: 'Total 2 stores 3' }).waitFor();

  await pressButton('Back');
  await pressButton('Done');
  await phone.getByTestId('tab-Sync').click();
  await phone.getByText('No connection').first().waitFor();
  await page.getByRole('switch', { name: 'Online' }).check();
  await pressButton('Send results');
  await phone.getByText('Nothing to send').waitFor();
  assert.deepEqual(
    await queryStoreCounts(database.databaseUrl),
    EXPECTED_COUNTS,
  );
});

test('a second run keeps the data of the first, in the preview and in PostgreSQL', async () => {
  await openPreview();

  assert.match(
    await phone.getByTestId('inspection-card').innerText(),
    /Maple Foods.*Sent/s,
  );
  assert.deepEqual(
    await queryStoreCounts(database.databaseUrl),
    EXPECTED_COUNTS,
  );
  assert.deepEqual(
    await queryDatabase(database.databaseUrl, 'SELECT code FROM organizations'),
    [{ code: 'NORTHDOCK' }],
  );
});

test('the Enter key of a real scanner ends a read without blurring the input', async () => {
  await openPreview();
  await startInspection('Harbor Drug (HARBOR)');
  await phone.getByText('Ready for scanner').waitFor();
  const input = phone.getByTestId('keyboard-wedge-input');
  await input.evaluate(element =>
    element.addEventListener('blur', () =>
      element.setAttribute('data-blurred', ''),
    ),
  );

  await page.keyboard.insertText('HD110000001');
  await page.keyboard.press('Enter');
  await phone.getByLabel('Total: 1 case').waitFor();
  // react-native-web blurs in a timer.
  await input.evaluate(() => new Promise(resolve => setTimeout(resolve)));

  assert.equal(await input.getAttribute('data-blurred'), null);
});
