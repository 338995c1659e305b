import { getCurrentDate } from './billingDates.js';

const SETTINGS_REQUIRED_WITH_PRICE = [
  'BILLING_CURRENCY',
  'BILLING_ISSUER',
  'BILLING_BANK_DETAILS',
];
const DECIMAL_AMOUNT = /^(\d{1,9})(?:\.(\d+))?$/;

function createSettingError(name, value, expectation) {
  return new Error(`${name} is ${JSON.stringify(value)}; ${expectation}`);
}

function parseTimeZone(timeZone) {
  try {
    getCurrentDate(timeZone);
    return timeZone;
  } catch {
    throw createSettingError(
      'BILLING_TIME_ZONE',
      timeZone,
      'expected an IANA name such as Asia/Tokyo',
    );
  }
}

function getMinorUnitDigits(currency) {
  if (!Intl.supportedValuesOf('currency').includes(currency)) {
    throw createSettingError(
      'BILLING_CURRENCY',
      currency,
      'expected an ISO 4217 code such as USD or JPY',
    );
  }
  const numberFormat = new Intl.NumberFormat('en', {
    style: 'currency',
    currency,
  });
  return numberFormat.resolvedOptions().maximumFractionDigits;
}

// The digits are concatenated because 19.99 * 100 is not an integer.
function parsePrice(amount, currency) {
  const minorUnitDigits = getMinorUnitDigits(currency);
  const [, majorDigits, minorDigits = ''] = DECIMAL_AMOUNT.exec(amount) ?? [];
  if (!majorDigits || minorDigits.length > minorUnitDigits) {
    throw createSettingError(
      'BILLING_TERMINAL_PRICE',
      amount,
      `expected an amount of ${currency} with no thousands separator and at most ${minorUnitDigits} decimals`,
    );
  }
  const priceMinorUnits = Number(
    majorDigits + minorDigits.padEnd(minorUnitDigits, '0'),
  );
  return { currency, minorUnitDigits, priceMinorUnits };
}

/** Returns `{ timeZone, price, issuer, bankDetails }`. `price` is null for a free deployment. */
export function loadBillingConfig(environment) {
  const timeZone = parseTimeZone(environment.BILLING_TIME_ZONE || 'UTC');
  const amount = environment.BILLING_TERMINAL_PRICE || '0';
  if (Number(amount) === 0) {
    return { timeZone, price: null };
  }
  const missingName = SETTINGS_REQUIRED_WITH_PRICE.find(
    name => !environment[name],
  );
  if (missingName) {
    throw new Error(
      `${missingName} is required when BILLING_TERMINAL_PRICE is set`,
    );
  }
  return {
    timeZone,
    price: parsePrice(amount, environment.BILLING_CURRENCY.toUpperCase()),
    issuer: environment.BILLING_ISSUER,
    bankDetails: environment.BILLING_BANK_DETAILS,
  };
}
