import { STORE_PRODUCT_IDS } from '@/services/storeBilling/storeProducts';

import type { StoreProduct, StorePurchase } from '../../modules/store-billing/storeClient';

export const REGULAR_PHASE = { price: 10.99, formattedPrice: '10,99 €', period: 'P1Y' };
export const TRIAL_PHASE = { price: 0, formattedPrice: 'Kostenlos', period: 'P1W' };
export const REGULAR_OFFER = { token: 'regular-offer', phases: [REGULAR_PHASE] };

export const YEARLY_PRODUCT: StoreProduct = {
  productId: STORE_PRODUCT_IDS.yearly,
  offers: [REGULAR_OFFER, { token: 'trial-offer', phases: [TRIAL_PHASE, REGULAR_PHASE] }],
  isEligibleForIntroOffer: true,
};

export const LIFETIME_PRODUCT: StoreProduct = {
  productId: STORE_PRODUCT_IDS.lifetime,
  offers: [{ phases: [{ price: 27.99, formattedPrice: '27,99 €' }] }],
  isEligibleForIntroOffer: true,
};

export const YEARLY_PURCHASE: StorePurchase = {
  token: 'yearly-token',
  productId: STORE_PRODUCT_IDS.yearly,
  state: 'purchased',
  isAcknowledged: false,
  expiresAtMs: Date.parse('2025-06-15T15:00:00.000Z'),
  willAutoRenew: true,
};

export const LIFETIME_PURCHASE: StorePurchase = {
  token: 'lifetime-token',
  productId: STORE_PRODUCT_IDS.lifetime,
  state: 'purchased',
  isAcknowledged: false,
};
