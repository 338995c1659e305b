import { randomUUID } from 'node:crypto';
import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Param,
  Patch,
  Post,
  Query,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { runMasterWrite } from '../masters/masterVersion.js';
import { activePageQuerySchema, idSchema } from '../validation/schemas.js';
import {
  listCustomers,
  requireCustomer,
  upsertCustomer,
} from './customers.repository.js';
import { customerChangesSchema, customerSchema } from './customers.schemas.js';

@Controller('api/customers')
@Dependencies(Pool)
export class CustomersController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(Session(), Query({ schema: activePageQuerySchema }))
  getCustomers({ orgId }, query) {
    return listCustomers(this.pool, orgId, query);
  }

  @Get(':id')
  @Bind(Session(), Param('id', { schema: idSchema }))
  getCustomer({ orgId }, id) {
    return requireCustomer(this.pool, orgId, id);
  }

  @Post()
  @Bind(Session(), Body({ schema: customerSchema }))
  createCustomer({ orgId }, fields) {
    const customer = { ...fields, id: randomUUID(), active: true };
    return runMasterWrite(this.pool, orgId, (client, masterVersion) =>
      upsertCustomer(client, orgId, customer, masterVersion),
    );
  }

  @Patch(':id')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Body({ schema: customerChangesSchema }),
  )
  changeCustomer({ orgId }, id, changes) {
    return runMasterWrite(this.pool, orgId, async (client, masterVersion) => {
      const storedFields = await requireCustomer(client, orgId, id);
      const customer = { ...storedFields, ...changes };
      return upsertCustomer(client, orgId, customer, masterVersion);
    });
  }
}
