import { listChangedCustomers } from '../customers/customers.repository.js';
import { runInSnapshot } from '../database/transactions.js';
import { listChangedDocumentSettings } from '../documentSettings/documentSettings.repository.js';
import { listChangedLabelFormats } from '../labelFormats/labelFormats.repository.js';
import { listShippingPlansChangedSince } from '../shippingPlans/shippingPlans.repository.js';
import { listChangedStores } from '../stores/stores.repository.js';
import { isIssuedMasterVersion, readMasterVersion } from './masterVersion.js';

async function listChangedMasters(client, orgId, since) {
  return {
    customers: await listChangedCustomers(client, orgId, since),
    stores: await listChangedStores(client, orgId, since),
    labelFormats: await listChangedLabelFormats(client, orgId, since),
    documentSettings: await listChangedDocumentSettings(client, orgId, since),
  };
}

export function readAllMasters(pool, orgId) {
  return runInSnapshot(pool, client => listChangedMasters(client, orgId, 0));
}

/**
 * Returns the changes after the version `cursor`, and the next cursor. After a
 * restore from a backup, a terminal can hold a cursor and records that the
 * database lacks; it then gets every record, with `isCursorReset`.
 */
export function readMasterChanges(pool, orgId, cursor) {
  return runInSnapshot(pool, async client => {
    const isCursorReset =
      cursor > 0 && !(await isIssuedMasterVersion(client, orgId, cursor));
    const since = isCursorReset ? 0 : cursor;
    return {
      masterVersion: await readMasterVersion(client, orgId),
      ...(isCursorReset && { isCursorReset }),
      ...(await listChangedMasters(client, orgId, since)),
      shippingPlans: await listShippingPlansChangedSince(client, orgId, since),
    };
  });
}
