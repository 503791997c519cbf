import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/List';
import { showToast } from '@/components/ui/Toast';
import { useAsyncAction } from '@/components/useAsyncAction';
import { useRestorePurchasesMutation } from '@/store/billingApi';

export function RestoreRow() {
  const { t } = useTranslation();
  const [restorePurchases] = useRestorePurchasesMutation();

  const restoreAction = useAsyncAction(async () => {
    const outcome = await restorePurchases().unwrap();
    if (outcome === 'cancelled') return;
    showToast(`${t(`checkout.${outcome}.title`)}\n${t(`checkout.${outcome}.message`)}`);
  });

  return (
    <ListRow
      icon="refresh-outline"
      label={t('plan.restore')}
      value={restoreAction.isRunning ? t('checkout.restoring') : undefined}
      onPress={restoreAction.run}
    />
  );
}
