import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { parseLabel } from '../index.js';
import { buildLabelFormat } from './support/builders.js';

describe('parseLabel', () => {
  it('extracts the store code and serial at zero-based offsets', () => {
    assert.deepEqual(parseLabel('HD110000042', [buildLabelFormat()]), {
      labelFormatId: 'harbor-format',
      storeCode: '110',
      serial: '000042',
    });
  });

  it('uses the first of two matching formats', () => {
    const labelFormats = [
      buildLabelFormat({ id: 'first' }),
      buildLabelFormat({ id: 'second' }),
    ];
    assert.equal(
      parseLabel('HD110000042', labelFormats).labelFormatId,
      'first',
    );
  });

  it('compares the prefix case-insensitively', () => {
    assert.equal(
      parseLabel('hd110000042', [buildLabelFormat()]).storeCode,
      '110',
    );
  });

  it('returns null for another prefix', () => {
    assert.equal(parseLabel('XX110000042', [buildLabelFormat()]), null);
  });

  it('returns null for another length', () => {
    assert.equal(parseLabel('HD1100000420', [buildLabelFormat()]), null);
  });

  it('returns null for every partial read of a variable-length label', () => {
    const labelFormats = [buildLabelFormat({ length: null })];
    const raw = 'HD110000042';
    for (let length = 0; length < raw.length; length += 1) {
      assert.equal(parseLabel(raw.slice(0, length), labelFormats), null);
    }
  });

  it('replaces a surrogate pair that a field boundary splits', () => {
    const labelFormats = [buildLabelFormat({ length: null })];
    assert.equal(
      parseLabel('HD11000004📦', labelFormats).serial,
      '00004\uFFFD',
    );
  });
});
