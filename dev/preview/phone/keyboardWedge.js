// react-native-web sets this attribute for showSoftInputOnFocus={false}.
const WEDGE_INPUT_SELECTOR = 'input[virtualkeyboardpolicy="manual"]';
const TERMINATOR_KEYS = ['Enter', 'Tab'];

function insertCharacter(input, character) {
  input.setRangeText(
    character,
    input.selectionStart,
    input.selectionEnd,
    'end',
  );
  input.dispatchEvent(new InputEvent('input', { bubbles: true }));
}

/**
 * Delivers Enter and Tab to the scanner input as a tab character, which ends a
 * read. In a browser both keys blur the input, which splits a burst's next read.
 */
export function convertTerminatorKeys() {
  document.addEventListener(
    'keydown',
    event => {
      const { key, target } = event;
      if (
        TERMINATOR_KEYS.includes(key) &&
        target.matches(WEDGE_INPUT_SELECTOR)
      ) {
        event.preventDefault();
        event.stopPropagation();
        insertCharacter(target, '\t');
      }
    },
    { capture: true },
  );
}

/** Types `text` and Enter into the focused input, as a keyboard wedge does. */
export function typeLabel({ text }) {
  const input = document.activeElement;
  if (!(input instanceof HTMLInputElement)) {
    return false;
  }
  for (const character of text) {
    insertCharacter(input, character);
  }
  input.dispatchEvent(
    new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }),
  );
  return true;
}
