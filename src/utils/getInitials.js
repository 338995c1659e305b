/** Returns the first character of the first two words: `Dock Operator` gives `DO`. */
export function getInitials(displayName) {
  return displayName
    .trim()
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
