import { Buffer } from 'buffer';

import type { Files } from '@/services/files';

const openCache = () => caches.open('files');

/** Resolves once public/fileWorker.js answers this page's requests for file URIs. */
export async function startFileWorker(): Promise<void> {
  const { serviceWorker } = navigator;
  await serviceWorker.register('/fileWorker.js');
  if (serviceWorker.controller) return;
  const controllerChange = new Promise((resolve) =>
    serviceWorker.addEventListener('controllerchange', resolve),
  );
  (await serviceWorker.ready).active?.postMessage('claim');
  await controllerChange;
}

/** Also reads the blob:, data: and asset URIs that Expo's libraries return in a browser. */
async function findBlob(uri: string): Promise<Blob | undefined> {
  const isStoredFile = uri.startsWith(`${location.origin}/files/`);
  const response = await (isStoredFile ? caches.match(uri) : fetch(uri));
  return response?.blob();
}

async function readBlob(uri: string): Promise<Blob> {
  const blob = await findBlob(uri);
  if (!blob) throw new Error(`No file exists at ${uri}`);
  return blob;
}

async function writeBlob(uri: string, blob: Blob): Promise<void> {
  await (await openCache()).put(uri, new Response(blob));
}

async function deleteFile(uri: string): Promise<void> {
  await (await openCache()).delete(uri);
}

async function toBytes(blob: Blob): Promise<Uint8Array> {
  return new Uint8Array(await blob.arrayBuffer());
}

export function createBrowserFiles(): Files {
  return {
    documentDirectory: `${location.origin}/files/documents/`,
    cacheDirectory: `${location.origin}/files/cache/`,
    getFileSize: async (uri) => (await findBlob(uri))?.size ?? null,
    readBytes: async (uri) => toBytes(await readBlob(uri)),
    readByteRange: async (uri, offset, length) =>
      toBytes((await readBlob(uri)).slice(offset, offset + length)),
    readBase64: async (uri) => Buffer.from(await toBytes(await readBlob(uri))).toString('base64'),
    writeBytes: (uri, bytes) => writeBlob(uri, new Blob([bytes.slice()])),
    async openWriter(uri) {
      const chunks: Blob[] = [];
      return {
        async writeBytes(bytes) {
          chunks.push(new Blob([bytes.slice()]));
        },
        close: () => writeBlob(uri, new Blob(chunks)),
      };
    },
    async moveFile(sourceUri, destinationUri) {
      await writeBlob(destinationUri, await readBlob(sourceUri));
      await deleteFile(sourceUri);
    },
    deleteFile,
    async deleteDirectory(uri) {
      for (const request of await (await openCache()).keys()) {
        if (request.url.startsWith(uri)) await deleteFile(request.url);
      }
    },
  };
}
