import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/theme/metrics';

import type { WidgetLocation } from './WidgetPreview';

const STEP_KEYS = ['first', 'second', 'third'] as const;

const GUIDE_KEYS = {
  homeScreen: Platform.OS === 'android' ? 'androidHomeScreen' : 'iosHomeScreen',
  lockScreen: 'iosLockScreen',
} as const;

export function WidgetSteps({ location }: { location: WidgetLocation }) {
  const { t } = useTranslation();
  return STEP_KEYS.map((stepKey, index) => (
    <View key={stepKey} accessible style={styles.step}>
      <Badge label={String(index + 1)} />
      <Text>{t(`widgetGuide.steps.${GUIDE_KEYS[location]}.${stepKey}`)}</Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
