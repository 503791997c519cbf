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

export function toEntitlement(purchases: StorePurchase[], now: Date): Entitlement {
  const checkedAt = now.toISOString();
  const subscription = findOwnedPurchase(purchases, 'yearly');
  // An unknown renewal state must not end Plus at `expiresAt`.
  const willAutoRenew = subscription ? (subscription.willAutoRenew ?? true) : false;

  if (findOwnedPurchase(purchases, 'lifetime')) {
    return { isPlus: true, productType: 'lifetime', expiresAt: null, willAutoRenew, checkedAt };
  }
  if (!subscription) return { ...FREE_ENTITLEMENT, checkedAt };
  const { expiresAtMs } = subscription;
  const expiresAt = expiresAtMs ? new Date(expiresAtMs).toISOString() : null;
  return { isPlus: true, productType: 'yearly', expiresAt, willAutoRenew, checkedAt };
}
