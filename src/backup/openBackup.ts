import type { PickedDocument } from '@/services/documentPicker';
import type { Files } from '@/services/files';

import { type BackupData, type PartInfo, partSchema } from './backupSchema';
import { DATA_ENTRY_NAME, PART_ENTRY_NAME } from './format';
import { ImportRejectionError } from './importRejection';
import { type ArchiveEntry, openArchive, readJsonEntry } from './openArchive';
import { parseBackupData } from './parseBackupData';

interface OpenBackup {
  data: BackupData;
  photoEntries: { photo: BackupData['photos'][number]; entry: ArchiveEntry }[];
}

/** Validates everything in `documents` but the photos' CRCs, which reading each entry checks. */
export async function openBackup(
  files: Files,
  documents: readonly PickedDocument[],
  now: Date,
): Promise<OpenBackup> {
  const entries = new Map<string, ArchiveEntry>();
  const parts: PartInfo[] = [];
  for (const pickedDocument of documents) {
    const archiveEntries = await openArchive(files, pickedDocument);
    archiveEntries.forEach((entry) => entries.set(entry.name, entry));
    parts.push(await readPartInfo(archiveEntries, pickedDocument));
  }
  assertCompleteSet(parts);

  const dataEntry = entries.get(DATA_ENTRY_NAME);
  if (!dataEntry) {
    throw new ImportRejectionError({ code: 'invalidData', location: DATA_ENTRY_NAME });
  }
  const data = parseBackupData(await readJsonEntry(dataEntry), dataEntry.fileName, now);

  const photoEntries = data.photos.flatMap((photo) => {
    const entry = entries.get(photo.fileUri);
    return entry ? [{ photo, entry }] : [];
  });
  const missingCount = data.photos.length - photoEntries.length;
  if (missingCount > 0) {
    throw new ImportRejectionError({ code: 'missingPhotos', photoCount: missingCount });
  }
  return { data, photoEntries };
}

async function readPartInfo(
  entries: readonly ArchiveEntry[],
  { uri }: PickedDocument,
): Promise<PartInfo> {
  const partEntry = entries.find((entry) => entry.name === PART_ENTRY_NAME);
  // An unnumbered ZIP file is a set of its own.
  if (!partEntry) return { backupId: uri, partNumber: 1, partCount: 1 };
  const { data } = partSchema.safeParse(await readJsonEntry(partEntry));
  if (!data) throw new ImportRejectionError({ code: 'invalidData', location: PART_ENTRY_NAME });
  return data;
}

function assertCompleteSet(parts: readonly PartInfo[]): void {
  if (new Set(parts.map((part) => part.backupId)).size > 1) {
    throw new ImportRejectionError({ code: 'mixedBackups' });
  }
  const partCount = Math.max(...parts.map((part) => part.partCount));
  const missingNumbers = Array.from({ length: partCount }, (_, index) => index + 1).filter(
    (partNumber) => parts.every((part) => part.partNumber !== partNumber),
  );
  if (missingNumbers.length > 0) {
    throw new ImportRejectionError({
      code: 'missingParts',
      partNumbers: missingNumbers,
      partCount,
    });
  }
}
