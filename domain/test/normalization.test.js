import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import {
  getLabelKey,
  normalizeIdentifier,
  normalizeLabelText,
  normalizeStoreCode,
  sanitizeText,
  truncateText,
} from '../index.js';

const codeUnitArbitrary = fc
  .integer({ min: 0, max: 0xffff })
  .map(codeUnit => String.fromCharCode(codeUnit));

describe('normalizeLabelText', () => {
  for (const [behavior, text, expectedText] of [
    ['converts full-width characters', 'ＨＤ１１０', 'HD110'],
    ['removes a GS1 group separator', '0012\u001D91', '001291'],
    ['removes CR and LF', 'HD110\r\n', 'HD110'],
    ['trims spaces', '  HD110 ', 'HD110'],
    ['keeps inner spaces', 'HD 110', 'HD 110'],
    ['removes a symbology identifier', ']C10012', '0012'],
    ['removes a symbology identifier typed with Caps Lock', ']c10012', '0012'],
    ['removes only one symbology identifier', ']C1]C10012', ']C10012'],
    ['trims spaces that follow a symbology identifier', ']Q1 SUN', 'SUN'],
    ['replaces a lone surrogate', 'A\uD83DB', 'A\uFFFDB'],
    ['keeps a surrogate pair', 'A📦B', 'A📦B'],
  ]) {
    it(behavior, () => {
      assert.equal(normalizeLabelText(text), expectedText);
    });
  }

  it('returns no control character or lone surrogate for any input', () => {
    fc.assert(
      fc.property(fc.string({ unit: codeUnitArbitrary }), text => {
        assert.doesNotMatch(normalizeLabelText(text), /[\p{Cc}\p{Cs}]/u);
      }),
      { seed: 1, numRuns: 5000 },
    );
  });
});

describe('normalizeStoreCode', () => {
  for (const [behavior, storeCode, expectedKey] of [
    ['removes the leading zeros of a numeric code', '0012', '12'],
    ['keeps one digit of an all-zero code', '000', '0'],
    ['keeps the leading zeros of an alphanumeric code', '01A', '01A'],
    ['converts letters to upper case', 'a01', 'A01'],
    ['converts full-width digits', '０１２', '12'],
    ['removes space padding', ' 12 ', '12'],
  ]) {
    it(behavior, () => {
      assert.equal(normalizeStoreCode(storeCode), expectedKey);
    });
  }
});

describe('getLabelKey', () => {
  it('gives an SSCC the same key with and without its application identifier', () => {
    assert.equal(
      getLabelKey('00095212340000001010'),
      getLabelKey('095212340000001010'),
    );
  });

  it('keeps the leading zeros of an 18-digit SSCC', () => {
    assert.equal(getLabelKey('001234560000001010'), '001234560000001010');
  });
});

describe('sanitizeText', () => {
  it('replaces NUL', () => {
    assert.equal(sanitizeText('a\0b'), 'a\uFFFDb');
  });
});

describe('truncateText', () => {
  it('replaces a surrogate pair that maxLength splits', () => {
    assert.equal(truncateText('a📦', 2), 'a\uFFFD');
  });
});

describe('normalizeIdentifier', () => {
  for (const [behavior, identifier] of [
    ['ignores letter case', 'OP-014'],
    ['ignores surrounding spaces', ' op-014 '],
    ['converts full-width characters', 'ｏｐ－０１４'],
  ]) {
    it(behavior, () => {
      assert.equal(normalizeIdentifier(identifier), 'op-014');
    });
  }
});
