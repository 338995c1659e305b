import { listChangedCustomers } from '../customers/customers.repository.js';
import { runInSnapshot } from '../database/transactions.js';
import { listChangedDocumentSettings } from '../documentSettings/documentSettings.repository.js';
import { listChangedLabelFormats } from '../labelFormats/labelFormats.repository.js';
import { listShippingPlansChangedSince } from '../shippingPlans/shippingPlans.repository.js';
import { listChangedStores } from '../stores/stores.repository.js';
import { readMasterVersion } from './masterVersion.js';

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

/** Returns the changes after the version `cursor`, and the next cursor. */
export function readMasterChanges(pool, orgId, cursor) {
  return runInSnapshot(pool, async client => {
    const masterVersion = await readMasterVersion(client, orgId);
    // A cursor is ahead only if the database was restored from a backup.
    const since = cursor > masterVersion ? 0 : cursor;
    return {
      masterVersion,
      ...(await listChangedMasters(client, orgId, since)),
      shippingPlans: await listShippingPlansChangedSince(client, orgId, since),
    };
  });
}
