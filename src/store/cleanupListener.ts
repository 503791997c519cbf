import { deleteAbandonedFiles } from '@/photos/fileCleanup';
import { getTemporaryDirectory } from '@/services/files';

import type { Listener } from './listener';
import { appActivated } from './runtimeSlice';

/** Deletes the previous run's files. It runs once, because later files may be in use. */
export function createCleanupListener(): Listener {
  let hasRun = false;
  return {
    name: 'cleanup',
    isTrigger: appActivated.match,
    async runEffect({ database, services: { files } }) {
      if (hasRun) return;
      hasRun = true;
      await deleteAbandonedFiles(database, files);
      await files.deleteDirectory(getTemporaryDirectory(files));
    },
  };
}
