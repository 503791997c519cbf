import { randomUUID } from 'expo-crypto';

import { type Timestamp, toCalendarDate } from '@/domain/calendarDate';
import { type ChildSummary, summarizeChildren } from '@/domain/journalRows';
import { type Files, resolveDocumentUri } from '@/services/files';

import type { BackupDependencies } from './backupDependencies';
import type { PartInfo } from './backupSchema';
import { DATA_ENTRY_NAME, FORMAT_NAME, MAX_PART_SIZE, PART_ENTRY_NAME } from './format';
import { CancellationError, startProgress, type TaskOptions } from './progress';
import { type IncompleteTooth, readSnapshot } from './readSnapshot';
import { splitIntoParts } from './splitIntoParts';
import { createWorkingDirectoryUri, deleteWorkingDirectory } from './workingDirectory';
import { writeZip, type ZipSource } from './zip/writeZip';

export interface BackupFile {
  uri: string;
  name: string;
  /** In bytes. */
  size: number;
}

export interface ExportedBackup {
  /** Holds `backupFiles`. The caller deletes it when they have been shared. */
  directoryUri: string;
  backupFiles: BackupFile[];
  exportedAt: Timestamp;
  children: ChildSummary[];
  missingPhotoCount: number;
  incompleteTeeth: IncompleteTooth[];
}

type ExportResult = { status: 'exported'; backup: ExportedBackup } | { status: 'cancelled' };

export interface ExportInput extends TaskOptions {
  /** In bytes. */
  maxPartSize?: number;
}

/** Writes the journal to one ZIP file in the cache, or to a numbered set if it is too large. */
export async function exportBackup(
  dependencies: BackupDependencies,
  { maxPartSize = MAX_PART_SIZE, ...taskOptions }: ExportInput,
): Promise<ExportResult> {
  const { files } = dependencies.services;
  const { data, fileSizes, ...missingPhotoReport } = await readSnapshot(dependencies);

  const advanceProgress = startProgress(fileSizes.size, taskOptions);
  const photoSources = Array.from(fileSizes, ([fileUri, size]) => ({
    name: fileUri,
    size,
    async readContent() {
      await advanceProgress();
      return files.readBytes(resolveDocumentUri(files, fileUri));
    },
  }));
  const sources = [createJsonSource(DATA_ENTRY_NAME, data), ...photoSources];

  const directoryUri = createWorkingDirectoryUri(files);
  const baseName = `${FORMAT_NAME}-${toCalendarDate(new Date(data.exportedAt))}`;
  try {
    const parts = splitIntoParts(sources, maxPartSize);
    const backup = {
      directoryUri,
      backupFiles: await writeParts(files, directoryUri, baseName, parts),
      exportedAt: data.exportedAt,
      children: summarizeChildren(data),
      ...missingPhotoReport,
    };
    return { status: 'exported', backup };
  } catch (error) {
    await deleteWorkingDirectory(files, directoryUri);
    if (error instanceof CancellationError) return { status: 'cancelled' };
    throw error;
  }
}

async function writeParts(
  files: Files,
  directoryUri: string,
  baseName: string,
  parts: readonly ZipSource[][],
): Promise<BackupFile[]> {
  const backupId = randomUUID();
  const partCount = parts.length;
  const isNumbered = partCount > 1;
  const backupFiles: BackupFile[] = [];
  for (const [index, sources] of parts.entries()) {
    const partInfo: PartInfo = { backupId, partNumber: index + 1, partCount };
    const partSources = isNumbered ? [createJsonSource(PART_ENTRY_NAME, partInfo)] : [];
    const suffix = isNumbered ? `-part-${partInfo.partNumber}-of-${partCount}` : '';
    const name = `${baseName}${suffix}.zip`;
    const uri = directoryUri + name;
    backupFiles.push({ uri, name, size: await writeZip(files, uri, [...partSources, ...sources]) });
  }
  return backupFiles;
}

function createJsonSource(name: string, value: object) {
  // JSZip encodes a string in blocks, and corrupts an emoji that spans two of them.
  const content = new TextEncoder().encode(JSON.stringify(value, null, 2));
  return { name, size: content.length, readContent: async () => content };
}
