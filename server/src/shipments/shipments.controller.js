import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Param,
  Query,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { runInSnapshot } from '../database/transactions.js';
import { idSchema } from '../validation/schemas.js';
import { listShipments } from './shipments.repository.js';
import { pagingSchema, shipmentQuerySchema } from './shipments.schemas.js';
import {
  loadShipmentDetail,
  loadShipmentOverlaps,
  loadShipmentQuantityList,
} from './shipments.service.js';

@Controller('api/shipments')
@Dependencies(Pool)
export class ShipmentsController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(Session(), Query({ schema: shipmentQuerySchema }))
  listShipments({ orgId }, query) {
    return listShipments(this.pool, orgId, query);
  }

  @Get(':id')
  @Bind(Session(), Param('id', { schema: idSchema }))
  getShipment({ orgId }, id) {
    return runInSnapshot(this.pool, client =>
      loadShipmentDetail(client, orgId, id),
    );
  }

  @Get(':id/overlaps')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Query({ schema: pagingSchema }),
  )
  listOverlaps({ orgId }, id, query) {
    return runInSnapshot(this.pool, client =>
      loadShipmentOverlaps(client, orgId, id, query),
    );
  }

  @Get(':id/quantity-list')
  @Bind(Session(), Param('id', { schema: idSchema }))
  getQuantityList({ orgId }, id) {
    return runInSnapshot(this.pool, client =>
      loadShipmentQuantityList(client, orgId, id),
    );
  }
}
