import {
  countKnownTitles,
  matchColumnsByTitle,
  matchColumnsByValue,
} from './columnMatching.js';
import { countFilledCells, createRowExcerpt } from './rows.js';

export const HEADER_SEARCH_ROW_COUNT = 50;
// Row and column numbers are one-based, so 0 means none.
const NO_HEADER = 0;
const NO_COLUMN = 0;

// Returns null when the first row could be data or a header with unknown titles.
function detectHeaderRowNumber(rows, fields) {
  const [storeCodeField] = fields;
  const tableRows = rows.filter(row => countFilledCells(row) > 1);
  const headerRow = tableRows.find(row => countKnownTitles(row, fields) > 1);
  const firstRow = headerRow ?? tableRows[0] ?? rows[0];
  if (
    !headerRow &&
    firstRow.cells.some(cell => storeCodeField.valuePattern.test(cell))
  ) {
    return NO_HEADER;
  }
  return countKnownTitles(firstRow, fields) > 0 ? firstRow.rowNumber : null;
}

function findColumnError(columnNumbers, [storeCodeField, ...otherFields]) {
  const missingTitles = [[storeCodeField], otherFields]
    .filter(group => group.every(({ name }) => !columnNumbers[name]))
    .map(group => group.map(({ title }) => `the ${title}`).join(' or '));
  if (missingTitles.length > 0) {
    return `It isn't clear which column has ${missingTitles.join(', and which has ')}. Choose the columns.`;
  }
  const usedNumbers = Object.values(columnNumbers).filter(Boolean);
  return new Set(usedNumbers).size < usedNumbers.length
    ? 'One column is chosen twice. Choose a different column for each value.'
    : null;
}

/**
 * Finds the header and the column of each of `fields` in a sheet's `rows`.
 * `options` has the admin's choices, which take precedence: `headerRowNumber`,
 * and a column number per field, such as `storeCodeColumn`.
 *
 * Returns `{ headerRowNumber, headerRow, bodyRows, columnNumbers, tableError }`.
 * `tableError` says what the admin still has to choose, or is null.
 */
export function detectLayout(rows, fields, options) {
  const headerRowNumber =
    options.headerRowNumber ??
    detectHeaderRowNumber(rows.slice(0, HEADER_SEARCH_ROW_COUNT), fields);
  const headerRow = rows.find(row => row.rowNumber === headerRowNumber);
  const bodyRows = rows.filter(
    row => row.rowNumber > (headerRowNumber ?? NO_HEADER),
  );
  const sampleRows = bodyRows.slice(0, HEADER_SEARCH_ROW_COUNT);
  const detectedNumbers = headerRow
    ? matchColumnsByTitle(headerRow, sampleRows, fields)
    : matchColumnsByValue(sampleRows, fields);
  const columnNumbers = Object.fromEntries(
    fields.map(({ name }) => [
      name,
      options[`${name}Column`] ?? detectedNumbers[name] ?? NO_COLUMN,
    ]),
  );
  const tableError =
    headerRowNumber === null
      ? `The file starts with "${createRowExcerpt(rows[0])}", and no row has column names that Tallybay knows. Choose the header row and the columns.`
      : findColumnError(columnNumbers, fields);
  return { headerRowNumber, headerRow, bodyRows, columnNumbers, tableError };
}
