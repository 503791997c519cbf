import { useTranslation } from 'react-i18next';

import { useActiveProductType } from '@/components/plus/useActiveProductType';
import { useManagePurchase } from '@/components/plus/useManagePurchase';
import { usePaywall } from '@/components/plus/usePaywall';
import { YearlyRenewalNotice } from '@/components/plus/YearlyRenewalNotice';
import { ListRow, ListSection } from '@/components/ui/List';
import { toCalendarDate } from '@/domain/calendarDate';
import { useLocalization } from '@/i18n/LocalizationProvider';
import { useAppSelector } from '@/store/hooks';
import { selectToday } from '@/store/selectors';

import { RestoreRow } from './RestoreRow';
import { usePlanName } from './usePlanName';

export function PlanSection() {
  const { t } = useTranslation();
  const productType = useActiveProductType();
  const openPaywall = usePaywall();
  const managePurchase = useManagePurchase();

  return (
    <>
      <ListSection title={t('plan.title')}>
        {productType === 'none' ? (
          <ListRow icon="star-outline" label={t('plan.getPlus')} onPress={openPaywall} />
        ) : (
          <ActivePlanRow />
        )}
        {productType === 'yearly' && (
          <ListRow
            icon="infinite-outline"
            label={t('plan.switchToLifetime')}
            onPress={openPaywall}
          />
        )}
        <ListRow
          icon="card-outline"
          label={t('plan.manage')}
          // A subscription with a payment problem gives no Plus, and is repaired on its page.
          onPress={() => managePurchase(productType === 'lifetime' ? 'lifetime' : 'yearly')}
        />
        <RestoreRow />
      </ListSection>
      <YearlyRenewalNotice />
    </>
  );
}

function ActivePlanRow() {
  const { t, formatter } = useLocalization();
  const { productType, expiresAt, willAutoRenew } = useAppSelector((state) => state.entitlement);
  const planName = usePlanName();
  const today = useAppSelector(selectToday);

  function describeStatus(): string {
    if (productType === 'lifetime') return t('plan.status.lifetime');
    const expiryDate = expiresAt && toCalendarDate(new Date(expiresAt));
    // A past date means that the store has not been reached since the last renewal.
    if (!expiryDate || expiryDate < today) {
      return t(willAutoRenew ? 'plan.status.renews' : 'plan.status.ends');
    }
    const date = formatter.formatDate(expiryDate);
    return t(willAutoRenew ? 'plan.status.renewsOn' : 'plan.status.endsOn', { date });
  }

  return <ListRow icon="star" label={planName} value={describeStatus()} />;
}
