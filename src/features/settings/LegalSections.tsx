import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { ListSection } from '@/components/ui/List';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

const isAndroid = Platform.OS === 'android';

const PRIVACY_SECTIONS = [
  { key: 'storage', icon: 'phone-portrait-outline' },
  { key: 'tracking', icon: 'eye-off-outline' },
  { key: 'photos', icon: 'camera-outline' },
  { key: 'notifications', icon: 'notifications-outline' },
  { key: 'purchases', icon: 'card-outline' },
  { key: 'sharing', icon: 'share-outline' },
  { key: isAndroid ? 'androidBackup' : 'iosBackup', icon: 'cloud-outline' },
  { key: 'deletion', icon: 'trash-outline' },
  { key: 'contact', icon: 'chatbubble-outline' },
] as const;

const TERMS_SECTIONS = [
  { key: 'license', icon: 'people-outline' },
  { key: 'content', icon: 'images-outline' },
  { key: 'plans', icon: 'sparkles-outline' },
  { key: 'subscription', icon: 'calendar-outline' },
  { key: 'cancellation', icon: 'card-outline' },
  { key: 'lapse', icon: 'hourglass-outline' },
  { key: 'medical', icon: 'tooth-outline' },
  { key: 'warranty', icon: 'shield-outline' },
  { key: isAndroid ? 'androidStore' : 'iosStore', icon: 'storefront-outline' },
] as const;

export function PrivacySections() {
  const { t } = useTranslation();
  return (
    <ListSection>
      {PRIVACY_SECTIONS.map(({ key, icon }) => (
        <LegalSection
          key={key}
          icon={icon}
          title={t(`legal.privacy.sections.${key}.title`)}
          body={t(`legal.privacy.sections.${key}.body`)}
        />
      ))}
    </ListSection>
  );
}

export function TermsSections() {
  const { t } = useTranslation();
  return (
    <ListSection>
      {TERMS_SECTIONS.map(({ key, icon }) => (
        <LegalSection
          key={key}
          icon={icon}
          title={t(`legal.terms.sections.${key}.title`)}
          body={t(`legal.terms.sections.${key}.body`)}
        />
      ))}
    </ListSection>
  );
}

function LegalSection({ icon, title, body }: { icon: IconName; title: string; body: string }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <Icon name={icon} size={20} />
        <Text role="heading" variant="bodyBold">
          {title}
        </Text>
      </View>
      <Text variant="compact" color="textSecondary">
        {body}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.xs, paddingVertical: SPACING.gutter },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
