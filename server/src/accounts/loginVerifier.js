import { Dependencies, Injectable } from '@nestjs/common';
import { Pool } from 'pg';
import { findAdminCredentials } from '../admins/admins.repository.js';
import { findUserCredentials } from '../users/users.repository.js';
import { PasswordHasher } from './passwordHasher.js';
import { throttleVerification } from './throttle.js';

const CREDENTIAL_QUERIES = {
  admin: findAdminCredentials,
  user: findUserCredentials,
};

@Injectable()
@Dependencies(Pool, PasswordHasher)
export class LoginVerifier {
  constructor(pool, passwordHasher) {
    this.pool = pool;
    this.passwordHasher = passwordHasher;
  }

  /**
   * Returns `{ orgId, id, passwordHash }` if the password is that of an active
   * account of `accountKind`, and otherwise null. Throws the 429 error.
   */
  async verifyLogin(accountKind, { orgCode, loginId, password }, address) {
    const findCredentials = CREDENTIAL_QUERIES[accountKind];
    const credentials = await findCredentials(this.pool, orgCode, loginId);
    const isValid = await throttleVerification(
      this.pool,
      { scope: accountKind, orgCode, loginId, address },
      () =>
        this.passwordHasher.verifyPassword(password, credentials?.passwordHash),
    );
    return isValid ? credentials : null;
  }
}
