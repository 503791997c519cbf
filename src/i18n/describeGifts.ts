import type { GiftFields } from '@/domain/gift';

import type { Localization } from './localization';

function describeGift(gift: GiftFields, { t, formatter }: Localization): string {
  if (gift.amountMinor !== null && gift.currency !== null) {
    return formatter.formatMoney(gift.amountMinor, gift.currency);
  }
  return gift.presentText ?? t(gift.type === 'letter' ? 'gifts.aLetter' : 'gifts.aPresent');
}

/** Returns a phrase such as "€2.00 and a letter". Hermes has no `Intl.ListFormat`. */
export function describeGifts(gifts: readonly GiftFields[], localization: Localization): string {
  const descriptions = gifts.map((gift) => describeGift(gift, localization));
  const lastItem = descriptions.pop() ?? '';
  if (descriptions.length === 0) return lastItem;
  return localization.t('common.list', { firstItems: descriptions.join(', '), lastItem });
}
