import type { Size } from '@/domain/paper';
import type { Files } from '@/services/files';
import type { Printer, PrintStatus } from '@/services/printer';

interface RenderedDocument {
  html: string;
  pageSize: Size;
}

/** Its "PDF" files hold their HTML, and its "JPEG" files their size. */
export function createFakePrinter(files: Files) {
  const renderedDocuments: RenderedDocument[] = [];
  const printedUris: string[] = [];
  let printOutcome: PrintStatus | 'failed' = 'completed';
  let renderDurationMs = 0;

  const printer: Printer = {
    async renderPdf(html, pageSize) {
      renderedDocuments.push({ html, pageSize });
      const uri = `${files.cacheDirectory}Print/${renderedDocuments.length}.pdf`;
      if (renderDurationMs > 0) {
        await new Promise((resolve) => setTimeout(resolve, renderDurationMs));
      }
      await files.writeBytes(uri, Buffer.from(html));
      return uri;
    },
    renderJpeg: async (_viewRef, { width, height }) => Buffer.from(`${width}x${height}`),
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
    setRenderDuration(durationMs: number) {
      renderDurationMs = durationMs;
    },
    setPrintOutcome(outcome: typeof printOutcome) {
      printOutcome = outcome;
    },
  };
}
