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
import { requireCustomer } from '../customers/customers.repository.js';
import { runMasterWrite } from '../masters/masterVersion.js';
import { activePageQuerySchema, idSchema } from '../validation/schemas.js';
import {
  listStores,
  readNextSortOrder,
  requireStore,
  upsertStore,
} from './stores.repository.js';
import { storeChangesSchema, storeSchema } from './stores.schemas.js';

@Controller('api/customers/:customerId/stores')
@Dependencies(Pool)
export class StoresController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(
    Session(),
    Param('customerId', { schema: idSchema }),
    Query({ schema: activePageQuerySchema }),
  )
  async getStores({ orgId }, customerId, query) {
    await requireCustomer(this.pool, orgId, customerId);
    return listStores(this.pool, orgId, customerId, query);
  }

  @Post()
  @Bind(
    Session(),
    Param('customerId', { schema: idSchema }),
    Body({ schema: storeSchema }),
  )
  createStore({ orgId }, customerId, fields) {
    return runMasterWrite(this.pool, orgId, async (client, masterVersion) => {
      await requireCustomer(client, orgId, customerId);
      const store = { ...fields, id: randomUUID(), customerId, active: true };
      store.sortOrder ??= await readNextSortOrder(client, orgId, customerId);
      return upsertStore(client, orgId, store, masterVersion);
    });
  }

  @Patch(':id')
  @Bind(
    Session(),
    Param('customerId', { schema: idSchema }),
    Param('id', { schema: idSchema }),
    Body({ schema: storeChangesSchema }),
  )
  changeStore({ orgId }, customerId, id, changes) {
    return runMasterWrite(this.pool, orgId, async (client, masterVersion) => {
      const storedFields = await requireStore(client, orgId, customerId, id);
      const store = { ...storedFields, ...changes };
      return upsertStore(client, orgId, store, masterVersion);
    });
  }
}
