import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from './ui/Button';

export function EarlierTeethButton() {
  const { t } = useTranslation();

  return (
    <Button
      variant="secondary"
      icon="add"
      label={t('earlierTeeth.title')}
      onPress={() => router.navigate('/earlier-teeth')}
    />
  );
}
