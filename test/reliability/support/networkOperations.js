import { changeRecord } from '../../../server/test/support/builders';
import {
  confirmPassword,
  logIn,
  logOut,
  selectUser,
  sendResults,
  syncMasters,
} from '../../../src/store';
import {
  applyAcknowledgment,
  applyLogin,
  findOpenInspection,
  listSendableInspections,
} from './countingModel';

// Each operation takes `(system, parameters)` and acts on the phone and the model.

// Resolves, with the response held, to `completeThunk(responseFault)`.
async function dispatchWithFault({ phone, proxy }, thunk, requestFault) {
  const interception = proxy.interceptNextRequest(requestFault);
  const outcomePromise = phone.dispatch(thunk);
  const sendResponse = await interception;
  return responseFault => {
    sendResponse(responseFault);
    return outcomePromise;
  };
}

async function completeCall(system, call) {
  const { phone, model, warehouse } = system;
  await call.completeThunk(call.responseFault);

  // A 401 for an earlier session's request leaves the current session alone.
  const isSessionEnded =
    call.responseFault === 'unauthorized' &&
    call.loginCount === model.loginCount;
  const isSuccess = call.responseFault === 'original';
  call.updateModel({ isSuccess, isSessionEnded });
  expect(phone.select(selectUser) === null).toBe(isSessionEnded);
  if (isSessionEnded) {
    await phone.dispatchOrThrow(logIn(warehouse.getCredentials(call.nextRole)));
    applyLogin(model, call.nextRole);
  }
}

async function startCall(system, { thunk, ...callFields }, parameters) {
  const { fault, isResponseDelayed, role } = parameters;
  const call = {
    ...callFields,
    loginCount: system.model.loginCount,
    nextRole: role,
    responseFault: fault.response,
    completeThunk: await dispatchWithFault(system, thunk, fault.request),
  };
  if (isResponseDelayed) {
    system.heldCalls.push(call);
  } else {
    await completeCall(system, call);
  }
}

/** The fault applies to the first unsent item. */
export async function sendUnsentItems(system, parameters) {
  const { phone, model } = system;
  const inspections = listSendableInspections(model);
  if (inspections.length === 0) {
    expect(await phone.dispatch(sendResults())).toEqual({
      sentCount: 0,
      failedCount: 0,
    });
    return;
  }
  const [firstInspection, ...otherInspections] = inspections;
  firstInspection.isSendAttempted = true;
  inspections.forEach(item => model.inFlightInspections.add(item));

  function updateModel({ isSuccess, isSessionEnded }) {
    inspections.forEach(item => model.inFlightInspections.delete(item));
    if (isSuccess) {
      applyAcknowledgment(model, firstInspection);
    }
    // A 401 that ends the session is the only failure that stops the others.
    if (!isSessionEnded) {
      otherInspections.forEach(item => applyAcknowledgment(model, item));
    }
  }
  await startCall(system, { thunk: sendResults(), updateModel }, parameters);
}

export async function downloadMasters(system, parameters) {
  const { model, heldCalls } = system;
  if (heldCalls.some(call => call.isMasterSync)) {
    return;
  }
  const downloadedCodes = new Set(model.activeCodesOnServer);

  function updateModel({ isSuccess }) {
    if (isSuccess) {
      model.activeCodesOnPhone = downloadedCodes;
    }
  }
  const isForced = model.role === 'lead' && parameters.index === 0;
  await startCall(
    system,
    { thunk: syncMasters({ isForced }), updateModel, isMasterSync: true },
    parameters,
  );
}

export async function setStoreActive({ organization }, store, active) {
  const path = `/api/customers/${store.customerId}/stores/${store.id}`;
  Object.assign(store, await changeRecord(organization, path, { active }));
}

export async function toggleStore({ model, warehouse }, { index }) {
  const store = warehouse.stores[index % warehouse.stores.length];
  const wasActive = model.activeCodesOnServer.delete(store.code);
  if (!wasActive) {
    model.activeCodesOnServer.add(store.code);
  }
  await setStoreActive(warehouse, store, !wasActive);
}

/** Changes the serial of every label, which must not change any result. */
export async function editLabelFormat({ warehouse }, { index }) {
  await changeRecord(
    warehouse.organization,
    `/api/label-formats/${warehouse.labelFormat.id}`,
    { serialStart: 6 + index, serialLength: 6 - index },
  );
}

export async function changeUser(system, { fault, role }) {
  const { phone, model, warehouse } = system;
  const { failure } = await phone.dispatch(logOut());
  expect(failure?.code).toBe(findOpenInspection(model) && 'logoutBlocked');
  if (failure) {
    return;
  }
  const credentials = warehouse.getCredentials(role);
  const thunk = logIn(credentials);
  const completeLogin = await dispatchWithFault(system, thunk, fault.request);
  const outcome = await completeLogin(fault.response);

  const canLogInOffline =
    fault.response !== 'unauthorized' && model.rolesWithOnlineLogin.has(role);
  if (fault.response === 'original') {
    expect(outcome).toEqual({ isOffline: false });
  } else if (canLogInOffline) {
    expect(outcome).toEqual({ isOffline: true });
    await phone.dispatchOrThrow(confirmPassword(credentials.password));
  } else {
    expect(outcome).toHaveProperty('failure');
    await phone.dispatchOrThrow(thunk);
  }
  applyLogin(model, role);
}

export async function deliverDelayedMessages(system) {
  for (const call of system.heldCalls.splice(0)) {
    await completeCall(system, call);
  }
  await system.proxy.deliverDelayedRequests();
}

/** A killed app receives none of the held responses, and writes nothing more. */
export async function killAndRestartApp({ phone, model, heldCalls }) {
  phone.database.closeDatabase();
  await Promise.all(
    heldCalls.splice(0).map(call => call.completeThunk('dropped')),
  );
  model.inFlightInspections.clear();
  expect(await phone.restartApp()).toEqual({});
}
