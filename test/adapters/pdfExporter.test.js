import path from 'node:path';
import { mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import { generatePDF } from 'react-native-html-to-pdf';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { pdfExporter } from '../../src/adapters/pdfExporter';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/cache',
  mkdir: jest.fn(),
  moveFile: jest.fn(),
}));
jest.mock('react-native-html-to-pdf', () => ({ generatePDF: jest.fn() }));
jest.mock('react-native-print', () => ({ print: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const FILE_PATH = '/cache/list.pdf';

function createPdf(paper = 'A4') {
  return pdfExporter.createPdf({ html: '<p>1</p>', paper, fileName: 'list' });
}

function startStalledConversion() {
  generatePDF.mockReturnValueOnce(new Promise(() => {}));
  return createPdf().catch(error => error);
}

beforeEach(() => {
  jest.useFakeTimers();
  generatePDF.mockReset().mockResolvedValue({ filePath: '/temporary/1.pdf' });
});

afterEach(() => jest.runAllTimersAsync());

test.each([
  ['A4', 595, 842],
  ['Letter', 612, 792],
])(
  'converts to white %s pages without padding',
  async (paper, width, height) => {
    await createPdf(paper);
    expect(generatePDF).toHaveBeenCalledWith({
      html: '<p>1</p>',
      width,
      height,
      padding: 0,
      bgColor: '#FFFFFF',
    });
  },
);

test('moves the PDF to the cache directory under its file name', async () => {
  const filePath = await createPdf();
  expect(filePath).toMatch(/^\/cache\/.+\/list\.pdf$/);
  expect(mkdir).toHaveBeenLastCalledWith(path.dirname(filePath));
  expect(moveFile).toHaveBeenLastCalledWith('/temporary/1.pdf', filePath);
});

test('returns a new path for the same file name', async () => {
  expect(await createPdf()).not.toBe(await createPdf());
});

test('does not start a conversion while another one runs', async () => {
  startStalledConversion();
  createPdf();
  await jest.advanceTimersByTimeAsync(59000);
  expect(generatePDF).toHaveBeenCalledTimes(1);
});

test('rejects a conversion that exceeds the timeout', async () => {
  const conversion = startStalledConversion();
  await jest.advanceTimersByTimeAsync(60000);
  expect((await conversion).message).toBe(
    'generatePDF timed out after 60000 ms',
  );
});

test('runs the next conversion after a failure', async () => {
  generatePDF.mockRejectedValueOnce(new Error('Layout failed'));
  const results = await Promise.allSettled([createPdf(), createPdf()]);
  expect(results.map(({ status }) => status)).toEqual([
    'rejected',
    'fulfilled',
  ]);
});

test('prints a path without a URL scheme', async () => {
  await pdfExporter.printPdf(FILE_PATH);
  expect(RNPrint.print).toHaveBeenCalledWith({
    filePath: FILE_PATH,
    jobName: 'list.pdf',
  });
});

test.each([
  ['list.pdf', true],
  [null, false],
  [undefined, false],
])('maps print result %s to %s', async (result, expectedIsPrinted) => {
  RNPrint.print.mockResolvedValueOnce(result);
  expect(await pdfExporter.printPdf(FILE_PATH)).toBe(expectedIsPrinted);
});

test('shares a file URL and tolerates a dismissal', async () => {
  await pdfExporter.sharePdf(FILE_PATH);
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/list.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});
