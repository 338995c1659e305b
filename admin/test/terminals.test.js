import { test } from 'node:test';
import { requestTerminalLogin } from '../../server/test/support/builders.js';
import { setUpBrowserTests } from './support/browserTests.js';
import { getRow, openDialog, submitDialog } from './support/pageSteps.js';

const { openWarehouseSession } = setUpBrowserTests();

async function openTerminals(testContext) {
  const session = await openWarehouseSession(testContext);
  await session.page.goto('/terminals');
  return session;
}

test('a phone logs in with the code of an added terminal', async t => {
  const session = await openTerminals(t);
  const { page } = session;

  await openDialog(page, 'Add terminal');
  await submitDialog(page, 'Save', { Name: 'Dock 9' });

  const terminalCode = await getRow(page, 'Dock 9', 'No phone yet')
    .getByRole('code')
    .textContent();
  await requestTerminalLogin(session, { terminalCode }).expect(200);
});

test('a bound terminal shows its last sync', async t => {
  const { page, terminalClient } = await openTerminals(t);
  await getRow(page, 'Dock 1', /^Since .* device-1$/, 'Never').waitFor();
  await terminalClient.get('/masters').expect(200);

  await page.reload();

  await getRow(page, 'Dock 1', /^\w{3} \d+, \d{4}, \d\d:\d\d$/).waitFor();
});

test('a released terminal accepts another phone', async t => {
  const session = await openTerminals(t);
  const { page } = session;

  await openDialog(page, 'Release Dock 1');
  await submitDialog(page, 'Release');

  await getRow(page, 'Dock 1', 'No phone yet').waitFor();
  await requestTerminalLogin(session, { deviceId: 'device-2' }).expect(200);
});

test('a deactivated terminal cannot log in', async t => {
  const session = await openTerminals(t);
  const { page } = session;

  await openDialog(page, 'Deactivate Dock 1');
  await submitDialog(page, 'Deactivate');

  await getRow(page, 'Dock 1', 'Inactive').waitFor();
  await requestTerminalLogin(session).expect(404);
});
