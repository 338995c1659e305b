import { countFilledCells, createExcerpt, createRowExcerpt } from './rows.js';

const TOTAL_TITLE =
  /^((grand |sub-? ?)?totals?|count|summe|gesamt|件数|(総合?|合|小)?\s*計)($|[\s:：(（])/i;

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

// Some exports end each row, but not the header, with a delimiter.
function countColumns({ headerRow, bodyRows }) {
  const shortestRowLength = bodyRows
    .filter(row => countFilledCells(row) > 1)
    .reduce((length, { cells }) => Math.min(length, cells.length), Infinity);
  const columnCount = headerRow?.cells.length ?? shortestRowLength;
  return {
    columnCount,
    maxRowLength: Math.max(columnCount, shortestRowLength),
  };
}

// An unquoted delimiter, as in `8,1,200`, moves the rest of its row to the right.
function createCsvRowCheck(layout) {
  const { columnCount, maxRowLength } = countColumns(layout);
  const lastUsedNumber = Math.max(...Object.values(layout.columnNumbers));
  return ({ cells }) => {
    const extraCell = cells
      .slice(cells.length > maxRowLength ? lastUsedNumber : columnCount)
      .find(Boolean);
    return extraCell
      ? `The row has more values than the table has columns; check "${createExcerpt(extraCell)}". Put quotation marks around a value that contains the separator.`
      : null;
  };
}

// Rows can share a store code, but a shared number of cases would count twice.
function createWorksheetRowCheck({ columnNumbers }) {
  const unsharedNumbers = Object.values(columnNumbers).filter(
    number => number !== columnNumbers.storeCode,
  );
  return ({ isHidden, mergedColumnNumbers }) => {
    if (isHidden) {
      return 'The row is hidden or filtered out. Show it to import it, or delete it.';
    }
    return mergedColumnNumbers.some(number => unsharedNumbers.includes(number))
      ? 'A cell is merged with the row above. Give each row its own value.'
      : null;
  };
}

/**
 * Returns one record per row other than the header: `{ rowNumber, values }` with
 * the text of each field that has a column, or `{ rowNumber, status, excerpt,
 * message }` where `status` is `'skipped'` or `'error'`.
 */
export function extractRecords(rows, layout, { isDelimited }) {
  const { headerRowNumber, headerRow, columnNumbers } = layout;
  const usedColumns = Object.entries(columnNumbers).filter(
    ([, number]) => number,
  );
  const findRowError = isDelimited
    ? createCsvRowCheck(layout)
    : createWorksheetRowCheck(layout);

  function createRecord(row) {
    const { rowNumber, cells } = row;
    const values = Object.fromEntries(
      usedColumns.map(([name, number]) => [name, cells[number - 1] ?? '']),
    );
    const skipReason =
      rowNumber < headerRowNumber
        ? 'Above the header.'
        : findSkipReason(row, values, layout);
    const message = skipReason ?? findRowError(row);
    const status = skipReason ? 'skipped' : 'error';
    return message
      ? { rowNumber, status, excerpt: createRowExcerpt(row), message }
      : { rowNumber, values };
  }
  return rows.filter(row => row !== headerRow).map(createRecord);
}
