import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { useChildren } from '@/store/hooks';

import { MessageScreen } from './MessageScreen';

export function NotFoundScreen() {
  const { t } = useTranslation();
  const startPath = useChildren().length > 0 ? '/' : '/welcome';
  return (
    <MessageScreen title={t('problems.notFound.title')} message={t('problems.notFound.message')}>
      <Button label={t('problems.notFound.action')} onPress={() => router.dismissTo(startPath)} />
    </MessageScreen>
  );
}
