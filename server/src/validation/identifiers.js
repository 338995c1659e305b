/** Returns the comparison key of a login ID, organization code or customer code. */
export function normalizeIdentifier(identifier) {
  return identifier.normalize('NFKC').trim().toLowerCase();
}
