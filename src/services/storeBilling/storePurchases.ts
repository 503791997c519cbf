import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';

import type { StorePurchase } from '../../../modules/store-billing/storeClient';
import type { ProductId } from '../billing';
import { STORE_PRODUCT_IDS } from './storeProducts';

export function needsAcknowledgement({ state, isAcknowledged }: StorePurchase): boolean {
  return !isAcknowledged && (state === 'purchased' || state === 'ended');
}

function findOwnedPurchase(purchases: StorePurchase[], id: ProductId): StorePurchase | undefined {
  return purchases.find(
    ({ productId, state }) => productId === STORE_PRODUCT_IDS[id] && state === 'purchased',
  );
}

/** Lifetime takes precedence, because buying it does not cancel Yearly. */
export function toEntitlement(purchases: StorePurchase[], now: Date): Entitlement {
  const freeEntitlement = { ...FREE_ENTITLEMENT, checkedAt: now.toISOString() };
  if (findOwnedPurchase(purchases, 'lifetime')) {
    return { ...freeEntitlement, isPlus: true, productType: 'lifetime' };
  }
  const subscription = findOwnedPurchase(purchases, 'yearly');
  if (!subscription) return freeEntitlement;
  return {
    ...freeEntitlement,
    isPlus: true,
    productType: 'yearly',
    expiresAt: subscription.expiresAtMs ? new Date(subscription.expiresAtMs).toISOString() : null,
    // An unknown renewal state must not end Plus at `expiresAt`.
    willAutoRenew: subscription.willAutoRenew ?? true,
  };
}
