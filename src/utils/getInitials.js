/** Returns up to two characters: `Dock Operator` gives `DO`, and `Operator` gives `OP`. */
export function getInitials(displayName) {
  const words = displayName
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word));
  const characters = words.length > 1 ? words.map(word => word[0]) : words[0];
  return characters.slice(0, 2).join('').toUpperCase();
}
