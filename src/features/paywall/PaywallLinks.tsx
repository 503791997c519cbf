import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextButton } from '@/components/ui/TextButton';
import { SPACING } from '@/theme/metrics';

import type { Checkout } from './useCheckout';

export function PaywallLinks({ checkout }: { checkout: Checkout }) {
  const { t } = useTranslation();
  return (
    <View style={styles.links}>
      <TextButton
        label={checkout.isRestoring ? t('checkout.restoring') : t('paywall.restore')}
        onPress={checkout.restorePurchases}
      />
      <TextButton label={t('paywall.terms')} onPress={() => router.navigate('/legal/terms')} />
      <TextButton label={t('paywall.privacy')} onPress={() => router.navigate('/legal/privacy')} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-around',
    columnGap: SPACING.lg,
    marginTop: 2,
  },
});
