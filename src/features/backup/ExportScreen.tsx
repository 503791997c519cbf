import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/components/closeScreen';
import { Button } from '@/components/ui/Button';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { useErrorMessage } from '@/components/useErrorMessage';
import { useExportBackupMutation } from '@/store/backupApi';

import { ExportQuestionStep } from './ExportQuestionStep';
import { ExportReadyStep } from './ExportReadyStep';
import { ProgressCard } from './ProgressCard';
import { StatusMessage } from './StatusMessage';
import { useCancellableTask } from './useCancellableTask';
import { useWorkingDirectory } from './useWorkingDirectory';

export function ExportScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { progress, startTask } = useCancellableTask();
  const [exportBackup, { data: result, error }] = useExportBackupMutation();
  const [isShared, setIsShared] = useState(false);
  const backup = result?.status === 'exported' ? result.backup : undefined;

  const startExport = useCallback(() => void exportBackup(startTask()), [exportBackup, startTask]);
  useEffect(startExport, [startExport]);
  useWorkingDirectory(backup?.directoryUri);

  if (backup) {
    return isShared ? (
      <ExportQuestionStep exportedAt={backup.exportedAt} onDecline={() => setIsShared(false)} />
    ) : (
      <ExportReadyStep backup={backup} onShared={() => setIsShared(true)} />
    );
  }

  if (error) {
    return (
      <ModalScreen
        title={t('export.title')}
        footer={<Button label={t('common.retry')} onPress={startExport} />}
      >
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('export.failed')}
          message={getErrorMessage(error)}
        />
      </ModalScreen>
    );
  }

  return (
    <ModalScreen
      title={t('export.title')}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={closeScreen} />}
    >
      <ProgressCard title={t('export.packing')} progress={progress} />
    </ModalScreen>
  );
}
