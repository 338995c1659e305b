import { Piscina } from 'piscina';
import {
  createFileError,
  createFileTooComplexError,
} from '../imports.errors.js';

const MAX_HEAP_MEGABYTES = 384;
const PARSE_TIMEOUT_MS = 120000;
const WORKER_IDLE_TIMEOUT_MS = 30000;

/**
 * Parses one file at a time in a worker thread. Parsing takes seconds, which
 * would delay the terminals' uploads, and a workbook of a few kilobytes can
 * describe billions of cells, which would exhaust the server's heap.
 */
export class TableReader {
  workerPool = new Piscina({
    filename: new URL('./parseTable.js', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: WORKER_IDLE_TIMEOUT_MS,
    resourceLimits: { maxOldGenerationSizeMb: MAX_HEAP_MEGABYTES },
    // The worker's modules have no decorators and need no Babel hook.
    execArgv: [],
  });

  /**
   * Resolves to `{ encoding, sheetNames, sheet, tableError, records }`.
   * See detectLayout for `fields` and `options`, and extractRecords for `records`.
   */
  async readTable(bytes, fields, options) {
    const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
    const { table, fileError } = await this.workerPool
      .run({ bytes, fields, options }, { signal })
      .catch(error => {
        const isOverLimit =
          signal.aborted || error.code === 'ERR_WORKER_OUT_OF_MEMORY';
        throw isOverLimit ? createFileTooComplexError() : error;
      });
    if (fileError) {
      throw createFileError(fileError);
    }
    return table;
  }

  onApplicationShutdown() {
    return this.workerPool.destroy();
  }
}
