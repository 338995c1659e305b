import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertAccessible } from './support/accessibility.js';
import { PHONE_VIEWPORT, setUpBrowserTests } from './support/browserTests.js';
import { createPageData, DATA_PAGES } from './support/dataPages.js';
import {
  getButton,
  getLink,
  getRow,
  waitForHeading,
} from './support/pageSteps.js';

const DATA_REQUEST_PATTERN = /\/api\/(?!sessions)/;
const { openAdminSession, openWarehouseSession } = setUpBrowserTests();

const EMPTY_TITLES_BY_PATH = {
  '/shipments': 'No shipments yet',
  '/inspections': 'No inspections yet',
  '/cases': 'Scan, paste or type a label',
  '/cases?search=1': 'No scan found',
  '/reports': 'No results match',
  '/reports?view=missingLabels': 'No missing labels',
  '/shipping-plans': 'No shipping plans yet',
  '/customers': 'No customers yet',
  '/label-formats': 'No label formats yet',
  '/document-settings': 'No document settings yet',
  '/terminals': 'No terminals yet',
  '/users': 'No users yet',
  '/billing': 'No usage this month',
};

for (const { pathPattern, expectedText } of DATA_PAGES) {
  test(`${pathPattern} shows its data without an accessibility violation`, async t => {
    const session = await openWarehouseSession(t);
    const { page } = session;
    const resolvePath = await createPageData(session);

    await page.goto(resolvePath(pathPattern));

    await page.getByRole('main').getByText(expectedText).first().waitFor();
    await assertAccessible(page);
  });

  test(`${pathPattern} shows a loader until its request fails, and then the error`, async t => {
    const session = await openWarehouseSession(t);
    const { page, allowHttpStatus } = session;
    const content = page.getByRole('main');
    const resolvePath = await createPageData(session);
    const loaderPromise = content
      .getByRole('status', { name: 'Loading' })
      .waitFor();
    allowHttpStatus(503);
    await page.route(DATA_REQUEST_PATTERN, async route => {
      await loaderPromise;
      await route.fulfill({ status: 503 });
    });

    await page.goto(resolvePath(pathPattern));

    await content.getByRole('alert').getByText('Couldn’t load this').waitFor();
  });
}

for (const [path, expectedTitle] of Object.entries(EMPTY_TITLES_BY_PATH)) {
  test(`${path} shows "${expectedTitle}" in a new organization`, async t => {
    const { page } = await openAdminSession(t);

    await page.goto(path);

    await page.getByText(expectedTitle).waitFor();
  });
}

test('Try again repeats a failed request', async t => {
  const { page, allowHttpStatus } = await openWarehouseSession(t);
  allowHttpStatus(503);
  await page.route(
    '**/api/terminals?*',
    route => route.fulfill({ status: 503 }),
    { times: 1 },
  );
  await page.goto('/terminals');
  await getButton(page, 'Try again').waitFor();
  await assertAccessible(page);

  await getButton(page, 'Try again').click();

  await getRow(page, 'Dock 1').waitFor();
});

for (const { description, path, httpStatus } of [
  { description: 'an unknown page', path: '/no-such-page' },
  {
    description: 'an unknown id',
    path: `/inspections/${randomUUID()}`,
    httpStatus: 404,
  },
  {
    description: 'a malformed id',
    path: '/shipments/..%2Fusers',
    httpStatus: 400,
  },
]) {
  test(`${description} shows "Not found"`, async t => {
    const { page, allowHttpStatus } = await openAdminSession(t);
    allowHttpStatus(httpStatus);

    await page.goto(path);

    await page.getByText('Not found').waitFor();
    await assertAccessible(page);
  });
}

test('every request goes to the server’s own origin', async t => {
  const { page, serverUrl } = await openAdminSession(t);
  const origins = new Set();
  page.on('request', request => origins.add(new URL(request.url()).origin));

  await page.goto('/document-settings/new');
  await page.frameLocator('iframe').getByText('Page 1 of 1').waitFor();

  assert.deepEqual([...origins], [serverUrl]);
});

test('the account page and menu have no accessibility violation', async t => {
  const { page } = await openAdminSession(t);
  await page.goto('/account');

  await page.getByTitle('Account menu').click();

  await page.getByRole('menuitem', { name: 'Log out' }).waitFor();
  await assertAccessible(page);
});

test('the menu button opens the sidebar at a phone’s width', async t => {
  const { page } = await openAdminSession(t);
  await page.setViewportSize(PHONE_VIEWPORT);
  await page.goto('/setup');

  await getButton(page, 'Menu').click();
  await getLink(page, 'Terminals').click();

  await waitForHeading(page, 'Terminals');
  assert.equal(await getLink(page, 'Terminals').count(), 0);
});
