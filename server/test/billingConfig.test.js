import assert from 'node:assert/strict';
import { test } from 'node:test';
import { loadBillingConfig } from '../src/billing/billingConfig.js';
import { BILLING_ENVIRONMENT } from './support/billing.js';

function loadPrice(amount, currency) {
  return loadBillingConfig({
    ...BILLING_ENVIRONMENT,
    BILLING_TERMINAL_PRICE: amount,
    BILLING_CURRENCY: currency,
  }).price;
}

const PRICES = [
  ['19.99', 'USD', 1999],
  ['12.5', 'eur', 1250],
  ['3000', 'JPY', 3000],
  ['4.5', 'KWD', 4500],
];

for (const [amount, currency, expectedMinorUnits] of PRICES) {
  test(`converts ${amount} ${currency} to ${expectedMinorUnits} minor units`, () => {
    assert.equal(
      loadPrice(amount, currency).priceMinorUnits,
      expectedMinorUnits,
    );
  });
}

const INVALID_PRICES = [
  ['3.000', 'JPY'],
  ['19.999', 'USD'],
  ['19,99', 'EUR'],
  ['-5', 'USD'],
];

for (const [amount, currency] of INVALID_PRICES) {
  test(`rejects the price ${amount} ${currency}`, () => {
    assert.throws(
      () => loadPrice(amount, currency),
      new RegExp(`BILLING_TERMINAL_PRICE is "${amount}"`),
    );
  });
}

test('has no price by default', () => {
  assert.deepEqual(loadBillingConfig({}), { timeZone: 'UTC', price: null });
});

test('rejects an unknown currency', () => {
  assert.throws(() => loadPrice('3000', 'YEN'), /BILLING_CURRENCY is "YEN"/);
});

test('rejects an unknown time zone', () => {
  assert.throws(
    () => loadBillingConfig({ BILLING_TIME_ZONE: 'Tokyo' }),
    /BILLING_TIME_ZONE is "Tokyo"/,
  );
});

test('requires bank details with a price', () => {
  assert.throws(
    () =>
      loadBillingConfig({ ...BILLING_ENVIRONMENT, BILLING_BANK_DETAILS: '' }),
    /BILLING_BANK_DETAILS is required/,
  );
});
