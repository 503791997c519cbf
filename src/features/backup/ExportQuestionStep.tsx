import { useTranslation } from 'react-i18next';

import { closeScreen } from '@/components/closeScreen';
import { Button } from '@/components/ui/Button';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Notice } from '@/components/ui/Notice';
import { useAsyncAction } from '@/components/useAsyncAction';
import type { Timestamp } from '@/domain/calendarDate';
import { useChangeSettingsMutation } from '@/store/settingsApi';
import { playHaptic } from '@/theme/haptics';

import { NightCard } from './NightCard';
import { StatusMessage } from './StatusMessage';

interface ExportQuestionStepProps {
  exportedAt: Timestamp;
  onDecline: () => void;
}

/** The share sheet does not report whether the file was saved, so only the parent can say so. */
export function ExportQuestionStep({ exportedAt, onDecline }: ExportQuestionStepProps) {
  const { t } = useTranslation();
  const [changeSettings, { isSuccess: isRecorded }] = useChangeSettingsMutation();

  const confirmAction = useAsyncAction(async () => {
    await changeSettings({ lastExportAt: exportedAt, unexportedLossCount: 0 }).unwrap();
    playHaptic('success');
  });

  if (isRecorded) {
    return (
      <ModalScreen
        title={t('export.title')}
        footer={<Button label={t('common.done')} onPress={closeScreen} />}
      >
        <NightCard title={t('export.saved.title')} message={t('export.saved.message')} />
      </ModalScreen>
    );
  }

  const footer = (
    <>
      {confirmAction.errorMessage && <Notice tone="error" message={confirmAction.errorMessage} />}
      <Button label={t('export.question.confirm')} onPress={confirmAction.run} />
      <Button variant="secondary" label={t('export.question.decline')} onPress={onDecline} />
    </>
  );

  return (
    <ModalScreen title={t('export.title')} footer={footer}>
      <StatusMessage
        icon="folder-open-outline"
        tone="accent"
        title={t('export.question.title')}
        message={t('export.question.message')}
      />
    </ModalScreen>
  );
}
