import {
  formatLocalDate,
  MAX_FOOTER_TEXT_LENGTH,
  MAX_NAME_LENGTH,
  renderQuantityListHtml,
  truncateText,
} from '@tallybay/domain';

const SAMPLE_STORE_ROWS = [
  { code: '0001', name: 'First store', cases: 12 },
  { code: '0002', name: 'Second store', cases: 7 },
  { code: '0003', name: 'Third store', cases: 18 },
].map(storeRow => ({
  ...storeRow,
  serials: Array.from({ length: storeRow.cases }, (_, index) =>
    String(index + 1).padStart(6, '0'),
  ),
}));

/** Renders `documentSetting`, which may not be valid yet, with sample stores. */
export function renderSampleQuantityList(documentSetting, organizationName) {
  const now = new Date();
  return renderQuantityListHtml({
    documentSetting: {
      ...documentSetting,
      title: truncateText(documentSetting.title, MAX_NAME_LENGTH),
      footerText: truncateText(
        documentSetting.footerText,
        MAX_FOOTER_TEXT_LENGTH,
      ),
    },
    organizationName,
    customerName: 'Sample customer',
    terminalName: 'Sample terminal',
    shipDate: formatLocalDate(now),
    documentNumber: '0000-0000',
    revision: 1,
    printedAt: now,
    storeRows: SAMPLE_STORE_ROWS,
  });
}
