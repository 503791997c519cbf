import * as fs from 'node:fs';
import { dirname } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import type { Files } from '@/services/files';

function createParentDirectory(uri: string): string {
  const path = fileURLToPath(uri);
  fs.mkdirSync(dirname(path), { recursive: true });
  return path;
}

function readByteRange(uri: string, offset: number, length: number): Uint8Array {
  const descriptor = fs.openSync(fileURLToPath(uri), 'r');
  const bytes = new Uint8Array(length);
  const byteCount = fs.readSync(descriptor, bytes, 0, length, offset);
  fs.closeSync(descriptor);
  return bytes.subarray(0, byteCount);
}

/** Real files under `containerDirectory`. The calls are synchronous, so fake timers cannot race them. */
export function createNodeFiles(containerDirectory: string): Files {
  const containerUri = pathToFileURL(containerDirectory).href;
  return {
    documentDirectory: `${containerUri}/documents/`,
    cacheDirectory: `${containerUri}/cache/`,
    getFileSize: async (uri) =>
      fs.statSync(fileURLToPath(uri), { throwIfNoEntry: false })?.size ?? null,
    readBytes: async (uri) => readByteRange(uri, 0, fs.statSync(fileURLToPath(uri)).size),
    readByteRange: async (uri, offset, length) => readByteRange(uri, offset, length),
    readBase64: async (uri) => fs.readFileSync(fileURLToPath(uri), 'base64'),
    writeBytes: async (uri, bytes) => fs.writeFileSync(createParentDirectory(uri), bytes),
    async openWriter(uri) {
      const descriptor = fs.openSync(createParentDirectory(uri), 'w');
      return {
        writeBytes: async (bytes) => fs.writeFileSync(descriptor, bytes),
        close: async () => fs.closeSync(descriptor),
      };
    },
    moveFile: async (sourceUri, destinationUri) =>
      fs.renameSync(fileURLToPath(sourceUri), createParentDirectory(destinationUri)),
    deleteFile: async (uri) => fs.rmSync(fileURLToPath(uri), { force: true }),
    deleteDirectory: async (uri) => fs.rmSync(fileURLToPath(uri), { recursive: true, force: true }),
  };
}

/** Returns the sorted, relative paths of all files under `directoryUri`. */
export function listFiles(directoryUri: string): string[] {
  const directory = fileURLToPath(directoryUri);
  if (!fs.existsSync(directory)) return [];
  return [...fs.readdirSync(directory, { recursive: true, encoding: 'utf8' })]
    .filter((path) => fs.statSync(`${directory}/${path}`).isFile())
    .sort();
}
