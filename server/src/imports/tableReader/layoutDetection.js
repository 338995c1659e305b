import { countFilledCells, createRowExcerpt } from './rows.js';

export const HEADER_SEARCH_ROW_COUNT = 50;
// Row and column numbers are one-based, so 0 means none.
const NO_HEADER = 0;
const NO_COLUMN = 0;

function normalizeTitle(title) {
  return title
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}#]/gu, '');
}

function listColumnNumbers(cells, predicate) {
  return cells.flatMap((cell, index) => (predicate(cell) ? [index + 1] : []));
}

// A field gets no column when its most specific title occurs twice, because
// either choice would be a guess.
function matchColumnsByTitle(cells, fields) {
  const titles = cells.map(normalizeTitle);
  const columnNumbers = {};
  for (const { name, titlePatterns } of fields) {
    const assignedNumbers = Object.values(columnNumbers);
    const candidates = titlePatterns
      .map(pattern => listColumnNumbers(titles, title => pattern.test(title)))
      .map(group => group.filter(number => !assignedNumbers.includes(number)))
      .find(group => group.length > 0);
    if (candidates?.length === 1) {
      columnNumbers[name] = candidates[0];
    }
  }
  return columnNumbers;
}

// Applies to a table of two columns whose values allow only one assignment.
// With a third column, a row number or a region could pass for a field.
function matchColumnsByValue(rows, [storeCodeField, ...otherFields]) {
  const sampleRows = rows.filter(row => countFilledCells(row) > 1);
  if (
    sampleRows.length === 0 ||
    sampleRows.some(row => countFilledCells(row) > 2)
  ) {
    return {};
  }
  const matchesColumn = ({ valuePattern }, number) =>
    sampleRows.every(({ cells }) => valuePattern.test(cells[number - 1] ?? ''));
  const numbers = listColumnNumbers(sampleRows[0].cells, Boolean);
  const assignments = [numbers, numbers.toReversed()]
    .filter(([codeNumber]) => matchesColumn(storeCodeField, codeNumber))
    .flatMap(([codeNumber, otherNumber]) =>
      otherFields
        .filter(field => matchesColumn(field, otherNumber))
        .map(({ name }) => ({ storeCode: codeNumber, [name]: otherNumber })),
    );
  return assignments.length === 1 ? assignments[0] : {};
}

function countKnownTitles({ cells }, fields) {
  return Object.keys(matchColumnsByTitle(cells, fields)).length;
}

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
  const detectedNumbers = headerRow
    ? matchColumnsByTitle(headerRow.cells, fields)
    : matchColumnsByValue(bodyRows.slice(0, HEADER_SEARCH_ROW_COUNT), fields);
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
