import {
  Bind,
  Body,
  Controller,
  Delete,
  Dependencies,
  Get,
  HttpCode,
  Ip,
  Post,
  Req,
  Res,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { createInvalidCredentialsError } from '../accounts/accounts.errors.js';
import { adminLoginSchema } from '../accounts/accounts.schemas.js';
import { LoginVerifier } from '../accounts/loginVerifier.js';
import { PublicRoute } from '../auth/access.decorators.js';
import { CONFIG } from '../config.js';
import {
  deleteAdminSession,
  findAdminSession,
} from './adminSessions.repository.js';
import {
  readAdminProfile,
  startAdminSession,
} from './adminSessions.service.js';
import {
  clearSessionCookie,
  readSessionCookie,
  setSessionCookie,
} from './sessionCookie.js';

@Controller('api/sessions')
@Dependencies(Pool, CONFIG, LoginVerifier)
export class AdminSessionsController {
  constructor(pool, config, loginVerifier) {
    this.pool = pool;
    this.config = config;
    this.loginVerifier = loginVerifier;
  }

  @Post()
  @PublicRoute()
  @Bind(Body({ schema: adminLoginSchema }), Ip(), Res({ passthrough: true }))
  async logInAdmin(login, address, response) {
    const credentials = await this.loginVerifier.verifyLogin(
      'admin',
      login,
      address,
    );
    if (!credentials) {
      throw createInvalidCredentialsError();
    }
    setSessionCookie(response, await startAdminSession(this.pool, credentials));
    return readAdminProfile(this.pool, credentials.orgId, credentials.id);
  }

  /** Public, because the login page needs `isRegistrationEnabled`. */
  @Get('current')
  @PublicRoute()
  @Bind(Req())
  async getCurrentSession(request) {
    const session = await findAdminSession(
      this.pool,
      readSessionCookie(request),
    );
    const profile = session
      ? await readAdminProfile(this.pool, session.orgId, session.adminId)
      : { organization: null, admin: null };
    const { isRegistrationEnabled } = this.config;
    return { ...profile, isRegistrationEnabled };
  }

  @Delete('current')
  @HttpCode(204)
  @Bind(Session(), Res({ passthrough: true }))
  async logOutAdmin(session, response) {
    await deleteAdminSession(this.pool, session);
    clearSessionCookie(response);
  }
}
