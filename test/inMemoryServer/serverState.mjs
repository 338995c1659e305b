import { randomUUID } from 'node:crypto';
import { createDefaultDocumentSetting } from '@tallybay/domain';

const RECORD_DEFAULTS = {
  users: { displayName: 'Dock Operator', role: 'operator' },
  terminals: { name: 'Dock 1', deviceId: null, boundAt: null },
  customers: {
    labelFormatIds: [],
    documentSettingId: null,
    ignoredPrefixes: [],
  },
  stores: { sortOrder: 0 },
  labelFormats: {
    kind: 'custom',
    name: 'Case label',
    symbology: 'code128',
    length: null,
    prefix: null,
  },
  documentSettings: createDefaultDocumentSetting('A4'),
  shippingPlans: { kind: 'counts', lines: [] },
};

/** Creates the data of one organization, with no users, terminals or masters. */
export function createServerState() {
  return {
    organization: {
      id: randomUUID(),
      code: 'northdock',
      name: 'North Dock Logistics',
    },
    collections: Object.fromEntries(
      Object.keys(RECORD_DEFAULTS).map(collection => [collection, new Map()]),
    ),
    writeCount: 0,
    issuedMasterVersions: [0],
    masterVersionsByRecord: new WeakMap(),
    sessionsByToken: new Map(),
    inspectionsById: new Map(),
  };
}

export function listRecords(state, collection) {
  return [...state.collections[collection].values()];
}

/** Inserts a record, or updates the given `fields` of the record with `fields.id`. */
export function saveRecord(state, collection, fields) {
  const id = fields.id ?? randomUUID();
  const record = {
    orgId: state.organization.id,
    active: true,
    ...RECORD_DEFAULTS[collection],
    ...state.collections[collection].get(id),
    ...fields,
    id,
    updatedAt: new Date().toISOString(),
  };
  state.writeCount += 1;
  state.issuedMasterVersions.push(state.writeCount);
  state.masterVersionsByRecord.set(record, state.writeCount);
  state.collections[collection].set(id, record);
  return record;
}

export function releaseTerminal(state, terminalId) {
  saveRecord(state, 'terminals', {
    id: terminalId,
    deviceId: null,
    boundAt: null,
  });
  for (const [token, session] of state.sessionsByToken) {
    if (session.terminalId === terminalId) {
      state.sessionsByToken.delete(token);
    }
  }
}

/**
 * Returns the function that restores the current data. It keeps `writeCount`,
 * so that no master version is issued twice.
 */
export function createBackup(state) {
  const collectionEntries = Object.entries(state.collections).map(
    ([collection, recordsById]) => [collection, new Map(recordsById)],
  );
  const backup = {
    collections: Object.fromEntries(collectionEntries),
    issuedMasterVersions: [...state.issuedMasterVersions],
    inspectionsById: new Map(state.inspectionsById),
  };
  return () => Object.assign(state, backup);
}
