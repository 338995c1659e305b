import { createFakePdfExporter } from '../../fakes/fakePdfExporter.mjs';
import { loadDeviceSettings } from '../deviceSettings';

function printHtml(html) {
  const frame = document.createElement('iframe');
  frame.hidden = true;
  frame.srcdoc = html;
  frame.addEventListener('load', () => {
    frame.contentWindow.addEventListener('afterprint', () => frame.remove());
    frame.contentWindow.print();
  });
  document.body.append(frame);
}

function downloadHtml({ html, fileName }) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([html], { type: 'text/html' }));
  link.download = `${fileName}.html`;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Creates a `pdfExporter` adapter that prints or downloads the document's HTML. */
export function createBrowserPdfExporter() {
  const { createPdf, getDocument } = createFakePdfExporter();
  return {
    createPdf,
    getDocument,
    async printPdf(filePath) {
      const { hasPrinter } = loadDeviceSettings();
      if (hasPrinter) {
        printHtml(getDocument(filePath).html);
      }
      return hasPrinter;
    },
    async sharePdf(filePath) {
      downloadHtml(getDocument(filePath));
    },
  };
}
