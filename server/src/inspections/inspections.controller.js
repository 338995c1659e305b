import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Param,
  Patch,
  Query,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { runInSnapshot, runInTransaction } from '../database/transactions.js';
import { idSchema } from '../validation/schemas.js';
import { listInspections } from './inspections.repository.js';
import {
  exclusionSchema,
  inspectionQuerySchema,
  scanQuerySchema,
} from './inspections.schemas.js';
import {
  changeExclusion,
  loadInspectionDetail,
  loadInspectionQuantityList,
  loadInspectionScans,
} from './inspections.service.js';

@Controller('api/inspections')
@Dependencies(Pool)
export class InspectionsController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(Session(), Query({ schema: inspectionQuerySchema }))
  listInspections({ orgId }, query) {
    return listInspections(this.pool, orgId, query);
  }

  @Get(':id')
  @Bind(Session(), Param('id', { schema: idSchema }))
  getInspection({ orgId }, id) {
    return runInSnapshot(this.pool, client =>
      loadInspectionDetail(client, orgId, id),
    );
  }

  @Get(':id/scans')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Query({ schema: scanQuerySchema }),
  )
  listScans({ orgId }, id, query) {
    return runInSnapshot(this.pool, client =>
      loadInspectionScans(client, orgId, id, query),
    );
  }

  @Get(':id/quantity-list')
  @Bind(Session(), Param('id', { schema: idSchema }))
  getQuantityList({ orgId }, id) {
    return runInSnapshot(this.pool, client =>
      loadInspectionQuantityList(client, orgId, id),
    );
  }

  @Patch(':id')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Body({ schema: exclusionSchema }),
  )
  changeExclusion(session, id, { exclusionReason }) {
    return runInTransaction(this.pool, client =>
      changeExclusion(client, session, id, exclusionReason),
    );
  }
}
