import { startInMemoryServer } from '../inMemoryServer/index.mjs';

const USERS_BY_ROLE = {
  operator: {
    loginId: 'op-014',
    password: 'operator-password',
    displayName: 'Dock Operator',
  },
  lead: {
    loginId: 'lead-002',
    password: 'lead-password',
    displayName: 'Shift Lead',
  },
};
const TERMINAL = { code: 'DOCK-0002', name: 'Dock 2' };

/** Starts an in-memory server with `masters`, a terminal and a user of each role. */
export async function startSeededServer(masters) {
  const server = await startInMemoryServer();
  for (const [collection, records] of Object.entries(masters)) {
    records.forEach(record => server.saveRecord(collection, record));
  }
  const terminal = server.saveRecord('terminals', TERMINAL);
  const users = {};
  for (const [role, user] of Object.entries(USERS_BY_ROLE)) {
    users[role] = server.saveRecord('users', { ...user, role });
  }

  function getCredentials(role = 'operator') {
    const { loginId, password } = USERS_BY_ROLE[role];
    return {
      orgCode: server.organization.code,
      terminalCode: terminal.code,
      loginId,
      password,
    };
  }
  return { server, terminal, users, getCredentials };
}
