import {
  CachesDirectoryPath,
  mkdir,
  moveFile,
} from '@dr.pogodin/react-native-fs';
import { PAPER_SIZES } from '@tallybay/domain';
import { generatePDF } from 'react-native-html-to-pdf';
import RNPrint from 'react-native-print';
import Share from 'react-native-share';
import { v4 as createUuid } from 'uuid';

const CONVERSION_TIMEOUT_MS = 60000;

let conversionQueue = Promise.resolve();

// On iOS, generatePDF never settles when its web view fails to load.
function generatePdfWithTimeout(options) {
  let timeoutId;
  const timeout = new Promise((resolve, reject) => {
    const message = `generatePDF timed out after ${CONVERSION_TIMEOUT_MS} ms`;
    timeoutId = setTimeout(
      () => reject(new Error(message)),
      CONVERSION_TIMEOUT_MS,
    );
  });
  return Promise.race([generatePDF(options), timeout]).finally(() =>
    clearTimeout(timeoutId),
  );
}

async function convertHtml({ html, paper, fileName }) {
  const temporaryFile = await generatePdfWithTimeout({
    html,
    ...PAPER_SIZES[paper],
    // The iOS defaults are 10 points and beige; Android ignores both options.
    padding: 0,
    bgColor: '#FFFFFF',
  });
  // PdfView reloads only for a new path, and Android shares only from the cache directory.
  const outputDirectory = `${CachesDirectoryPath}/documents/${createUuid()}`;
  const filePath = `${outputDirectory}/${fileName}.pdf`;
  await mkdir(outputDirectory);
  await moveFile(temporaryFile.filePath, filePath);
  return filePath;
}

export const pdfExporter = {
  // The native module has one web view, so conversions must not overlap.
  createPdf(document) {
    const conversion = conversionQueue.then(() => convertHtml(document));
    conversionQueue = Promise.allSettled([conversion]);
    return conversion;
  },
  async printPdf(filePath) {
    const jobName = filePath.split('/').pop();
    return Boolean(await RNPrint.print({ filePath, jobName }));
  },
  async sharePdf(filePath) {
    await Share.open({
      url: `file://${filePath}`,
      type: 'application/pdf',
      failOnCancel: false,
    });
  },
};
