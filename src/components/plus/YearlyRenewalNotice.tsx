import { useTranslation } from 'react-i18next';

import { useAppSelector } from '@/store/hooks';

import { Notice } from '../ui/Notice';
import { TextButton } from '../ui/TextButton';
import { useManagePurchase } from './useManagePurchase';

/** Warns an owner of Lifetime for as long as the store still renews Yearly. */
export function YearlyRenewalNotice() {
  const { t } = useTranslation();
  const { productType, willAutoRenew } = useAppSelector((state) => state.entitlement);
  const managePurchase = useManagePurchase();

  if (productType !== 'lifetime' || !willAutoRenew) return null;
  return (
    <Notice
      tone="warning"
      title={t('plan.yearlyStillRenews.title')}
      message={t('plan.yearlyStillRenews.message')}
    >
      <TextButton
        label={t('plan.yearlyStillRenews.action')}
        onPress={() => managePurchase('yearly')}
      />
    </Notice>
  );
}
