import { getLabelKey, PLAN_SYNC_WINDOW_DAYS } from '@tallybay/domain';
import {
  createSearchPattern,
  queryPage,
  queryRow,
  queryRows,
} from '../database/queries.js';

const SELECT_PLANS = `
  SELECT plan.id, plan.customer_id AS "customerId",
    customer.name AS "customerName", plan.ship_date AS "shipDate", plan.kind,
    plan.store_count AS "storeCount", plan.total_cases AS "totalCases",
    plan.active, plan.updated_at AS "updatedAt"
  FROM shipping_plans plan
  JOIN customers customer
    ON customer.org_id = plan.org_id AND customer.id = plan.customer_id`;

/** Returns the plans for a terminal. A withdrawn plan is sent without lines. */
export function listShippingPlansChangedSince(database, orgId, sinceVersion) {
  return queryRows(
    database,
    `SELECT id, customer_id AS "customerId", ship_date AS "shipDate", kind,
       active, updated_at AS "updatedAt",
       (SELECT coalesce(json_agg(
            json_build_object('storeId', store_id, 'cases', cases, 'label', label)
            ORDER BY line_number), '[]')
        FROM shipping_plan_lines line
        WHERE line.org_id = plan.org_id AND line.plan_id = plan.id AND plan.active
       ) AS lines
     FROM shipping_plans plan
     WHERE org_id = $1 AND master_version > $2
       AND ship_date >= (now() AT TIME ZONE 'UTC')::date - $3::integer
     ORDER BY ship_date, id`,
    [orgId, sinceVersion, PLAN_SYNC_WINDOW_DAYS],
  );
}

export function listShippingPlans(database, orgId, query) {
  const { customerId, from, to } = query;
  return queryPage(
    database,
    `${SELECT_PLANS}
     WHERE plan.org_id = $1
       AND ($2::uuid IS NULL OR plan.customer_id = $2)
       AND ($3::date IS NULL OR plan.ship_date >= $3)
       AND ($4::date IS NULL OR plan.ship_date <= $4)
     ORDER BY plan.ship_date DESC, customer.name, plan.id`,
    [orgId, customerId, from, to],
    query,
  );
}

export function findShippingPlan(database, orgId, id) {
  return queryRow(
    database,
    `${SELECT_PLANS} WHERE plan.org_id = $1 AND plan.id = $2`,
    [orgId, id],
  );
}

export function findShipmentPlan(database, orgId, { customerId, shipDate }) {
  return queryRow(
    database,
    `${SELECT_PLANS}
     WHERE plan.org_id = $1 AND plan.customer_id = $2 AND plan.ship_date = $3`,
    [orgId, customerId, shipDate],
  );
}

export function listPlanLines(database, orgId, planId, query) {
  return queryPage(
    database,
    `SELECT line.line_number AS "lineNumber", store.id AS "storeId",
       store.code AS "storeCode", store.name AS "storeName", line.cases, line.label
     FROM shipping_plan_lines line
     JOIN stores store ON store.org_id = line.org_id AND store.id = line.store_id
     WHERE line.org_id = $1 AND line.plan_id = $2
       AND (store.code ILIKE $3 OR store.name ILIKE $3 OR line.label_key LIKE $4)
     ORDER BY line.line_number`,
    [
      orgId,
      planId,
      createSearchPattern(query.search),
      createSearchPattern(getLabelKey(query.search)),
    ],
    query,
  );
}

export function listAllPlanLines(database, orgId, planId) {
  return queryRows(
    database,
    `SELECT store_id AS "storeId", cases, label FROM shipping_plan_lines
     WHERE org_id = $1 AND plan_id = $2
     ORDER BY line_number`,
    [orgId, planId],
  );
}

/** Creates or reactivates the plan of a customer and shipDate, and returns its id. */
export async function upsertShippingPlan(client, orgId, plan, masterVersion) {
  const { customerId, shipDate, kind, storeCount, totalCases } = plan;
  const { id } = await queryRow(
    client,
    `INSERT INTO shipping_plans
       (org_id, customer_id, ship_date, kind, store_count, total_cases, master_version)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (org_id, ship_date, customer_id) DO UPDATE
     SET kind = $4, store_count = $5, total_cases = $6, master_version = $7,
       active = true, updated_at = now()
     RETURNING id`,
    [orgId, customerId, shipDate, kind, storeCount, totalCases, masterVersion],
  );
  return id;
}

export async function replacePlanLines(client, orgId, planId, lines) {
  await client.query(
    'DELETE FROM shipping_plan_lines WHERE org_id = $1 AND plan_id = $2',
    [orgId, planId],
  );
  await client.query(
    `INSERT INTO shipping_plan_lines
       (org_id, plan_id, store_id, cases, label, label_key, line_number)
     SELECT $1, $2, *
     FROM unnest($3::uuid[], $4::integer[], $5::text[], $6::text[]) WITH ORDINALITY`,
    [
      orgId,
      planId,
      lines.map(({ storeId }) => storeId),
      lines.map(({ cases }) => cases),
      lines.map(({ label }) => label),
      lines.map(({ label }) => label && getLabelKey(label)),
    ],
  );
}

export async function updateShippingPlan(client, orgId, plan, masterVersion) {
  await client.query(
    `UPDATE shipping_plans SET active = $3, master_version = $4, updated_at = now()
     WHERE org_id = $1 AND id = $2`,
    [orgId, plan.id, plan.active, masterVersion],
  );
}
