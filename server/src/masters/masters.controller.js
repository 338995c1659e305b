import {
  Bind,
  Controller,
  Dependencies,
  Get,
  Query,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { z } from 'zod';
import { TerminalRoute } from '../auth/access.decorators.js';
import { recordTerminalSync } from '../terminals/terminals.repository.js';
import { readAllMasters, readMasterChanges } from './masters.service.js';

// A time is not a safe cursor, because rows commit out of time order.
const timeCursorSchema = z.iso
  .datetime({ offset: true, local: true })
  .transform(() => 0);

const syncQuerySchema = z.object({
  since: z
    .union(
      [z.coerce.number().int().min(0), timeCursorSchema],
      'Enter a masterVersion or an ISO 8601 time.',
    )
    .default(0),
});

@Controller()
@Dependencies(Pool)
export class MastersController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get('masters')
  @TerminalRoute()
  @Bind(Session(), Query({ schema: syncQuerySchema }))
  async syncMasters({ orgId, terminalId }, { since }) {
    const changes = await readMasterChanges(this.pool, orgId, since);
    await recordTerminalSync(this.pool, orgId, terminalId);
    return changes;
  }

  /** The label format editor classifies sample labels with these, as a terminal does. */
  @Get('api/masters')
  @Bind(Session())
  getMasters({ orgId }) {
    return readAllMasters(this.pool, orgId);
  }
}
