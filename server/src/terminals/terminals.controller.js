import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Query,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import {
  terminalChangesSchema,
  terminalSchema,
} from '../accounts/accounts.schemas.js';
import { runInTransaction } from '../database/transactions.js';
import { requireRecord } from '../http/apiErrors.js';
import { deleteSessionsOfTerminal } from '../terminalSessions/terminalSessions.repository.js';
import { activePageQuerySchema, idSchema } from '../validation/schemas.js';
import {
  insertTerminal,
  listTerminals,
  unbindTerminal,
  updateTerminal,
} from './terminals.repository.js';

@Controller('api/terminals')
@Dependencies(Pool)
export class TerminalsController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(Session(), Query({ schema: activePageQuerySchema }))
  getTerminals({ orgId }, query) {
    return listTerminals(this.pool, orgId, query);
  }

  @Post()
  @Bind(Session(), Body({ schema: terminalSchema }))
  createTerminal({ orgId }, terminal) {
    return insertTerminal(this.pool, orgId, terminal);
  }

  @Patch(':id')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Body({ schema: terminalChangesSchema }),
  )
  changeTerminal({ orgId }, id, changes) {
    return runInTransaction(this.pool, async client => {
      const terminal = await updateTerminal(client, orgId, id, changes);
      requireRecord(terminal, 'terminal', id);
      if (!terminal.active) {
        await deleteSessionsOfTerminal(client, orgId, id);
      }
      return terminal;
    });
  }

  @Post(':id/release')
  @HttpCode(200)
  @Bind(Session(), Param('id', { schema: idSchema }))
  releaseTerminal({ orgId }, id) {
    return runInTransaction(this.pool, async client => {
      const terminal = await unbindTerminal(client, orgId, id);
      await deleteSessionsOfTerminal(client, orgId, id);
      return requireRecord(terminal, 'terminal', id);
    });
  }
}
