import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { parseLabel } from '@tallybay/domain';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { changeRecord } from '../../server/test/support/builders.js';
import { setUpBrowserTests } from './support/browserTests.js';

const LABELS_PER_SHEET = 10;
// A scale of 3 gives 288 dpi, about the resolution of a printer.
const { openWarehouseSession } = setUpBrowserTests({ deviceScaleFactor: 3 });

// Without wasmBinary, the module is downloaded from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      new URL(import.meta.resolve('zxing-wasm/reader/zxing_reader.wasm')),
    ),
  },
});

async function openTestSheet(testContext, formatChanges) {
  const { page, organization, customer, labelFormat } =
    await openWarehouseSession(testContext);
  const changedFormat = await changeRecord(
    organization,
    `/api/label-formats/${labelFormat.id}`,
    formatChanges,
  );
  await page.setViewportSize({ width: 1360, height: 1500 });
  await page.goto(`/customers/${customer.id}/test-barcodes`);
  return { page, labelFormat: changedFormat };
}

for (const { expectedFormat, ...formatChanges } of [
  { symbology: 'code128', expectedFormat: 'Code128' },
  { symbology: 'qr', expectedFormat: 'QRCode' },
  { symbology: 'itf', prefix: '51', length: 26, expectedFormat: 'ITF' },
  { symbology: 'ean13', prefix: '21', length: 13, expectedFormat: 'EAN13' },
]) {
  test(`each ${formatChanges.symbology} barcode decodes to a different case of the customer’s stores`, async t => {
    const { page, labelFormat } = await openTestSheet(t, formatChanges);
    await page.frameLocator('iframe').getByRole('figure').last().waitFor();

    const barcodes = await readBarcodes(
      await page.locator('iframe').screenshot(),
      { formats: [expectedFormat] },
    );

    const cases = barcodes.map(({ text }) => parseLabel(text, [labelFormat]));
    assert.equal(
      new Set(cases.map(({ storeCode, serial }) => storeCode + serial)).size,
      LABELS_PER_SHEET,
    );
    assert.deepEqual(
      new Set(cases.map(({ storeCode }) => storeCode)),
      new Set(['0012', '0021']),
    );
  });
}

test('a format that the barcode type cannot encode gives no sheet', async t => {
  const { page } = await openTestSheet(t, { symbology: 'itf', prefix: 'HD' });

  await page.getByText('No barcodes to print').waitFor();
});
