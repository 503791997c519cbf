import { useState } from 'react';

import type { ImportRejection } from '@/backup/importRejection';
import type { StagedImport } from '@/backup/stageImport';
import { useAsyncAction } from '@/components/useAsyncAction';
import { toErrorDetails } from '@/domain/errors';
import { useServices } from '@/services/services';
import { useCommitImportMutation, useStageImportMutation } from '@/store/backupApi';
import { playHaptic } from '@/theme/haptics';

import { useCancellableTask } from './useCancellableTask';
import { useWorkingDirectory } from './useWorkingDirectory';

type ImportState =
  | { status: 'idle' | 'cancelled' | 'staging' }
  | { status: 'staged' | 'committing' | 'committed'; stagedImport: StagedImport }
  | { status: 'rejected'; rejection: ImportRejection }
  | { status: 'failed'; error: unknown };

export function useImportFlow() {
  const { documentPicker } = useServices();
  const { progress, startTask, cancelTask } = useCancellableTask();
  const [stageImport] = useStageImportMutation();
  const [commitImport] = useCommitImportMutation();
  const [state, setState] = useState<ImportState>({ status: 'idle' });

  useWorkingDirectory('stagedImport' in state ? state.stagedImport.directoryUri : undefined);

  const chooseAction = useAsyncAction(async () => {
    // The picker copies each file to the cache, which fails on a full disk.
    const documents = await documentPicker.pickDocuments().catch((error: unknown) => {
      setState({ status: 'failed', error: toErrorDetails(error) });
      return [];
    });
    if (documents.length === 0) return;

    setState({ status: 'staging' });
    const { data, error } = await stageImport({ documents, ...startTask() });
    setState(data ?? { status: 'failed', error });
  });

  const confirmAction = useAsyncAction(async (stagedImport: StagedImport) => {
    setState({ status: 'committing', stagedImport });
    const { error } = await commitImport({ stagedImport, onProgress: startTask().onProgress });
    if (error) return setState({ status: 'failed', error });
    playHaptic('success');
    setState({ status: 'committed', stagedImport });
  });

  return {
    state,
    progress,
    isChoosing: chooseAction.isRunning,
    chooseBackup: chooseAction.run,
    cancelStaging: cancelTask,
    confirmImport: confirmAction.run,
  };
}
