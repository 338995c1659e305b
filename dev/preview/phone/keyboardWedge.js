/** Types `text` and Enter into the focused input, as a keyboard wedge does. */
export function typeLabel({ text }) {
  const input = document.activeElement;
  if (!(input instanceof HTMLInputElement)) {
    return false;
  }
  for (const character of text) {
    input.setRangeText(
      character,
      input.selectionStart,
      input.selectionEnd,
      'end',
    );
    input.dispatchEvent(new InputEvent('input', { bubbles: true }));
  }
  input.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
  return true;
}
