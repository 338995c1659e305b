import { queryPage, queryRow, queryRows } from '../database/queries.js';

/** The shipments that a filter selects. Its parameters are from getFilterValues. */
export const FILTERED_SHIPMENTS = `
  SELECT * FROM shipments
  WHERE org_id = $1 AND NOT is_empty
    AND ($2::uuid IS NULL OR customer_id = $2)
    AND ($3::date IS NULL OR ship_date >= $3)
    AND ($4::date IS NULL OR ship_date <= $4)`;

const SHIPMENT_COLUMNS = `
  shipment.id, shipment.customer_id AS "customerId",
  customer.code AS "customerCode", customer.name AS "customerName",
  shipment.ship_date AS "shipDate",
  shipment.inspection_count AS "inspectionCount",
  shipment.total_cases AS "totalCases", shipment.overlap_count AS "overlapCount",
  shipment.plan_kind AS "planKind", shipment.planned_cases AS "plannedCases",
  shipment.missing_cases AS "missingCases", shipment.extra_cases AS "extraCases"`;

// PostgreSQL omits a LEFT JOIN when it only counts the rows.
const CUSTOMER_JOIN = `
  LEFT JOIN customers customer
    ON customer.org_id = shipment.org_id AND customer.id = shipment.customer_id`;

export function getFilterValues(orgId, { customerId, from, to }) {
  return [orgId, customerId, from, to];
}

export function listShipments(database, orgId, query) {
  return queryPage(
    database,
    `SELECT ${SHIPMENT_COLUMNS}
     FROM (${FILTERED_SHIPMENTS}) shipment ${CUSTOMER_JOIN}
     ORDER BY shipment.ship_date DESC, customer.name, customer.id`,
    getFilterValues(orgId, query),
    query,
  );
}

export function listAllShipments(database, orgId, filter) {
  return queryRows(
    database,
    `SELECT ${SHIPMENT_COLUMNS}
     FROM (${FILTERED_SHIPMENTS}) shipment ${CUSTOMER_JOIN}
     ORDER BY shipment.ship_date, customer.name, customer.id`,
    getFilterValues(orgId, filter),
  );
}

export function findShipment(database, orgId, id) {
  return queryRow(
    database,
    `SELECT ${SHIPMENT_COLUMNS} FROM shipments shipment ${CUSTOMER_JOIN}
     WHERE shipment.org_id = $1 AND shipment.id = $2`,
    [orgId, id],
  );
}

/** Returns the ids in merge order, which is independent of the order of arrival. */
export async function listCountedInspectionIds(database, orgId, shipmentId) {
  const rows = await queryRows(
    database,
    `SELECT id FROM inspections
     WHERE org_id = $1 AND shipment_id = $2 AND status = 'counted'
     ORDER BY created_at, id`,
    [orgId, shipmentId],
  );
  return rows.map(row => row.id);
}

export function listShipmentStores(database, orgId, shipmentId) {
  return queryRows(
    database,
    `SELECT store.id AS "storeId", store.code AS "storeCode",
       store.name AS "storeName", total.cases,
       total.overlap_count AS "overlapCount",
       total.planned_cases AS "plannedCases",
       total.missing_cases AS "missingCases", total.extra_cases AS "extraCases"
     FROM shipment_stores total
     JOIN stores store ON store.org_id = total.org_id AND store.id = total.store_id
     WHERE total.org_id = $1 AND total.shipment_id = $2
     ORDER BY store.sort_order, store.code`,
    [orgId, shipmentId],
  );
}

export function listStoresInPrintOrder(database, orgId, storeIds) {
  return queryRows(
    database,
    `SELECT id, code, name FROM stores WHERE org_id = $1 AND id = ANY($2)
     ORDER BY sort_order, code`,
    [orgId, storeIds],
  );
}
