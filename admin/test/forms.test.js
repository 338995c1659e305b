import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fetchItems } from '../../server/test/support/inspections.js';
import { assertAccessible, waitUntilIdle } from './support/accessibility.js';
import { setUpBrowserTests } from './support/browserTests.js';
import {
  fillFields,
  getButton,
  getField,
  getLink,
  getRow,
  waitForFocus,
  waitForHeading,
} from './support/pageSteps.js';

const { openAdminSession } = setUpBrowserTests();

async function typeInDialog(testContext) {
  const session = await openAdminSession(testContext);
  const { page } = session;
  await page.goto('/terminals');
  await getButton(page, 'Add terminal').press('Enter');
  await waitForFocus(getField(page, 'Name'));
  await page.keyboard.type('Dock 9');
  return session;
}

async function typeInEditor(testContext) {
  const { page } = await openAdminSession(testContext);
  await page.goto('/document-settings');
  await getLink(page, 'Add document setting').click();
  await fillFields(page, { Title: 'Packing list' });
  await page
    .frameLocator('iframe')
    .getByRole('heading', { name: 'Packing list' })
    .waitFor();
  return page;
}

test('a dialog works by keyboard alone and returns the focus to its button', async t => {
  const { page } = await typeInDialog(t);

  await page.keyboard.press('Enter');

  await getRow(page, 'Dock 9').waitFor();
  await waitForFocus(getButton(page, 'Add terminal'));
});

test('a second Enter during a save adds no second record', async t => {
  const session = await typeInDialog(t);
  const { page } = session;
  await page.route(
    '**/api/terminals',
    async route => {
      await page.keyboard.press('Enter');
      await route.continue();
    },
    { times: 1 },
  );

  await page.keyboard.press('Enter');

  await page.getByText('Terminal saved').waitFor();
  assert.equal((await fetchItems(session, '/api/terminals')).length, 1);
});

test('Escape asks before discarding a dialog’s text', async t => {
  const { page } = await typeInDialog(t);

  await page.keyboard.press('Escape');
  await assertAccessible(page);
  await getButton(page, 'Keep editing').click();

  assert.equal(await getField(page, 'Name').inputValue(), 'Dock 9');
});

test('Discard closes the dialog and returns the focus to its button', async t => {
  const { page } = await typeInDialog(t);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Discard').click();

  await waitForFocus(getButton(page, 'Add terminal'));
  assert.equal(await page.getByRole('dialog').count(), 0);
});

test('a failed save shows the error and keeps the text', async t => {
  const { page, allowHttpStatus } = await typeInDialog(t);
  allowHttpStatus(502);
  await page.route('**/api/**', route =>
    route.fulfill({ status: 502, body: '<h1>Bad Gateway</h1>' }),
  );

  await getButton(page, 'Save').click();

  await page.getByRole('dialog').getByText('Something went wrong').waitFor();
  await waitUntilIdle(page);
  assert.equal(await getField(page, 'Name').inputValue(), 'Dock 9');
});

test('a link asks before discarding an editor’s text', async t => {
  const page = await typeInEditor(t);

  await getLink(page, 'Terminals').click();
  await getButton(page, 'Keep editing').click();

  assert.equal(await getField(page, 'Title').inputValue(), 'Packing list');
});

test('Back leaves an editor after Discard', async t => {
  const page = await typeInEditor(t);

  await page.evaluate(() => window.history.back());
  await getButton(page, 'Discard').click();

  await waitForHeading(page, 'Document settings');
});

test('a reload asks before discarding an editor’s text', async t => {
  const page = await typeInEditor(t);
  const dialogPromise = page.waitForEvent('dialog');

  await page.evaluate(() => setTimeout(() => window.location.reload()));

  const dialog = await dialogPromise;
  await dialog.dismiss();
  assert.equal(dialog.type(), 'beforeunload');
});
