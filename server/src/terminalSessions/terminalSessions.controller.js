import {
  Bind,
  Body,
  Controller,
  Dependencies,
  HttpCode,
  Ip,
  Post,
} from '@nestjs/common';
import { Pool } from 'pg';
import { createInvalidCredentialsError } from '../accounts/accounts.errors.js';
import { terminalLoginSchema } from '../accounts/accounts.schemas.js';
import { LoginVerifier } from '../accounts/loginVerifier.js';
import { PublicRoute } from '../auth/access.decorators.js';
import { startTerminalSession } from './terminalSessions.service.js';

@Controller('auth')
@Dependencies(Pool, LoginVerifier)
export class TerminalSessionsController {
  constructor(pool, loginVerifier) {
    this.pool = pool;
    this.loginVerifier = loginVerifier;
  }

  @Post('login')
  @PublicRoute()
  @HttpCode(200)
  @Bind(Body({ schema: terminalLoginSchema }), Ip())
  async logInTerminal(login, address) {
    const credentials = await this.loginVerifier.verifyLogin(
      'user',
      login,
      address,
    );
    if (!credentials) {
      throw createInvalidCredentialsError();
    }
    return startTerminalSession(this.pool, credentials, login);
  }
}
