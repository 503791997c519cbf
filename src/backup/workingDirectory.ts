import { randomUUID } from 'expo-crypto';

import { type Files, getTemporaryDirectory } from '@/services/files';

/** Returns a new URI for one export or import, so that no cleanup touches another's files. */
export function createWorkingDirectoryUri(files: Files): string {
  return `${getTemporaryDirectory(files)}backup-${randomUUID()}/`;
}

/** Never rejects: the next launch deletes the whole temporary directory. */
export async function deleteWorkingDirectory(files: Files, directoryUri: string): Promise<void> {
  try {
    await files.deleteDirectory(directoryUri);
  } catch (error) {
    console.warn(`Failed to delete ${directoryUri}`, error);
  }
}
