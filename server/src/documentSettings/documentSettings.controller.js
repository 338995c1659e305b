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
  listDocumentSettings,
  requireDocumentSetting,
  upsertDocumentSetting,
} from './documentSettings.repository.js';
import {
  documentSettingChangesSchema,
  documentSettingSchema,
} from './documentSettings.schemas.js';

@Controller('api/document-settings')
@Dependencies(Pool)
export class DocumentSettingsController {
  constructor(pool) {
    this.pool = pool;
  }

  @Get()
  @Bind(Session(), Query({ schema: activePageQuerySchema }))
  getDocumentSettings({ orgId }, query) {
    return listDocumentSettings(this.pool, orgId, query);
  }

  @Get(':id')
  @Bind(Session(), Param('id', { schema: idSchema }))
  getDocumentSetting({ orgId }, id) {
    return requireDocumentSetting(this.pool, orgId, id);
  }

  @Post()
  @Bind(Session(), Body({ schema: documentSettingSchema }))
  createDocumentSetting({ orgId }, fields) {
    const documentSetting = { ...fields, id: randomUUID(), active: true };
    return runMasterWrite(this.pool, orgId, (client, masterVersion) =>
      upsertDocumentSetting(client, orgId, documentSetting, masterVersion),
    );
  }

  @Patch(':id')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Body({ schema: documentSettingChangesSchema }),
  )
  changeDocumentSetting({ orgId }, id, changes) {
    return runMasterWrite(this.pool, orgId, async (client, masterVersion) => {
      const storedFields = await requireDocumentSetting(client, orgId, id);
      const documentSetting = { ...storedFields, ...changes };
      return upsertDocumentSetting(
        client,
        orgId,
        documentSetting,
        masterVersion,
      );
    });
  }
}
