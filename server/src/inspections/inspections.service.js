import { requireRecord } from '../http/apiErrors.js';
import { loadQuantityList } from '../shipments/loadQuantityList.js';
import { recountShipments } from '../shipments/recountShipment.js';
import {
  findInspection,
  listInspectionStores,
  listScans,
  updateExclusion,
} from './inspections.repository.js';

async function requireInspection(client, orgId, id) {
  const inspection = await findInspection(client, orgId, id);
  return requireRecord(inspection, 'inspection', id);
}

export async function loadInspectionDetail(client, orgId, id) {
  return {
    ...(await requireInspection(client, orgId, id)),
    stores: await listInspectionStores(client, orgId, id),
  };
}

export async function loadInspectionScans(client, orgId, id, query) {
  await requireInspection(client, orgId, id);
  return listScans(client, orgId, id, query);
}

export async function loadInspectionQuantityList(client, orgId, id) {
  const inspection = await requireInspection(client, orgId, id);
  const { terminalName, memo, differenceReason, revision } = inspection;
  const quantityList = await loadQuantityList(client, orgId, {
    ...inspection,
    inspectionIds: [id],
  });
  return { ...quantityList, terminalName, memo, differenceReason, revision };
}

export async function changeExclusion(client, session, id, exclusionReason) {
  const { orgId } = session;
  const adminId = exclusionReason === null ? null : session.adminId;
  await updateExclusion(client, orgId, { id, exclusionReason, adminId });
  const inspection = await requireInspection(client, orgId, id);
  await recountShipments(client, orgId, [inspection.shipmentId]);
  return inspection;
}
