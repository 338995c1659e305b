import { fileURLToPath } from 'node:url';
import { transformAsync } from '@babel/core';

const SOURCE_DIRECTORY_URL = new URL('src/', import.meta.url).href;
const DECORATOR_LINE = /^\s*@\w/m;

/** Node's module hook: compiles the modules in src/ that have decorators. */
export async function load(url, context, nextLoad) {
  const loadedModule = await nextLoad(url, context);
  if (!url.startsWith(SOURCE_DIRECTORY_URL)) {
    return loadedModule;
  }
  const source = String(loadedModule.source);
  if (!DECORATOR_LINE.test(source)) {
    return loadedModule;
  }
  const { code } = await transformAsync(source, {
    cwd: import.meta.dirname,
    filename: fileURLToPath(url),
  });
  return { ...loadedModule, source: code };
}
