import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { TextButton } from '@/components/ui/TextButton';
import { useChangeSettings } from '@/components/useChangeSettings';
import { useAppSelector } from '@/store/hooks';

const MIN_UNEXPORTED_LOSS_COUNT = 3;

/** Renders nothing until enough teeth have been recorded since the last export or dismissal. */
export function ExportSuggestion() {
  const { t } = useTranslation();
  const changeSettings = useChangeSettings();
  const lossCount = useAppSelector((state) => state.settings.unexportedLossCount);
  if (lossCount < MIN_UNEXPORTED_LOSS_COUNT) return null;

  return (
    <Notice
      icon="shield-checkmark-outline"
      title={t('backup.suggestion.title')}
      message={t('backup.suggestion.message')}
    >
      <TextButton
        label={t('backup.suggestion.accept')}
        onPress={() => router.navigate('/export')}
      />
      <TextButton
        label={t('backup.suggestion.dismiss')}
        onPress={() => changeSettings({ unexportedLossCount: 0 })}
      />
    </Notice>
  );
}
