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
import { requireRecord } from '../http/apiErrors.js';
import { runMasterWrite } from '../masters/masterVersion.js';
import { recountShipment } from '../shipments/recountShipment.js';
import { shipmentQuerySchema } from '../shipments/shipments.schemas.js';
import { idSchema, pageQuerySchema } from '../validation/schemas.js';
import {
  findShippingPlan,
  listPlanLines,
  listShippingPlans,
  updateShippingPlan,
} from './shippingPlans.repository.js';
import { planChangesSchema } from './shippingPlans.schemas.js';

async function requirePlan(database, orgId, id) {
  const plan = await findShippingPlan(database, orgId, id);
  return requireRecord(plan, 'shipping plan', id);
}

@Controller('api/shipping-plans')
@Dependencies(Pool)
export class ShippingPlansController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(Session(), Query({ schema: shipmentQuerySchema }))
  listPlans({ orgId }, query) {
    return listShippingPlans(this.pool, orgId, query);
  }

  @Get(':id')
  @Bind(Session(), Param('id', { schema: idSchema }))
  getPlan({ orgId }, id) {
    return requirePlan(this.pool, orgId, id);
  }

  @Get(':id/lines')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Query({ schema: pageQuerySchema }),
  )
  async listLines({ orgId }, id, query) {
    await requirePlan(this.pool, orgId, id);
    return listPlanLines(this.pool, orgId, id, query);
  }

  /** `active: false` withdraws the plan, and `active: true` restores it. */
  @Patch(':id')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Body({ schema: planChangesSchema }),
  )
  updatePlan({ orgId }, id, { active }) {
    return runMasterWrite(this.pool, orgId, async (client, masterVersion) => {
      await updateShippingPlan(client, orgId, { id, active }, masterVersion);
      const plan = await requirePlan(client, orgId, id);
      const { customerId, shipDate } = plan;
      await recountShipment(client, { orgId, customerId, shipDate });
      return plan;
    });
  }
}
