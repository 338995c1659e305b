import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { readFixture } from './support/importFiles.js';
import { assertRowError, listRowValues } from './support/imports.js';
import { setUpStorePreviews } from './support/storePreviews.js';

const { previewStores, readStores, requestImport } = await setUpStorePreviews();

const HEADER = 'Store code,Store name\n';
const BODY = '0008,Café Müller\n0012,Saint-Étienne Nord\n';
const CSV = HEADER + BODY;
const EXPECTED_STORES = [
  ['0008', 'Café Müller'],
  ['0012', 'Saint-Étienne Nord'],
];

const EQUIVALENT_FILES = {
  'CR+LF line ends': CSV.replaceAll('\n', '\r\n'),
  'CR line ends': CSV.replaceAll('\n', '\r'),
  'mixed line ends': CSV.replace('\n', '\r\n'),
  semicolons: CSV.replaceAll(',', ';'),
  tabs: CSV.replaceAll(',', '\t'),
  pipes: CSV.replaceAll(',', '|'),
  'a sep= line': `sep=;\n${CSV.replaceAll(',', ';')}`,
  'quotes after spaces': CSV.replace(/(.+),(.+)/g, '"$1", "$2"'),
  'a trailing delimiter': CSV.replaceAll('\n', ',\n'),
  'a trailing delimiter below the header only': `Store code,Store name,Region\n${BODY.replaceAll('\n', ',East,\n')}`,
  'general headers': `Store,Code\n${BODY.replace(/(.+),(.+)/g, '$2,$1')}`,
  'UTF-8 and a BOM': `\uFEFF${CSV}`,
  'UTF-16': iconv.encode(CSV, 'utf-16'),
  'Windows-1252': iconv.encode(CSV, 'windows-1252'),
  'decomposed accents': CSV.normalize('NFD'),
  'no-break spaces': CSV.replaceAll(' ', '\u00A0'),
  'upper-case headers': `STORE_CODE,STORE_NAME\n${BODY}`,
  'Japanese headers': `店舗ｺｰﾄﾞ,店舗名称\n${BODY}`,
  'no header': BODY,
  'no header and the name first': BODY.replace(/(.+),(.+)/g, '$2,$1'),
  'reversed columns': CSV.replace(/(.+),(.+)/g, '$2,$1'),
  'a row number column': `No.,${HEADER}${BODY.replace(/^0/gm, '1,0')}`,
  'a more specific header beside a general one': `Code,${HEADER}${BODY.replace(/^0/gm, 'MAPLE,0')}`,
  'a title row': `Maple Foods stores\n\n${CSV}`,
  'a title that has another delimiter': `Stores, 2027\n${CSV.replaceAll(',', ';')}`,
  'empty rows': CSV.replaceAll('\n', '\n\n  \n,\n'),
  'a total row': `${CSV}Total,2\n`,
  'a Japanese total row': `${CSV},合計\n`,
  'a repeated header': CSV.replace('0012', `${HEADER}0012`),
  'codes written as formulas': CSV.replace(/^\d+/gm, '="$&"'),
  'codes written as decimals': CSV.replace(/^\d+/gm, '$&.0'),
};

for (const [description, content] of Object.entries(EQUIVALENT_FILES)) {
  test(`reads the same stores from a file with ${description}`, async () => {
    assert.deepEqual(await readStores(content), EXPECTED_STORES);
  });
}

for (const encoding of ['utf-8', 'utf-16', 'cp932', 'euc-jp']) {
  test(`reads Japanese names in ${encoding}`, async () => {
    const content = iconv.encode(
      '店舗コード,店舗名\r\n8,駅前店\r\n21,東門店\r\n',
      encoding,
    );
    assert.deepEqual(await readStores(content), [
      ['8', '駅前店'],
      ['21', '東門店'],
    ]);
  });
}

for (const encoding of ['utf-8', 'windows-1252']) {
  test(`reads the only non-ASCII character of a ${encoding} file`, async () => {
    const content = iconv.encode(`${CSV}\n30,Café Quarter`, encoding);
    assert.deepEqual((await readStores(content)).at(-1), [
      '30',
      'Café Quarter',
    ]);
  });
}

test('reads upper-case accented names in windows-1252', async () => {
  const content = iconv.encode(
    'STORE CODE;NAME\r\n012;CAFÉ MÜLLER\r\n013;OLD TOWN\r\n',
    'windows-1252',
  );
  assert.deepEqual((await readStores(content))[0], ['012', 'CAFÉ MÜLLER']);
});

