/** Converts `{ value: title }` to a Select's `data`. */
export function createOptions(titlesByValue) {
  return Object.entries(titlesByValue).map(([value, label]) => ({
    value,
    label,
  }));
}
