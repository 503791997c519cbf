import { useIsFocused, useLocalSearchParams } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActiveProductType } from '@/components/plus/useActiveProductType';
import { PLUS_FEATURES } from '@/domain/tierLimits';

import { BenefitList } from './BenefitList';
import { CheckoutPanel } from './CheckoutPanel';
import { PaywallLayout } from './PaywallLayout';
import { PurchaseSuccess } from './PurchaseSuccess';

export function PaywallScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ feature?: string }>();
  const feature = PLUS_FEATURES.find((plusFeature) => plusFeature === params.feature);
  const productType = useActiveProductType();
  const [initialProductType] = useState(productType);
  const isFocused = useIsFocused();

  // A Yearly subscriber who opens the Paywall without a `feature` is offered Lifetime.
  const isUpgrade = !feature && initialProductType === 'yearly' && productType === 'yearly';
  const reason = isUpgrade ? 'upgrade' : (feature ?? 'general');

  return (
    <>
      {isFocused && <StatusBar style="light" />}
      {productType === 'none' || isUpgrade ? (
        <PaywallLayout title={t('paywall.title')} subtitle={t(`paywall.reasons.${reason}`)}>
          <BenefitList feature={feature} />
          <CheckoutPanel isUpgrade={isUpgrade} />
        </PaywallLayout>
      ) : (
        <PurchaseSuccess />
      )}
    </>
  );
}
