import { pipeline } from 'node:stream/promises';
import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Query,
  Res,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { runInSnapshot } from '../database/transactions.js';
import { generateCsv } from './csvWriter.js';
import { EXPORT_COLUMNS_BY_VIEW } from './exportColumns.js';
import { readRowBatches } from './exportRows.js';
import { listReportRows, sumShipments } from './reports.repository.js';
import { exportQuerySchema, reportQuerySchema } from './reports.schemas.js';
import { generateXlsx } from './xlsxWriter.js';

const FILE_GENERATORS = { csv: generateCsv, xlsx: generateXlsx };

function getFileName({ view, from, to, format }) {
  return `${['tallybay', view, from, to].filter(Boolean).join('_')}.${format}`;
}

@Controller('api/reports')
@Dependencies(Pool)
export class ReportsController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(Session(), Query({ schema: reportQuerySchema }))
  getReport({ orgId }, query) {
    return runInSnapshot(this.pool, async client => ({
      ...(await listReportRows(client, orgId, query)),
      totals: await sumShipments(client, orgId, query),
    }));
  }

  // On an error, pipeline aborts the download. StreamableFile would end it
  // normally, and a truncated CSV file would look complete.
  @Get('export')
  @Bind(Session(), Query({ schema: exportQuerySchema }), Res())
  async exportReport({ orgId }, query, response) {
    const generateFile = FILE_GENERATORS[query.format];
    const columns = EXPORT_COLUMNS_BY_VIEW[query.view];
    const rowBatches = readRowBatches(this.pool, orgId, query);
    response.attachment(getFileName(query));
    await pipeline(generateFile(columns, rowBatches), response);
  }
}
