import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';
import sharp from 'sharp';

import { composeKeepsake, type DocumentContext } from '@/documents/composeKeepsake';
import type { Keepsake } from '@/domain/keepsake';
import type { JpegOptions } from '@/services/imageEncoder';
import { EMPTY_LOCALE } from '@test/factories/deviceLocales';
import { createNodeFiles } from '@test/node/nodeFiles';

const files = createNodeFiles(resolve('test-results/keepsake-files'));
const jpegCache = new Map<number, Buffer>();

function readFont(path: string): string {
  return readFileSync(require.resolve(`@expo-google-fonts/${path}.ttf`), 'base64');
}

/** Every photo is noise, which compresses worse than any picture from a camera. */
async function encodeNoise(_sourceUri: string, { maxLongEdge, quality }: JpegOptions) {
  const size = { width: Math.round(maxLongEdge * 0.75), height: maxLongEdge };
  const noise = { type: 'gaussian', mean: 128, sigma: 40 } as const;
  const jpeg =
    jpegCache.get(maxLongEdge) ??
    (await sharp({ create: { ...size, channels: 3, background: 'gray', noise } })
      .jpeg({ quality: quality * 100 })
      .toBuffer());
  jpegCache.set(maxLongEdge, jpeg);
  const uri = `${files.cacheDirectory}${randomUUID()}.jpg`;
  await files.writeBytes(uri, jpeg);
  return { uri, ...size };
}

const CONTEXT: DocumentContext = {
  deviceLocale: EMPTY_LOCALE,
  fonts: {
    sans: readFont('dm-sans/400Regular/DMSans_400Regular'),
    sansBold: readFont('dm-sans/700Bold/DMSans_700Bold'),
    display: readFont('fraunces/700Bold/Fraunces_700Bold'),
    handwriting: readFont('caveat/600SemiBold/Caveat_600SemiBold'),
  },
  services: { files, imageEncoder: { encodeJpeg: encodeNoise } },
};

/** Returns the HTML that the app previews and prints for `keepsake`. */
export async function composeHtml(keepsake: Keepsake): Promise<string> {
  const { signal } = new AbortController();
  const html = await composeKeepsake(CONTEXT, keepsake, { signal, onProgress: () => {} });
  if (html === null) throw new Error('composeKeepsake returned null without being aborted');
  return html;
}
