import {
  createInvalidCredentialsError,
  createTerminalNotRegisteredError,
} from '../accounts/accounts.errors.js';
import { runInTransaction } from '../database/transactions.js';
import { findOrganization } from '../organizations/organizations.repository.js';
import { bindTerminal } from '../terminals/terminals.repository.js';
import { lockVerifiedUser } from '../users/users.repository.js';
import { insertTerminalSession } from './terminalSessions.repository.js';

/** Binds the terminal of `login` and issues a token for the verified `credentials`. */
export function startTerminalSession(pool, credentials, login) {
  const { orgId } = credentials;
  return runInTransaction(pool, async client => {
    const user = await lockVerifiedUser(client, credentials);
    if (!user) {
      throw createInvalidCredentialsError();
    }
    const terminal = await bindTerminal(client, orgId, login);
    if (!terminal) {
      throw createTerminalNotRegisteredError(login.terminalCode);
    }
    const token = await insertTerminalSession(client, orgId, {
      userId: user.id,
      terminalId: terminal.id,
    });
    const organization = await findOrganization(client, orgId);
    return { token, user, terminal, organization };
  });
}
