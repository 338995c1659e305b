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
import { userChangesSchema, userSchema } from '../accounts/accounts.schemas.js';
import { PasswordHasher } from '../accounts/passwordHasher.js';
import { activePageQuerySchema, idSchema } from '../validation/schemas.js';
import { insertUser, listUsers } from './users.repository.js';
import { applyUserChanges } from './users.service.js';

@Controller('api/users')
@Dependencies(Pool, PasswordHasher)
export class UsersController {
  constructor(pool, passwordHasher) {
    this.pool = pool;
    this.passwordHasher = passwordHasher;
  }

  @Get()
  @Bind(Session(), Query({ schema: activePageQuerySchema }))
  getUsers({ orgId }, query) {
    return listUsers(this.pool, orgId, query);
  }

  @Post()
  @Bind(Session(), Body({ schema: userSchema }))
  async createUser({ orgId }, body) {
    const user = await this.passwordHasher.hashPasswordField(body);
    return insertUser(this.pool, orgId, user);
  }

  @Patch(':id')
  @Bind(
    Session(),
    Param('id', { schema: idSchema }),
    Body({ schema: userChangesSchema }),
  )
  async changeUser({ orgId }, id, body) {
    const changes = await this.passwordHasher.hashPasswordField(body);
    return applyUserChanges(this.pool, orgId, id, changes);
  }
}
