import { Dependencies, Injectable } from '@nestjs/common';
import { Pool } from 'pg';
import { requireCustomer } from '../customers/customers.repository.js';
import { recountShipment } from '../shipments/recountShipment.js';
import {
  findShipmentPlan,
  listAllPlanLines,
  replacePlanLines,
  upsertShippingPlan,
} from '../shippingPlans/shippingPlans.repository.js';
import { runImport } from './importWorkflow.js';
import { comparePlanLines } from './planLineComparison.js';
import { compareStores } from './storeComparison.js';
import { getStoresByCodeKey, upsertStores } from './storeImports.repository.js';
import { PLAN_FIELDS, STORE_FIELDS } from './tableFields.js';
import { TableReader } from './tableReader/tableReader.js';

async function comparePlan(client, { orgId, customerId, shipDate }, records) {
  const currentPlan = await findShipmentPlan(client, orgId, {
    customerId,
    shipDate,
  });
  const activePlan = currentPlan?.active ? currentPlan : null;
  const { rows, lines } = comparePlanLines(
    records,
    await getStoresByCodeKey(client, orgId, customerId),
    activePlan ? await listAllPlanLines(client, orgId, activePlan.id) : [],
  );
  const plan = {
    id: currentPlan?.id ?? null,
    customerId,
    shipDate,
    kind: lines[0]?.label ? 'labels' : 'counts',
    storeCount: new Set(lines.map(({ storeId }) => storeId)).size,
    totalCases: lines.reduce((sum, { cases }) => sum + cases, 0),
  };
  const isEmpty =
    lines.length === 0 && rows.every(({ status }) => status !== 'error');
  const tableError = isEmpty ? 'Every row has 0 cases.' : null;
  return { rows, lines, tableError, summary: { plan, activePlan } };
}

async function savePlan(client, orgId, { lines, summary }, masterVersion) {
  const { plan } = summary;
  const { customerId, shipDate } = plan;
  const id = await upsertShippingPlan(client, orgId, plan, masterVersion);
  await replacePlanLines(client, orgId, id, lines);
  await recountShipment(client, { orgId, customerId, shipDate });
  return { plan: { ...plan, id } };
}

@Injectable()
@Dependencies(Pool, TableReader)
export class ImportsService {
  constructor(pool, tableReader) {
    this.pool = pool;
    this.tableReader = tableReader;
  }

  async importStores({ orgId, customerId, bytes }, { dryRun, ...options }) {
    await requireCustomer(this.pool, orgId, customerId);
    const table = await this.tableReader.readTable(
      bytes,
      STORE_FIELDS,
      options,
    );
    return runImport(this.pool, orgId, {
      table,
      dryRun,
      compareTable: async client => ({
        rows: compareStores(
          table.records,
          await getStoresByCodeKey(client, orgId, customerId),
        ),
      }),
      saveComparison(client, comparison, masterVersion) {
        const rows = ['added', 'changed'].flatMap(status =>
          comparison.rows.filter(row => row.status === status),
        );
        return upsertStores(client, orgId, { customerId, rows }, masterVersion);
      },
    });
  }

  async importPlan({ orgId, customerId, bytes }, { dryRun, ...options }) {
    const { shipDate } = options;
    await requireCustomer(this.pool, orgId, customerId);
    const table = await this.tableReader.readTable(bytes, PLAN_FIELDS, options);
    return runImport(this.pool, orgId, {
      table,
      dryRun,
      compareTable: client =>
        comparePlan(client, { orgId, customerId, shipDate }, table.records),
      saveComparison: (client, comparison, masterVersion) =>
        savePlan(client, orgId, comparison, masterVersion),
    });
  }
}
