import escapeHtml from 'escape-html';
import { getContentSize } from './dimensions.js';
import { buildFooterLine, SIGNATURE_BOXES } from './pageFooter.js';
import { buildPageHeader } from './pageHeader.js';
import { paginateRows } from './pagination.js';
import { renderStyleSheet } from './styleSheet.js';
import {
  buildHeaderRow,
  buildStoreRows,
  buildTotalRow,
  createTable,
} from './tableRows.js';

// A section is a list of rows that starts a page and ends with signature boxes.
function buildSections(table, { documentSetting, storeRows }) {
  const printedStoreRows = storeRows.filter(
    storeRow => storeRow.cases > 0 || storeRow.plannedCases > 0,
  );
  const rowsByStore = printedStoreRows.map(storeRow =>
    buildStoreRows(table, storeRow, documentSetting),
  );
  if (documentSetting.layout === 'perStore' && rowsByStore.length > 0) {
    return rowsByStore;
  }
  return [[...rowsByStore.flat(), buildTotalRow(table, printedStoreRows)]];
}

function renderPages(quantityList) {
  const { width, height } = getContentSize(quantityList.documentSetting.paper);
  const table = createTable({ width, hasPlan: quantityList.hasPlan });
  const header = buildPageHeader(quantityList, width);
  const headerRow = buildHeaderRow(table);
  const footerLine = buildFooterLine(quantityList, width);

  const pages = buildSections(table, quantityList).flatMap(sectionRows => {
    const sectionPages = paginateRows(sectionRows, {
      availableHeight:
        height - header.height - headerRow.height - footerLine.height,
      trailingHeight: SIGNATURE_BOXES.height,
    });
    return sectionPages.map((rows, index) => ({
      rows,
      hasSignatures: index === sectionPages.length - 1,
    }));
  });

  return pages.map(
    ({ rows, hasSignatures }, pageIndex) => `<section class="page">
${header.renderHtml(pageIndex + 1, pages.length)}
<table><thead>${headerRow.html}</thead><tbody>
${rows.map(row => row.html).join('\n')}
</tbody></table>
<footer>${hasSignatures ? SIGNATURE_BOXES.html : ''}${footerLine.html}</footer>
</section>`,
  );
}

/**
 * Renders a quantity list as an HTML document with no script or external
 * resource. It is paginated here because iOS doesn't repeat table headers.
 *
 * `quantityList` has `documentSetting`, `organizationName`, `customerName`,
 * `terminalName`, `shipDate`, `memo`, `differenceReason`, `documentNumber`,
 * `revision`, `isDraft`, `hasPlan`, `printedAt` (a Date) and `storeRows`:
 * `[{ code, name, cases, plannedCases, missingLabelCount, serials }]`.
 * Stores with no cases and none planned are omitted.
 */
export function renderQuantityListHtml(quantityList) {
  const { title, paper } = quantityList.documentSetting;
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<title>${escapeHtml(title)}</title>
<style>${renderStyleSheet(paper)}</style>
</head>
<body>
${renderPages(quantityList).join('\n')}
</body>
</html>`;
}
