// The printing font is unknown, so these em widths are upper bounds for common
// sans-serif fonts. Overestimating leaves space; underestimating overflows a page.
const NARROW_CHARACTER_EM = 0.65;
const CAPITAL_LETTER_EM = 0.8;
const WIDE_CHARACTER_EM = 1.05;
const NARROW_CHARACTERS = /[0-9a-ln-vx-z .,:;'()/-]/g;
const CAPITAL_LETTERS = /[A-LN-VX-Z]/g;

function countMatches(text, pattern) {
  return text.length - text.replace(pattern, '').length;
}

export function estimateTextWidth(text, { fontSize }) {
  const narrowCount = countMatches(text, NARROW_CHARACTERS);
  const capitalCount = countMatches(text, CAPITAL_LETTERS);
  const wideCount = text.length - narrowCount - capitalCount;
  return (
    fontSize *
    (narrowCount * NARROW_CHARACTER_EM +
      capitalCount * CAPITAL_LETTER_EM +
      wideCount * WIDE_CHARACTER_EM)
  );
}

/** Returns an upper bound of the height of `text` when it wraps at `maxWidth`. */
export function estimateTextHeight(text, textStyle, maxWidth) {
  const spaceWidth = estimateTextWidth(' ', textStyle);
  // A word that wraps can leave up to one character unused on each line.
  const wrapWidth = maxWidth - textStyle.fontSize * WIDE_CHARACTER_EM;
  let lineCount = 1;
  let lineWidth = 0;
  for (const word of text.split(' ')) {
    const wordWidth = estimateTextWidth(word, textStyle);
    if (lineWidth > 0 && lineWidth + wordWidth > maxWidth) {
      lineCount += 1;
      lineWidth = 0;
    }
    lineWidth += wordWidth;
    while (lineWidth > maxWidth) {
      lineCount += 1;
      lineWidth -= wrapWidth;
    }
    lineWidth += spaceWidth;
  }
  return lineCount * textStyle.lineHeight;
}
