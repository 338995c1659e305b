import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadConfig } from '../src/config.js';

const DATABASE_URL = 'postgres://tallybay@127.0.0.1/tallybay';

test('listens on loopback port 3000 by default', () => {
  const { host, port } = loadConfig({ DATABASE_URL });

  assert.deepEqual([host, port], ['127.0.0.1', 3000]);
});

test('requires DATABASE_URL', () => {
  assert.throws(() => loadConfig({}), /DATABASE_URL: is required/);
});

test('does not echo an invalid DATABASE_URL', () => {
  assert.throws(
    () => loadConfig({ DATABASE_URL: 'mysql://role:s3cret@127.0.0.1' }),
    {
      message: 'Environment variable DATABASE_URL: must start with postgres://',
    },
  );
});

for (const [name, value] of Object.entries({
  PORT: '70000',
  REGISTRATION_ENABLED: 'flase',
  TRUSTED_PROXY_COUNT: 'true',
})) {
  test(`rejects ${name}=${value}`, () => {
    assert.throws(
      () => loadConfig({ DATABASE_URL, [name]: value }),
      new RegExp(name),
    );
  });
}
