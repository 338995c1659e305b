import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { renderQuantityListHtml } from '../index.js';
import { buildQuantityList, buildStoreRow } from './support/builders.js';

function renderText(overrides) {
  const [, bodyHtml] = renderQuantityListHtml(
    buildQuantityList(overrides),
  ).split('<body>');
  return bodyHtml.replace(/(<[^>]+>|\s)+/g, ' ');
}

describe('renderQuantityListHtml', () => {
  it('marks an open inspection as DRAFT', () => {
    assert.match(renderText({ isDraft: true }), /DRAFT/);
  });

  it("doesn't mark a closed inspection as DRAFT", () => {
    assert.doesNotMatch(renderText({ isDraft: false }), /DRAFT/);
  });

  it('has signature boxes for the inspector, driver and receiver', () => {
    assert.match(renderText(), /Inspected by Driver Received by/);
  });

  it('omits serials unless showSerials is set', () => {
    assert.doesNotMatch(renderText(), /000001/);
  });

  it('omits a store with no cases and none planned', () => {
    const storeRows = [
      buildStoreRow(),
      buildStoreRow({ name: 'Lakeside', cases: 0 }),
    ];
    assert.doesNotMatch(renderText({ storeRows }), /Lakeside/);
  });

  it('prints a zero total in the perStore layout when nothing is counted', () => {
    assert.match(
      renderText({ documentSetting: { layout: 'perStore' }, storeRows: [] }),
      /Total 0 stores 0/,
    );
  });

  it('prints planned and difference columns with a plan', () => {
    const storeRows = [
      buildStoreRow({ cases: 1002, plannedCases: 1000 }),
      buildStoreRow({
        code: '0034',
        name: 'Lakeside',
        cases: 0,
        plannedCases: 18,
      }),
    ];
    assert.match(
      renderText({ hasPlan: true, storeRows }),
      /Planned Cases Difference 0012 Riverside 1,000 1,002 \+2 0034 Lakeside 18 0 -18 Total 2 stores 1,018 1,002 -18 \/ \+2/,
    );
  });

  it('escapes every text value', () => {
    const markup = '<img src=x>';
    const html = renderQuantityListHtml(
      buildQuantityList({
        documentSetting: {
          title: markup,
          footerText: markup,
          showSerials: true,
        },
        organizationName: markup,
        customerName: markup,
        terminalName: markup,
        shipDate: markup,
        memo: markup,
        differenceReason: markup,
        documentNumber: markup,
        storeRows: [
          buildStoreRow({ code: markup, name: markup, serials: [markup] }),
        ],
      }),
    );
    assert.doesNotMatch(html, /<img/);
  });
});
