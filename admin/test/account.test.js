import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  createOrganization,
  REPLACEMENT_PASSWORD,
  TEST_PASSWORD,
} from '../../server/test/support/builders.js';
import { assertAccessible } from './support/accessibility.js';
import {
  confirmRecoveryCode,
  logOut,
  submitLogin,
  submitRecovery,
  submitRegistration,
} from './support/accountSteps.js';
import { setUpBrowserTests } from './support/browserTests.js';
import { createCustomerWithNamedStores } from './support/masterBuilders.js';
import {
  fillFields,
  getButton,
  getField,
  getLink,
  getRow,
  openDialog,
  readFieldError,
  submitDialog,
  waitForFocus,
  waitForHeading,
} from './support/pageSteps.js';

const { openAdminSession, openAnonymousSession } = setUpBrowserTests();

test('registration leads to the setup checklist', async t => {
  const { page } = openAnonymousSession(t);
  await submitRegistration(page, 'NEWDOCK');
  await waitForHeading(page, 'Save your recovery code');
  await assertAccessible(page);

  await confirmRecoveryCode(page);

  await page.getByText('0 of 6 done').waitFor();
});

test('an empty registration focuses its first field', async t => {
  const { page, allowHttpStatus } = openAnonymousSession(t);
  allowHttpStatus(400);
  await page.goto('/register');

  await getButton(page, 'Register').click();

  assert.match(await readFieldError(page, 'Organization name'), /required/);
  await waitForFocus(getField(page, 'Organization name'));
  await assertAccessible(page);
});

test('a taken organization code is reported beside its field', async t => {
  const { page, serverUrl, allowHttpStatus } = openAnonymousSession(t);
  const { code: orgCode } = await createOrganization({ serverUrl });
  allowHttpStatus(409);

  await submitRegistration(page, orgCode);

  assert.match(await readFieldError(page, 'Organization code'), /already/);
});

test('the recovery code from registration sets a new password', async t => {
  const { page } = openAnonymousSession(t);
  const orgCode = 'RECOVERED';
  await submitRegistration(page, orgCode);
  const recoveryCode = await confirmRecoveryCode(page);
  await logOut(page);

  await submitRecovery(page, { orgCode, recoveryCode });

  assert.notEqual(await confirmRecoveryCode(page), recoveryCode);
  await logOut(page);
  await submitLogin(page, { orgCode, password: REPLACEMENT_PASSWORD });
  await waitForHeading(page, 'Set up Tallybay');
});

test('a wrong recovery code is reported beside its field', async t => {
  const { page, serverUrl, allowHttpStatus } = openAnonymousSession(t);
  const { code: orgCode } = await createOrganization({ serverUrl });
  allowHttpStatus(401);

  await submitRecovery(page, { orgCode, recoveryCode: 'AAAA-BBBB' });

  assert.match(await readFieldError(page, 'Recovery code'), /doesn’t belong/);
  await assertAccessible(page);
});

test('an admin can create a replacement recovery code', async t => {
  const { page, organization } = await openAdminSession(t);
  const orgCode = organization.code;
  await page.goto('/account');
  await openDialog(page, 'New recovery code');
  await fillFields(page, { 'Your password': TEST_PASSWORD });
  await getButton(page, 'Create code').click();
  const recoveryCode = await confirmRecoveryCode(page);
  await logOut(page);

  await submitRecovery(page, { orgCode, recoveryCode });

  await waitForHeading(page, 'Save your new recovery code');
});

test('login refuses the previous password after a change', async t => {
  const { page, organization, allowHttpStatus } = await openAdminSession(t);
  allowHttpStatus(401);
  await page.goto('/account');
  await openDialog(page, 'Change password');
  await submitDialog(page, 'Set password', {
    'New password': REPLACEMENT_PASSWORD,
  });
  await logOut(page);

  await submitLogin(page, { orgCode: organization.code });

  await page.getByRole('alert').getByText('ID or password incorrect').waitFor();
  await assertAccessible(page);
});

test('an expired session leads to login, and then to the requested page', async t => {
  const { page, organization, allowHttpStatus } = await openAdminSession(t);
  allowHttpStatus(401);
  await page.goto('/account');
  await page.getByText('0 of 6').waitFor();
  await page.context().clearCookies();

  await getLink(page, 'Terminals').click();
  await waitForHeading(page, 'Log in');
  await submitLogin(page, { orgCode: organization.code });

  await page.getByText('No terminals yet').waitFor();
});

test('no cached data reaches the next organization that logs in', async t => {
  const session = await openAdminSession(t);
  const { code: otherOrgCode } = await createOrganization(session);
  const { page } = session;
  await createCustomerWithNamedStores(session);
  await page.goto('/customers');
  await getRow(page, 'Maple Foods').waitFor();
  await logOut(page);

  await submitLogin(page, { orgCode: otherOrgCode });

  await waitForHeading(page, 'Customers and stores');
  assert.equal(await page.getByText('Maple Foods').count(), 0);
  await page.getByText('0 of 6').waitFor();
});
