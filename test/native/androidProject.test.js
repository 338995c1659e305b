import { createHash } from 'node:crypto';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { version } from '../../package.json';
import { palette } from '../../src/theme/palette';
import {
  APPLICATION_ID,
  listAssetFiles,
  parseXmlFile,
  readProjectFile,
  resolveProjectPath,
} from './projectFiles';

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

const buildScript = readProjectFile('android/app/build.gradle');

async function parseApplication(manifestPath = MANIFEST_PATH) {
  return (await parseXmlFile(manifestPath)).application[0];
}

function parseValues(fileName) {
  return parseXmlFile(`${MAIN_DIRECTORY}/res/values/${fileName}`);
}

async function listPermissions(mergeRule) {
  const manifest = await parseXmlFile(MANIFEST_PATH);
  return manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] === mergeRule)
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
}

function hashFile(relativePath) {
  return createHash('sha256')
    .update(readProjectFile(relativePath, null))
    .digest('hex');
}

function listResourceFiles() {
  return readdirSync(resolveProjectPath(MAIN_DIRECTORY, 'res'), {
    recursive: true,
  })
    .filter(entry => path.extname(entry))
    .map(entry => path.join(MAIN_DIRECTORY, 'res', entry));
}

function listDefinedResources(filePath) {
  const { dir, name } = path.parse(filePath);
  const [resourceType] = path.basename(dir).split('-');
  if (resourceType !== 'values') {
    return [`@${resourceType}/${name}`];
  }
  return [...readProjectFile(filePath).matchAll(/<(\w+) name="([\w.]+)"/g)].map(
    match => `@${match[1]}/${match[2]}`,
  );
}

test('is named Tallybay', async () => {
  expect((await parseValues('strings.xml')).string).toContainEqual({
    $: { name: 'app_name' },
    _: 'Tallybay',
  });
});

test('uses the application ID as its namespace and Kotlin package', () => {
  const sourceDirectory = `${MAIN_DIRECTORY}/java/${APPLICATION_ID.replaceAll('.', '/')}`;
  expect(buildScript).toContain(`applicationId '${APPLICATION_ID}'`);
  expect(buildScript).toContain(`namespace '${APPLICATION_ID}'`);
  expect(readProjectFile(`${sourceDirectory}/MainActivity.kt`)).toContain(
    `package ${APPLICATION_ID}\n`,
  );
});

test('has the version of package.json', () => {
  expect(buildScript).toContain(`versionName "${version}"`);
});

test('declares the permissions that the adapters need', async () => {
  expect(await listPermissions()).toEqual([
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'INTERNET',
    'VIBRATE',
  ]);
});

test("removes the libraries' storage permissions", async () => {
  expect(await listPermissions('remove')).toEqual(
    expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE']),
  );
});

test('disables backup', async () => {
  expect((await parseApplication()).$['android:allowBackup']).toBe('false');
});

test.each([
  ['debug', 'true'],
  ['main', undefined],
])(
  'sets usesCleartextTraffic in source set %s to %s',
  async (sourceSet, expectedValue) => {
    const application = await parseApplication(
      `android/app/src/${sourceSet}/AndroidManifest.xml`,
    );
    expect(application.$['android:usesCleartextTraffic']).toBe(expectedValue);
  },
);

test('keeps the Activity when a Bluetooth scanner connects', async () => {
  const [activity] = (await parseApplication()).activity;
  expect(activity.$['android:configChanges'].split('|')).toEqual(
    expect.arrayContaining(['keyboard', 'keyboardHidden', 'navigation']),
  );
});

test('uses a light theme', async () => {
  const { style } = await parseValues('styles.xml');
  expect(style.map(({ $ }) => $)).toContainEqual({
    name: 'AppTheme',
    parent: 'Theme.AppCompat.Light.NoActionBar',
  });
});

test("uses the palette's navy for the icon and the launch screen", async () => {
  expect((await parseValues('colors.xml')).color).toContainEqual({
    $: { name: 'navy' },
    _: palette.navy,
  });
});

test('defines every resource that an XML file references', async () => {
  const resourceFiles = listResourceFiles();
  const documents = await Promise.all(
    [MANIFEST_PATH, ...resourceFiles]
      .filter(filePath => filePath.endsWith('.xml'))
      .map(parseXmlFile),
  );
  // AppCompat defines the resources with the prefix abc_.
  const references = JSON.stringify(documents).match(/@\w+\/(?!abc_)[\w.]+/g);
  expect(resourceFiles.flatMap(listDefinedResources)).toEqual(
    expect.arrayContaining(references),
  );
});

describe.each([
  ['fonts', 'assets/fonts'],
  ['sounds', 'res/raw'],
])('%s', (assetType, directory) => {
  test.each(listAssetFiles(assetType))(
    'bundles a current copy of %s',
    fileName => {
      expect(hashFile(`${MAIN_DIRECTORY}/${directory}/${fileName}`)).toBe(
        hashFile(`src/assets/${assetType}/${fileName}`),
      );
    },
  );
});

test('signs a release with the keystore that the environment names', () => {
  expect(buildScript).toContain("System.getenv('TALLYBAY_KEYSTORE_FILE')");
  expect(buildScript.match(/signingConfigs\.\w+/g)).toEqual([
    'signingConfigs.release',
  ]);
});

test("lists JitPack, which hosts react-native-pdf's viewer", () => {
  expect(readProjectFile('android/build.gradle')).toContain('jitpack.io');
});
