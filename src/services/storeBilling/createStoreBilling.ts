import type { Entitlement } from '@/domain/entitlement';

import type { StoreClient, StorePurchase } from '../../../modules/store-billing/storeClient';
import { applyTimeout } from '../applyTimeout';
import { type Billing, BillingError, type BillingResult, type ProductId } from '../billing';
import type { Clock } from '../clock';
import { getFailureReason, throwBillingError } from './storeErrors';
import { type ProductOffer, selectOffers, STORE_PRODUCT_IDS } from './storeProducts';
import { needsAcknowledgement, toEntitlement } from './storePurchases';

const STORE_TIMEOUT_MS = 10_000;

const MANAGEMENT_URLS: Record<StoreClient['storeName'], Record<ProductId, string>> = {
  appStore: {
    yearly: 'https://apps.apple.com/account/subscriptions',
    lifetime: 'https://reportaproblem.apple.com',
  },
  playStore: {
    yearly: 'https://play.google.com/store/account/subscriptions',
    lifetime: 'https://play.google.com/store/account/orderhistory',
  },
};

/** For queries only: a call that shows a sheet waits for a person, so it has no timeout. */
function waitForStore<Result>(query: Promise<Result>): Promise<Result> {
  return applyTimeout(query, STORE_TIMEOUT_MS, new BillingError('OFFLINE'));
}

/** Both stores report a dismissed sheet as an error. */
function handleSheetError(error: unknown): BillingResult {
  if (getFailureReason(error) !== 'cancelled') throwBillingError(error);
  return { status: 'cancelled' };
}

/** Makes every billing decision for both stores; `client` only forwards calls. */
export function createStoreBilling(client: StoreClient, clock: Clock): Billing {
  let knownPurchases: StorePurchase[] = [];
  let subscription: { remove(): void } | undefined;

  async function queryOffers(): Promise<ProductOffer[]> {
    const { yearly, lifetime } = STORE_PRODUCT_IDS;
    return selectOffers(await waitForStore(client.queryProducts(yearly, lifetime)));
  }

  /** Does not wait: the buyer has paid, and the next query repeats a failed acknowledgement. */
  function acknowledgePurchases(purchases: StorePurchase[]): void {
    for (const { token, productId } of purchases.filter(needsAcknowledgement)) {
      client
        .acknowledgePurchase(token)
        .catch((error: unknown) => console.warn(`Acknowledging ${productId} failed`, error));
    }
  }

  async function queryEntitlement(): Promise<Entitlement> {
    const purchasesBeforeQuery = knownPurchases;
    const purchases = await waitForStore(client.queryPurchases());
    // A response that predates a purchase would revoke it.
    if (knownPurchases !== purchasesBeforeQuery) return queryEntitlement();
    knownPurchases = purchases;
    acknowledgePurchases(purchases);
    return toEntitlement(purchases, clock.getNow());
  }

  async function queryProducts() {
    const offers = await queryOffers();
    if (offers.length === 0) throw new BillingError('DECLINED');
    return offers.map(({ product }) => product);
  }

  async function purchaseProduct(productId: ProductId): Promise<BillingResult> {
    const offer = (await queryOffers()).find(({ product }) => product.id === productId);
    if (!offer) throw new BillingError('DECLINED');

    const purchases = await client.launchPurchase(STORE_PRODUCT_IDS[productId], offer.offerToken);
    if (purchases.every(({ state }) => state === 'pending')) return { status: 'pending' };
    if (!purchases.some(({ state }) => state === 'purchased')) throw new BillingError('DECLINED');
    knownPurchases = [...purchases, ...knownPurchases];
    acknowledgePurchases(purchases);
    return { status: 'completed', entitlement: toEntitlement(knownPurchases, clock.getNow()) };
  }

  async function restorePurchases(): Promise<BillingResult> {
    // Both stores answer `queryPurchases` from a cache, so this call is what detects no network.
    await queryOffers();
    await client.syncPurchases?.();
    return { status: 'completed', entitlement: await queryEntitlement() };
  }

  /** Play refuses to sell `productId` when the account owns it or has a pending order for it. */
  async function recoverOwnedProduct(productId: ProductId, error: unknown): Promise<BillingResult> {
    if (getFailureReason(error) !== 'alreadyOwned') throw error;
    const entitlement = await queryEntitlement();
    return entitlement.productType === productId
      ? { status: 'completed', entitlement }
      : { status: 'pending' };
  }

  return {
    getProducts: () => queryProducts().catch(throwBillingError),
    purchase: (productId) =>
      purchaseProduct(productId)
        .catch((error: unknown) => recoverOwnedProduct(productId, error))
        .catch(handleSheetError),
    restore: () => restorePurchases().catch(handleSheetError),
    getEntitlement: () => queryEntitlement().catch(throwBillingError),
    subscribe(onPurchasesUpdated) {
      // Android can recreate the activity, and with it the subscriber, in the same runtime.
      subscription?.remove();
      subscription = client.addListener('onPurchasesUpdated', onPurchasesUpdated);
    },
    getManagementUrl: (productId) => MANAGEMENT_URLS[client.storeName][productId],
  };
}
