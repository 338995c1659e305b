const KEY_TIMEOUT_MS = 500;
const READ_TERMINATOR = /[\t\r\n]/;

/**
 * Splits the text of an uncontrolled TextInput into reads, and calls
 * `onRead(text)` once for each.
 *
 * Native code ignores `clear()` once another key has arrived, and doesn't report
 * that, so the input can still start with text that was already read. That text
 * is the consumed prefix.
 */
export function createKeyboardWedgeBuffer({ onRead, clearInput }) {
  let consumedPrefix = '';
  let pendingText = '';
  let timeoutId;

  function emitRead(text) {
    if (text !== '') {
      onRead(text);
    }
  }

  function consumeTerminatedReads(inputText) {
    const start = inputText.startsWith(consumedPrefix)
      ? consumedPrefix.length
      : 0;
    const reads = inputText.slice(start).split(READ_TERMINATOR);
    pendingText = reads.pop();
    consumedPrefix = inputText.slice(0, inputText.length - pendingText.length);
    reads.forEach(emitRead);
  }

  function flushPendingText() {
    const text = pendingText;
    consumedPrefix += pendingText;
    pendingText = '';
    clearTimeout(timeoutId);
    clearInput();
    emitRead(text);
  }

  function handleChange(inputText) {
    // A scanner only appends, so text that is no longer follows a successful
    // clear. This distinguishes a second read of a label from CR+LF.
    if (inputText.length <= consumedPrefix.length) {
      consumedPrefix = '';
    }
    clearTimeout(timeoutId);
    consumeTerminatedReads(inputText);
    timeoutId = setTimeout(flushPendingText, KEY_TIMEOUT_MS);
  }

  function handleSubmit(inputText) {
    consumeTerminatedReads(inputText);
    flushPendingText();
  }

  return { handleChange, handleSubmit, flushPendingText };
}
