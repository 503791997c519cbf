import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { DocumentPicker } from '@/services/documentPicker';

import { createTemporaryDirectory } from './temporaryDirectory';

export interface FakeDocument {
  name: string;
  bytes: Uint8Array;
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the result of the next `pickDocuments` call. Without one, the call is cancelled. */
  setNextDocuments(documents: readonly FakeDocument[]): void;
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let nextDocuments: FakeDocument[] = [];
  return {
    setNextDocuments(documents) {
      nextDocuments = [...documents];
    },
    async pickDocuments() {
      const directory = createTemporaryDirectory();
      return nextDocuments.splice(0).map(({ name, bytes }, index) => {
        const path = join(directory, String(index));
        writeFileSync(path, bytes);
        return { uri: pathToFileURL(path).href, name };
      });
    },
  };
}
