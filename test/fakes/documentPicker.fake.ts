import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { DocumentPicker, PickedDocument } from '@/services/documentPicker';

import { createTemporaryDirectory } from '../node/temporaryDirectory';

export interface FakeDocument {
  name: string;
  bytes: Uint8Array;
}

interface FakeDocumentPicker extends DocumentPicker {
  /** Sets the result of the next `pickDocuments` call. Without one, the call is cancelled. */
  setNextDocuments(documents: readonly FakeDocument[]): void;
}

/** Writes `documents` to temporary files, as the picker does. */
export function copyDocuments(documents: readonly FakeDocument[]): PickedDocument[] {
  const directory = createTemporaryDirectory();
  return documents.map(({ name, bytes }, index) => {
    const path = join(directory, String(index));
    writeFileSync(path, bytes);
    return { uri: pathToFileURL(path).href, name };
  });
}

export function createFakeDocumentPicker(): FakeDocumentPicker {
  let nextDocuments: FakeDocument[] = [];
  return {
    setNextDocuments(documents) {
      nextDocuments = [...documents];
    },
    pickDocuments: async () => copyDocuments(nextDocuments.splice(0)),
  };
}
