import { useEffect } from 'react';

import { useDiscardBackupFilesMutation } from '@/store/backupApi';

/** Deletes the directory when `directoryUri` changes or the screen closes. */
export function useWorkingDirectory(directoryUri: string | undefined): void {
  const [discardBackupFiles] = useDiscardBackupFilesMutation();
  useEffect(() => {
    if (directoryUri) return () => void discardBackupFiles(directoryUri);
  }, [directoryUri, discardBackupFiles]);
}
