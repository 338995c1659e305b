import { createExcerpt, createRowExcerpt } from './rows.js';

const TOTAL_TITLE =
  /^((grand |sub-? ?)?totals?|sum|summe|gesamt|(総合?|合|小)?\s*計)($|[\s:：(（])/i;

function findSkipReason({ cells }, values, { headerRow, columnNumbers }) {
  const isTotal = values.storeCode
    ? TOTAL_TITLE.test(values.storeCode)
    : cells.some(cell => TOTAL_TITLE.test(cell));
  if (isTotal) {
    return 'A total.';
  }
  const storeCodeTitle = headerRow?.cells[columnNumbers.storeCode - 1];
  if (values.storeCode && values.storeCode === storeCodeTitle) {
    return 'A repeated header.';
  }
  return Object.values(values).some(Boolean)
    ? null
    : 'Nothing in the chosen columns.';
}

function findRowError({ cells, isHidden }, columnCount) {
  if (isHidden) {
    return 'The row is hidden or filtered out. Show it to import it, or delete it.';
  }
  const extraCell = cells.slice(columnCount).find(Boolean);
  return extraCell
    ? `"${createExcerpt(extraCell)}" is beyond the last column. Put quotation marks around a value that contains the separator.`
    : null;
}

/**
 * Returns one record per row other than the header: `{ rowNumber, values }` with
 * the text of each field that has a column, or `{ rowNumber, status, excerpt,
 * message }` where `status` is `'skipped'` or `'error'`.
 */
export function extractRecords(rows, layout, { isDelimited }) {
  const { headerRowNumber, headerRow, bodyRows, columnNumbers } = layout;
  const usedColumns = Object.entries(columnNumbers).filter(
    ([, number]) => number,
  );
  // In a CSV file, a longer row has an unquoted delimiter, as in `8,1,200`.
  const firstRow = headerRow ?? bodyRows.find(row => row.cells.length > 1);
  const columnCount =
    isDelimited && firstRow ? firstRow.cells.length : Infinity;

  function createRecord(row) {
    const { rowNumber, cells } = row;
    const values = Object.fromEntries(
      usedColumns.map(([name, number]) => [name, cells[number - 1] ?? '']),
    );
    const skipReason =
      rowNumber < headerRowNumber
        ? 'Above the header.'
        : findSkipReason(row, values, layout);
    const message = skipReason ?? findRowError(row, columnCount);
    const status = skipReason ? 'skipped' : 'error';
    return message
      ? { rowNumber, status, excerpt: createRowExcerpt(row), message }
      : { rowNumber, values };
  }
  return rows.filter(row => row !== headerRow).map(createRecord);
}
