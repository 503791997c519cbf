import type { TFunction } from 'i18next';

import type { Product } from '@/services/billing';

export function describeProduct(
  { id, formattedPrice: price, trialDayCount }: Product,
  t: TFunction,
) {
  const texts = {
    name: t(`paywall.${id}.name`),
    price: id === 'yearly' ? t('paywall.yearly.price', { price }) : price,
    description: t(`paywall.${id}.description`),
    buttonLabel: t(`paywall.${id}.buy`),
    terms: t(`paywall.${id}.terms`, { price }),
  };
  if (trialDayCount === null) return texts;
  return {
    ...texts,
    description: t('paywall.yearly.trialDescription', { count: trialDayCount }),
    buttonLabel: t('paywall.yearly.startTrial'),
    terms: t('paywall.yearly.trialTerms', { price }),
  };
}
