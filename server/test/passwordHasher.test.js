import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PasswordHasher } from '../src/accounts/passwordHasher.js';

const passwordHasher = new PasswordHasher({ passwordHashCost: 10 });

test('salts each hash', async () => {
  assert.notEqual(
    await passwordHasher.hashPassword('password-1'),
    await passwordHasher.hashPassword('password-1'),
  );
});

test('verifies a hash that was created with another cost', async () => {
  const passwordHash = await new PasswordHasher({
    passwordHashCost: 15,
  }).hashPassword('password-1');

  assert.equal(
    await passwordHasher.verifyPassword('password-1', passwordHash),
    true,
  );
});

test('treats composed and decomposed characters as equal', async () => {
  const passwordHash = await passwordHasher.hashPassword('entrep\u00F4t');

  assert.equal(
    await passwordHasher.verifyPassword('entrepo\u0302t', passwordHash),
    true,
  );
});
