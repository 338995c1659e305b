import { PAPER_SIZES } from '../documentSettings.js';
import {
  BORDER_WIDTH,
  CELL_PADDING,
  CODE_COLUMN_WIDTH,
  COUNT_COLUMN_WIDTH,
  getContentSize,
  PAGE_MARGIN,
  PRINT_TIME_WIDTH,
  REFERENCE_WIDTH,
  SECTION_GAP,
  SIGNATURE_BOX_HEIGHT,
  TEXT_STYLES,
} from './dimensions.js';

function renderFont({ fontSize, lineHeight }) {
  return `font-size: ${fontSize}pt; line-height: ${lineHeight}pt;`;
}

export function renderStyleSheet(paper) {
  const { width, height } = PAPER_SIZES[paper];
  const pageHeight = getContentSize(paper).height + PAGE_MARGIN;
  const border = `${BORDER_WIDTH}pt solid`;
  return `
@page { size: ${width}pt ${height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
body { ${renderFont(TEXT_STYLES.body)} font-family: Mulish, Helvetica, Arial, sans-serif; color: #000; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
.page { display: flex; flex-direction: column; min-height: ${pageHeight}pt; padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; background: #fff; }
.page + .page { page-break-before: always; }
.heading { display: flex; align-items: flex-end; padding-bottom: ${CELL_PADDING}pt; border-bottom: ${2 * BORDER_WIDTH}pt solid; }
h1 { flex: 1; ${renderFont(TEXT_STYLES.title)} }
.reference { width: ${REFERENCE_WIDTH}pt; text-align: right; }
.details { display: flex; flex-wrap: wrap; padding: ${SECTION_GAP}pt 0; }
.details p { width: 50%; padding-right: ${CELL_PADDING}pt; }
.details .wide { width: 100%; }
table { width: 100%; table-layout: fixed; border-spacing: 0; border-bottom: ${border}; }
th, td { padding: ${CELL_PADDING}pt; text-align: left; vertical-align: top; }
td { border-top: ${border} #b5b5b5; }
tr:first-child td, .total td { border-color: #000; }
.code { width: ${CODE_COLUMN_WIDTH}pt; }
.count { width: ${COUNT_COLUMN_WIDTH}pt; text-align: right; font-variant-numeric: tabular-nums; }
.cases, .total { font-weight: bold; }
.large { ${renderFont(TEXT_STYLES.large)} }
.serials td { padding: ${CELL_PADDING / 2}pt 0 0; border: 0; ${renderFont(TEXT_STYLES.small)} }
.serials div { display: flex; }
.serials span { padding: 0 ${CELL_PADDING}pt; }
footer { margin-top: auto; }
.signatures { display: flex; justify-content: space-between; padding-top: ${SECTION_GAP}pt; }
.signatures p { width: 32%; height: ${SIGNATURE_BOX_HEIGHT}pt; padding: ${CELL_PADDING}pt; border: ${border}; }
.footer-line { display: flex; justify-content: space-between; padding-top: ${SECTION_GAP}pt; ${renderFont(TEXT_STYLES.small)} }
.print-time { flex: 0 0 ${PRINT_TIME_WIDTH}pt; text-align: right; }
@media screen {
  .page { width: ${width}pt; min-height: ${height}pt; margin: 0 auto ${SECTION_GAP}pt; padding-bottom: ${height - pageHeight}pt; box-shadow: 0 1pt 4pt #0004; }
}`;
}
