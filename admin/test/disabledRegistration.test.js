import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setUpBrowserTests } from './support/browserTests.js';
import { getLink, waitForHeading } from './support/pageSteps.js';

const { openAnonymousSession } = setUpBrowserTests({
  environment: { REGISTRATION_ENABLED: 'false' },
});

test('login has no registration link when registration is disabled', async t => {
  const { page } = openAnonymousSession(t);

  await page.goto('/');

  await waitForHeading(page, 'Log in');
  assert.equal(await getLink(page, 'Register your organization').count(), 0);
});

test('the registration page says when registration is disabled', async t => {
  const { page } = openAnonymousSession(t);

  await page.goto('/register');

  await page.getByText('Registration is closed').waitFor();
});
