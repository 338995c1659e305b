import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatMoney } from '../src/money.js';

const CASES = [
  [1250, 'USD', 2, '$12.50'],
  [5, 'EUR', 2, '€0.05'],
  [1250, 'JPY', 0, '¥1,250'],
  [1250, 'KWD', 3, 'KWD\u00A01.250'],
];

for (const [minorUnits, currency, minorUnitDigits, expectedText] of CASES) {
  test(`formats ${minorUnits} minor units of ${currency} as ${expectedText}`, () => {
    assert.equal(
      formatMoney(minorUnits, { currency, minorUnitDigits }),
      expectedText,
    );
  });
}
