export const SAMPLE_LABEL = '51234001212345600004700100';
export const USER_PASSWORD = 'user-test-password';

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
export function createLabelFormat({ sendRequest }, overrides) {
  return sendRequest('POST', '/api/label-formats', {
    ...SCM_FORMAT,
    ...overrides,
  });
}

export async function createCustomer(
  { sendRequest },
  { name = 'Maple Foods', stores = DEFAULT_STORES, ...overrides } = {},
) {
  const code = name.split(' ')[0].toUpperCase();
  const customer = await sendRequest('POST', '/api/customers', {
    code,
    name,
    ...overrides,
  });
  for (const store of stores) {
    await sendRequest('POST', `/api/customers/${customer.id}/stores`, store);
  }
  return customer;
}

export async function createCustomerWithFormat(
  session,
  { format, ...overrides } = {},
) {
  const labelFormat = await createLabelFormat(session, format);
  const customer = await createCustomer(session, {
    labelFormatIds: [labelFormat.id],
    ...overrides,
  });
  return { customer, labelFormat };
}

export function createDocumentSetting({ sendRequest }) {
  return sendRequest('POST', '/api/document-settings', {
    title: 'Delivery note',
    layout: 'combined',
    paper: 'A4',
  });
}

export function createTerminal({ sendRequest }, name = 'Dock 2') {
  return sendRequest('POST', '/api/terminals', { name });
}

export function createUser({ sendRequest }) {
  return sendRequest('POST', '/api/users', {
    loginId: 'op-014',
    displayName: 'Dock Operator',
    role: 'operator',
    password: USER_PASSWORD,
  });
}
