import { act, screen } from '@testing-library/react-native';
import {
  closeInspection,
  getButton,
  pressButton,
  pressControl,
} from '../support/appSteps';
import { advanceTime, installFakeTimers } from '../support/fakeTimers';
import { launchScanScreen } from '../support/scanSteps';

const LABELS = ['MF008000001', 'MF012000001'];

async function launchClosedSummary() {
  const app = await launchScanScreen({ labels: LABELS });
  await closeInspection();
  return app;
}

// The returned PdfView calls neither onLoad nor onError.
async function launchWithLoadingPreview() {
  const app = await launchClosedSummary();
  const PdfView = jest.fn(() => null);
  app.adapters.PdfView = PdfView;
  await pressButton('Quantity list');
  installFakeTimers();
  return PdfView;
}

test("previews the PDF in the customer's layout", async () => {
  const app = await launchClosedSummary();

  await pressButton('Quantity list');

  const { documents } = app.adapters.pdfExporter;
  expect(documents).toMatchObject([
    { filePath: app.pdfViewer.getProps().filePath },
  ]);
  expect(
    screen.getByRole('radio', { name: 'One page per store' }),
  ).toBeChecked();
});

test('prints the other layout after the user selects it', async () => {
  const app = await launchClosedSummary();
  await pressButton('Quantity list');

  await pressControl('radio', 'All stores');
  await pressButton('Print');

  const [{ html }] = app.adapters.pdfExporter.printedDocuments;
  expect(html).toMatch(/Page 1 of 1.*Station Front.*Riverside/s);
});

test('disables Print and Share PDF until the selected layout is created', async () => {
  const app = await launchClosedSummary();
  await pressButton('Quantity list');
  jest
    .spyOn(app.adapters.pdfExporter, 'createPdf')
    .mockReturnValue(new Promise(() => {}));

  await pressControl('radio', 'All stores');

  expect(screen.getByText('Creating the quantity list')).toBeOnTheScreen();
  expect(getButton('Print')).toBeDisabled();
  expect(getButton('Share PDF')).toBeDisabled();
});

test('prints DRAFT for an open inspection', async () => {
  const app = await launchScanScreen({ labels: LABELS });
  await pressButton('Finish');

  await pressButton('Quantity list');
  await pressButton('Print');

  expect(app.adapters.pdfExporter.printedDocuments[0].html).toContain('DRAFT');
});

test('shares the previewed PDF offline', async () => {
  const app = await launchClosedSummary();
  await app.setOnline(false);
  await pressButton('Quantity list');

  await pressButton('Share PDF');

  expect(app.adapters.pdfExporter.sharedDocuments).toMatchObject([
    { filePath: app.pdfViewer.getProps().filePath },
  ]);
});

test('offers to share the PDF when printing does not complete', async () => {
  const app = await launchClosedSummary();
  app.adapters.pdfExporter.hasPrinter = false;
  await pressButton('Quantity list');

  await pressButton('Print');
  await pressButton(/share the PDF instead/);

  expect(app.adapters.pdfExporter.sharedDocuments).toHaveLength(1);
});

test('shows the failure when sharing fails', async () => {
  const app = await launchClosedSummary();
  jest
    .spyOn(app.adapters.pdfExporter, 'sharePdf')
    .mockRejectedValue(new Error('no share target'));
  await pressButton('Quantity list');

  await pressButton('Share PDF');

  expect(screen.getByText('The PDF could not be shared.')).toBeOnTheScreen();
});

test('offers a retry when the PDF cannot be created', async () => {
  const app = await launchClosedSummary();
  jest
    .spyOn(app.adapters.pdfExporter, 'createPdf')
    .mockRejectedValueOnce(new Error('timeout'));
  await pressButton('Quantity list');
  expect(screen.getByText(/could not be created/)).toBeOnTheScreen();

  await pressButton('Try again');

  expect(getButton('Print')).toBeEnabled();
});

test('prints when only the preview fails', async () => {
  const app = await launchClosedSummary();
  app.pdfViewer.loadError = new Error('render failed');
  await pressButton('Quantity list');
  await screen.findByText(/The preview can.t be shown/);

  await pressButton('Print');

  expect(app.adapters.pdfExporter.printedDocuments).toHaveLength(1);
});

test('defers Back until the preview has loaded', async () => {
  const PdfView = await launchWithLoadingPreview();

  await pressButton('Back');
  expect(screen.getByText('Print')).toBeOnTheScreen();

  await act(async () => PdfView.mock.lastCall[0].onLoad());
  await advanceTime(0);
  expect(screen.getByText('Summary')).toBeOnTheScreen();
});

test('completes Back after 3 s when the preview never loads', async () => {
  await launchWithLoadingPreview();

  await pressButton('Back');
  await advanceTime(3000);

  expect(screen.getByText('Summary')).toBeOnTheScreen();
});
