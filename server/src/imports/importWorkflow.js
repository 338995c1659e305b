import { runInSnapshot } from '../database/transactions.js';
import { runMasterWrite } from '../masters/masterVersion.js';
import { RowError } from './cellValues.js';
import { createImportRejectedError } from './imports.errors.js';
import { createRowExcerpt } from './tableReader/rows.js';

const MAX_PREVIEW_ROWS_PER_STATUS = 500;

/**
 * Converts the table reader's `records` to preview rows. `compareValues(values,
 * rowNumber)` returns `{ status, ...fields }`, or throws a RowError.
 */
export function compareRecords(records, compareValues) {
  return records.map(record => {
    const { rowNumber, values } = record;
    try {
      return values
        ? { rowNumber, ...compareValues(values, rowNumber) }
        : record;
    } catch (error) {
      if (error instanceof RowError) {
        const excerpt = createRowExcerpt({ cells: Object.values(values) });
        return { rowNumber, status: 'error', excerpt, message: error.message };
      }
      throw error;
    }
  });
}

/** Returns `checkUnique({ key, title, text, rowNumber })`, which throws on a repeated `key`. */
export function createUniquenessCheck() {
  const rowNumbersByKey = new Map();
  return ({ key, title, text, rowNumber }) => {
    if (rowNumbersByKey.has(key)) {
      throw new RowError(
        `The ${title} "${text}" is repeated: it is also in row ${rowNumbersByKey.get(key)}.`,
      );
    }
    rowNumbersByKey.set(key, rowNumber);
  };
}

function createPreview(table, comparison) {
  const { encoding, sheetNames, sheet } = table;
  const tableError = table.tableError ?? comparison.tableError ?? null;
  const counts = {
    added: 0,
    changed: 0,
    unchanged: 0,
    removed: 0,
    skipped: 0,
    error: 0,
  };
  const rows = [];
  for (const row of tableError ? [] : comparison.rows) {
    counts[row.status] += 1;
    if (counts[row.status] <= MAX_PREVIEW_ROWS_PER_STATUS) {
      rows.push(row);
    }
  }
  const hasChanges = counts.added + counts.changed + counts.removed > 0;
  return {
    encoding,
    sheetNames,
    sheet,
    tableError,
    hasChanges,
    counts,
    rows,
    ...comparison.summary,
  };
}

function requireNoErrors(preview) {
  if (preview.tableError || preview.counts.error > 0) {
    throw createImportRejectedError(preview);
  }
  return preview;
}

/**
 * Previews `table` and, unless `dryRun`, saves all of its rows or none.
 * - `compareTable(client)` resolves to the preview `rows` for the current data,
 *   and optionally a `tableError` and a `summary` of more fields for the response.
 * - `saveComparison(client, comparison, masterVersion)` writes it, and may
 *   resolve to more fields for the response.
 */
export async function runImport(
  pool,
  orgId,
  { table, dryRun, compareTable, saveComparison },
) {
  const preview = createPreview(table, await runInSnapshot(pool, compareTable));
  // A file that changes nothing must not advance the master version.
  if (dryRun || !requireNoErrors(preview).hasChanges) {
    return preview;
  }
  return runMasterWrite(pool, orgId, async (client, masterVersion) => {
    // Another admin may have edited the masters before this lock was acquired.
    const comparison = await compareTable(client);
    return {
      ...requireNoErrors(createPreview(table, comparison)),
      ...(await saveComparison(client, comparison, masterVersion)),
    };
  });
}
