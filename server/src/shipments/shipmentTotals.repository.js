import { queryRow } from '../database/queries.js';

/** Returns the id of the shipment of a customer and shipDate, inserting it if necessary. */
export async function findOrCreateShipment(client, orgId, shipmentKey) {
  const values = [orgId, shipmentKey.customerId, shipmentKey.shipDate];
  // DO UPDATE would lock the row, out of the order that recountShipments uses.
  await client.query(
    `INSERT INTO shipments (org_id, customer_id, ship_date) VALUES ($1, $2, $3)
     ON CONFLICT DO NOTHING`,
    values,
  );
  const { id } = await queryRow(
    client,
    `SELECT id FROM shipments
     WHERE org_id = $1 AND customer_id = $2 AND ship_date = $3`,
    values,
  );
  return id;
}

export function lockShipment(client, orgId, id) {
  return queryRow(
    client,
    `SELECT customer_id AS "customerId", ship_date AS "shipDate"
     FROM shipments WHERE org_id = $1 AND id = $2
     FOR NO KEY UPDATE`,
    [orgId, id],
  );
}

export async function replaceShipmentStores(client, orgId, id, storeRows) {
  await client.query(
    'DELETE FROM shipment_stores WHERE org_id = $1 AND shipment_id = $2',
    [orgId, id],
  );
  await client.query(
    `INSERT INTO shipment_stores (org_id, shipment_id, store_id, cases,
       overlap_count, planned_cases, missing_cases, extra_cases)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::integer[], $5::integer[],
       $6::integer[], $7::integer[], $8::integer[])`,
    [
      orgId,
      id,
      storeRows.map(row => row.storeId),
      storeRows.map(row => row.cases),
      storeRows.map(row => row.overlapCount),
      storeRows.map(row => row.plannedCases),
      storeRows.map(row => row.missingCases),
      storeRows.map(row => row.extraCases),
    ],
  );
}

export async function replaceMissingLabels(client, orgId, id, missingLabels) {
  await client.query(
    'DELETE FROM shipment_missing_labels WHERE org_id = $1 AND shipment_id = $2',
    [orgId, id],
  );
  await client.query(
    `INSERT INTO shipment_missing_labels (org_id, shipment_id, store_id, label)
     SELECT $1, $2, * FROM unnest($3::uuid[], $4::text[])`,
    [
      orgId,
      id,
      missingLabels.map(line => line.storeId),
      missingLabels.map(line => line.label),
    ],
  );
}

/** Sets the shipment's totals to the sums of its shipment_stores rows. */
export async function updateShipmentTotals(client, orgId, shipment) {
  await client.query(
    `UPDATE shipments
     SET inspection_count = $3, plan_kind = $4,
       is_empty = ($3 = 0 AND $4::text IS NULL),
       (total_cases, overlap_count, planned_cases, missing_cases, extra_cases) = (
         SELECT coalesce(sum(cases), 0), coalesce(sum(overlap_count), 0),
           sum(planned_cases), sum(missing_cases), sum(extra_cases)
         FROM shipment_stores WHERE org_id = $1 AND shipment_id = $2
       )
     WHERE org_id = $1 AND id = $2`,
    [orgId, shipment.id, shipment.inspectionCount, shipment.planKind],
  );
}
