// The expected behavior, written independently of the app's and the domain's code.

export const OTHER_CUSTOMER_STORE_CODE = '0777';

export function createModel(storeCodes) {
  return {
    role: 'lead',
    rolesWithOnlineLogin: new Set(['lead']),
    loginCount: 1,
    activeCodesOnServer: new Set(storeCodes),
    activeCodesOnPhone: new Set(storeCodes),
    // Each `state` is open, closed, sent or deleted.
    inspections: [],
    cancellationQueue: [],
    inFlightInspections: new Set(),
  };
}

export function createModelInspection(id, shipDate) {
  return {
    id,
    shipDate,
    state: 'open',
    revision: 1,
    isSendAttempted: false,
    scans: [],
  };
}

export function findOpenInspection(model) {
  return model.inspections.find(({ state }) => state === 'open');
}

export function listStoredInspections(model) {
  return model.inspections.filter(({ state }) => state !== 'deleted');
}

export function listCountedScans(inspection) {
  return inspection.scans.filter(scan => scan.result === 'ok' && !scan.void);
}

export function predictResult(model, inspection, { raw, storeCode }) {
  if (!storeCode) {
    return 'unreadable';
  }
  if (storeCode === OTHER_CUSTOMER_STORE_CODE) {
    return 'wrongCustomer';
  }
  if (listCountedScans(inspection).some(scan => scan.raw === raw)) {
    return 'duplicate';
  }
  const hasOkScan = inspection.scans.some(
    scan => scan.result === 'ok' && scan.storeCode === storeCode,
  );
  return hasOkScan || model.activeCodesOnPhone.has(storeCode)
    ? 'ok'
    : 'unknownStore';
}

export function applyLogin(model, role) {
  model.role = role;
  model.rolesWithOnlineLogin.add(role);
  model.loginCount += 1;
}

export function allowsLeadAction(model, inspection) {
  return (
    model.role === 'lead' &&
    inspection.state === 'closed' &&
    !model.inFlightInspections.has(inspection)
  );
}

export function applyDeletion(model, inspection) {
  inspection.state = 'deleted';
  if (inspection.isSendAttempted) {
    model.cancellationQueue.push(inspection);
  }
}

/** Lists what "Send results" would send, in its order. */
export function listSendableInspections(model) {
  const closedInspections = model.inspections.filter(
    ({ state }) => state === 'closed',
  );
  return [...model.cancellationQueue, ...closedInspections].filter(
    inspection => !model.inFlightInspections.has(inspection),
  );
}

export function applyAcknowledgment(model, inspection) {
  if (inspection.state === 'closed') {
    inspection.state = 'sent';
  }
  model.cancellationQueue = model.cancellationQueue.filter(
    queuedInspection => queuedInspection !== inspection,
  );
}

/** Returns `{ storeCode: cases }` for the stores with counted scans. */
export function countCasesByStore(inspection) {
  const casesByStoreCode = {};
  for (const { storeCode } of listCountedScans(inspection)) {
    casesByStoreCode[storeCode] = (casesByStoreCode[storeCode] ?? 0) + 1;
  }
  return casesByStoreCode;
}

/** A label counts once per shipping date, however many inspections have it. */
export function countMergedCases(model) {
  const caseKeys = listStoredInspections(model).flatMap(inspection =>
    listCountedScans(inspection).map(
      scan => `${inspection.shipDate} ${scan.raw}`,
    ),
  );
  return new Set(caseKeys).size;
}
