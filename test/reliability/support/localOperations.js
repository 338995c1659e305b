import {
  closeInspection,
  deleteInspection,
  discardInspection,
  editInspection,
  loadInspection,
  recordScan,
  reopenInspection,
  startInspection,
  undoLastScan,
  voidScan,
} from '../../../src/store';
import {
  allowsLeadAction,
  applyDeletion,
  createModelInspection,
  findOpenInspection,
  listCountedScans,
  predictResult,
} from './countingModel';

// Each operation takes `(system, parameters)` and acts on the phone and the model.

// Dispatches `thunk`, and checks that it succeeds exactly when `isAllowed`.
function attemptThunk(phone, thunk, isAllowed) {
  const { failure } = phone.dispatch(thunk);
  // A refusal has no detail, unlike an SQLite error.
  expect(failure).toEqual(
    isAllowed ? undefined : expect.objectContaining({ detail: null }),
  );
  return isAllowed;
}

// Counts from the end, since recent items are the likeliest to be changeable.
function pickRecentItem(items, index) {
  return items.at(-1 - (index % items.length));
}

function pickEditTarget(model, index) {
  return findOpenInspection(model) ?? pickRecentItem(model.inspections, index);
}

function startNewInspection({ phone, model, warehouse, shipDates }) {
  const [shipDate] = shipDates;
  const { inspectionId } = phone.dispatchOrThrow(
    startInspection({ customerId: warehouse.customer.id, shipDate }),
  );
  phone.dispatchOrThrow(loadInspection(inspectionId));
  model.inspections.push(createModelInspection(inspectionId, shipDate));
  return model.inspections.at(-1);
}

export function scanLabel(system, { storeCode, serialNumber }) {
  const { phone, model, warehouse } = system;
  const inspection = findOpenInspection(model) ?? startNewInspection(system);
  const raw = storeCode ? `HD${storeCode}00000${serialNumber}` : 'torn';
  const result = predictResult(model, inspection, { raw, storeCode });

  const outcome = phone.dispatch(
    recordScan({ inspectionId: inspection.id, raw, source: 'bluetooth' }),
  );

  expect(outcome).toEqual({ result });
  const userId = warehouse.users[model.role].id;
  inspection.scans.push({ raw, storeCode, result, userId, void: false });
}

export function undoScan({ phone, model }, { index }) {
  const inspection = pickEditTarget(model, index);
  const scan = listCountedScans(inspection).at(-1);
  const isAllowed = inspection.state === 'open' && scan !== undefined;
  if (attemptThunk(phone, undoLastScan(inspection.id), isAllowed)) {
    scan.void = true;
  }
}

export function voidAnyScan({ phone, model }, { index }) {
  const inspection = pickEditTarget(model, index);
  const scan = pickRecentItem(inspection.scans, index);
  const thunk = voidScan({
    inspectionId: inspection.id,
    sequenceNumber: inspection.scans.indexOf(scan) + 1,
  });
  if (attemptThunk(phone, thunk, inspection.state === 'open' && !scan.void)) {
    scan.void = true;
  }
}

export function changeShipDate({ phone, model, shipDates }, { index }) {
  const inspection = pickEditTarget(model, index);
  const shipDate = shipDates.find(date => date !== inspection.shipDate);
  const thunk = editInspection({ inspectionId: inspection.id, shipDate });
  if (attemptThunk(phone, thunk, inspection.state === 'open')) {
    inspection.shipDate = shipDate;
  }
}

export function closeOrDiscard({ phone, model }) {
  const inspection = findOpenInspection(model);
  if (!inspection) {
    return;
  }
  const isEmpty = listCountedScans(inspection).length === 0;
  if (attemptThunk(phone, discardInspection(inspection.id), isEmpty)) {
    applyDeletion(model, inspection);
  } else {
    phone.dispatchOrThrow(closeInspection({ inspectionId: inspection.id }));
    inspection.state = 'closed';
  }
}

// Prefers an inspection that the server may have, where the faults matter most.
function pickLeadActionTarget(model, index) {
  const candidates = model.inspections.filter(
    ({ state }) => state === 'closed',
  );
  return (
    candidates.find(({ isSendAttempted }) => isSendAttempted) ??
    pickRecentItem(candidates, index) ??
    pickRecentItem(model.inspections, index)
  );
}

export function reopenAnyInspection({ phone, model }, { index }) {
  const inspection = pickLeadActionTarget(model, index);
  const isAllowed =
    allowsLeadAction(model, inspection) && !findOpenInspection(model);
  if (attemptThunk(phone, reopenInspection(inspection.id), isAllowed)) {
    phone.dispatchOrThrow(loadInspection(inspection.id));
    inspection.state = 'open';
    inspection.revision += 1;
  }
}

export function deleteAnyInspection({ phone, model }, { index }) {
  const inspection = pickLeadActionTarget(model, index);
  const isAllowed = allowsLeadAction(model, inspection);
  if (attemptThunk(phone, deleteInspection(inspection.id), isAllowed)) {
    applyDeletion(model, inspection);
  }
}
