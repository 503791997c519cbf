import type { ImageEncoder } from '@/services/imageEncoder';
import { createPortraitPhoto } from '@test/factories/keepsakes';
import { createNodeFiles } from '@test/node/nodeFiles';
import { createTemporaryDirectory } from '@test/node/temporaryDirectory';

import { encodePrintPhoto } from './encodePrintPhoto';

/** Returns each long edge at which a 3:4 photo is encoded for a square of 300 CSS pixels. */
async function listEncodedLongEdges(bytesPerPixel: number): Promise<number[]> {
  const files = createNodeFiles(createTemporaryDirectory());
  const longEdges: number[] = [];
  const imageEncoder: ImageEncoder = {
    async encodeJpeg(_sourceUri, { maxLongEdge }) {
      longEdges.push(maxLongEdge);
      const image = {
        uri: `${files.cacheDirectory}scaled.jpg`,
        width: maxLongEdge * 0.75,
        height: maxLongEdge,
      };
      await files.writeBytes(image.uri, new Uint8Array(image.width * image.height * bytesPerPixel));
      return image;
    },
  };
  await encodePrintPhoto({ files, imageEncoder }, createPortraitPhoto('tooth', 0), {
    width: 300,
    height: 300,
  });
  return longEdges;
}

it('scales a photo so that its short edge covers the printed size at 216 dpi', async () => {
  expect(await listEncodedLongEdges(0.15)).toEqual([900]);
});

it('scales a photo that compresses badly further, until it is within its size limit', async () => {
  expect(await listEncodedLongEdges(0.5)).toEqual([900, 720, 540]);
});
