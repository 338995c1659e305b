import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { runInSnapshot } from '../database/transactions.js';
import {
  listAllShipments,
  listCountedInspectionIds,
  listShipmentStores,
} from '../shipments/shipments.repository.js';
import { groupMergedCasesByStore } from '../shipments/shipmentScans.repository.js';
import { listAllReportRows } from './reports.repository.js';

const BATCH_ROW_COUNT = 100;
const VIEWS_READ_PER_SHIPMENT = ['storeDays', 'missingLabels', 'cases'];

async function loadCaseRows(client, orgId, shipment) {
  const { id, shipDate, customerCode, customerName } = shipment;
  const stores = await listShipmentStores(client, orgId, id);
  const inspectionIds = await listCountedInspectionIds(client, orgId, id);
  const casesByStoreId = await groupMergedCasesByStore(
    client,
    orgId,
    inspectionIds,
  );
  return stores.flatMap(({ storeId, storeCode, storeName }) =>
    (casesByStoreId.get(storeId) ?? []).map(({ serial, raw }) => ({
      shipDate,
      customerCode,
      customerName,
      storeCode,
      storeName,
      serial,
      raw,
    })),
  );
}

function loadShipmentRows(pool, orgId, view, shipment) {
  const { customerId, shipDate } = shipment;
  const query = { view, customerId, from: shipDate, to: shipDate };
  return view === 'cases'
    ? runInSnapshot(pool, client => loadCaseRows(client, orgId, shipment))
    : listAllReportRows(pool, orgId, query);
}

async function* splitIntoBatches(rows) {
  for (let index = 0; index < rows.length; index += BATCH_ROW_COUNT) {
    yield rows.slice(index, index + BATCH_ROW_COUNT);
    // Lets other requests and the xlsx compression run.
    await yieldToEventLoop();
  }
}

/**
 * Yields the rows of a report in arrays. Large views are read one shipment at a
 * time, so memory doesn't grow with the date range and a slow download holds no
 * database connection.
 */
export async function* readRowBatches(pool, orgId, query) {
  if (!VIEWS_READ_PER_SHIPMENT.includes(query.view)) {
    yield* splitIntoBatches(await listAllReportRows(pool, orgId, query));
    return;
  }
  for (const shipment of await listAllShipments(pool, orgId, query)) {
    const rows = await loadShipmentRows(pool, orgId, query.view, shipment);
    yield* splitIntoBatches(rows);
  }
}
