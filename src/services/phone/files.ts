import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { Files } from '../files';

function createEmptyFile(uri: string): File {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export function createPhoneFiles(): Files {
  return {
    documentDirectory: Paths.document.uri,
    cacheDirectory: Paths.cache.uri,

    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    readBytes: async (uri) => new File(uri).bytes(),

    async readByteRange(uri, offset, length) {
      const handle = new File(uri).open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },

    readBase64: async (uri) => new File(uri).base64(),

    writeBytes: async (uri, bytes) => createEmptyFile(uri).write(bytes),

    async openWriter(uri) {
      const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
      return {
        writeBytes: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },

    async moveFile(sourceUri, destinationUri) {
      const destination = new File(destinationUri);
      destination.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(sourceUri).move(destination, { overwrite: true });
    },

    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },

    async deleteDirectory(uri) {
      const directory = new Directory(uri);
      if (directory.exists) directory.delete();
    },
  };
}
