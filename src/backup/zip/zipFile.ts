import { Buffer } from 'buffer';

import type { Files } from '@/services/files';

export class ZipError extends Error {
  readonly code: 'notZip' | 'truncated' | 'corrupt' | 'encrypted' | 'tooLarge';

  constructor(code: ZipError['code'], options?: ErrorOptions) {
    super(`Unreadable ZIP file: ${code}`, options);
    this.code = code;
  }
}

export interface ZipFile {
  size: number;
  readRange(offset: number, length: number): Promise<Buffer>;
}

export async function openZipFile(files: Files, uri: string): Promise<ZipFile> {
  const size = (await files.getFileSize(uri)) ?? 0;
  return {
    size,
    async readRange(offset, length) {
      // A corrupt length field must not decide how much memory is allocated.
      if (offset + length > size) throw new ZipError('corrupt');
      const bytes = await files.readByteRange(uri, offset, length);
      return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
    },
  };
}
