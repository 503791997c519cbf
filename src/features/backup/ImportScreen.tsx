import { router } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { showToast } from '@/components/ui/Toast';
import { useErrorMessage } from '@/components/useErrorMessage';

import { ImportIntro } from './ImportIntro';
import { ImportReviewStep } from './ImportReviewStep';
import { NightCard } from './NightCard';
import { ProgressCard } from './ProgressCard';
import { RejectionMessage } from './RejectionMessage';
import { StatusMessage } from './StatusMessage';
import { useImportFlow } from './useImportFlow';

export function ImportScreen() {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const { state, progress, isChoosing, chooseBackup, cancelStaging, confirmImport } =
    useImportFlow();

  usePreventRemove(state.status === 'committing', () => showToast(t('backup.keepOpen')));

  const renderStep = (content: ReactNode, footer?: ReactNode) => (
    <ModalScreen title={t('import.title')} footer={footer}>
      {content}
    </ModalScreen>
  );
  const renderChooseButton = (label: string) => (
    <Button
      icon="folder-open-outline"
      label={label}
      isLoading={isChoosing}
      onPress={chooseBackup}
    />
  );

  switch (state.status) {
    case 'idle':
    case 'cancelled':
      return renderStep(<ImportIntro />, renderChooseButton(t('import.intro.choose')));
    case 'staging':
      return renderStep(
        <ProgressCard title={t('import.checking')} progress={progress} />,
        <Button variant="secondary" label={t('common.cancel')} onPress={cancelStaging} />,
      );
    case 'staged':
      return (
        <ImportReviewStep
          stagedImport={state.stagedImport}
          onConfirm={() => confirmImport(state.stagedImport)}
        />
      );
    case 'committing':
      return renderStep(<ProgressCard title={t('import.restoring')} progress={progress} />);
    case 'committed':
      return renderStep(
        <NightCard title={t('import.success.title')} message={t('import.success.message')} />,
        <Button label={t('import.success.open')} onPress={() => router.dismissTo('/')} />,
      );
    case 'rejected':
      return renderStep(
        <RejectionMessage rejection={state.rejection} />,
        renderChooseButton(t('import.chooseAgain')),
      );
    case 'failed':
      return renderStep(
        <StatusMessage
          icon="alert-circle-outline"
          tone="danger"
          title={t('import.failed')}
          message={getErrorMessage(state.error)}
        />,
        renderChooseButton(t('import.chooseAgain')),
      );
  }
}
