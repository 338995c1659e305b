const REDUX_IMPORTS = ['react-redux', '@reduxjs/toolkit', '**/store'];
const USER_INTERFACE_IMPORTS = [
  '**/screens/*',
  '**/navigation/*',
  '**/components/*',
];
const STORAGE_IMPORTS = ['**/database/*', '**/api/*'];

const DEV_RESTRICTION = {
  group: ['**/dev/*', '**/test/*', '**/benchmarks/*'],
  message: 'Code that ships must not import dev/, test/ or benchmarks/.',
};

// Restricts the imports of the phone app layer that `files` matches.
function createLayerOverride(files, restrictedImports) {
  const layerRestriction = {
    group: ['**/adapters/*', ...restrictedImports],
    message:
      'Imports go one way: screens → hooks, store → database, api → domain. ' +
      'Components receive props, and only index.js imports src/adapters/.',
  };
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [DEV_RESTRICTION, layerRestriction] },
      ],
    },
  };
}

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'dist/', 'coverage/'],
  rules: {
    curly: 'error',
    'no-var': 'error',
    'prefer-const': 'error',
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    {
      files: ['*.mjs'],
      env: { node: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
    {
      files: ['server/**', 'domain/test/**', 'admin/test/**', 'test/**'],
      env: { node: true },
    },
    { files: ['test/**/*.js'], env: { jest: true } },
    {
      files: ['admin/**', 'dev/preview/**', 'test/e2e/**'],
      env: { browser: true },
    },
    { files: ['admin/**'], rules: { 'react-native/no-inline-styles': 'off' } },
    {
      files: ['./index.js', 'src/adapters/**', 'server/src/**', 'admin/src/**'],
      rules: {
        'no-restricted-imports': ['error', { patterns: [DEV_RESTRICTION] }],
      },
    },
    createLayerOverride(['./App.js'], []),
    createLayerOverride(
      ['src/screens/**', 'src/navigation/**'],
      STORAGE_IMPORTS,
    ),
    createLayerOverride(
      ['src/components/**', 'src/theme/**', 'src/utils/**', 'src/config/**'],
      [...REDUX_IMPORTS, ...STORAGE_IMPORTS, '**/screens/*', '**/navigation/*'],
    ),
    createLayerOverride(['src/hooks/**'], USER_INTERFACE_IMPORTS),
    createLayerOverride(
      ['src/store/**'],
      [...USER_INTERFACE_IMPORTS, '**/hooks/*', 'react-native'],
    ),
    createLayerOverride(
      ['src/database/**', 'src/api/**'],
      [
        ...USER_INTERFACE_IMPORTS,
        ...REDUX_IMPORTS,
        '**/hooks/*',
        'react-native',
      ],
    ),
    createLayerOverride(['domain/src/**'], ['../../*', 'node:*', 'react*']),
    {
      // These calls pass under Jest and throw on Hermes, which lacks them.
      files: ['./App.js', './index.js', 'src/**', 'domain/src/**'],
      rules: {
        'no-restricted-properties': [
          'error',
          { property: 'toSorted' },
          { object: 'Object', property: 'groupBy' },
          { object: 'Map', property: 'groupBy' },
        ],
        'no-restricted-globals': [
          'error',
          {
            name: '__DEV__',
            message: 'Only an entry point selects an implementation.',
          },
        ],
      },
    },
  ],
};
