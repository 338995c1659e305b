import { readdirSync } from 'node:fs';

const DEVELOPMENT_PATH_PATTERN = /^(dev|test|benchmarks)\//;
const PACKAGE_PATH_PATTERN = /^(?:.*\/)?node_modules\/((?:@[^/]+\/)?[^/]+)/;
const NATIVE_ENTRY_PATTERNS = {
  android: /^android$/,
  ios: /^(ios|.+\.podspec)$/,
};

export function findDevelopmentFiles(sourcePaths) {
  return sourcePaths.filter(sourcePath =>
    DEVELOPMENT_PATH_PATTERN.test(sourcePath),
  );
}

/** Returns the names of the packages in `sourcePaths` that have native code for `platform`. */
export function findNativePackages(sourcePaths, platform) {
  const packageNamesByDirectory = new Map(
    sourcePaths
      .map(sourcePath => PACKAGE_PATH_PATTERN.exec(sourcePath))
      .filter(Boolean)
      .map(([directory, packageName]) => [directory, packageName]),
  );
  return [...packageNamesByDirectory]
    .filter(([directory]) =>
      readdirSync(directory).some(entry =>
        NATIVE_ENTRY_PATTERNS[platform].test(entry),
      ),
    )
    .map(([, packageName]) => packageName);
}
