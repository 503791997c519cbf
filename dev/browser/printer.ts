import { captureRef } from 'react-native-view-shot';

import { CSS_PIXELS_PER_POINT } from '@/domain/paper';
import type { Files } from '@/services/files';
import type { Printer } from '@/services/printer';

const RASTER_SCALE = 2;

/** Draws one child of `<body>` through an SVG image, and returns it as a JPEG data URL. */
async function rasterizePage(source: Document, page: Element, width: number, height: number) {
  source.body.replaceChildren(page);
  const xhtml = new XMLSerializer().serializeToString(source.documentElement);
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><foreignObject width="100%" height="100%">${xhtml}</foreignObject></svg>`,
  )}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = width * RASTER_SCALE;
  canvas.height = height * RASTER_SCALE;
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', 0.9);
}

/** Returns a copy without what html2canvas draws wrongly: a parent's transform and `object-fit`. */
function mountCaptureCopy(element: HTMLElement): HTMLElement {
  const copy = document.importNode(element, true);
  for (const image of copy.querySelectorAll('img')) {
    const replacement = document.createElement('div');
    replacement.style.cssText = `position: absolute; inset: 0; background: url("${image.src}") center / cover`;
    image.replaceWith(replacement);
  }
  copy.style.cssText += 'position: fixed; top: 0; z-index: -1';
  return document.body.appendChild(copy);
}

/** A web page cannot print to a file, so these PDFs hold a picture of each page. */
export function createBrowserPrinter(files: Files): Printer {
  return {
    async renderPdf(html, { width, height }) {
      // Metro cannot load the tslib that pdf-lib's ES module build imports.
      const { PDFDocument } = await import('pdf-lib/cjs');
      const pdf = await PDFDocument.create();
      const source = new DOMParser().parseFromString(html, 'text/html');
      for (const page of Array.from(source.body.children)) {
        const jpeg = await rasterizePage(
          source,
          page,
          width * CSS_PIXELS_PER_POINT,
          height * CSS_PIXELS_PER_POINT,
        );
        pdf.addPage([width, height]).drawImage(await pdf.embedJpg(jpeg), { width, height });
      }
      const uri = `${files.cacheDirectory}Print/${crypto.randomUUID()}.pdf`;
      await files.writeBytes(uri, await pdf.save());
      return uri;
    },

    async renderJpeg({ current: element }, imageSize) {
      if (!(element instanceof HTMLElement)) throw new Error('viewRef holds no mounted element');
      const copy = mountCaptureCopy(element);
      try {
        const dataUri = await captureRef(copy, { ...imageSize, format: 'jpg', result: 'data-uri' });
        return await files.readBytes(dataUri);
      } finally {
        copy.remove();
      }
    },

    async printPdf(uri) {
      const bytes = new Uint8Array(await files.readBytes(uri));
      window.open(URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' })));
      return 'completed';
    },
  };
}
