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
  listLabelFormats,
  requireLabelFormat,
  upsertLabelFormat,
} from './labelFormats.repository.js';
import {
  assertValidLabelFormat,
  labelFormatChangesSchema,
  labelFormatSchema,
} from './labelFormats.schemas.js';

@Controller('api/label-formats')
@Dependencies(Pool)
export class LabelFormatsController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(Session(), Query({ schema: activePageQuerySchema }))
  getLabelFormats({ orgId }, query) {
    return listLabelFormats(this.pool, orgId, query);
  }

  @Get(':id')
  @Bind(Session(), Param('id', { schema: idSchema }))
  getLabelFormat({ orgId }, id) {
    return requireLabelFormat(this.pool, orgId, id);
  }

  @Post()
  @Bind(Session(), Body({ schema: labelFormatSchema }))
  createLabelFormat({ orgId }, fields) {
    const labelFormat = { ...fields, id: randomUUID(), active: true };
    assertValidLabelFormat(labelFormat);
    return runMasterWrite(this.pool, orgId, (client, masterVersion) =>
      upsertLabelFormat(client, orgId, labelFormat, masterVersion),
    );
  }

  @Patch(':id')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Body({ schema: labelFormatChangesSchema }),
  )
  changeLabelFormat({ orgId }, id, changes) {
    return runMasterWrite(this.pool, orgId, async (client, masterVersion) => {
      const storedFields = await requireLabelFormat(client, orgId, id);
      const labelFormat = { ...storedFields, ...changes };
      assertValidLabelFormat(labelFormat);
      return upsertLabelFormat(client, orgId, labelFormat, masterVersion);
    });
  }
}
