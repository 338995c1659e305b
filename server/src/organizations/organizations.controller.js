import {
  Bind,
  Body,
  Controller,
  Dependencies,
  Get,
  Ip,
  Post,
  Res,
  Session,
} from '@nestjs/common';
import { Pool } from 'pg';
import { createRegistrationDisabledError } from '../accounts/accounts.errors.js';
import { registrationSchema } from '../accounts/accounts.schemas.js';
import { PasswordHasher } from '../accounts/passwordHasher.js';
import { throttleRegistration } from '../accounts/throttle.js';
import { setSessionCookie } from '../adminSessions/sessionCookie.js';
import { PublicRoute } from '../auth/access.decorators.js';
import { CONFIG } from '../config.js';
import { readSetupChecklist } from './organizations.repository.js';
import { createOrganization } from './organizations.service.js';

@Controller('api')
@Dependencies(Pool, CONFIG, PasswordHasher)
export class OrganizationsController {
  constructor(pool, config, passwordHasher) {
    this.pool = pool;
    this.config = config;
    this.passwordHasher = passwordHasher;
  }

  @Post('organizations')
  @PublicRoute()
  @Bind(Body({ schema: registrationSchema }), Ip(), Res({ passthrough: true }))
  async registerOrganization({ admin, ...organization }, address, response) {
    const { isRegistrationEnabled, registrationsPerHour } = this.config;
    if (!isRegistrationEnabled) {
      throw createRegistrationDisabledError();
    }
    await throttleRegistration(this.pool, address, registrationsPerHour);
    const { token, ...registration } = await createOrganization(
      this.pool,
      organization,
      await this.passwordHasher.hashPasswordField(admin),
    );
    setSessionCookie(response, token);
    return registration;
  }

  @Get('setup-checklist')
  @Bind(Session())
  getSetupChecklist({ orgId }) {
    return readSetupChecklist(this.pool, orgId);
  }
}
