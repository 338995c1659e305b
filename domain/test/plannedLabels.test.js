import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { buildLabelFormat } from './support/builders.js';
import {
  buildCustomer,
  startInspection,
} from './support/inMemoryInspection.js';

const SSCC = '095212340000001010';
const SSCC_BARCODE = `00${SSCC}`;
const SSCC_AND_STORE_BARCODE = `00${SSCC}91110`;

function startPlannedInspection(plannedLabel = SSCC) {
  const labelFormat = buildLabelFormat({
    prefix: '00',
    length: 25,
    storeCodeStart: 22,
    serialStart: 2,
    serialLength: 18,
  });
  return startInspection({
    customer: buildCustomer({ labelFormats: [labelFormat] }),
    plannedLabels: { [plannedLabel]: '110' },
  });
}

describe('classifyScan: plan of labels', () => {
  it("counts a listed label with no store for the plan's store", () => {
    const { result, storeCode, serial } =
      startPlannedInspection()(SSCC_BARCODE);
    assert.deepEqual(
      { result, storeCode, serial },
      { result: 'ok', storeCode: '110', serial: SSCC },
    );
  });

  it('returns unreadable for an unlisted label with no store', () => {
    assert.equal(
      startPlannedInspection()('00095212340000009999').result,
      'unreadable',
    );
  });

  it('accepts a listed label in a symbology that no format uses', () => {
    assert.equal(startPlannedInspection()(SSCC_BARCODE, 'qr').result, 'ok');
  });

  it('matches a parsed scan to the plan by store and serial', () => {
    assert.equal(
      startPlannedInspection()(SSCC_AND_STORE_BARCODE).isPlannedLabel,
      true,
    );
  });

  it('matches a parsed scan to the plan by raw', () => {
    const recordScan = startPlannedInspection(SSCC_AND_STORE_BARCODE);
    assert.equal(recordScan(SSCC_AND_STORE_BARCODE).isPlannedLabel, true);
  });

  it('counts a parsed scan that the plan omits', () => {
    const { result, isPlannedLabel } = startPlannedInspection('OTHER')(
      SSCC_AND_STORE_BARCODE,
    );
    assert.deepEqual(
      { result, isPlannedLabel },
      { result: 'ok', isPlannedLabel: false },
    );
  });

  it('returns duplicate for a listed label that a format already counted', () => {
    const recordScan = startPlannedInspection(SSCC_BARCODE);
    recordScan(SSCC_AND_STORE_BARCODE);
    assert.equal(recordScan(SSCC_BARCODE).result, 'duplicate');
  });

  it('returns duplicate for a parsed scan that the plan already counted', () => {
    const recordScan = startPlannedInspection();
    recordScan(SSCC_BARCODE);
    assert.equal(recordScan(SSCC_AND_STORE_BARCODE).result, 'duplicate');
  });

  it("prefers the plan's store to another customer's", () => {
    const recordScan = startInspection({
      otherCustomers: [buildCustomer({ name: 'Other', storeCodes: ['555'] })],
      plannedLabels: { HD555000001: '110' },
    });
    assert.equal(recordScan('HD555000001').store.code, '110');
  });
});
