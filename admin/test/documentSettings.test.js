import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpBrowserTests } from './support/browserTests.js';
import { createCustomerWithNamedStores } from './support/masterBuilders.js';
import {
  chooseOption,
  fillFields,
  getButton,
  getRow,
  readFieldError,
} from './support/pageSteps.js';

const { openAdminSession } = setUpBrowserTests();

async function openNewSetting(testContext) {
  const session = await openAdminSession(testContext);
  await createCustomerWithNamedStores(session);
  await session.page.goto('/document-settings/new');
  const preview = session.page.frameLocator('iframe');
  await preview.getByText('Page 1 of 1').waitFor();
  return { ...session, preview };
}

test('the preview shows a typed footer as text', async t => {
  const { page, preview } = await openNewSetting(t);
  const footerText = '<script>alert(1)</script> Keep chilled';

  await fillFields(page, { 'Footer text': footerText });

  await preview.getByText(footerText).waitFor();
});

test('the preview follows the chosen layout', async t => {
  const { page, preview } = await openNewSetting(t);

  await chooseOption(page, 'Layout', 'One page per store');

  await preview.getByText('Page 3 of 3').waitFor();
});

test('Print prints the sandboxed document', async t => {
  const { page } = await openNewSetting(t);
  await page.locator('iframe').evaluate(frame => {
    frame.contentWindow.addEventListener('beforeprint', () =>
      frame.toggleAttribute('data-printed', true),
    );
  });

  await getButton(page, 'Print').click();

  await page.locator('iframe[data-printed]').waitFor();
});

test('a saved setting is listed with its customer', async t => {
  const { page } = await openNewSetting(t);
  await fillFields(page, { Title: 'Packing list' });
  await chooseOption(page, 'Paper', 'Letter');
  await page.getByLabel('List each case number').check();
  await chooseOption(page, 'Used by', 'Maple Foods');

  await getButton(page, 'Save').click();

  await getRow(
    page,
    'Packing list',
    'Maple Foods',
    'Letter',
    'Listed',
  ).waitFor();
});

test('an oversized footer is reported beside its field', async t => {
  const { page, allowHttpStatus } = await openNewSetting(t);
  allowHttpStatus(400);
  await fillFields(page, { 'Footer text': 'x'.repeat(5000) });

  await getButton(page, 'Save').click();

  assert.match(await readFieldError(page, 'Footer text'), /200/);
});
