const [QUOTE, BACKSLASH, COMMA, OPEN_BRACE, OPEN_BRACKET] =
  Buffer.from('"\\,{[');

/** Approximates the number of values in the UTF-8 JSON `buffer` without parsing it. */
export function countJsonValues(buffer) {
  let valueCount = 0;
  let isInString = false;
  for (let index = 0; index < buffer.length; index += 1) {
    const byte = buffer[index];
    if (byte === QUOTE) {
      isInString = !isInString;
    } else if (byte === BACKSLASH) {
      index += 1;
    } else if (
      !isInString &&
      (byte === COMMA || byte === OPEN_BRACE || byte === OPEN_BRACKET)
    ) {
      valueCount += 1;
    }
  }
  return valueCount;
}
