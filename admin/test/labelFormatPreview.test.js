import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible } from './support/accessibility.js';
import { setUpBrowserTests } from './support/browserTests.js';
import {
  scanSampleLabel,
  waitForPreviewText,
} from './support/labelFormatSteps.js';
import {
  createCustomerWithFormat,
  createCustomerWithNamedStores,
  createScmFormat,
} from './support/masterBuilders.js';

const { openAdminSession } = setUpBrowserTests();

/** Opens Maple Foods' format. Sunrise Market has `storeCodes` and a format with `prefix`. */
async function openFormatWithOtherCustomer(
  testContext,
  { storeCodes = ['0300'], prefix = '5' } = {},
) {
  const session = await openAdminSession(testContext);
  const { labelFormat } = await createCustomerWithFormat(session);
  await createCustomerWithFormat(session, {
    name: 'Sunrise Market',
    stores: storeCodes.map(code => ({ code, name: `Sunrise ${code}` })),
    format: { name: 'Sunrise Market label', prefix },
  });
  await session.page.goto(`/label-formats/${labelFormat.id}`);
  await waitForPreviewText(session.page, '0012 Riverside');
  return session.page;
}

for (const { text, expectedTitle, expectedDetail } of [
  {
    text: '51234999912345600004700100',
    expectedTitle: 'Unknown store',
    expectedDetail: 'Store 9999',
  },
  {
    text: '51234030012345600004700100',
    expectedTitle: 'Wrong customer',
    expectedDetail: 'Sunrise Market, store 0300',
  },
  {
    text: '512340012123',
    expectedTitle: 'Unreadable',
    expectedDetail: 'length is 12, not 26',
  },
]) {
  test(`the preview shows "${expectedTitle}" for ${text}`, async t => {
    const page = await openFormatWithOtherCustomer(t);

    await scanSampleLabel(page, text);

    await waitForPreviewText(page, expectedTitle);
    await waitForPreviewText(page, expectedDetail);
  });
}

test('warns when another customer’s format matches and store codes are shared', async t => {
  const page = await openFormatWithOtherCustomer(t, {
    storeCodes: ['12', '21', '300'],
  });

  const warning = page.getByRole('status', {
    name: 'Also matches Sunrise Market',
  });

  assert.match(await warning.textContent(), /have stores 0012 and 0021\./);
  await assertAccessible(page);
});

test('does not warn about a customer that shares no store code', async t => {
  const page = await openFormatWithOtherCustomer(t);

  assert.equal(await page.getByText('Also matches').count(), 0);
});

test('does not warn about a customer whose prefix differs', async t => {
  const page = await openFormatWithOtherCustomer(t, {
    storeCodes: ['0012'],
    prefix: '59',
  });

  assert.equal(await page.getByText('Also matches').count(), 0);
});

test('names an earlier format of the customer that matches first', async t => {
  const session = await openAdminSession(t);
  const earlierFormat = await createScmFormat(session, { name: 'Old label' });
  const laterFormat = await createScmFormat(session);
  await createCustomerWithNamedStores(session, {
    labelFormatIds: [earlierFormat.id, laterFormat.id],
  });

  await session.page.goto(`/label-formats/${laterFormat.id}`);

  await session.page.getByText('This result comes from “Old label”').waitFor();
});

test('warns about a sample that is typed with its printed brackets', async t => {
  const page = await openFormatWithOtherCustomer(t);

  await scanSampleLabel(page, '(00)095212340000001010');

  await page.getByText('Did you type this sample?').waitFor();
});
