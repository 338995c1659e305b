/** Creates a `secureStorage` or `settingsStorage` adapter backed by the Map `items`. */
export function createFakeStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    async setItem(key, value) {
      if (typeof value !== 'string') {
        throw new TypeError(
          `value for key "${key}" has type ${typeof value}; expected a string`,
        );
      }
      items.set(key, value);
    },
    async removeItem(key) {
      items.delete(key);
    },
  };
}
