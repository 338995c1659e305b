/** Creates a `pdfExporter` adapter that keeps each document's HTML in memory. */
export function createFakePdfExporter() {
  const pdfExporter = {
    hasPrinter: true,
    documents: [],
    printedDocuments: [],
    sharedDocuments: [],
    getDocument(filePath) {
      const document = pdfExporter.documents.find(
        candidate => candidate.filePath === filePath,
      );
      if (!document) {
        throw new Error(`filePath "${filePath}" was not returned by createPdf`);
      }
      return document;
    },
    async createPdf({ html, paper, fileName }) {
      const filePath = `/cache/${pdfExporter.documents.length}/${fileName}.pdf`;
      pdfExporter.documents.push({ filePath, html, paper, fileName });
      return filePath;
    },
    async printPdf(filePath) {
      const document = pdfExporter.getDocument(filePath);
      if (pdfExporter.hasPrinter) {
        pdfExporter.printedDocuments.push(document);
      }
      return pdfExporter.hasPrinter;
    },
    async sharePdf(filePath) {
      pdfExporter.sharedDocuments.push(pdfExporter.getDocument(filePath));
    },
  };
  return pdfExporter;
}
