import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { closeScreen } from '@/components/closeScreen';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useGetProductsQuery } from '@/store/billingApi';
import { SPACING } from '@/theme/metrics';

import { CheckoutNotice } from './CheckoutNotice';
import { PaywallLinks } from './PaywallLinks';
import { ProductOption } from './ProductOption';
import { ProductsSkeleton } from './ProductsSkeleton';
import { PurchaseButton } from './PurchaseButton';
import { type Checkout, useCheckout } from './useCheckout';

/** `isUpgrade` offers Lifetime alone, to someone who has Yearly. */
export function CheckoutPanel({ isUpgrade }: { isUpgrade: boolean }) {
  const checkout = useCheckout();
  return (
    <View>
      <View style={styles.stack}>
        <CheckoutStep isUpgrade={isUpgrade} checkout={checkout} />
      </View>
      <PaywallLinks checkout={checkout} />
    </View>
  );
}

function CheckoutStep({ isUpgrade, checkout }: { isUpgrade: boolean; checkout: Checkout }) {
  const { t } = useTranslation();
  const { data, isFetching, refetch } = useGetProductsQuery();
  const [selectedIndex, setSelectedIndex] = useState(0);

  function reloadProducts() {
    checkout.clearOutcome();
    void refetch();
  }

  if (!data || isFetching) return <ProductsSkeleton />;

  // The products are hidden, so that a second purchase does not follow the pending one.
  if (checkout.outcome === 'pending') {
    return (
      <>
        <CheckoutNotice outcome={checkout.outcome} />
        <Button label={t('common.done')} onPress={closeScreen} />
      </>
    );
  }

  const products = data.products.filter(({ id }) => !isUpgrade || id === 'lifetime');
  const selectedProduct = products[selectedIndex];
  if (!selectedProduct) {
    return (
      <>
        <CheckoutNotice
          outcome={checkout.outcome ?? (data.isOffline ? 'offline' : 'unavailable')}
        />
        <Button label={t('common.retry')} icon="refresh" onPress={reloadProducts} />
      </>
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('paywall.choosePlan')} style={styles.stack}>
        {products.map((product, index) => (
          <ProductOption
            key={product.id}
            product={product}
            isSelected={product === selectedProduct}
            isDisabled={checkout.isPurchasing}
            onSelect={() => setSelectedIndex(index)}
          />
        ))}
      </View>
      {isUpgrade && <Notice message={t('paywall.upgradeWarning')} />}
      <CheckoutNotice outcome={checkout.outcome} />
      <PurchaseButton product={selectedProduct} checkout={checkout} />
    </>
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACING.sm } });
