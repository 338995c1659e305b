// These packages resolve to ES modules or JSX under React Native's conditions.
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@dr.pogodin',
  '@noble',
  '@react-native',
  '@react-navigation',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'uuid',
];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    testMatch,
    transform: { '\\.m?js$': ['babel-jest', { caller: { platform } }] },
    transformIgnorePatterns: [
      `node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`,
    ],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/support/jestSetup.js'],
  };
}

module.exports = {
  testTimeout: 120000,
  projects: [
    createProject('ios', ['<rootDir>/test/**/*.test.js']),
    createProject('android', [
      '<rootDir>/test/{acceptance,adapters}/**/*.test.js',
    ]),
  ],
};
