import { Module } from '@nestjs/common';
import { AdminsController } from '../admins/admins.controller.js';
import { AdminSessionsController } from '../adminSessions/adminSessions.controller.js';
import { OrganizationsController } from '../organizations/organizations.controller.js';
import { RecoveryController } from '../recovery/recovery.controller.js';
import { TerminalsController } from '../terminals/terminals.controller.js';
import { TerminalSessionsController } from '../terminalSessions/terminalSessions.controller.js';
import { UsersController } from '../users/users.controller.js';
import { LoginVerifier } from './loginVerifier.js';
import { PasswordHasher } from './passwordHasher.js';

@Module({
  controllers: [
    AdminsController,
    AdminSessionsController,
    OrganizationsController,
    RecoveryController,
    TerminalsController,
    TerminalSessionsController,
    UsersController,
  ],
  providers: [LoginVerifier, PasswordHasher],
})
export class AccountsModule {}
