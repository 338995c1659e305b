import { mergeInspections } from './mergeInspections.js';
import { listCountedInspectionIds } from './shipments.repository.js';
import {
  findOrCreateShipment,
  lockShipment,
  replaceMissingLabels,
  replaceShipmentStores,
  updateShipmentTotals,
} from './shipmentTotals.repository.js';

// Under READ COMMITTED, statements after the lock see the changes of every
// earlier lock holder, so the last of concurrent recounts includes them all.
async function rewriteTotals(client, orgId, id) {
  const shipmentKey = await lockShipment(client, orgId, id);
  const inspectionIds = await listCountedInspectionIds(client, orgId, id);
  const { planKind, storeRows, missingLabels } = await mergeInspections(
    client,
    orgId,
    { ...shipmentKey, inspectionIds },
  );
  await replaceShipmentStores(client, orgId, id, storeRows);
  await replaceMissingLabels(client, orgId, id, missingLabels);
  await updateShipmentTotals(client, orgId, {
    id,
    inspectionCount: inspectionIds.length,
    planKind,
  });
}

/**
 * Rewrites the stored totals of `shipmentIds`, ignoring null. It must be the
 * last step of any transaction that changes their inspections or plans.
 */
export async function recountShipments(client, orgId, shipmentIds) {
  // A fixed lock order prevents deadlocks when inspections change shipments.
  for (const id of new Set(shipmentIds.filter(Boolean).sort())) {
    await rewriteTotals(client, orgId, id);
  }
}

/** Calls recountShipments for the shipment of `customerId` and `shipDate`. */
export async function recountShipment(client, { orgId, ...shipmentKey }) {
  const id = await findOrCreateShipment(client, orgId, shipmentKey);
  await recountShipments(client, orgId, [id]);
}
