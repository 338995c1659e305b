import { addDays } from '@tallybay/domain';
import fc from 'fast-check';
import pg from 'pg';
import { createCustomerWithStores } from '../../server/test/support/builders';
import { selectUnsentCount } from '../../src/store';
import { setSystemClock } from '../support/systemClock';
import {
  createModel,
  OTHER_CUSTOMER_STORE_CODE,
} from './support/countingModel';
import { NO_FAULT, startFaultProxy } from './support/faultProxy';
import * as localOperations from './support/localOperations';
import {
  expectPhoneScansToMatchModel,
  expectScreensToMatchModel,
  expectServerToMatchModel,
} from './support/modelAssertions';
import * as networkOperations from './support/networkOperations';
import {
  createWarehouse,
  startRealServer,
  withSyncedPhone,
} from './support/realServer';

// The same derivation with one iteration; logins would otherwise dominate the run time.
jest.mock('@noble/hashes/pbkdf2.js', () => {
  const { pbkdf2Async } = jest.requireActual('@noble/hashes/pbkdf2.js');
  return {
    pbkdf2Async: (hash, password, salt) =>
      pbkdf2Async(hash, password, salt, { c: 1 }),
  };
});

const SEQUENCE_COUNT = Number(process.env.RANDOM_SEQUENCE_COUNT ?? 60);
const SEED = Number(process.env.RANDOM_SEED ?? 1);
const TIMEOUT_MS = 120000 + SEQUENCE_COUNT * 5000;

const OPERATIONS = { ...localOperations, ...networkOperations };
const OPERATION_WEIGHTS = {
  scanLabel: 8,
  undoScan: 1,
  voidAnyScan: 1,
  changeShipDate: 1,
  closeOrDiscard: 6,
  reopenAnyInspection: 4,
  deleteAnyInspection: 2,
  sendUnsentItems: 6,
  toggleStore: 1,
  editLabelFormat: 1,
  downloadMasters: 2,
  changeUser: 1,
  deliverDelayedMessages: 1,
  killAndRestartApp: 1,
};

const faultArbitrary = fc.oneof(fc.constant(NO_FAULT), {
  weight: 4,
  arbitrary: fc.record({
    request: fc.oneof(
      fc.constant('delivered'),
      fc.constantFrom('delayed', 'dropped'),
    ),
    response: fc.constantFrom(
      'dropped',
      'unauthorized',
      'serverError',
      'htmlPage',
    ),
  }),
});

// Every step has all the parameters; its operation reads those that it needs.
const stepArbitrary = fc.record({
  operationName: fc.oneof(
    ...Object.entries(OPERATION_WEIGHTS).map(([name, weight]) => ({
      arbitrary: fc.constant(name),
      weight,
    })),
  ),
  // 0999 is an unknown store, and null gives an unreadable label.
  storeCode: fc.oneof(
    { arbitrary: fc.constantFrom('0012', '0021'), weight: 6 },
    fc.constantFrom('0999', OTHER_CUSTOMER_STORE_CODE, null),
  ),
  serialNumber: fc.nat(3),
  index: fc.nat(3),
  role: fc.oneof(
    { arbitrary: fc.constant('lead'), weight: 2 },
    fc.constant('operator'),
  ),
  fault: faultArbitrary,
  isResponseDelayed: fc.nat(3).map(value => value === 3),
});

let server;
let proxy;
let warehouse;
let databaseClient;
let startedSequenceCount = 0;

beforeAll(async () => {
  server = await startRealServer();
  proxy = await startFaultProxy(server.serverUrl);
  warehouse = await createWarehouse(server);
  await createCustomerWithStores(warehouse.organization, {
    storeCodes: [OTHER_CUSTOMER_STORE_CODE],
  });
  databaseClient = new pg.Client(server.databaseUrl);
  await databaseClient.connect();
});

afterAll(async () => {
  await databaseClient.end();
  await proxy.stopProxy();
  await server.stopServer();
});

function createSystem(phone) {
  startedSequenceCount += 1;
  return {
    phone,
    proxy,
    warehouse,
    databaseClient,
    model: createModel(warehouse.stores.map(store => store.code)),
    heldCalls: [],
    // Sequences share the organization, and each has its own two shipments.
    shipDates: [0, 1].map(offset =>
      addDays('2030-01-01', 2 * startedSequenceCount + offset),
    ),
  };
}

async function sendEverything(system) {
  await OPERATIONS.killAndRestartApp(system);
  OPERATIONS.closeOrDiscard(system);
  await OPERATIONS.sendUnsentItems(system, { fault: NO_FAULT });
  await OPERATIONS.deliverDelayedMessages(system);
}

async function verifySequence(steps) {
  for (const store of warehouse.stores.filter(({ active }) => !active)) {
    await OPERATIONS.setStoreActive(warehouse, store, true);
  }
  await withSyncedPhone(proxy.proxyUrl, warehouse, async phone => {
    const system = createSystem(phone);
    OPERATIONS.scanLabel(system, { storeCode: '0012', serialNumber: 0 });
    for (const step of steps) {
      await OPERATIONS[step.operationName](system, step);
      expectScreensToMatchModel(system);
    }

    await sendEverything(system);

    expect(phone.select(selectUnsentCount)).toBe(0);
    expectScreensToMatchModel(system);
    expectPhoneScansToMatchModel(system);
    await expectServerToMatchModel(system);
  });
}

test(
  'the phone, the server and the model agree after any operations and network faults',
  async () => {
    // Home would change at midnight.
    setSystemClock('2027-01-07T00:00');

    await fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 60, size: 'max' }),
        verifySequence,
      ),
      {
        numRuns: SEQUENCE_COUNT,
        seed: SEED,
        includeErrorInReport: true,
      },
    );
  },
  TIMEOUT_MS,
);
