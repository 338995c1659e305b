import {
  getFieldRanges,
  normalizeLabelText,
  validateLabelFormat,
} from '@tallybay/domain';
import { formatRange, parseRange } from './characterRanges.js';

const RANGE_MESSAGE =
  'Select characters above, or type a range such as 6 to 9.';
const FORM_FIELDS_BY_FORMAT_FIELD = {
  storeCodeLength: 'storeCodeRange',
  serialLength: 'serialRange',
};

/** Returns the form values of a new format, for `customer` if there is one. */
export function createFormValues(customer) {
  return {
    name: customer ? `${customer.name} label` : '',
    kind: 'scm',
    symbology: null,
    sampleLabel: '',
    length: '',
    prefix: '',
    storeCodeRange: '',
    serialRange: '',
    customerIds: customer ? [customer.id] : [],
  };
}

export function convertToFormValues(labelFormat) {
  const { name, kind, symbology, sampleLabel, customers } = labelFormat;
  const ranges = getFieldRanges(labelFormat);
  return {
    name,
    kind,
    symbology,
    sampleLabel,
    length: labelFormat.length ?? '',
    prefix: labelFormat.prefix ?? '',
    storeCodeRange: formatRange(ranges.storeCode),
    serialRange: formatRange(ranges.serial),
    customerIds: customers.map(customer => customer.id),
  };
}

/** Returns null until both ranges are set. */
export function convertToLabelFormat({
  storeCodeRange,
  serialRange,
  ...values
}) {
  const storeCode = parseRange(storeCodeRange);
  const serial = parseRange(serialRange);
  if (!storeCode || !serial) {
    return null;
  }
  return {
    ...values,
    sampleLabel: normalizeLabelText(values.sampleLabel),
    length: Number(values.length) || null,
    prefix: normalizeLabelText(values.prefix) || null,
    storeCodeStart: storeCode.start,
    storeCodeLength: storeCode.end - storeCode.start,
    serialStart: serial.start,
    serialLength: serial.end - serial.start,
  };
}

/** Returns an error message, or null, for each form field. */
export function validateFormValues(values) {
  const labelFormat = convertToLabelFormat(values);
  const formatErrors = labelFormat ? validateLabelFormat(labelFormat) : [];
  return {
    name: values.name.trim() ? null : 'Enter a name.',
    symbology: values.symbology ? null : 'Choose the barcode type.',
    storeCodeRange: parseRange(values.storeCodeRange) ? null : RANGE_MESSAGE,
    serialRange: parseRange(values.serialRange) ? null : RANGE_MESSAGE,
    ...Object.fromEntries(
      formatErrors.map(({ field, message }) => [
        FORM_FIELDS_BY_FORMAT_FIELD[field] ?? field,
        message,
      ]),
    ),
  };
}
