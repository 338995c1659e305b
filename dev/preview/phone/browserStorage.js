import { del, get, set } from 'idb-keyval';

/** Creates a storage adapter whose IndexedDB keys start with `namespace`. */
export function createBrowserStorage(namespace) {
  return {
    getItem: async key => (await get([namespace, key])) ?? null,
    setItem: (key, value) => set([namespace, key], value),
    removeItem: key => del([namespace, key]),
  };
}
