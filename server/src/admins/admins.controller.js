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
import {
  adminChangesSchema,
  adminSchema,
} from '../accounts/accounts.schemas.js';
import { PasswordHasher } from '../accounts/passwordHasher.js';
import { activePageQuerySchema, idSchema } from '../validation/schemas.js';
import { insertAdmin, listAdmins } from './admins.repository.js';
import { applyAdminChanges } from './admins.service.js';

@Controller('api/admins')
@Dependencies(Pool, PasswordHasher)
export class AdminsController {
  constructor(pool, passwordHasher) {
    this.pool = pool;
    this.passwordHasher = passwordHasher;
  }

  @Get()
  @Bind(Session(), Query({ schema: activePageQuerySchema }))
  getAdmins({ orgId }, query) {
    return listAdmins(this.pool, orgId, query);
  }

  @Post()
  @Bind(Session(), Body({ schema: adminSchema }))
  async createAdmin({ orgId }, body) {
    const admin = await this.passwordHasher.hashPasswordField(body);
    return insertAdmin(this.pool, orgId, admin);
  }

  @Patch(':id')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Body({ schema: adminChangesSchema }),
  )
  async changeAdmin(session, id, body) {
    const changes = await this.passwordHasher.hashPasswordField(body);
    return applyAdminChanges(this.pool, session, id, changes);
  }
}
