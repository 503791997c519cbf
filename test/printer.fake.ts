import type { Size } from '@/domain/paper';
import type { Files } from '@/services/files';
import type { Printer, PrintStatus } from '@/services/printer';

interface RenderedDocument {
  html: string;
  pageSize: Size;
}

/** Its "PDF" files hold the HTML that they were rendered from. */
export function createFakePrinter(files: Files) {
  const renderedDocuments: RenderedDocument[] = [];
  const printedUris: string[] = [];
  let printOutcome: PrintStatus | 'failed' = 'completed';

  const printer: Printer = {
    async renderPdf(html, pageSize) {
      renderedDocuments.push({ html, pageSize });
      const uri = `${files.cacheDirectory}Print/${renderedDocuments.length}.pdf`;
      await files.writeBytes(uri, Buffer.from(html));
      return uri;
    },
    async printPdf(uri) {
      if (printOutcome === 'failed') throw new Error(`The print job for ${uri} failed`);
      if (printOutcome === 'completed') printedUris.push(uri);
      return printOutcome;
    },
  };

  return {
    ...printer,
    getRenderedDocuments: () => [...renderedDocuments],
    getPrintedUris: () => [...printedUris],
    setPrintOutcome(outcome: typeof printOutcome) {
      printOutcome = outcome;
    },
  };
}
