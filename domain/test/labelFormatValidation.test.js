import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { validateLabelFormat } from '../index.js';
import { buildLabelFormat } from './support/builders.js';

describe('validateLabelFormat', () => {
  for (const [description, overrides] of [
    ['a prefix and a length', {}],
    ['only a prefix', { length: null }],
    ['only a length', { prefix: null }],
    [
      'a serial that contains the store code',
      { serialStart: 2, serialLength: 9 },
    ],
  ]) {
    it(`accepts a format with ${description}`, () => {
      assert.deepEqual(validateLabelFormat(buildLabelFormat(overrides)), []);
    });
  }

  for (const [description, overrides, expectedField] of [
    ['an empty store code', { storeCodeLength: 0 }, 'storeCodeLength'],
    ['a negative offset', { storeCodeStart: -1 }, 'storeCodeLength'],
    ['an empty serial', { serialLength: 0 }, 'serialLength'],
    [
      'a serial that ends after the length',
      { serialLength: 7 },
      'serialLength',
    ],
    [
      'a serial over the maximum length',
      { length: null, serialLength: 129 },
      'serialLength',
    ],
    [
      'a serial inside the store code',
      { serialStart: 3, serialLength: 2 },
      'serialLength',
    ],
    ['neither a prefix nor a length', { prefix: null, length: null }, 'length'],
    ['ITF and no length', { symbology: 'itf', length: null }, 'length'],
    ['a prefix longer than the length', { prefix: 'HD1100000001' }, 'length'],
  ]) {
    it(`rejects a format with ${description}`, () => {
      const errors = validateLabelFormat(buildLabelFormat(overrides));
      assert.deepEqual(
        errors.map(error => error.field),
        [expectedField],
      );
    });
  }

  it('reports a range as one-based and inclusive', () => {
    const [error] = validateLabelFormat(buildLabelFormat({ serialLength: 7 }));
    assert.match(error.message, /characters 6 to 12/);
  });
});
