import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { parseStringPromise } from 'xml2js';

export const APPLICATION_ID = 'com.tallybay.terminal';

export function resolveProjectPath(...segments) {
  return path.resolve(__dirname, '../..', ...segments);
}

export function readProjectFile(relativePath, encoding = 'utf8') {
  return readFileSync(resolveProjectPath(relativePath), encoding);
}

export function parseXmlFile(relativePath) {
  return parseStringPromise(readProjectFile(relativePath), {
    explicitRoot: false,
  });
}

/** Lists the font or sound files in `src/assets/<assetType>`. */
export function listAssetFiles(assetType) {
  return readdirSync(resolveProjectPath('src/assets', assetType)).filter(
    fileName => /\.(ttf|wav)$/.test(fileName),
  );
}
