import escapeHtml from 'escape-html';
import { formatLocalDateTime } from '../localDates.js';
import {
  PRINT_TIME_WIDTH,
  SECTION_GAP,
  SIGNATURE_BOX_HEIGHT,
  TEXT_STYLES,
} from './dimensions.js';
import { estimateTextHeight } from './textMeasurement.js';

export const SIGNATURE_BOXES = {
  html: '<div class="signatures"><p>Inspected by</p><p>Driver</p><p>Received by</p></div>',
  height: SIGNATURE_BOX_HEIGHT + SECTION_GAP,
};

/** Returns `{ html, height }` for the footer text and the print time. */
export function buildFooterLine({ documentSetting, printedAt }, contentWidth) {
  const { footerText } = documentSetting;
  const textWidth = contentWidth - PRINT_TIME_WIDTH;
  return {
    html: `<div class="footer-line"><p>${escapeHtml(footerText)}</p><p class="print-time">Printed ${formatLocalDateTime(printedAt)}</p></div>`,
    height:
      estimateTextHeight(footerText, TEXT_STYLES.small, textWidth) +
      SECTION_GAP,
  };
}
