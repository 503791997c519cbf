import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconText } from '@/components/ui/IconText';
import { SPACING } from '@/theme/metrics';

import { NightCard } from './NightCard';

const HINTS = [
  { name: 'fileName', icon: 'document-outline' },
  { name: 'parts', icon: 'documents-outline' },
  { name: 'review', icon: 'eye-outline' },
] as const;

export function ImportIntro() {
  const { t } = useTranslation();
  return (
    <>
      <NightCard
        size="compact"
        title={t('import.intro.title')}
        message={t('import.intro.message')}
      />
      <Card style={styles.hints}>
        {HINTS.map(({ name, icon }) => (
          <IconText key={name} icon={icon} text={t(`import.intro.${name}`)} />
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ hints: { gap: SPACING.md } });
