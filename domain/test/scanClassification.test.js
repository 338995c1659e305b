import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { describeScan, MAX_LABEL_LENGTH } from '../index.js';
import { buildLabelFormat } from './support/builders.js';
import {
  buildCustomer,
  startInspection,
} from './support/inMemoryInspection.js';

function buildOtherCustomer(storeCodes) {
  return buildCustomer({
    name: 'Sunrise Market',
    storeCodes,
    labelFormats: [buildLabelFormat({ prefix: 'SM', symbology: 'qr' })],
  });
}

describe('classifyScan: order of results', () => {
  it('returns ok for a store code that another customer also has', () => {
    const recordScan = startInspection({
      otherCustomers: [buildOtherCustomer(['110'])],
    });
    assert.equal(recordScan('HD110000001').result, 'ok');
  });

  it('matches a store whose code has no leading zeros', () => {
    const recordScan = startInspection({
      customer: buildCustomer({ storeCodes: ['12'] }),
    });
    assert.equal(recordScan('HD012000001').store.code, '12');
  });

  it("returns wrongCustomer for the customer's format with another customer's store", () => {
    const recordScan = startInspection({
      otherCustomers: [buildOtherCustomer(['555'])],
    });
    assert.equal(recordScan('HD555000001').result, 'wrongCustomer');
  });

  it("returns wrongCustomer for another customer's format and store", () => {
    const recordScan = startInspection({
      otherCustomers: [buildOtherCustomer(['110'])],
    });
    assert.deepEqual(describeScan(recordScan('SM110000001')), {
      title: 'Wrong customer',
      detail: 'Sunrise Market, store 110. Not counted.',
    });
  });

  it('returns unknownStore for a store of no customer', () => {
    assert.equal(startInspection()('HD999000001').result, 'unknownStore');
  });

  it('returns unreadable when no format matches', () => {
    assert.equal(startInspection()('4901234567894').result, 'unreadable');
  });

  it('ignores text that is empty after normalization', () => {
    assert.equal(startInspection()(' \r\n').result, 'ignored');
  });

  it('returns oversized text as unreadable and truncated, though a format matches', () => {
    const customer = buildCustomer({
      labelFormats: [buildLabelFormat({ length: null })],
    });
    const text = 'HD110000001'.padEnd(MAX_LABEL_LENGTH + 1, 'x');
    const { result, raw } = startInspection({ customer })(text);
    assert.deepEqual(
      { result, raw },
      { result: 'unreadable', raw: text.slice(0, -1) },
    );
  });
});

describe('classifyScan: duplicates', () => {
  it('returns duplicate when the store and serial are already counted', () => {
    const customer = buildCustomer({
      labelFormats: [buildLabelFormat({ length: null })],
    });
    const recordScan = startInspection({ customer });
    recordScan('HD110AB0001/first');
    assert.equal(recordScan('HD110ab0001/reprint').result, 'duplicate');
  });

  it('returns ok for a counted serial at another store', () => {
    const recordScan = startInspection({
      customer: buildCustomer({ storeCodes: ['110', '111'] }),
    });
    recordScan('HD110000001');
    assert.equal(recordScan('HD111000001').result, 'ok');
  });

  it('returns ok for a case whose earlier scan is void', () => {
    const recordScan = startInspection();
    recordScan('HD110000001').void = true;
    assert.equal(recordScan('HD110000001').result, 'ok');
  });

  it('returns duplicate for a counted raw after its format is edited', () => {
    const customer = buildCustomer();
    const recordScan = startInspection({ customer });
    recordScan('HD110000001');
    customer.labelFormats = [
      buildLabelFormat({ serialStart: 6, serialLength: 5 }),
    ];
    assert.equal(recordScan('HD110000001').result, 'duplicate');
  });
});

describe('classifyScan: inactive stores', () => {
  it('returns unknownStore even when another customer has the same code', () => {
    const customer = buildCustomer();
    customer.stores[0].active = false;
    const recordScan = startInspection({
      customer,
      otherCustomers: [buildOtherCustomer(['110'])],
    });
    assert.equal(recordScan('HD110000001').result, 'unknownStore');
  });

  it('returns ok when the inspection already has an ok scan for the store', () => {
    const customer = buildCustomer();
    const recordScan = startInspection({ customer });
    recordScan('HD110000001');
    customer.stores[0].active = false;
    assert.equal(recordScan('HD110000002').result, 'ok');
  });
});

describe('classifyScan: camera symbologies', () => {
  it("ignores a symbology that the customer doesn't use", () => {
    assert.deepEqual(startInspection()('4901234567894', 'ean13'), {
      result: 'ignored',
      ignoreReason: 'unusedSymbology',
    });
  });

  it("returns wrongCustomer in a symbology that the customer doesn't use", () => {
    const recordScan = startInspection({
      otherCustomers: [buildOtherCustomer(['555'])],
    });
    assert.equal(recordScan('SM555000001', 'qr').result, 'wrongCustomer');
  });

  it('returns unreadable in a symbology that the customer uses', () => {
    assert.equal(startInspection()('LOT-77', 'code128').result, 'unreadable');
  });
});

describe('classifyScan: ignored prefixes', () => {
  it('ignores an unreadable read that starts with one', () => {
    const recordScan = startInspection({
      customer: buildCustomer({ ignoredPrefixes: ['420'] }),
    });
    assert.equal(recordScan(']C142012345').ignoreReason, 'ignoredPrefix');
  });

  it('counts a readable label that starts with one', () => {
    const recordScan = startInspection({
      customer: buildCustomer({ ignoredPrefixes: ['HD'] }),
    });
    assert.equal(recordScan('HD110000001').result, 'ok');
  });
});
