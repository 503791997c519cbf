import { Mutex } from 'async-mutex';

import { PAGE_SIZES } from '@/domain/paper';
import type { PaperSize } from '@/domain/settings';
import { applyTimeout } from '@/services/applyTimeout';
import type { Services } from '@/services/services';

import { getOutputUri } from './outputFile';

export const RENDER_TIMEOUT_MS = 120_000;

/** Concurrent renders hang on Android. */
const renderMutex = new Mutex();

/** Renders `html` and returns the URI of the PDF, which lasts until the next launch. */
export function createPdfFile(
  { printer, files }: Pick<Services, 'printer' | 'files'>,
  { html, paperSize, fileName }: { html: string; paperSize: PaperSize; fileName: string },
): Promise<string> {
  return renderMutex.runExclusive(async () => {
    const renderedUri = await applyTimeout(
      printer.renderPdf(html, PAGE_SIZES[paperSize]),
      RENDER_TIMEOUT_MS,
      new Error(`renderPdf did not finish within ${RENDER_TIMEOUT_MS} ms`),
    );
    const outputUri = getOutputUri(files, fileName);
    await files.moveFile(renderedUri, outputUri);
    return outputUri;
  });
}
