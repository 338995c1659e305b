import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchItems } from '../../server/test/support/inspections.js';
import { setUpBrowserTests } from './support/browserTests.js';
import {
  dragAcrossCharacters,
  getCharacter,
  scanSampleLabel,
  waitForPreviewText,
} from './support/labelFormatSteps.js';
import {
  createCustomerWithFormat,
  createCustomerWithNamedStores,
  SAMPLE_LABEL,
} from './support/masterBuilders.js';
import {
  chooseOption,
  fillFields,
  getButton,
  getField,
  getRow,
  pressKeys,
  readFieldError,
} from './support/pageSteps.js';

const STORE_CODE_FIELD = 'Store code: characters';
const SERIAL_FIELD = 'Case number: characters';
const { openAdminSession } = setUpBrowserTests();

async function openNewFormat(testContext) {
  const session = await openAdminSession(testContext);
  await createCustomerWithNamedStores(session);
  await session.page.goto('/label-formats/new');
  await scanSampleLabel(session.page, SAMPLE_LABEL);
  return session;
}

async function openCompletedFormat(testContext) {
  const session = await openNewFormat(testContext);
  await chooseOption(session.page, 'Barcode type', 'ITF');
  await fillFields(session.page, {
    [STORE_CODE_FIELD]: '6 to 9',
    [SERIAL_FIELD]: '10-21',
  });
  return session;
}

function readValue(page, label) {
  return getField(page, label).inputValue();
}

test('two drags select the store code and then the case number', async t => {
  const { page } = await openNewFormat(t);

  await dragAcrossCharacters(page, 6, 9);
  await dragAcrossCharacters(page, 21, 10);

  await waitForPreviewText(page, '0012 Riverside');
  await waitForPreviewText(page, 'Case number 123456000047');
});

test('clicking the first and the last character selects a range', async t => {
  const { page } = await openNewFormat(t);

  await getCharacter(page, 6).click();
  await getCharacter(page, 9).click();

  assert.equal(await readValue(page, STORE_CODE_FIELD), '6 to 9');
});

test('Shift with the arrow keys selects a range', async t => {
  const { page } = await openNewFormat(t);
  await pressKeys(page, ['Tab', 'Tab', ...Array(5).fill('ArrowRight')]);

  await page.keyboard.down('Shift');
  await pressKeys(page, Array(3).fill('ArrowRight'));
  await page.keyboard.up('Shift');

  assert.equal(await readValue(page, STORE_CODE_FIELD), '6 to 9');
});

test('Space marks both ends of the field chosen by keyboard', async t => {
  const { page } = await openNewFormat(t);
  await pressKeys(page, ['Tab', 'ArrowRight', 'Tab']);

  await pressKeys(page, ['End', 'Space', 'ArrowLeft', 'ArrowLeft', 'Space']);

  assert.equal(await readValue(page, SERIAL_FIELD), '24 to 26');
});

test('a prefix runs from the first character to the selected one', async t => {
  const { page } = await openNewFormat(t);

  await page.getByRole('radio', { name: 'Prefix' }).click();
  await getCharacter(page, 5).click();

  assert.equal(await readValue(page, 'Prefix'), '51234');
});

test('a second read replaces the sample, and sets its normalized length', async t => {
  const { page } = await openNewFormat(t);

  await scanSampleLabel(page, ']C1HD110000001');

  assert.equal(await readValue(page, 'Length'), '11');
});

test('a scanner’s Enter does not submit the form', async t => {
  const { page } = await openCompletedFormat(t);
  const requestMethods = [];
  page.on('request', request => requestMethods.push(request.method()));

  await scanSampleLabel(page, SAMPLE_LABEL);
  await getField(page, 'Name').press('Enter');
  await getField(page, 'Prefix').fill('9');

  await waitForPreviewText(page, 'Unreadable');
  assert.ok(!requestMethods.includes('POST'));
});

test('a saved format has zero-based offsets and its customer', async t => {
  const session = await openCompletedFormat(t);
  const { page } = session;

  await getButton(page, 'Save').click();

  await getRow(page, 'Maple Foods label', 'Maple Foods', 'ITF').waitFor();
  const [{ storeCodeStart, storeCodeLength, serialStart, serialLength }] =
    await fetchItems(session, '/api/label-formats');
  assert.deepEqual(
    [storeCodeStart, storeCodeLength, serialStart, serialLength],
    [5, 4, 9, 12],
  );
});

test('a case number inside the store code is reported beside its field', async t => {
  const { page } = await openCompletedFormat(t);
  await fillFields(page, { [SERIAL_FIELD]: '7 to 8' });

  await getButton(page, 'Save').click();

  assert.match(
    await readFieldError(page, SERIAL_FIELD),
    /inside the store code/,
  );
});

test('saving again after a failed assignment creates no second format', async t => {
  const { page, allowHttpStatus } = await openCompletedFormat(t);
  allowHttpStatus(503);
  await page.route(
    '**/api/customers/*',
    route => route.fulfill({ status: 503 }),
    { times: 1 },
  );
  await getButton(page, 'Save').click();
  await page.getByText('Something went wrong').waitFor();

  await getButton(page, 'Save').click();

  await page.getByText('1 to 1 of 1').waitFor();
  await getRow(page, 'Maple Foods label', 'Maple Foods').waitFor();
});

test('a format can be moved to another customer', async t => {
  const session = await openAdminSession(t);
  const { page } = session;
  const { labelFormat } = await createCustomerWithFormat(session);
  await createCustomerWithNamedStores(session, { name: 'Harbor Drug' });
  await page.goto(`/label-formats/${labelFormat.id}`);

  await getField(page, 'Used by').press('Backspace');
  await chooseOption(page, 'Used by', 'Harbor Drug');
  await getButton(page, 'Save').click();

  await getRow(page, labelFormat.name, 'Harbor Drug').waitFor();
});
