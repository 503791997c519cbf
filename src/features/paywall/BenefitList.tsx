import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { PlusFeature } from '@/domain/tierLimits';
import { SPACING } from '@/theme/metrics';

// Android has no Lock Screen widgets.
const WIDGET_BENEFIT = Platform.OS === 'android' ? 'homeWidget' : 'homeAndLockWidgets';

const BENEFITS = [
  { name: 'children', icon: 'people-outline', features: ['addChild', 'editChild'] },
  { name: 'photos', icon: 'images-outline', features: ['addPhoto'] },
  { name: 'letters', icon: 'mail-outline', features: ['letter', 'certificate'] },
  { name: 'book', icon: 'book-outline', features: ['book'] },
  { name: WIDGET_BENEFIT, icon: 'apps-outline', features: ['widget'] },
] as const;

interface BenefitListProps {
  /** The benefit that includes this feature is emphasized. */
  feature?: PlusFeature;
  isUnlocked?: boolean;
}

export function BenefitList({ feature, isUnlocked = false }: BenefitListProps) {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFITS.map(({ name, icon, features }) => {
        const isEmphasized = features.some((benefitFeature) => benefitFeature === feature);
        return (
          <View key={name} style={styles.row}>
            <Icon name={icon} />
            <Text
              variant={isEmphasized ? 'bodyBold' : 'body'}
              color={isEmphasized ? 'accent' : 'text'}
              style={styles.text}
            >
              {t(`paywall.benefits.${name}`)}
            </Text>
            {isUnlocked && <Icon name="checkmark-circle" />}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 1, justifyContent: 'space-evenly', gap: 8, paddingHorizontal: SPACING.xs },
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1 },
});