const INVALID_ROWS = {
  'an empty code': [',North', /store code is empty/],
  'an empty name': ['21,', /store name is empty/],
  'a code repeated without its zeros': ['8,North', /repeated.*row 2/],
  'a code of 33 characters': [
    `${'A'.repeat(33)},North`,
    /33 characters; the maximum is 32/,
  ],
  'a name of 101 characters': [
    `21,${'n'.repeat(101)}`,
    /101 characters; the maximum is 100/,
  ],
  'an unquoted delimiter': [
    '21,Smith, Jones',
    /more values than the table has columns; check "Jones"/,
  ],
  'a footer': ['Printed by,Office', /"Printed by" looks like a note/],
  'a spreadsheet error': ['21,#N/A', /"#N\/A" is a spreadsheet error/],
  'a rounded code': ['4.90123E+12,North', /rounded by a spreadsheet/],
  'a code converted to a date': ['2-Jan,North', /"2-Jan" is a date/],
  'a code with grouped digits': ['"1,021",North', /thousands separator/],
};

for (const [description, [line, expectedPattern]] of Object.entries(
  INVALID_ROWS,
)) {
  test(`names the row and the cause of ${description}`, async () => {
    assertRowError(await previewStores(`${CSV}\n${line}`), 5, expectedPattern);
  });
}

test('lists each skipped row with its reason', async () => {
  const preview = await previewStores(`Maple Foods\n${CSV}Total,2`);
  assert.deepEqual(
    listRowValues(preview, 'skipped', 'rowNumber', 'excerpt', 'message'),
    [
      [1, 'Maple Foods', 'Above the header.'],
      [5, 'Total, 2', 'A total.'],
    ],
  );
});

test('keeps a store whose name starts with Total', async () => {
  assert.deepEqual(await readStores(`${HEADER}7,Total Wine`), [
    ['7', 'Total Wine'],
  ]);
});

test('keeps a store whose code is SUM', async () => {
  assert.deepEqual(await readStores(`${HEADER}SUM,Summit`), [
    ['SUM', 'Summit'],
  ]);
});

for (const header of [
  'Code,Name,Code',
  'ID,Name,Store',
  'Store code,Store name,Store code',
]) {
  test(`asks which of "${header}" is the store code`, async () => {
    const { tableError } = await previewStores(`${header}\n1,North,2`);
    assert.match(tableError, /which column has the store code/);
  });
}

test('asks for the columns of a file with three columns and no header', async () => {
  const { tableError } = await previewStores('1,0008,North\n2,0012,South');
  assert.match(tableError, /Choose the columns/);
});

test('does not import unknown titles as a store', async () => {
  const { body } = await requestImport(`Filiale,Bezeichnung\n${BODY}`, {
    storeCodeColumn: 1,
    storeNameColumn: 2,
  }).expect(422);
  assert.match(body.message, /"Filiale, Bezeichnung".*Choose the header row/);
});

test('uses the chosen header row and columns', async () => {
  const choices = {
    headerRowNumber: 1,
    storeCodeColumn: 1,
    storeNameColumn: 2,
  };
  assert.deepEqual(
    await readStores(`Filiale,Bezeichnung\n${BODY}`, choices),
    EXPECTED_STORES,
  );
});

test('reports the detected encoding with a sample of non-ASCII text', async () => {
  const { encoding, sheet } = await previewStores(
    readFixture('stores-cp932.csv'),
  );
  assert.equal(encoding, 'cp932');
  assert.equal(sheet.encodingSample, '店舗コード, 店舗名, 駅前店');
});

test('uses the chosen encoding', async () => {
  const content = iconv.encode(`${HEADER}8,駅`, 'Shift_JIS');
  assert.deepEqual(await readStores(content, { encoding: 'Shift_JIS' }), [
    ['8', '駅'],
  ]);
});

test('rejects a row with bytes that are invalid in the encoding', async () => {
  const content = iconv.encode(`${HEADER}8,Café`, 'windows-1252');
  assertRowError(
    await previewStores(content, { encoding: 'UTF-8' }),
    2,
    /Choose another encoding/,
  );
});

test('rejects an unknown encoding name', async () => {
  const { body } = await requestImport(CSV, { encoding: 'unknown' }).expect(
    400,
  );
  assert.match(body.fieldErrors.encoding, /Choose an encoding/);
});

test('names the row of an unclosed quote', async () => {
  const { body } = await requestImport(`${HEADER}7,"North\n${BODY}`).expect(
    422,
  );
  assert.match(body.message, /^Row 2 .* quotation mark/);
});
