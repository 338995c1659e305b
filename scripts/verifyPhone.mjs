// Checks as much of the phone build as is possible without Xcode or the Android SDK.
import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findDevelopmentFiles, findNativePackages } from './bundleContents.mjs';

const PLATFORMS = ['ios', 'android'];
const SERVER_URL =
  process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://tallybay.example';
const HERMESC_PATHS = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};
// hermes-compiler's only Linux executable is for x86-64.
const IS_HERMESC_EMULATED =
  process.platform === 'linux' && process.arch !== 'x64';

const require = createRequire(import.meta.url);

function runCommand(command, commandArguments) {
  return execFileSync(command, commandArguments, {
    encoding: 'utf8',
    stdio: 'pipe',
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_PUBLIC_SERVER_URL: SERVER_URL,
    },
  });
}

/** Returns the paths of the bundle's source files, relative to the project root. */
function buildBundle(platform, bundlePath) {
  const sourceMapPath = `${bundlePath}.map`;
  runCommand('npx', [
    'expo',
    'export:embed',
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
  ]);
  const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  return sources.map(source => source.replace(/^\//, ''));
}

/** Returns the size of the bytecode in bytes. */
function compileBytecode(bundlePath) {
  const bytecodePath = `${bundlePath}.hbc`;
  const hermescPath = require.resolve(
    `hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`,
  );
  const [command, ...commandArguments] = [
    ...(IS_HERMESC_EMULATED ? ['qemu-x86_64'] : []),
    hermescPath,
    '-emit-binary',
    '-O',
    '-w',
    '-out',
    bytecodePath,
    bundlePath,
  ];
  runCommand(command, commandArguments);
  return statSync(bytecodePath).size;
}

// Both native builds start with this step, which fails on an unsupported module spec.
function runCodegen(platform, outputDirectory) {
  runCommand(process.execPath, [
    require.resolve('react-native/scripts/generate-codegen-artifacts.js'),
    '--path=.',
    `--targetPlatform=${platform}`,
    `--outputPath=${outputDirectory}`,
  ]);
}

function runAutolinking(command, platform) {
  return JSON.parse(
    runCommand('npx', [
      'expo-modules-autolinking',
      command,
      '--json',
      `--platform=${platform}`,
    ]),
  );
}

function listLinkedPackages(platform) {
  const { dependencies } = runAutolinking('react-native-config', platform);
  const { modules } = runAutolinking(
    'resolve',
    platform === 'ios' ? 'apple' : platform,
  );
  return [
    'react-native',
    ...Object.keys(dependencies).filter(
      name => dependencies[name].platforms[platform],
    ),
    ...modules.map(({ packageName }) => packageName),
  ];
}

function assertEmpty(items, description) {
  if (items.length > 0) {
    throw new Error(`${description}: ${items.join(', ')}`);
  }
}

function verifyPlatform(platform, outputDirectory) {
  const bundlePath = path.join(outputDirectory, `${platform}.js`);
  const sourcePaths = buildBundle(platform, bundlePath);
  assertEmpty(
    findDevelopmentFiles(sourcePaths),
    `The ${platform} bundle contains development files`,
  );
  if (!readFileSync(bundlePath, 'utf8').includes(SERVER_URL)) {
    throw new Error(
      `The ${platform} bundle does not contain EXPO_PUBLIC_SERVER_URL "${SERVER_URL}"`,
    );
  }

  const nativePackages = findNativePackages(sourcePaths, platform);
  const linkedPackages = listLinkedPackages(platform);
  assertEmpty(
    nativePackages.filter(name => !linkedPackages.includes(name)),
    `The ${platform} bundle imports native modules that are not autolinked`,
  );
  runCodegen(platform, outputDirectory);

  const megabyteCount = (compileBytecode(bundlePath) / 1e6).toFixed(1);
  console.log(
    `${platform}: ${sourcePaths.length} source files, ${nativePackages.length} autolinked native modules, ${megabyteCount} MB of Hermes bytecode`,
  );
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'tallybay-phone-'));
try {
  PLATFORMS.forEach(platform => verifyPlatform(platform, temporaryDirectory));
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}
