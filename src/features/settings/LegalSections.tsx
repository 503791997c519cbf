import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

const isAndroid = Platform.OS === 'android';

const PRIVACY_SECTIONS = [
  { key: 'privacy.sections.storage', icon: 'phone-portrait-outline' },
  { key: 'privacy.sections.tracking', icon: 'eye-off-outline' },
  { key: 'privacy.sections.photos', icon: 'camera-outline' },
  { key: 'privacy.sections.notifications', icon: 'notifications-outline' },
  { key: 'privacy.sections.purchases', icon: 'card-outline' },
  { key: 'privacy.sections.sharing', icon: 'share-outline' },
  {
    key: isAndroid ? 'privacy.sections.androidBackup' : 'privacy.sections.iosBackup',
    icon: 'cloud-outline',
  },
  { key: 'privacy.sections.deletion', icon: 'trash-outline' },
  { key: 'privacy.sections.contact', icon: 'chatbubble-outline' },
] as const;

const TERMS_SECTIONS = [
  { key: 'terms.sections.license', icon: 'people-outline' },
  { key: 'terms.sections.content', icon: 'images-outline' },
  { key: 'terms.sections.plans', icon: 'sparkles-outline' },
  { key: 'terms.sections.subscription', icon: 'calendar-outline' },
  { key: 'terms.sections.cancellation', icon: 'card-outline' },
  { key: 'terms.sections.lapse', icon: 'hourglass-outline' },
  { key: 'terms.sections.medical', icon: 'tooth-outline' },
  { key: 'terms.sections.warranty', icon: 'shield-outline' },
  {
    key: isAndroid ? 'terms.sections.androidStore' : 'terms.sections.iosStore',
    icon: 'storefront-outline',
  },
] as const;

export function LegalSections({ page }: { page: 'privacy' | 'terms' }) {
  const { t } = useTranslation();
  const sections = page === 'privacy' ? PRIVACY_SECTIONS : TERMS_SECTIONS;
  return (
    <ListSection>
      {sections.map(({ key, icon }) => (
        <View key={key} style={styles.section}>
          <View style={styles.header}>
            <Icon name={icon} size={20} />
            <Text role="heading" variant="bodyBold">
              {t(`legal.${key}.title`)}
            </Text>
          </View>
          <Text variant="compact" color="textSecondary">
            {t(`legal.${key}.body`)}
          </Text>
        </View>
      ))}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingVertical: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
