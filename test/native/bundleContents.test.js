import {
  findDevelopmentFiles,
  findNativePackages,
} from '../../scripts/bundleContents.mjs';

test("finds the project's development files, and not a package's", () => {
  expect(
    findDevelopmentFiles([
      'App.js',
      'dev/seedData.mjs',
      'node_modules/example/dev/index.js',
      'test/support/appDriver.js',
    ]),
  ).toEqual(['dev/seedData.mjs', 'test/support/appDriver.js']);
});

test.each(['ios', 'android'])(
  'lists each package with native %s code once',
  platform => {
    expect(
      findNativePackages(
        [
          'App.js',
          'node_modules/@dr.pogodin/react-native-fs/src/index.ts',
          'node_modules/axios/index.js',
          'node_modules/expo-sqlite/src/index.ts',
          'node_modules/expo-sqlite/src/paramUtils.ts',
        ],
        platform,
      ),
    ).toEqual(['@dr.pogodin/react-native-fs', 'expo-sqlite']);
  },
);
