import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Mascot } from '@/components/Mascot';
import { GradientCard } from '@/components/ui/GradientCard';
import { ListRow, ListSection } from '@/components/ui/List';
import { ModalScreen } from '@/components/ui/ModalScreen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

const LEGAL_LINKS = [
  { page: 'privacy', icon: 'shield-checkmark-outline' },
  { page: 'terms', icon: 'document-text-outline' },
  { page: 'licenses', icon: 'heart-outline' },
] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <ModalScreen title={t('about.title')}>
      <GradientCard accessible style={styles.card}>
        <Mascot width={148} />
        <View>
          <Text variant="title" align="center">
            {t('common.appName')}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {t('about.version', { version: Constants.expoConfig?.version })}
          </Text>
        </View>
        <Text variant="compact" align="center">
          {t('about.summary')}
        </Text>
      </GradientCard>
      <ListSection>
        {LEGAL_LINKS.map(({ page, icon }) => (
          <ListRow
            key={page}
            icon={icon}
            label={t(`legal.${page}.title`)}
            onPress={() => router.navigate({ pathname: '/legal/[page]', params: { page } })}
          />
        ))}
      </ListSection>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'column', paddingVertical: SPACING.xl },
});
