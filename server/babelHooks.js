import { fileURLToPath } from 'node:url';
import { transformFileAsync } from '@babel/core';

const SOURCE_DIRECTORY_URL = new URL('src/', import.meta.url).href;

/** Node's module hook: compiles the decorators of the modules in src/. */
export async function load(url, context, nextLoad) {
  if (!url.startsWith(SOURCE_DIRECTORY_URL)) {
    return nextLoad(url, context);
  }
  const { code } = await transformFileAsync(fileURLToPath(url), {
    cwd: import.meta.dirname,
  });
  return { format: 'module', source: code, shortCircuit: true };
}
