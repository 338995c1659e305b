import {
  createCustomerWithStores,
  createOrganization,
  createTerminal,
  createUser,
  TEST_PASSWORD,
} from '../../../server/test/support/builders';
import { logIn, syncMasters } from '../../../src/store';
import { createHeadlessPhone } from '../../support/headlessPhone';
import { startServerProcess } from '../../support/serverProcess.mjs';
import { createTemporaryDatabase } from '../../support/temporaryDatabase.mjs';

/** Starts the server process on a new database. `stopServer` also drops it. */
export async function startRealServer(environment) {
  const { databaseUrl, dropDatabase } = await createTemporaryDatabase();
  const serverProcess = await startServerProcess({ databaseUrl, environment });
  return {
    databaseUrl,
    serverUrl: serverProcess.serverUrl,
    async stopServer() {
      await serverProcess.stopServer();
      await dropDatabase();
    },
  };
}

/**
 * Registers an organization with a terminal, a user of each role, and a
 * customer whose stores 0012 and 0021 have labels such as `HD0012000001`.
 */
export async function createWarehouse(server) {
  const organization = await createOrganization(server);
  const terminal = await createTerminal(organization);
  const users = {
    lead: await createUser(organization, { role: 'lead' }),
    operator: await createUser(organization),
  };
  return {
    ...(await createCustomerWithStores(organization)),
    organization,
    users,
    getCredentials: role => ({
      orgCode: organization.code,
      terminalCode: terminal.code,
      loginId: users[role].loginId,
      password: TEST_PASSWORD,
    }),
    async getAsAdmin(path, query) {
      const response = await organization.adminClient
        .get(path)
        .query(query)
        .expect(200);
      return response.body;
    },
  };
}

/** Calls `callback` with a new phone on which the lead has synced, then removes it. */
export async function withSyncedPhone(serverUrl, warehouse, callback) {
  const phone = {
    ...createHeadlessPhone(serverUrl),
    getCustomerId: () => warehouse.customer.id,
  };
  try {
    await phone.restartApp();
    await phone.dispatchOrThrow(logIn(warehouse.getCredentials('lead')));
    await phone.dispatchOrThrow(syncMasters());
    return await callback(phone);
  } finally {
    phone.uninstallApp();
  }
}
