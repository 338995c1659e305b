const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
const { getTransformOptions } = config.transformer;

function assertServerUrl(isDebugBundle) {
  const protocols = isDebugBundle ? ['http:', 'https:'] : ['https:'];
  if (!protocols.includes(URL.parse(serverUrl)?.protocol)) {
    throw new Error(
      `EXPO_PUBLIC_SERVER_URL is "${serverUrl}"; this bundle requires a URL with protocol ${protocols.join(' or ')}`,
    );
  }
}

// Metro calls this once per bundle. `options.dev` is reliable where NODE_ENV isn't.
config.transformer.getTransformOptions = (
  entryFiles,
  options,
  getDependencies,
) => {
  assertServerUrl(options.dev);
  return getTransformOptions(entryFiles, options, getDependencies);
};

// Babel inlines the URL, and Metro's default cache key omits the environment.
config.cacheVersion = serverUrl;

module.exports = config;
