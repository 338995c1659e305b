// Both targets have the same data and methods, so one test file covers both servers.
import { startInMemoryServer } from '../../../test/inMemoryServer/index.mjs';
import {
  changeRecord,
  createCustomerWithStores,
  createOrganization,
  createTerminal,
  createUser,
  TEST_PASSWORD,
} from './builders.js';
import { importPlan } from './imports.js';

export async function createRealTarget(application) {
  const organization = await createOrganization(application);
  const { customer, stores } = await createCustomerWithStores(organization);
  const user = await createUser(organization);
  const terminal = await createTerminal(organization);
  const collectionPaths = {
    users: '/api/users',
    customers: '/api/customers',
    stores: `/api/customers/${customer.id}/stores`,
    shippingPlans: '/api/shipping-plans',
  };
  return {
    organization,
    customer,
    stores,
    user,
    terminal,
    updateRecord: (collection, id, changes) =>
      changeRecord(
        organization,
        `${collectionPaths[collection]}/${id}`,
        changes,
      ),
    releaseTerminal: () =>
      organization.adminClient.post(`/api/terminals/${terminal.id}/release`),
    createPlan: (shipDate, store, cases) =>
      importPlan(
        organization,
        customer,
        shipDate,
        `Store code,Cases\n${store.code},${cases}`,
      ),
  };
}

export async function createInMemoryTarget(testContext) {
  const server = await startInMemoryServer();
  testContext.after(server.stopServer);
  const { saveRecord } = server;
  const customer = saveRecord('customers', { code: 'MF', name: 'Maple Foods' });
  const terminal = saveRecord('terminals', { code: 'K7QM-3XPA' });
  return {
    organization: { ...server.organization, serverUrl: server.serverUrl },
    customer,
    stores: ['0012', '0021'].map(code =>
      saveRecord('stores', { customerId: customer.id, code, name: code }),
    ),
    user: saveRecord('users', { loginId: 'dock', password: TEST_PASSWORD }),
    terminal,
    updateRecord: (collection, id, changes) =>
      saveRecord(collection, { id, ...changes }),
    releaseTerminal: () => server.releaseTerminal(terminal.id),
    createPlan: (shipDate, store, cases) =>
      saveRecord('shippingPlans', {
        customerId: customer.id,
        shipDate,
        lines: [{ storeId: store.id, cases, label: null }],
      }),
  };
}
