import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Ip,
  Post,
  Res,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { createIncorrectPasswordError } from '../accounts/accounts.errors.js';
import {
  currentPasswordSchema,
  recoverySchema,
} from '../accounts/accounts.schemas.js';
import { LoginVerifier } from '../accounts/loginVerifier.js';
import { PasswordHasher } from '../accounts/passwordHasher.js';
import { readAdminProfile } from '../adminSessions/adminSessions.service.js';
import { setSessionCookie } from '../adminSessions/sessionCookie.js';
import { PublicRoute } from '../auth/access.decorators.js';
import {
  redeemRecoveryCode,
  renewRecoveryCode,
  verifyRecoveryCode,
} from './recovery.service.js';

@Controller('api')
@Dependencies(Pool, PasswordHasher, LoginVerifier)
export class RecoveryController {
  constructor(pool, passwordHasher, loginVerifier) {
    this.pool = pool;
    this.passwordHasher = passwordHasher;
    this.loginVerifier = loginVerifier;
  }

  @Post('recoveries')
  @PublicRoute()
  @Bind(Body({ schema: recoverySchema }), Ip(), Res({ passthrough: true }))
  async recoverAccount(recovery, address, response) {
    const credentials = await verifyRecoveryCode(this.pool, recovery, address);
    const { token, ...recoveredAccount } = await redeemRecoveryCode(
      this.pool,
      credentials,
      await this.passwordHasher.hashPasswordField(recovery),
    );
    setSessionCookie(response, token);
    return recoveredAccount;
  }

  @Post('recovery-codes')
  @Bind(Session(), Body({ schema: currentPasswordSchema }), Ip())
  async createRecoveryCode({ orgId, adminId }, { password }, address) {
    const { organization, admin } = await readAdminProfile(
      this.pool,
      orgId,
      adminId,
    );
    const credentials = await this.loginVerifier.verifyLogin(
      'admin',
      { orgCode: organization.code, loginId: admin.loginId, password },
      address,
    );
    if (!credentials) {
      throw createIncorrectPasswordError();
    }
    return { recoveryCode: await renewRecoveryCode(this.pool, credentials) };
  }
}
