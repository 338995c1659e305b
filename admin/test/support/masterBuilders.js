import {
  createCustomer,
  createLabelFormat,
  createStore,
} from '../../../server/test/support/builders.js';
import { importPlan } from '../../../server/test/support/imports.js';
import { SHIP_DATE } from '../../../server/test/support/inspections.js';

export const SAMPLE_LABEL = '51234001212345600004700100';

// The stores of the plan-counts.csv and plan-labels.csv fixtures.
export const PLAN_STORE_CODES = ['0008', '0012', '0013', '0021'];

const SCM_FORMAT = {
  name: 'Maple Foods SCM label',
  kind: 'scm',
  symbology: 'itf',
  prefix: '5',
  length: 26,
  storeCodeStart: 5,
  storeCodeLength: 4,
  serialStart: 9,
  serialLength: 12,
  sampleLabel: SAMPLE_LABEL,
};
const DEFAULT_STORES = [
  { code: '0008', name: 'Station Front' },
  { code: '0012', name: 'Riverside' },
  { code: '0021', name: 'East Gate' },
];

/** By default, the format reads SAMPLE_LABEL as a case for store 0012. */
export function createScmFormat({ organization }, overrides) {
  return createLabelFormat(organization, { ...SCM_FORMAT, ...overrides });
}

export async function createCustomerWithNamedStores(
  { organization },
  { stores = DEFAULT_STORES, ...overrides } = {},
) {
  const customer = await createCustomer(organization, overrides);
  for (const store of stores) {
    await createStore(organization, customer, store);
  }
  return customer;
}

export async function createCustomerWithFormat(
  session,
  { format, ...overrides } = {},
) {
  const labelFormat = await createScmFormat(session, format);
  const customer = await createCustomerWithNamedStores(session, {
    labelFormatIds: [labelFormat.id],
    ...overrides,
  });
  return { customer, labelFormat };
}

/** Imports the file `content` as the plan of `customer` for SHIP_DATE, and returns the plan. */
export async function createPlan({ organization, customer }, content) {
  const { plan } = await importPlan(organization, customer, SHIP_DATE, content);
  return plan;
}
