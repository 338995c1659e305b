import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { buildSampleLabel, parseLabel } from '../index.js';
import { buildLabelFormat } from './support/builders.js';

describe('buildSampleLabel', () => {
  it('builds text that parses back to the store code and sequence number', () => {
    const labelFormat = buildLabelFormat();
    fc.assert(
      fc.property(
        fc.nat(999),
        fc.nat(999999),
        (storeNumber, sequenceNumber) => {
          const text = buildSampleLabel(labelFormat, {
            storeCode: String(storeNumber),
            sequenceNumber,
          });
          const { storeCode, serial } = parseLabel(text, [labelFormat]);
          assert.deepEqual(
            [Number(storeCode), Number(serial)],
            [storeNumber, sequenceNumber],
          );
        },
      ),
      { seed: 1 },
    );
  });

  it('ends an EAN-13 with its check digit', () => {
    const labelFormat = buildLabelFormat({
      symbology: 'ean13',
      prefix: '21',
      length: 13,
      serialLength: 7,
    });
    assert.equal(
      buildSampleLabel(labelFormat, { storeCode: '101', sequenceNumber: 42 }),
      '2110100000423',
    );
  });

  it('returns null for a store code longer than its field', () => {
    assert.equal(
      buildSampleLabel(buildLabelFormat({ length: null }), {
        storeCode: '1234',
        sequenceNumber: 1,
      }),
      null,
    );
  });

  it('returns null for letters in an ITF label', () => {
    const labelFormat = buildLabelFormat({
      symbology: 'itf',
      prefix: '55',
      length: 12,
    });
    assert.equal(
      buildSampleLabel(labelFormat, { storeCode: 'A01', sequenceNumber: 1 }),
      null,
    );
  });
});
