import { PAPER_SIZES } from '../documentSettings.js';

// All dimensions are in points. The style sheet and the pagination both use them.
export const PAGE_MARGIN = 36;
export const CELL_PADDING = 4;
export const BORDER_WIDTH = 0.75;
export const SECTION_GAP = 10;
export const CODE_COLUMN_WIDTH = 84;
export const COUNT_COLUMN_WIDTH = 68;
export const REFERENCE_WIDTH = 190;
export const PRINT_TIME_WIDTH = 130;
export const SIGNATURE_BOX_HEIGHT = 64;

export const TEXT_STYLES = {
  title: { fontSize: 18, lineHeight: 24 },
  large: { fontSize: 16, lineHeight: 24 },
  body: { fontSize: 10, lineHeight: 13.5 },
  small: { fontSize: 8, lineHeight: 10.5 },
};

// WebKit prints CSS lengths up to 16/15 larger than Chromium does, and a block
// that reaches the bottom of the sheet adds a blank page on iOS.
const USABLE_PAPER_FRACTION = 0.92;

/** Returns the area of `paper` that content can fill in every print engine. */
export function getContentSize(paper) {
  const { width, height } = PAPER_SIZES[paper];
  return {
    width: Math.floor(width * USABLE_PAPER_FRACTION) - 2 * PAGE_MARGIN,
    height: Math.floor(height * USABLE_PAPER_FRACTION) - PAGE_MARGIN,
  };
}
