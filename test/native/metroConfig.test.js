jest.mock('expo/metro-config', () => ({
  getDefaultConfig: () => ({
    transformer: { getTransformOptions: () => 'default options' },
  }),
}));

function loadMetroConfig(serverUrl) {
  jest.resetModules();
  jest.replaceProperty(process, 'env', { EXPO_PUBLIC_SERVER_URL: serverUrl });
  return require('../../metro.config');
}

function startBundle({ serverUrl, dev }) {
  return loadMetroConfig(serverUrl).transformer.getTransformOptions(
    ['index.js'],
    { dev },
  );
}

afterEach(() => jest.restoreAllMocks());

test.each([
  undefined,
  'tallybay.example',
  'http://tallybay.example',
  'https://',
])('refuses a release bundle for server URL %s', serverUrl => {
  expect(() => startBundle({ serverUrl, dev: false })).toThrow(
    'EXPO_PUBLIC_SERVER_URL',
  );
});

test('builds a release bundle for an HTTPS server', () => {
  expect(
    startBundle({ serverUrl: 'https://tallybay.example', dev: false }),
  ).toBe('default options');
});

test('builds a debug bundle for an HTTP server', () => {
  expect(startBundle({ serverUrl: 'http://127.0.0.1:3000', dev: true })).toBe(
    'default options',
  );
});

test('refuses a debug bundle without a server URL', () => {
  expect(() => startBundle({ dev: true })).toThrow('EXPO_PUBLIC_SERVER_URL');
});

test('uses a separate transform cache for each server URL', () => {
  expect(loadMetroConfig('https://a.example').cacheVersion).not.toBe(
    loadMetroConfig('https://b.example').cacheVersion,
  );
});
