import type { CommitImportInput } from '@/backup/commitImport';
import type { ExportInput } from '@/backup/exportBackup';
import type { StageImportInput } from '@/backup/stageImport';

import { api, TAG_TYPES, toQueryFn } from './api';
import { settingsLoaded } from './settingsSlice';
import type { StoreContext } from './storeContext';

// Each module is loaded on first use, so that the launch evaluates no ZIP code.

async function runExport(context: StoreContext, input: ExportInput) {
  const { exportBackup } = await import('@/backup/exportBackup');
  return exportBackup(context, input);
}

async function runStageImport(context: StoreContext, input: StageImportInput) {
  const { stageImport } = await import('@/backup/stageImport');
  return stageImport(context, input);
}

async function runCommitImport(context: StoreContext, input: CommitImportInput) {
  const { commitImport } = await import('@/backup/commitImport');
  await commitImport(context, input);
  context.dispatch(settingsLoaded(input.stagedImport.rows.settings));
}

async function discardBackupFiles({ services }: StoreContext, directoryUri: string) {
  const { deleteWorkingDirectory } = await import('@/backup/workingDirectory');
  await deleteWorkingDirectory(services.files, directoryUri);
}

export const backupApi = api.injectEndpoints({
  endpoints: (build) => ({
    exportBackup: build.mutation({ queryFn: toQueryFn(runExport) }),
    stageImport: build.mutation({ queryFn: toQueryFn(runStageImport) }),
    commitImport: build.mutation({
      queryFn: toQueryFn(runCommitImport),
      invalidatesTags: TAG_TYPES,
    }),
    discardBackupFiles: build.mutation({ queryFn: toQueryFn(discardBackupFiles) }),
  }),
});

export const {
  useExportBackupMutation,
  useStageImportMutation,
  useCommitImportMutation,
  useDiscardBackupFilesMutation,
} = backupApi;
