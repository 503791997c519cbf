import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Product } from '@/services/billing';
import { SPACING } from '@/theme/metrics';

import { describeProduct } from './describeProduct';
import type { Checkout } from './useCheckout';

export function PurchaseButton({ product, checkout }: { product: Product; checkout: Checkout }) {
  const { t } = useTranslation();
  const { buttonLabel, terms } = describeProduct(product, t);
  const { isPurchasing, isRestoring, purchaseProduct } = checkout;
  return (
    <>
      <Button
        label={isPurchasing ? t('paywall.waitingForStore') : buttonLabel}
        isLoading={isPurchasing}
        isDisabled={isRestoring}
        onPress={() => purchaseProduct(product.id)}
        style={styles.button}
      />
      <Text variant="caption" color="textSecondary" align="center">
        {terms}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ button: { marginTop: SPACING.xs } });
