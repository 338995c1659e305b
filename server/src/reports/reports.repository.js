import { queryPage, queryRow, queryRows } from '../database/queries.js';
import {
  FILTERED_SHIPMENTS,
  getFilterValues,
} from '../shipments/shipments.repository.js';

const NAME_COLUMNS = `
  item.ship_date AS "shipDate", item.shipment_id AS "shipmentId",
  customer.code AS "customerCode", customer.name AS "customerName",
  store.code AS "storeCode", store.name AS "storeName"`;

const NAME_JOINS = `
  LEFT JOIN customers customer
    ON customer.org_id = $1 AND customer.id = item.customer_id
  LEFT JOIN stores store ON store.org_id = $1 AND store.id = item.store_id`;

const ROW_ORDER = `
  item.ship_date, customer.name, customer.id, store.sort_order, store.code, store.id`;

// OFFSET 0 forces one index lookup per shipment. The planner would otherwise
// read all of `table`, which grows with every day of history.
function joinShipmentRows(table) {
  return `CROSS JOIN LATERAL (
    SELECT * FROM ${table} WHERE org_id = $1 AND shipment_id = shipment.id OFFSET 0
  )`;
}

// $5 and $6 say whether days and stores get rows of their own.
const SELECT_TOTALS = `
  SELECT ${NAME_COLUMNS}, item.cases, item."overlapCount", item."plannedCases",
    item."missingCases", item."extraCases"
  FROM (
    SELECT shipment.customer_id,
      CASE WHEN $5 THEN shipment.ship_date END AS ship_date,
      CASE WHEN $5 THEN shipment.id END AS shipment_id,
      CASE WHEN $6 THEN total.store_id END AS store_id,
      sum(total.cases) AS cases, sum(total.overlap_count) AS "overlapCount",
      sum(total.planned_cases) AS "plannedCases",
      sum(total.missing_cases) AS "missingCases",
      sum(total.extra_cases) AS "extraCases"
    FROM (${FILTERED_SHIPMENTS}) shipment
    ${joinShipmentRows('shipment_stores')} total
    GROUP BY 1, 2, 3, 4
  ) item ${NAME_JOINS}
  ORDER BY ${ROW_ORDER}`;

const SELECT_MISSING_LABELS = `
  SELECT ${NAME_COLUMNS}, item.label
  FROM (
    SELECT shipment.customer_id, shipment.ship_date, missing.shipment_id,
      missing.store_id, missing.label
    FROM (${FILTERED_SHIPMENTS}) shipment
    ${joinShipmentRows('shipment_missing_labels')} missing
  ) item ${NAME_JOINS}
  ORDER BY ${ROW_ORDER}, item.label`;

function getReportStatement(orgId, { view, ...filter }) {
  const filterValues = getFilterValues(orgId, filter);
  if (view === 'missingLabels') {
    return { sql: SELECT_MISSING_LABELS, values: filterValues };
  }
  const isByDay = view === 'days' || view === 'storeDays';
  const isByStore = view === 'stores' || view === 'storeDays';
  return { sql: SELECT_TOTALS, values: [...filterValues, isByDay, isByStore] };
}

export function listReportRows(database, orgId, query) {
  const { sql, values } = getReportStatement(orgId, query);
  return queryPage(database, sql, values, query);
}

export function listAllReportRows(database, orgId, query) {
  const { sql, values } = getReportStatement(orgId, query);
  return queryRows(database, sql, values);
}

export function sumShipments(database, orgId, filter) {
  return queryRow(
    database,
    `SELECT coalesce(sum(total_cases), 0) AS "totalCases",
       coalesce(sum(overlap_count), 0) AS "overlapCount",
       sum(planned_cases)::bigint AS "plannedCases",
       sum(missing_cases)::bigint AS "missingCases",
       sum(extra_cases) AS "extraCases"
     FROM (${FILTERED_SHIPMENTS}) shipment`,
    getFilterValues(orgId, filter),
  );
}
