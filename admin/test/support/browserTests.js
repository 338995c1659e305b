import assert from 'node:assert/strict';
import { after, before } from 'node:test';
import { registerOrganization } from '../../../dev/managementClient.mjs';
import { launchChromium } from '../../../test/support/chromium.mjs';
import { startServerProcess } from '../../../test/support/serverProcess.mjs';
import { createTemporaryDatabase } from '../../../test/support/temporaryDatabase.mjs';

const ACTION_TIMEOUT_MS = 60000;
const HTTP_ERROR_MESSAGE = /^Failed to load resource: .* status of (\d+)/;

export const TEST_ADMIN = {
  loginId: 'manager',
  displayName: 'Shipping Manager',
  password: 'admin-test-password',
};

// Returns the errors logged so far, less the HTTP errors in `allowedStatuses`.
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

/**
 * Starts an empty database, the production build and Chromium for one test
 * file. `environment` has additional server settings.
 */
export function setUpBrowserTests({ environment } = {}) {
  let database;
  let server;
  let browser;
  let organizationCount = 0;

  before(async () => {
    database = await createTemporaryDatabase();
    server = await startServerProcess({
      databaseUrl: database.databaseUrl,
      environment,
      isProductionBuild: true,
    });
    browser = await launchChromium();
  });

  after(async () => {
    await browser?.close();
    await server?.stopServer();
    await database?.dropDatabase();
  });

  /** Opens a logged-out page. A console error fails the test when it ends. */
  async function openAnonymousSession(testContext) {
    const browserContext = await browser.newContext({
      baseURL: server.serverUrl,
      viewport: { width: 1360, height: 760 },
      reducedMotion: 'reduce',
    });
    browserContext.setDefaultTimeout(ACTION_TIMEOUT_MS);
    const page = await browserContext.newPage();
    const allowedStatuses = new Set();
    const listConsoleErrors = recordConsoleErrors(page, allowedStatuses);
    testContext.after(async () => {
      await browserContext.close();
      assert.deepEqual(listConsoleErrors(), []);
    });
    return {
      page,
      serverUrl: server.serverUrl,
      databaseUrl: database.databaseUrl,
      allowHttpStatus: status => allowedStatuses.add(status),
    };
  }

  /** Opens a page that is logged in as the admin of a new organization. */
  async function openAdminSession(testContext) {
    const session = await openAnonymousSession(testContext);
    organizationCount += 1;
    const orgCode = `DOCK${organizationCount}`;
    const { cookie, sendRequest } = await registerOrganization(
      server.serverUrl,
      { code: orgCode, name: 'North Dock Logistics', admin: TEST_ADMIN },
    );
    const [name, value] = cookie.split('=');
    const domain = new URL(server.serverUrl).hostname;
    await session.page
      .context()
      .addCookies([{ name, value, domain, path: '/api' }]);
    return { ...session, orgCode, sendRequest };
  }

  return { openAnonymousSession, openAdminSession };
}
