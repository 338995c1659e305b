import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Query,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { shipmentFilterSchema } from '../shipments/shipments.schemas.js';
import { pageQuerySchema } from '../validation/schemas.js';
import { searchScans } from './cases.repository.js';

const caseQuerySchema = pageQuerySchema.extend(shipmentFilterSchema.shape);

@Controller('api/cases')
@Dependencies(Pool)
export class CasesController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(Session(), Query({ schema: caseQuerySchema }))
  findCase({ orgId }, query) {
    return searchScans(this.pool, orgId, query);
  }
}
