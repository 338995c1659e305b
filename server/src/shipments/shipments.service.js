import { MAX_MEMO_LENGTH, truncateText } from '@tallybay/domain';
import { requireRecord } from '../http/apiErrors.js';
import { listShipmentInspections } from '../inspections/inspections.repository.js';
import { loadQuantityList } from './loadQuantityList.js';
import {
  findShipment,
  listCountedInspectionIds,
  listShipmentStores,
} from './shipments.repository.js';
import { listOverlaps } from './shipmentScans.repository.js';

async function requireShipment(client, orgId, id) {
  return requireRecord(await findShipment(client, orgId, id), 'shipment', id);
}

// The header repeats on every page, so many inspections must not fill the page.
function joinHeaderTexts(inspections, field) {
  const texts = inspections
    .filter(inspection => inspection.status === 'counted' && inspection[field])
    .map(inspection => inspection[field]);
  const joinedText = [...new Set(texts)].join('; ');
  return joinedText.length > MAX_MEMO_LENGTH
    ? `${truncateText(joinedText, MAX_MEMO_LENGTH)}…`
    : joinedText;
}

export async function loadShipmentDetail(client, orgId, id) {
  return {
    ...(await requireShipment(client, orgId, id)),
    stores: await listShipmentStores(client, orgId, id),
    inspections: await listShipmentInspections(client, orgId, id),
  };
}

export async function loadShipmentOverlaps(client, orgId, id, query) {
  await requireShipment(client, orgId, id);
  const inspectionIds = await listCountedInspectionIds(client, orgId, id);
  return listOverlaps(client, orgId, inspectionIds, query);
}

export async function loadShipmentQuantityList(client, orgId, id) {
  const shipment = await requireShipment(client, orgId, id);
  const inspectionIds = await listCountedInspectionIds(client, orgId, id);
  const inspections = await listShipmentInspections(client, orgId, id);
  return {
    ...(await loadQuantityList(client, orgId, { ...shipment, inspectionIds })),
    terminalName: joinHeaderTexts(inspections, 'terminalName'),
    differenceReason: joinHeaderTexts(inspections, 'differenceReason'),
  };
}
