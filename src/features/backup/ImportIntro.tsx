import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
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
          <View key={name} style={styles.hint}>
            <Icon name={icon} />
            <Text variant="compact">{t(`import.intro.${name}`)}</Text>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  hints: { gap: SPACING.md },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
