import './installBuffer';

import JSZip from 'jszip';

import type { Files } from '@/services/files';

export interface ZipSource {
  name: string;
  readContent: () => Promise<Uint8Array>;
}

type StreamListener = (chunkOrError?: unknown) => void;

/**
 * JSZip reads a promise at once, but resumes a stream only when it reaches that entry. It uses
 * just these three methods, which is undocumented, so package.json pins its version.
 */
function createLazyStream(readContent: ZipSource['readContent']): NodeJS.ReadableStream {
  const listeners: Record<string, StreamListener> = {};
  const stream = {
    on(event: string, listener: StreamListener): unknown {
      listeners[event] = listener;
      return stream;
    },
    pause() {},
    resume() {
      readContent()
        .then((content) => {
          listeners.data?.(content);
          listeners.end?.();
        })
        .catch((error: unknown) => listeners.error?.(error));
    },
  };
  return stream as NodeJS.ReadableStream;
}

/** Writes an uncompressed ZIP file, with one source in memory at a time. Returns its size. */
export async function writeZip(
  files: Files,
  uri: string,
  sources: readonly ZipSource[],
): Promise<number> {
  const writer = await files.openWriter(uri);
  const pendingChunks: Uint8Array[] = [];
  let size = 0;

  async function writePendingChunks() {
    for (const chunk of pendingChunks.splice(0)) {
      await writer.writeBytes(chunk);
      size += chunk.length;
    }
  }

  const zip = new JSZip();
  for (const { name, readContent } of sources) {
    const stream = createLazyStream(() => writePendingChunks().then(readContent));
    zip.file(name, stream);
  }

  try {
    await new Promise<void>((resolve, reject) => {
      zip
        .generateInternalStream({ type: 'uint8array', compression: 'STORE' })
        .on('data', (chunk) => pendingChunks.push(chunk))
        .on('error', reject)
        .on('end', resolve)
        .resume();
    });
    await writePendingChunks();
    return size;
  } finally {
    await writer.close();
  }
}
