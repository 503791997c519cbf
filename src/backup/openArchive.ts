import type { PickedDocument } from '@/services/documentPicker';
import type { Files } from '@/services/files';

import { DATA_ENTRY_NAME, MAX_ARCHIVE_SIZE, MAX_ENTRY_SIZE, PART_ENTRY_NAME } from './format';
import { ImportRejectionError } from './importRejection';
import { listZipEntries, type ZipEntry } from './zip/listZipEntries';
import { readZipEntry } from './zip/readZipEntry';
import { openZipFile, ZipError, type ZipFile } from './zip/zipFile';

export interface ArchiveEntry {
  /** Relative to the backup's root, as in "photos/1.jpg". */
  name: string;
  /** The name of the picked ZIP file that holds the entry. */
  fileName: string;
  readContent(): Promise<Uint8Array>;
}

/** Returns the backup's entries in one picked ZIP file, without reading their content. */
export async function openArchive(
  files: Files,
  { uri, name: fileName }: PickedDocument,
): Promise<ArchiveEntry[]> {
  function rejectZipError(cause: unknown): never {
    if (!(cause instanceof ZipError)) throw cause;
    throw new ImportRejectionError({ code: cause.code, fileName }, { cause });
  }

  const zipFile = await openZipFile(files, uri);
  const zipEntries = await listEntriesWithinLimit(zipFile).catch(rejectZipError);
  const rootDirectory = findRootDirectory(zipEntries);
  if (rootDirectory === undefined) throw new ImportRejectionError({ code: 'notBackup', fileName });

  return zipEntries
    .filter((entry) => entry.name.startsWith(rootDirectory))
    .map((entry) => ({
      name: entry.name.slice(rootDirectory.length),
      fileName,
      readContent: () => readEntryWithinLimit(zipFile, entry).catch(rejectZipError),
    }));
}

export async function readJsonEntry(entry: ArchiveEntry): Promise<unknown> {
  const content = await entry.readContent();
  try {
    // The decoder drops a byte order mark. Without `fatal`, it would garble another encoding.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(content));
  } catch (cause) {
    throw new ImportRejectionError({ code: 'invalidData', location: entry.name }, { cause });
  }
}

async function listEntriesWithinLimit(zipFile: ZipFile): Promise<ZipEntry[]> {
  if (zipFile.size > MAX_ARCHIVE_SIZE) throw new ZipError('tooLarge');
  const entries = await listZipEntries(zipFile);
  const unpackedSize = entries.reduce((sum, entry) => sum + entry.size, 0);
  if (unpackedSize > MAX_ARCHIVE_SIZE) throw new ZipError('tooLarge');
  return entries;
}

async function readEntryWithinLimit(zipFile: ZipFile, entry: ZipEntry): Promise<Uint8Array> {
  if (Math.max(entry.size, entry.compressedSize) > MAX_ENTRY_SIZE) throw new ZipError('tooLarge');
  return readZipEntry(zipFile, entry);
}

/** Returns "" or the wrapper directory that macOS and Windows add when they zip a directory. */
function findRootDirectory(entries: readonly ZipEntry[]): string | undefined {
  const candidates = entries.flatMap(({ name }) => {
    const baseNameIndex = name.lastIndexOf('/') + 1;
    const isRootEntry = [DATA_ENTRY_NAME, PART_ENTRY_NAME].includes(name.slice(baseNameIndex));
    return isRootEntry ? [name.slice(0, baseNameIndex)] : [];
  });
  return candidates.sort((first, second) => first.length - second.length)[0];
}
