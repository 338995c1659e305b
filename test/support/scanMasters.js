import { readFileSync } from 'node:fs';
import path from 'node:path';
import labelReads from '../fixtures/label-reads.json';
import {
  buildCustomer,
  buildLabelFormat,
  buildMasters,
  buildShippingPlan,
  buildStore,
} from './masterBuilders';

function buildStores(customer, storeCodes) {
  return storeCodes.map((code, sortOrder) =>
    buildStore({
      customerId: customer.id,
      code,
      name: `Branch ${code}`,
      sortOrder,
    }),
  );
}

export function readFixture(fileName) {
  return readFileSync(path.join(__dirname, '../fixtures', fileName), 'utf8');
}

/** The formats, customers and stores of label-reads.json. */
export function buildLabelReadMasters() {
  const labelFormats = labelReads.labelFormats.map(({ id, ...fields }) =>
    buildLabelFormat({ ...fields, name: id }),
  );
  const customers = labelReads.customers.map(
    ({ name, labelFormatIds }, index) =>
      buildCustomer({
        code: `C${index}`,
        name,
        labelFormatIds: labelFormatIds.map(
          formatName =>
            labelFormats.find(format => format.name === formatName).id,
        ),
      }),
  );
  const stores = customers.flatMap((customer, index) =>
    buildStores(customer, labelReads.customers[index].storeCodes),
  );
  return { labelFormats, customers, stores };
}

/** Maple Foods with the stores `001` to `storeCount`. */
export function buildMastersWithStoreCount(storeCount) {
  const masters = buildMasters();
  const storeCodes = Array.from({ length: storeCount }, (_, index) =>
    String(index + 1).padStart(3, '0'),
  );
  return { ...masters, stores: buildStores(masters.customers[0], storeCodes) };
}

// `lines` have a `storeCode` instead of a `storeId`.
function buildPlan({ customers, stores }, kind, lines) {
  return buildShippingPlan({
    customerId: customers[0].id,
    kind,
    lines: lines.map(({ storeCode, cases = 1, label = null }) => ({
      storeId: stores.find(store => store.code === storeCode).id,
      cases,
      label,
    })),
  });
}

export function buildCountPlan(masters, casesByStoreCode) {
  const lines = Object.entries(casesByStoreCode).map(([storeCode, cases]) => ({
    storeCode,
    cases,
  }));
  return buildPlan(masters, 'counts', lines);
}

export function buildMastersWithCountPlan(casesByStoreCode) {
  const masters = buildMasters();
  return {
    ...masters,
    shippingPlans: [buildCountPlan(masters, casesByStoreCode)],
  };
}

/** Returns the `{ storeCode, label }` rows of plan-labels.csv. */
export function readPlannedLabels() {
  const [, ...rows] = readFixture('plan-labels.csv').trim().split(/\r?\n/);
  return rows.map(row => {
    const [storeCode, label] = row.split(',');
    return { storeCode, label };
  });
}

/** Maple Foods with no label format, and a plan of the labels in `lines`. */
export function buildMastersWithLabelPlan({
  lines = readPlannedLabels(),
  ignoredPrefixes = [],
} = {}) {
  const customer = buildCustomer({ ignoredPrefixes });
  const masters = {
    customers: [customer],
    stores: buildStores(customer, ['0008', '0012', '0021']),
  };
  return { ...masters, shippingPlans: [buildPlan(masters, 'labels', lines)] };
}
