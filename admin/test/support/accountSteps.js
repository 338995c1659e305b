import {
  buildRegistration,
  REPLACEMENT_PASSWORD,
  TEST_PASSWORD,
} from '../../../server/test/support/builders.js';
import { fillFields, getButton, waitForHeading } from './pageSteps.js';

const TEST_ADMIN = buildRegistration().admin;

export function readDisplayedCode(page, name) {
  return page.getByRole('group', { name }).getByRole('code').textContent();
}

export async function submitRegistration(page, orgCode) {
  await page.goto('/register');
  await fillFields(page, {
    'Organization name': 'North Dock Logistics',
    'Organization code': orgCode,
    'Your name': TEST_ADMIN.displayName,
    'Admin ID': TEST_ADMIN.loginId,
    Password: TEST_PASSWORD,
  });
  await getButton(page, 'Register').click();
}

/** Confirms the recovery code that the page shows, and returns it. */
export async function confirmRecoveryCode(page) {
  const recoveryCode = await readDisplayedCode(page, 'Recovery code');
  await page.getByLabel('I have saved this code').check();
  await getButton(page, 'Continue').click();
  return recoveryCode;
}

export async function submitLogin(page, { orgCode, password = TEST_PASSWORD }) {
  await fillFields(page, {
    'Organization code': orgCode,
    'Admin ID': TEST_ADMIN.loginId,
    Password: password,
  });
  await page.keyboard.press('Enter');
}

export async function submitRecovery(page, { orgCode, recoveryCode }) {
  await page.goto('/recover');
  await fillFields(page, {
    'Organization code': orgCode,
    'Admin ID': TEST_ADMIN.loginId,
    'Recovery code': recoveryCode,
    'New password': REPLACEMENT_PASSWORD,
  });
  await getButton(page, 'Set password').click();
}

export async function logOut(page) {
  await page.getByTitle('Account menu').click();
  await page.getByRole('menuitem', { name: 'Log out' }).click();
  await waitForHeading(page, 'Log in');
}
