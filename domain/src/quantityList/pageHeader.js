import escapeHtml from 'escape-html';
import { formatQuantity } from '../countFormatting.js';
import {
  BORDER_WIDTH,
  CELL_PADDING,
  REFERENCE_WIDTH,
  SECTION_GAP,
  TEXT_STYLES,
} from './dimensions.js';
import { sumCases } from './tableRows.js';
import { estimateTextHeight } from './textMeasurement.js';

function getTitle({ documentSetting, isDraft }) {
  return isDraft ? `${documentSetting.title} – DRAFT` : documentSetting.title;
}

// A shipment merges several inspections, so its list has no revision.
function getReference({ documentNumber, revision }) {
  return revision
    ? `No. ${documentNumber}, revision ${revision}`
    : `No. ${documentNumber}`;
}

// Returns lines of one or two `{ label, value }`, without the empty values.
function listDetailLines(quantityList) {
  // The perStore layout has no total row.
  const totalText =
    quantityList.documentSetting.layout === 'perStore' &&
    formatQuantity(sumCases(quantityList.storeRows), 'case');
  const detailLines = [
    [
      { label: 'Customer', value: quantityList.customerName },
      { label: 'Shipping date', value: quantityList.shipDate },
    ],
    [
      { label: 'From', value: quantityList.organizationName },
      { label: 'Terminal', value: quantityList.terminalName },
    ],
    [{ label: 'Total for all stores', value: totalText }],
    [{ label: 'Notes', value: quantityList.memo }],
    [{ label: 'Reason for difference', value: quantityList.differenceReason }],
  ];
  return detailLines
    .map(details => details.filter(detail => detail.value))
    .filter(details => details.length > 0);
}

function estimateDetailLineHeight(details, contentWidth) {
  const textWidth = contentWidth / details.length - CELL_PADDING;
  const heights = details.map(({ label, value }) =>
    estimateTextHeight(`${label} ${value}`, TEXT_STYLES.body, textWidth),
  );
  return Math.max(...heights);
}

function renderDetailLine(details) {
  const openingTag = details.length === 1 ? '<p class="wide">' : '<p>';
  return details
    .map(
      ({ label, value }) =>
        `${openingTag}${label} <b>${escapeHtml(value)}</b></p>`,
    )
    .join('');
}

/** Returns the header's `height`, and `renderHtml(pageNumber, pageCount)`. */
export function buildPageHeader(quantityList, contentWidth) {
  const title = getTitle(quantityList);
  const reference = getReference(quantityList);
  const detailLines = listDetailLines(quantityList);
  const detailsHtml = detailLines.map(renderDetailLine).join('');

  const headingHeight = Math.max(
    estimateTextHeight(
      title,
      TEXT_STYLES.title,
      contentWidth - REFERENCE_WIDTH,
    ),
    estimateTextHeight(reference, TEXT_STYLES.body, REFERENCE_WIDTH) +
      TEXT_STYLES.body.lineHeight,
  );
  const detailsHeight = detailLines.reduce(
    (total, details) => total + estimateDetailLineHeight(details, contentWidth),
    0,
  );
  const spacing = CELL_PADDING + 2 * BORDER_WIDTH + 2 * SECTION_GAP;

  return {
    height: headingHeight + detailsHeight + spacing,
    renderHtml: (pageNumber, pageCount) => `<header>
<div class="heading"><h1>${escapeHtml(title)}</h1><p class="reference">${escapeHtml(reference)}<br>Page ${pageNumber} of ${pageCount}</p></div>
<div class="details">${detailsHtml}</div>
</header>`,
  };
}
