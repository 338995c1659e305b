import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { addDays, formatLocalDate } from '@tallybay/domain';
import {
  createTerminalClient,
  logInTerminal,
  requestTerminalLogin,
} from './support/builders.js';
import {
  createInMemoryTarget,
  createRealTarget,
} from './support/contractTargets.js';
import {
  assertFields,
  buildCancellation,
  buildScans,
  buildUpload,
  postUpload,
  selectFields,
  sendInspection,
} from './support/inspections.js';
import { startTestApplication } from './support/testApplication.js';

const application = await startTestApplication();
after(application.stopApplication);

const TARGET_FACTORIES = {
  real: () => createRealTarget(application),
  'in-memory': createInMemoryTarget,
};

function testBothServers(title, runTest) {
  for (const [name, createTarget] of Object.entries(TARGET_FACTORIES)) {
    test(`the ${name} server ${title}`, async testContext => {
      const target = await createTarget(testContext);
      const session = await logInTerminal(target.organization, target);
      await runTest({ ...target, ...session });
    });
  }
}

async function assertError(request, expectedStatus, expectedCode) {
  const { status, body } = await request;
  assert.deepEqual([status, body.code], [expectedStatus, expectedCode]);
  return body;
}

async function fetchMasters({ terminalClient }, since = 0) {
  const response = await terminalClient.get('/masters').query({ since });
  return response.body;
}

testBothServers(
  'returns the user, terminal and organization at login',
  async target => {
    const { body } = await requestTerminalLogin(target, {
      terminalCode: ` ${target.terminal.code.toLowerCase()} `,
    }).expect(200);
    const listKeys = record => Object.keys(record).sort().join();
    assert.equal(listKeys(body.user), 'displayName,id,loginId,orgId,role');
    assert.equal(listKeys(body.terminal), 'boundAt,code,id,name,orgId');
    assert.equal(listKeys(body.organization), 'code,id,name');
  },
);

testBothServers('checks credentials before the terminal', async target => {
  const login = requestTerminalLogin(target, {
    password: 'incorrect-password',
    terminalCode: 'UNKNOWN',
  });
  await assertError(login, 401, 'invalidCredentials');
});

testBothServers('binds a terminal until it is released', async target => {
  const logInSecondDevice = () =>
    requestTerminalLogin(target, { deviceId: 'device-2' });
  await assertError(logInSecondDevice(), 404, 'terminalNotRegistered');
  await target.releaseTerminal();
  await logInSecondDevice().expect(200);
});

testBothServers('revokes the tokens of a released terminal', async target => {
  await target.releaseTerminal();
  await assertError(target.terminalClient.get('/masters'), 401, 'unauthorized');
});

testBothServers('refuses the token of an inactive user', async target => {
  await target.updateRecord('users', target.user.id, { active: false });
  await assertError(target.terminalClient.get('/masters'), 401, 'unauthorized');
});

testBothServers('refuses an upload with an unknown token', async target => {
  const client = createTerminalClient(target.organization.serverUrl, 'unknown');
  await assertError(client.post('/inspections'), 401, 'unauthorized');
});

testBothServers('syncs only the changes since a version', async target => {
  const { id } = target.stores[0];
  const { masterVersion } = await fetchMasters(target);
  await target.updateRecord('stores', id, { active: false });
  const { customers, stores } = await fetchMasters(target, masterVersion);
  assert.deepEqual(customers, []);
  assert.deepEqual(selectFields(stores, 'id', 'active'), [[id, false]]);
});

testBothServers('syncs recent plans with their lines', async target => {
  const [store] = target.stores;
  const today = formatLocalDate(new Date());
  await target.createPlan(addDays(today, -10), store, 5);
  await target.createPlan(today, store, 48);
  const { shippingPlans } = await fetchMasters(target);
  assert.deepEqual(selectFields(shippingPlans, 'shipDate', 'kind', 'lines'), [
    [today, 'counts', [{ storeId: store.id, cases: 48, label: null }]],
  ]);
});

testBothServers('acknowledges a new id as revision 1', async target => {
  const upload = buildUpload(target);
  await postUpload(target, upload).expect(200, { id: upload.id, revision: 1 });
});

testBothServers('acknowledges a repeated upload with 409', async target => {
  const upload = await sendInspection(target, {
    scans: buildScans(target.stores[0], 3),
  });
  const retry = postUpload(target, {
    ...upload,
    scans: upload.scans.toReversed(),
  });
  const body = await assertError(retry, 409, 'alreadyReceived');
  assertFields(body, { id: upload.id, revision: 1 });
});

testBothServers('repeats the uploaded revision in a 409', async target => {
  const upload = await sendInspection(target, { revision: 3 });
  const { body } = await postUpload(target, { ...upload, revision: 2 });
  assertFields(body, { code: 'alreadyReceived', revision: 2 });
});

testBothServers('refuses a new void flag in one revision', async target => {
  const upload = await sendInspection(target);
  upload.scans[0].void = true;
  await assertError(postUpload(target, upload), 422, 'contentConflict');
});

testBothServers('refuses a revision that has been replaced', async target => {
  const upload = await sendInspection(target);
  await sendInspection(target, { id: upload.id, revision: 2 });
  await assertError(postUpload(target, upload), 422, 'contentConflict');
});

testBothServers('acknowledges a repeated cancellation', async target => {
  const cancellation = buildCancellation(await sendInspection(target));
  await postUpload(target, cancellation).expect(200);
  await assertError(postUpload(target, cancellation), 409, 'alreadyReceived');
});

testBothServers('refuses an upload after its cancellation', async target => {
  const upload = buildUpload(target);
  await postUpload(target, buildCancellation(upload)).expect(200);
  await assertError(postUpload(target, upload), 422, 'contentConflict');
});

testBothServers('accepts an inactive customer and store', async target => {
  await target.updateRecord('stores', target.stores[0].id, { active: false });
  await target.updateRecord('customers', target.customer.id, { active: false });
  await postUpload(target, buildUpload(target)).expect(200);
});

testBothServers('refuses an unknown store', async target => {
  const upload = buildUpload(target);
  upload.scans[0].storeId = randomUUID();
  await assertError(postUpload(target, upload), 422, 'unknownReference');
});

testBothServers('refuses an invalid field', async target => {
  const upload = buildUpload(target, { shipDate: '2027-02-30' });
  await assertError(postUpload(target, upload), 400, 'validationFailed');
});
