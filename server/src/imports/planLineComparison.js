import { getLabelKey, normalizeStoreCode, formatCount } from '@tallybay/domain';
import {
  parseCaseCount,
  parsePlannedLabel,
  parseStoreCode,
  RowError,
} from './cellValues.js';
import { createLabelDamageCheck } from './damagedLabels.js';
import { compareRecords, createUniquenessCheck } from './importWorkflow.js';

function requireActiveStore(storesByCodeKey, storeCode) {
  const store = storesByCodeKey.get(normalizeStoreCode(storeCode));
  if (!store) {
    throw new RowError(
      `Unknown store "${storeCode}". Add it to this customer's stores, or correct the code.`,
    );
  }
  if (!store.active) {
    throw new RowError(
      `Store "${storeCode}" is inactive, so terminals won't count its cases. Activate it first.`,
    );
  }
  return store;
}

// A case is identified by its label, and a count by its store.
function getLineKey({ storeId, label }) {
  return label === null ? storeId : getLabelKey(label);
}

function createLine(store, { cases, label }) {
  const { id: storeId, code: storeCode, name: storeName } = store;
  return { storeId, storeCode, storeName, cases, label };
}

function parseLine(values, storesByCodeKey) {
  const storeCode = parseStoreCode(values.storeCode);
  const label = 'label' in values ? parsePlannedLabel(values.label) : null;
  const cases = 'cases' in values ? parseCaseCount(values.cases) : 1;
  if (label !== null && cases > 1) {
    throw new RowError(
      `A label is one case, but the number of cases is ${formatCount(cases)}. Choose either the label column or the cases column.`,
    );
  }
  const store = requireActiveStore(storesByCodeKey, storeCode);
  return createLine(store, { cases, label });
}

function compareLine(line, currentLine) {
  if (!currentLine) {
    return { status: 'added' };
  }
  if (currentLine.storeId !== line.storeId) {
    return {
      status: 'changed',
      message: `Was store ${currentLine.storeCode}.`,
    };
  }
  return currentLine.cases === line.cases
    ? { status: 'unchanged' }
    : { status: 'changed', message: `Was ${formatCount(currentLine.cases)}.` };
}

function indexLines(lines, storesByCodeKey) {
  const storesById = new Map(
    Array.from(storesByCodeKey.values(), store => [store.id, store]),
  );
  return new Map(
    lines.map(line => [
      getLineKey(line),
      createLine(storesById.get(line.storeId), line),
    ]),
  );
}

/**
 * Compares a plan file's `records` with the `currentLines` that it replaces.
 * Returns the preview `rows` and the new plan's `lines`.
 */
export function comparePlanLines(records, storesByCodeKey, currentLines) {
  const unmatchedLines = indexLines(currentLines, storesByCodeKey);
  const checkUnique = createUniquenessCheck();
  const checkLabel = createLabelDamageCheck(records);

  const fileRows = compareRecords(records, (values, rowNumber) => {
    const line = parseLine(values, storesByCodeKey);
    checkLabel(line.label);
    const key = getLineKey(line);
    const title = line.label === null ? 'store code' : 'label';
    checkUnique({ key, title, text: line.label ?? line.storeCode, rowNumber });
    if (line.cases === 0) {
      return {
        status: 'skipped',
        excerpt: `${line.storeCode}, 0`,
        message: 'No cases.',
      };
    }
    const comparison = compareLine(line, unmatchedLines.get(key));
    unmatchedLines.delete(key);
    return { ...comparison, ...line };
  });

  const removedRows = Array.from(unmatchedLines.values(), line => ({
    rowNumber: null,
    status: 'removed',
    ...line,
  }));
  return {
    rows: [...fileRows, ...removedRows],
    lines: fileRows.filter(({ storeId }) => storeId),
  };
}
