import { test } from 'node:test';
import {
  REPLACEMENT_PASSWORD,
  requestAdminLogin,
  requestTerminalLogin,
  TEST_PASSWORD,
} from '../../server/test/support/builders.js';
import { assertAccessible } from './support/accessibility.js';
import { setUpBrowserTests } from './support/browserTests.js';
import {
  chooseTab,
  getButton,
  getRow,
  openDialog,
  submitDialog,
} from './support/pageSteps.js';

const { openWarehouseSession } = setUpBrowserTests();

async function openUsers(testContext, tabName = 'Phone users') {
  const session = await openWarehouseSession(testContext);
  await session.page.goto('/users');
  await chooseTab(session.page, tabName);
  return session;
}

test('an operator can be made a lead', async t => {
  const { page } = await openUsers(t);
  await openDialog(page, 'Edit Dock Operator');

  await page.getByRole('radio', { name: 'Lead' }).check();
  await assertAccessible(page);
  await submitDialog(page, 'Save');

  await getRow(page, 'Dock Operator', 'Lead').waitFor();
});

test('a user logs in with a reset password', async t => {
  const session = await openUsers(t);

  await openDialog(session.page, 'Reset password Dock Operator');
  await submitDialog(session.page, 'Set password', {
    'New password': REPLACEMENT_PASSWORD,
  });

  await requestTerminalLogin(session, {
    password: REPLACEMENT_PASSWORD,
  }).expect(200);
});

test('a deactivated user cannot log in', async t => {
  const session = await openUsers(t);

  await openDialog(session.page, 'Deactivate Dock Operator');
  await submitDialog(session.page, 'Deactivate');

  await requestTerminalLogin(session).expect(401);
});

test('an added admin can log in', async t => {
  const { page, organization } = await openUsers(t, 'Admins');

  await openDialog(page, 'Add admin');
  await submitDialog(page, 'Save', {
    Name: 'Second Admin',
    'Admin ID': 'second',
    Password: TEST_PASSWORD,
  });

  await requestAdminLogin(organization, { loginId: 'second' }).expect(201);
});

test('the last admin cannot be deactivated', async t => {
  const { page, allowHttpStatus } = await openUsers(t, 'Admins');
  allowHttpStatus(409);
  await openDialog(page, 'Deactivate Office Admin');

  await getButton(page, 'Deactivate').click();

  await page.getByRole('alert').getByText('last active admin').waitFor();
});
