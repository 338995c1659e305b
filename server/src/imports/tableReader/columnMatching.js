// The matchColumns functions return one-based column numbers by field name.
// They omit a field that several columns fit, because a choice would be a guess.
import { countFilledCells, normalizeTitle } from './rows.js';

function listColumnNumbers(cells, predicate) {
  return cells.flatMap((cell, index) => (predicate(cell) ? [index + 1] : []));
}

export function listColumnsWithTitle({ cells }, titlePattern) {
  return listColumnNumbers(cells, cell =>
    titlePattern.test(normalizeTitle(cell)),
  );
}

export function countKnownTitles(row, fields) {
  const columnNumbers = fields
    .flatMap(field => [field.titlePattern, field.generalTitlePattern])
    .flatMap(pattern => listColumnsWithTitle(row, pattern));
  return new Set(columnNumbers).size;
}

function filterColumnsByValue(columnNumbers, rows, field) {
  const hasValue = (number, pattern) =>
    rows.some(({ cells }) => pattern?.test(cells[number - 1] ?? ''));
  const candidates = columnNumbers.filter(
    number =>
      hasValue(number, field.valuePattern) ||
      !hasValue(number, field.excludedValuePattern),
  );
  return candidates.length > 1
    ? candidates.filter(number => hasValue(number, field.valuePattern))
    : candidates;
}

export function matchColumnsByTitle(headerRow, rows, fields) {
  const columnNumbers = {};
  const listFreeColumns = titlePattern =>
    listColumnsWithTitle(headerRow, titlePattern).filter(
      number => !Object.values(columnNumbers).includes(number),
    );
  for (const field of fields) {
    const specificColumns = listFreeColumns(field.titlePattern);
    const generalColumns = listFreeColumns(field.generalTitlePattern);
    const candidates =
      specificColumns.length > 0
        ? specificColumns
        : filterColumnsByValue(generalColumns, rows, field);
    if (candidates.length === 1) {
      columnNumbers[field.name] = candidates[0];
    }
  }
  return columnNumbers;
}

// Applies to a table of two columns whose values allow only one assignment.
// With a third column, a row number or a region could pass for a field.
export function matchColumnsByValue(rows, [storeCodeField, ...otherFields]) {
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
