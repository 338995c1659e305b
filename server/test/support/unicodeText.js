import fc from 'fast-check';

const SPECIAL_FRAGMENTS = [
  ...'\0\u001D\t\r\n\uFFFF\u202E"\'\\,;{}%&=@ß',
  '\uD800',
  '\uDC00',
  'NULL',
  '_x0041_',
  ']]>',
  '<img src=x>',
];

/** Any code points, mixed with text that is special in SQL, HTML, XML or CSV. */
export const unicodeTextArbitrary = fc
  .array(
    fc.oneof(
      fc.constantFrom(...SPECIAL_FRAGMENTS),
      fc.string({ unit: 'binary', maxLength: 3 }),
    ),
    { minLength: 1, maxLength: 8 },
  )
  .map(fragments => fragments.join(''))
  .filter(text => text.trim() !== '');
