import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_NAME_LENGTH, sanitizeText } from '@tallybay/domain';
import fc from 'fast-check';
import {
  createAdmin,
  createCustomer,
  createDocumentSetting,
  createLabelFormat,
  createStore,
  createTerminal,
  createUser,
  logInTerminal,
} from '../../server/test/support/builders.js';
import {
  buildScan,
  sendInspection,
} from '../../server/test/support/inspections.js';
import { unicodeTextArbitrary } from '../../server/test/support/unicodeText.js';
import { waitUntilIdle } from './support/accessibility.js';
import { PHONE_VIEWPORT, setUpBrowserTests } from './support/browserTests.js';
import {
  createPageData,
  DATA_PAGES,
  openQuantityList,
} from './support/dataPages.js';
import { getRow } from './support/pageSteps.js';

const MARKUP = '</title></style>"><img src=x onerror=alert(1)>&amp;';
const { openAdminSession, openWarehouseSession } = setUpBrowserTests();

/** Uses `text` for every name, memo and reason of a new organization. */
async function createRecordsWithText(testContext, text) {
  const { page, organization } = await openAdminSession(testContext, {
    name: text,
  });
  await createAdmin(organization, { displayName: text });
  const labelFormat = await createLabelFormat(organization, { name: text });
  const documentSetting = await createDocumentSetting(organization, {
    title: text,
    footerText: text,
  });
  const customer = await createCustomer(organization, {
    name: text,
    labelFormatIds: [labelFormat.id],
    documentSettingId: documentSetting.id,
  });
  const stores = [
    await createStore(organization, customer, { code: '0012', name: text }),
  ];
  const terminalSession = await logInTerminal(organization, {
    user: await createUser(organization, { displayName: text }),
    terminal: await createTerminal(organization, { name: text }),
  });
  const warehouse = {
    organization,
    labelFormat,
    customer,
    stores,
    ...terminalSession,
  };
  const resolvePath = await createPageData(warehouse, {
    memo: text,
    differenceReason: text,
  });
  return { page, resolvePath };
}

async function openLoadedPage(page, path) {
  await page.goto(path);
  await page.getByRole('heading', { level: 1 }).waitFor();
  await waitUntilIdle(page);
}

test('markup in names, memos and reasons stays text on every page', async t => {
  const { page, resolvePath } = await createRecordsWithText(t, MARKUP);

  for (const { pathPattern } of DATA_PAGES) {
    await openLoadedPage(page, resolvePath(pathPattern));

    assert.ok((await page.textContent('body')).includes(MARKUP), pathPattern);
    assert.equal(await page.locator('img').count(), 0, pathPattern);
  }
});

test('markup stays text in the quantity list', async t => {
  const { page, resolvePath } = await createRecordsWithText(t, MARKUP);
  await page.goto(resolvePath('/inspections/:inspectionId'));

  const quantityList = await openQuantityList(page);

  await getRow(quantityList, '0012', MARKUP).waitFor();
  assert.equal(await quantityList.locator('img').count(), 0);
});

test('markup stays text in the test barcode sheet', async t => {
  const { page, resolvePath } = await createRecordsWithText(t, MARKUP);

  await page.goto(resolvePath('/customers/:customerId/test-barcodes'));

  const sheet = page.frameLocator('iframe');
  await sheet.getByText(`Test barcodes: ${MARKUP}`).waitFor();
  assert.equal(await sheet.locator('img').count(), 0);
});

test('arbitrary Unicode in a store name, a label and a memo is shown as stored', async t => {
  const session = await openWarehouseSession(t);
  const { page, organization, customer } = session;

  await fc.assert(
    fc.asyncProperty(unicodeTextArbitrary, async text => {
      const store = await createStore(organization, customer, {
        name: `Name ${text}.`,
      });
      const { id } = await sendInspection(session, {
        memo: `Memo ${text}.`,
        scans: [buildScan(store, 1, { raw: `Label ${text}.` })],
      });

      await openLoadedPage(page, `/inspections/${id}?view=scans`);

      const pageText = await page.getByRole('main').textContent();
      for (const prefix of ['Name', 'Memo', 'Label']) {
        assert.ok(
          pageText.includes(`${prefix} ${sanitizeText(text)}.`),
          prefix,
        );
      }
    }),
    { seed: 1, numRuns: 10 },
  );
});

test('names of the maximum length fit every page at a phone’s width', async t => {
  const { page, resolvePath } = await createRecordsWithText(
    t,
    'W'.repeat(MAX_NAME_LENGTH),
  );
  await page.setViewportSize(PHONE_VIEWPORT);
  const overflowingPaths = [];

  for (const { pathPattern } of DATA_PAGES) {
    await openLoadedPage(page, resolvePath(pathPattern));
    if (
      await page.evaluate(
        () => document.documentElement.scrollWidth > window.innerWidth,
      )
    ) {
      overflowingPaths.push(pathPattern);
    }
  }

  assert.deepEqual(overflowingPaths, []);
});
