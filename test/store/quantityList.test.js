import {
  closeInspection,
  createQuantityListPdf,
  printQuantityList,
  shareQuantityList,
  undoLastScan,
  updateSettings,
} from '../../src/store';
import {
  createClosedInspection,
  createOpenInspection,
  createSyncedPhone,
  syncRecord,
} from './support/phoneBuilders';
import { syncPlanOfCounts } from './support/planBuilders';

async function createDocument(phone, inspection, layout) {
  const { filePath } = await phone.dispatchOrThrow(
    createQuantityListPdf({ inspectionId: inspection.id, layout }),
  );
  return phone.adapters.pdfExporter.getDocument(filePath);
}

test.each([
  [undefined, 'Page 2 of 2'],
  ['combined', 'Page 1 of 1'],
])(
  'prints two stores of a perStore customer with layout %s up to "%s"',
  async (layout, expectedText) => {
    const phone = await createSyncedPhone();
    const inspection = createClosedInspection(phone, {
      labels: ['MF012000001', 'MF013000001'],
    });

    const { html } = await createDocument(phone, inspection, layout);

    expect(html).toContain(expectedText);
  },
);

test('uses the terminal’s default paper only for a customer with no setting', async () => {
  const phone = await createSyncedPhone();
  await phone.dispatchOrThrow(updateSettings({ defaultPaper: 'Letter' }));

  const mapleDocument = await createDocument(
    phone,
    createOpenInspection(phone),
  );
  const harborDocument = await createDocument(
    phone,
    createOpenInspection(phone, { customerCode: 'HD' }),
  );

  expect([mapleDocument.paper, harborDocument.paper]).toEqual(['A4', 'Letter']);
});

test('marks only an open inspection as a draft', async () => {
  const phone = await createSyncedPhone();

  const closedDocument = await createDocument(
    phone,
    createClosedInspection(phone),
  );
  const openDocument = await createDocument(phone, createOpenInspection(phone));

  expect(closedDocument.html).not.toContain('DRAFT');
  expect(openDocument.html).toContain('DRAFT');
});

test('prints the serials of counted scans only', async () => {
  const phone = await createSyncedPhone();
  await syncRecord(phone, 'documentSettings', {
    id: phone.masters.documentSettings[0].id,
    showSerials: true,
  });
  const inspection = createOpenInspection(phone, {
    labels: ['MF012700001', 'MF012700002'],
  });
  phone.dispatchOrThrow(undoLastScan(inspection.id));

  const { html } = await createDocument(phone, inspection);

  expect(html).toContain('700001');
  expect(html).not.toContain('700002');
});

test('prints planned stores with no scans, and the reason for the difference', async () => {
  const phone = await createSyncedPhone();
  await syncPlanOfCounts(phone, { '012': 1, '013': 4 });
  const inspection = createOpenInspection(phone, { labels: ['MF012000001'] });
  phone.dispatchOrThrow(
    closeInspection({
      inspectionId: inspection.id,
      differenceReason: 'Out of stock',
    }),
  );

  const { html } = await createDocument(phone, inspection);

  expect(html).toContain('Hilltop');
  expect(html).toContain('Out of stock');
});

test('names the file with no user text', async () => {
  const phone = await createSyncedPhone();
  const inspection = createClosedInspection(phone, {
    shipDate: '2027-01-07',
    memo: '../memo',
  });

  const { fileName } = await createDocument(phone, inspection);

  expect(fileName).toMatch(/^quantity-list-2027-01-07-[\dA-F]{4}-[\dA-F]{4}$/);
});

test('reports a print that did not complete, after which the PDF can be shared', async () => {
  const phone = await createSyncedPhone();
  const { filePath } = await createDocument(
    phone,
    createClosedInspection(phone),
  );
  phone.adapters.pdfExporter.hasPrinter = false;

  const { failure } = await phone.dispatch(printQuantityList(filePath));
  await phone.dispatchOrThrow(shareQuantityList(filePath));

  expect(failure.code).toBe('printIncomplete');
  expect(phone.adapters.pdfExporter.sharedDocuments).toMatchObject([
    { filePath },
  ]);
});

test('reports an error of the PDF library with its message as the detail', async () => {
  const phone = await createSyncedPhone();
  const { id } = createClosedInspection(phone);
  jest
    .spyOn(phone.adapters.pdfExporter, 'createPdf')
    .mockRejectedValue(new Error('Rendering timed out'));

  const { failure } = await phone.dispatch(
    createQuantityListPdf({ inspectionId: id }),
  );

  expect(failure).toMatchObject({
    code: 'pdfFailed',
    detail: 'Rendering timed out',
  });
});
