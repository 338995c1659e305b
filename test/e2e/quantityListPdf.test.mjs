import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import {
  DOCUMENT_LAYOUTS,
  formatCount,
  formatQuantity,
  MAX_CODE_LENGTH,
  MAX_FOOTER_TEXT_LENGTH,
  MAX_MEMO_LENGTH,
  MAX_NAME_LENGTH,
  MAX_REASON_LENGTH,
  MAX_SERIAL_LENGTH,
  PAPER_NAMES,
  PAPER_SIZES,
  renderQuantityListHtml,
} from '@tallybay/domain';
import { extractText, getDocumentProxy } from 'unpdf';
import { buildQuantityList } from '../../domain/test/support/builders.js';
import { launchChromium } from '../support/chromium.mjs';

const FOOTER_TEXT = 'Report any difference within 24 hours.';
const JAPANESE_NAME = '東京湾岸ショッピングセンター本館地下一階';
const WEBKIT_PRINT_SCALE = 16 / 15;

let browser;

before(async () => {
  browser = await launchChromium();
});

after(() => browser?.close());

function buildStoreRows({ storeCount, caseCount }) {
  const storeRows = Array.from({ length: storeCount }, (_, index) => ({
    code: `S${String(index + 1).padStart(4, '0')}`,
    name: ['Riverside', JAPANESE_NAME, JAPANESE_NAME.repeat(2)][index % 3],
    cases: 0,
    serials: [],
  }));
  for (let index = 0; index < caseCount; index += 1) {
    const storeRow = storeRows[index % storeCount];
    storeRow.cases += 1;
    storeRow.serials.push(`9521234${String(index).padStart(11, '0')}`);
  }
  return storeRows;
}

async function printQuantityList(overrides, { scale } = {}) {
  const page = await browser.newPage();
  await page.setContent(renderQuantityListHtml(buildQuantityList(overrides)));
  const pdfBuffer = await page.pdf({ preferCSSPageSize: true, scale });
  await page.close();

  const pdf = await getDocumentProxy(new Uint8Array(pdfBuffer));
  const { text } = await extractText(pdf);
  const [, , width, height] = (await pdf.getPage(1)).view;
  return {
    pageTexts: text.map(pageText => pageText.replace(/\s+/g, ' ')),
    paperSize: { width, height },
  };
}

// A blank or overflow sheet has no header, and shifts every later page number.
function assertPageNumbers(pageTexts) {
  pageTexts.forEach((pageText, index) => {
    assert.match(
      pageText,
      new RegExp(`Page ${index + 1} of ${pageTexts.length}\\b`),
    );
  });
}

function extractStoreCounts(pageTexts) {
  const matches = pageTexts.join(' ').matchAll(/(S\d{4}) [^\d(]+(\d{1,3})\b/g);
  return [...matches].map(([, code, cases]) => [code, Number(cases)]);
}

const documentSettings = DOCUMENT_LAYOUTS.flatMap(layout =>
  PAPER_NAMES.map(paper => ({ layout, paper, footerText: FOOTER_TEXT })),
);

for (const documentSetting of documentSettings) {
  for (const { storeCount, caseCount, showSerials } of [
    { storeCount: 1, caseCount: 7, showSerials: false },
    { storeCount: 60, caseCount: 500, showSerials: false },
    { storeCount: 400, caseCount: 5000, showSerials: true },
    { storeCount: 6, caseCount: 5000, showSerials: true },
  ]) {
    const { layout, paper } = documentSetting;

    describe(`${layout} PDF on ${paper}: ${storeCount} stores, ${caseCount} cases`, () => {
      const storeRows = buildStoreRows({ storeCount, caseCount });
      let pdf;

      before(async () => {
        pdf = await printQuantityList({
          documentSetting: { ...documentSetting, showSerials },
          storeRows,
        });
      });

      it('has the paper size', () => {
        assert.ok(
          Math.abs(pdf.paperSize.width - PAPER_SIZES[paper].width) <= 1,
        );
        assert.ok(
          Math.abs(pdf.paperSize.height - PAPER_SIZES[paper].height) <= 1,
        );
      });

      it('has no blank or overflow page', () => {
        assertPageNumbers(pdf.pageTexts);
      });

      it('has the header and footer on every page', () => {
        for (const pageText of pdf.pageTexts) {
          assert.match(
            pageText,
            /^Quantity list No\. 7F3A-91C2, revision 1 .* Maple Foods Shipping date 2027-01-07 .* Code Store Cases /,
          );
          assert.ok(
            pageText.endsWith(`${FOOTER_TEXT} Printed 2027-01-07 06:58`),
          );
        }
      });

      it('has every store once, with its count', () => {
        assert.deepEqual(
          extractStoreCounts(pdf.pageTexts),
          storeRows.map(({ code, cases }) => [code, cases]),
        );
      });

      it('has the total', () => {
        const expectedText = {
          combined: `Total ${formatQuantity(storeCount, 'store')} ${formatCount(caseCount)} `,
          perStore: `Total for all stores ${formatCount(caseCount)} cases`,
        }[layout];
        assert.match(pdf.pageTexts.at(-1), new RegExp(expectedText));
      });

      it(`has ${showSerials ? 'every serial once' : 'no serial'}`, () => {
        assert.deepEqual(
          pdf.pageTexts.join(' ').match(/\d{18}/g),
          showSerials ? storeRows.flatMap(({ serials }) => serials) : null,
        );
      });
    });
  }
}

describe('PDF with Japanese store names', () => {
  it('has the whole of a 40-character name', async () => {
    const { pageTexts } = await printQuantityList({
      storeRows: buildStoreRows({ storeCount: 3, caseCount: 3 }),
    });
    assert.match(
      pageTexts[0].normalize('NFKC').replaceAll(' ', ''),
      new RegExp(`S0003${JAPANESE_NAME.repeat(2)}`),
    );
  });
});

describe('PDF pagination margins', () => {
  for (const documentSetting of documentSettings) {
    const description = `${documentSetting.layout} on ${documentSetting.paper}`;

    it(`has no overflow page at WebKit's print scale: ${description}`, async () => {
      const { pageTexts } = await printQuantityList(
        {
          documentSetting: { ...documentSetting, showSerials: true },
          storeRows: buildStoreRows({ storeCount: 3, caseCount: 900 }),
        },
        { scale: WEBKIT_PRINT_SCALE },
      );
      assertPageNumbers(pageTexts);
    });

    it(`has no overflow page with every text at its maximum length: ${description}`, async () => {
      const name = '倉'.repeat(MAX_NAME_LENGTH);
      const storeRow = {
        code: 'W'.repeat(MAX_CODE_LENGTH),
        name,
        cases: 30,
        plannedCases: 50000,
        serials: Array(30).fill('W'.repeat(MAX_SERIAL_LENGTH)),
      };
      const { pageTexts } = await printQuantityList({
        documentSetting: {
          ...documentSetting,
          title: name,
          footerText: '倉'.repeat(MAX_FOOTER_TEXT_LENGTH),
          showSerials: true,
        },
        organizationName: name,
        customerName: name,
        terminalName: name,
        memo: '倉'.repeat(MAX_MEMO_LENGTH),
        differenceReason: '倉'.repeat(MAX_REASON_LENGTH),
        hasPlan: true,
        storeRows: [storeRow, storeRow],
      });
      assertPageNumbers(pageTexts);
    });
  }
});
