import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { createOrganization } from '../../../server/test/support/builders.js';
import { createWarehouse } from '../../../server/test/support/inspections.js';
import { launchChromium } from '../../../test/support/chromium.mjs';
import { startServerProcess } from '../../../test/support/serverProcess.mjs';
import { createTemporaryDatabase } from '../../../test/support/temporaryDatabase.mjs';

const ACTION_TIMEOUT_MS = 60000;
const HTTP_ERROR_MESSAGE = /^Failed to load resource: .* status of (\d+)/;
const DESKTOP_VIEWPORT = { width: 1360, height: 760 };
export const PHONE_VIEWPORT = { width: 360, height: 740 };

// Returns a function that lists the logged errors, except HTTP errors in `allowedStatuses`.
function recordConsoleErrors(page, allowedStatuses) {
  const messages = [];
  page.on('pageerror', error => messages.push(String(error.stack)));
  page.on('console', message => {
    if (message.type() === 'error') {
      messages.push(`${message.text()} (${message.location().url})`);
    }
  });
  return () =>
    messages.filter(
      text => !allowedStatuses.has(Number(text.match(HTTP_ERROR_MESSAGE)?.[1])),
    );
}

async function resetPage(page) {
  await page.removeAllListeners();
  // Unlike about:blank, a same-origin URL keeps the renderer process and its caches.
  await page.goto('/favicon.svg');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.context().clearCookies();
  await page.setViewportSize(DESKTOP_VIEWPORT);
}

/**
 * Starts an empty database, the production build and Chromium for one test
 * file. `environment` has additional server settings.
 */
export function setUpBrowserTests({ environment, deviceScaleFactor } = {}) {
  let database;
  let server;
  let browser;
  // The tests share one page, because a new one doubles a short test's duration.
  let page;

  before(async () => {
    database = await createTemporaryDatabase();
    server = await startServerProcess({
      databaseUrl: database.databaseUrl,
      environment,
      isProductionBuild: true,
    });
    browser = await launchChromium();
    page = await browser.newPage({
      baseURL: server.serverUrl,
      viewport: DESKTOP_VIEWPORT,
      deviceScaleFactor,
      reducedMotion: 'reduce',
      // West of UTC, a shipDate that is parsed as UTC shows the previous day.
      timezoneId: 'America/Los_Angeles',
    });
    page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  });

  after(async () => {
    await browser?.close();
    await server?.stopServer();
    await database?.dropDatabase();
  });

  /** Returns a logged-out page. A console error fails the test when it ends. */
  function openAnonymousSession(testContext) {
    const allowedStatuses = new Set();
    const listConsoleErrors = recordConsoleErrors(page, allowedStatuses);
    testContext.after(async () => {
      await resetPage(page);
      assert.deepEqual(listConsoleErrors(), []);
    });
    return {
      page,
      serverUrl: server.serverUrl,
      databaseUrl: database.databaseUrl,
      allowHttpStatus: status => allowedStatuses.add(status),
    };
  }

  function setSessionCookie({ cookie }) {
    const [name, value] = cookie.split('=');
    const domain = new URL(server.serverUrl).hostname;
    return page.context().addCookies([{ name, value, domain, path: '/api' }]);
  }

  /** Returns a page that is logged in to a new, empty `organization`. */
  async function openAdminSession(testContext, organizationOverrides) {
    const organization = await createOrganization(
      server,
      organizationOverrides,
    );
    await setSessionCookie(organization);
    return { ...openAnonymousSession(testContext), organization };
  }

  /** Like openAdminSession, with the masters and terminal of createWarehouse. */
  async function openWarehouseSession(testContext, customerOverrides) {
    const warehouse = await createWarehouse(server, customerOverrides);
    await setSessionCookie(warehouse.organization);
    return { ...openAnonymousSession(testContext), ...warehouse };
  }

  return { openAnonymousSession, openAdminSession, openWarehouseSession };
}
