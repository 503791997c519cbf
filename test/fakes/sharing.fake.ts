import type { Files } from '@/services/files';
import type { Sharing } from '@/services/sharing';

interface SharedFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

interface FakeSharing extends Sharing {
  /** Returns each file as it was when it was shared. */
  getSharedFiles(): SharedFile[];
}

export function createFakeSharing(files: Files): FakeSharing {
  const sharedFiles: SharedFile[] = [];
  return {
    async shareFile(uri, mimeType) {
      const name = decodeURIComponent(uri.slice(uri.lastIndexOf('/') + 1));
      sharedFiles.push({ name, mimeType, bytes: await files.readBytes(uri) });
    },
    getSharedFiles: () => sharedFiles,
  };
}
