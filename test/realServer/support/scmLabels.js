import {
  createCustomer,
  createLabelFormat,
  createStore,
} from '../../../server/test/support/builders';
import labelReads from '../../fixtures/label-reads.json';

const SCM_FORMATS = labelReads.labelFormats.filter(
  ({ kind }) => kind === 'scm',
);

function appendGs1CheckDigit(digits) {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + digit * (index % 2 === 0 ? 3 : 1), 0);
  return digits + ((10 - (weightedSum % 10)) % 10);
}

/** The fields are identifier, vendor, store, supplier, reserved, sequence and routing. */
export function buildItfBarcode(storeCode, sequenceNumber) {
  const sequence = String(sequenceNumber).padStart(4, '0');
  const fields = ['5', '1234', storeCode, '123456', '00', sequence, '00100'];
  return { bcid: 'interleaved2of5', text: fields.join('') };
}

export function buildGs1Barcode(storeCode, sequenceNumber) {
  const sscc = appendGs1CheckDigit(
    `09521234${String(sequenceNumber).padStart(9, '0')}`,
  );
  return { bcid: 'gs1-128', text: `(00)${sscc}(91)${storeCode}` };
}

/** Creates a customer that uses both SCM layouts, through the management API. */
export async function createScmCustomer(organization, storeCodes) {
  const labelFormats = await Promise.all(
    SCM_FORMATS.map(({ id, ...fields }) =>
      createLabelFormat(organization, { ...fields, name: id }),
    ),
  );
  const customer = await createCustomer(organization, {
    name: 'Cedar Mart',
    labelFormatIds: labelFormats.map(({ id }) => id),
  });
  for (const code of storeCodes) {
    await createStore(organization, customer, { code });
  }
  return customer;
}
