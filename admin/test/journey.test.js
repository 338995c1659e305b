import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseLabel } from '@tallybay/domain';
import {
  createTerminalClient,
  requestTerminalLogin,
  TEST_PASSWORD,
} from '../../server/test/support/builders.js';
import { readFixture } from '../../server/test/support/importFiles.js';
import {
  buildScan,
  sendInspection,
} from '../../server/test/support/inspections.js';
import {
  confirmRecoveryCode,
  readDisplayedCode,
  submitRegistration,
} from './support/accountSteps.js';
import { setUpBrowserTests } from './support/browserTests.js';
import {
  dragAcrossCharacters,
  scanSampleLabel,
  waitForPreviewText,
} from './support/labelFormatSteps.js';
import { SAMPLE_LABEL } from './support/masterBuilders.js';
import {
  chooseFile,
  chooseOption,
  getButton,
  getField,
  getLink,
  getRow,
  openDialog,
  readTable,
  submitDialog,
  waitForDefinition,
} from './support/pageSteps.js';

const ORG_CODE = 'NORTHDOCK';
const USER_ID = 'op-014';
const { openAnonymousSession } = setUpBrowserTests();

async function addCustomerWithStores(page) {
  await openDialog(page, 'Add customer');
  await submitDialog(page, 'Save', { Name: 'Maple Foods', Code: 'MAPLE' });
  await openDialog(page, 'Import stores');
  await chooseFile(page, readFixture('stores-400.xlsx'));
  await submitDialog(page, 'Import');
  await page.getByText('Stores imported: 400 added').waitFor();
}

async function defineLabelFormat(page) {
  await getButton(page, 'Add label format').click();
  await scanSampleLabel(page, SAMPLE_LABEL);
  await dragAcrossCharacters(page, 6, 9);
  await dragAcrossCharacters(page, 10, 21);
  await waitForPreviewText(page, 'Case number 123456000047');
  await chooseOption(page, 'Barcode type', 'ITF');
  await getButton(page, 'Save').click();
}

async function addTerminalAndUser(page) {
  await openDialog(page, 'Add terminal');
  await submitDialog(page, 'Save', { Name: 'Dock 1' });
  await openDialog(page, 'Add user');
  await submitDialog(page, 'Save', {
    Name: 'Dock Operator',
    'User ID': USER_ID,
    Password: TEST_PASSWORD,
  });
}

// Makes the requests of a phone: login, master sync and upload.
async function sendSampleLabel(serverUrl, terminalCode) {
  const { body: login } = await requestTerminalLogin({
    organization: { serverUrl, code: ORG_CODE },
    user: { loginId: USER_ID },
    terminal: { code: terminalCode },
  }).expect(200);
  const terminalClient = createTerminalClient(serverUrl, login.token);
  const { body: masters } = await terminalClient.get('/masters').expect(200);
  const { storeCode, serial } = parseLabel(SAMPLE_LABEL, masters.labelFormats);
  const store = masters.stores.find(({ code }) => code === storeCode);
  await sendInspection(
    {
      ...login,
      terminalClient,
      customer: masters.customers[0],
      stores: [store],
    },
    { scans: [buildScan(store, serial, { raw: SAMPLE_LABEL })] },
  );
}

async function assertResultOnEveryPage(page) {
  await getLink(page, 'Inspections').click();
  await getRow(
    page,
    'Maple Foods',
    'Dock 1',
    'Dock Operator',
    '1',
    'Counted',
  ).waitFor();

  await getLink(page, 'Shipments').click();
  assert.deepEqual(await readTable(page, 'Shipments'), [
    ['Mar 10, 2027', 'Maple Foods', '1', '–', 'No plan', '0', '1'],
  ]);

  await getLink(page, 'Find a case').click();
  await getField(page, 'Label or case number').pressSequentially(
    `${SAMPLE_LABEL}\n`,
  );
  await getRow(page, 'Dock 1 Camera', 'OK').waitFor();

  await getLink(page, 'Reports').click();
  await page.getByLabel('Clear dates').click();
  await getRow(page, 'Mar 10, 2027', 'Maple Foods', '0012', '1').waitFor();

  await getLink(page, 'Billing').click();
  await getRow(page, 'Dock 1', '1').waitFor();
  await waitForDefinition(page, 'This month', 'No charges');
}

test('the setup checklist leads from an empty database to a counted case', async t => {
  const { page, serverUrl } = openAnonymousSession(t);
  await submitRegistration(page, ORG_CODE);
  await confirmRecoveryCode(page);
  await addCustomerWithStores(page);
  await defineLabelFormat(page);
  await addTerminalAndUser(page);

  await sendSampleLabel(
    serverUrl,
    await readDisplayedCode(page, 'Terminal code'),
  );

  await page.getByText('Your first result has arrived').waitFor();
  await assertResultOnEveryPage(page);
});
