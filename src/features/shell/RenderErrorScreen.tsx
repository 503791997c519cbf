import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

import { MessageScreen } from './MessageScreen';

export function RenderErrorScreen({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <MessageScreen title={t('problems.crash.title')} message={t('problems.crash.message')}>
      <Button label={t('common.retry')} onPress={retry} />
    </MessageScreen>
  );
}
