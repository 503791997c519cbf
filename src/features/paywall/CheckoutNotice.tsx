import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/components/ui/useAnnouncement';
import type { CheckoutOutcome } from '@/store/billingApi';

const NOTICE_PROPS = {
  offline: { tone: 'warning', icon: 'cloud-offline-outline' },
  unavailable: { tone: 'warning', icon: 'storefront-outline' },
  pending: { tone: 'warning', icon: 'hourglass-outline' },
  nothingToRestore: { tone: 'warning', icon: 'receipt-outline' },
  declined: { tone: 'error', icon: 'card-outline' },
  restored: { tone: 'info', icon: 'checkmark-circle-outline' },
} as const;

export function CheckoutNotice({ outcome }: { outcome: CheckoutOutcome | undefined }) {
  const { t } = useTranslation();
  // `Notice` announces the other outcomes, which are warnings and errors.
  useAnnouncement(outcome === 'restored' ? t('checkout.restored.title') : null);

  if (outcome === undefined || outcome === 'purchased' || outcome === 'cancelled') return null;
  return (
    <Notice
      {...NOTICE_PROPS[outcome]}
      title={t(`checkout.${outcome}.title`)}
      message={t(`checkout.${outcome}.message`)}
    />
  );
}
