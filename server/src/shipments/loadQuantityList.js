import {
  createDefaultDocumentSetting,
  formatDocumentNumber,
} from '@tallybay/domain';
import { findCustomer } from '../customers/customers.repository.js';
import { findDocumentSetting } from '../documentSettings/documentSettings.repository.js';
import { findOrganization } from '../organizations/organizations.repository.js';
import { mergeInspections } from './mergeInspections.js';
import { listStoresInPrintOrder } from './shipments.repository.js';
import { groupMergedCasesByStore } from './shipmentScans.repository.js';

const DEFAULT_PAPER = 'A4';

async function loadDocumentSetting(client, orgId, { documentSettingId }) {
  const setting = await findDocumentSetting(client, orgId, documentSettingId);
  return setting?.active
    ? setting
    : createDefaultDocumentSetting(DEFAULT_PAPER);
}

async function loadPrintedRows(client, orgId, storeRows, casesByStoreId) {
  const rowsByStoreId = new Map(storeRows.map(row => [row.storeId, row]));
  const storeIds = [...rowsByStoreId.keys()];
  const stores = await listStoresInPrintOrder(client, orgId, storeIds);
  return stores.map(({ id, code, name }) => ({
    ...rowsByStoreId.get(id),
    code,
    name,
    serials: casesByStoreId.get(id)?.map(scan => scan.serial ?? scan.raw) ?? [],
  }));
}

/**
 * Returns the input of renderQuantityListHtml that a shipment and an inspection
 * have in common. `inspectionGroup` is `{ id, customerId, shipDate, inspectionIds }`.
 */
export async function loadQuantityList(client, orgId, inspectionGroup) {
  const { id, customerId, shipDate, inspectionIds } = inspectionGroup;
  const organization = await findOrganization(client, orgId);
  const customer = await findCustomer(client, orgId, customerId);
  const documentSetting = await loadDocumentSetting(client, orgId, customer);
  const { planKind, storeRows } = await mergeInspections(
    client,
    orgId,
    inspectionGroup,
  );
  const casesByStoreId = documentSetting.showSerials
    ? await groupMergedCasesByStore(client, orgId, inspectionIds)
    : new Map();
  return {
    documentSetting,
    documentNumber: formatDocumentNumber(id),
    organizationName: organization.name,
    customerName: customer.name,
    shipDate,
    hasPlan: planKind !== null,
    storeRows: await loadPrintedRows(client, orgId, storeRows, casesByStoreId),
  };
}
