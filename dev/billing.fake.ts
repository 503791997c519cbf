import { addDays } from 'date-fns/addDays';
import { addYears } from 'date-fns/addYears';

import type { ProductType } from '@/domain/entitlement';
import type { Billing } from '@/services/billing';
import type { Clock } from '@/services/clock';
import { createStoreBilling } from '@/services/storeBilling/createStoreBilling';
import { STORE_PRODUCT_IDS } from '@/services/storeBilling/storeProducts';

import type {
  StoreClient,
  StoreProduct,
  StorePurchase,
} from '../modules/store-billing/storeClient';

export interface FakeBillingOptions {
  /** `slow` responds after the app's timeout. */
  connection: 'online' | 'slow' | 'offline';
  purchaseOutcome: 'succeed' | 'cancel' | 'decline' | 'pending';
  /** How long the buyer spends in the payment or sign-in sheet. */
  sheetDurationMs: number;
  isTrialEligible: boolean;
}

export interface FakeBilling extends Billing {
  getOptions(): FakeBillingOptions;
  setOptions(changes: Partial<FakeBillingOptions>): void;
  /** Replaces what the account owns and announces it. `none` is a lapse or a refund. */
  setOwnedProduct(productType: ProductType): void;
  approvePendingPurchases(): void;
  /** Turns off renewal, so that Yearly lapses when the clock reaches its expiry. */
  cancelRenewal(): void;
  getPaymentSheetCount(): number;
}

const SLOW_RESPONSE_MS = 15_000;
const TRIAL_DAY_COUNT = 7;
const TRIAL_PHASE = { price: 0, formattedPrice: '$0.00', period: `P${TRIAL_DAY_COUNT}D` };
const YEARLY_PHASE = { price: 9.99, formattedPrice: '$9.99', period: 'P1Y' };
const LIFETIME_PHASE = { price: 24.99, formattedPrice: '$24.99' };

function listProducts(isEligibleForIntroOffer: boolean): StoreProduct[] {
  return [
    {
      productId: STORE_PRODUCT_IDS.yearly,
      offers: [{ phases: [YEARLY_PHASE] }, { phases: [TRIAL_PHASE, YEARLY_PHASE] }],
      isEligibleForIntroOffer,
    },
    {
      productId: STORE_PRODUCT_IDS.lifetime,
      offers: [{ phases: [LIFETIME_PHASE] }],
      isEligibleForIntroOffer: false,
    },
  ];
}

export function createStoreError(code: string): Error {
  return Object.assign(new Error(`The fake store failed with ${code}`), { code });
}

async function waitForDuration(durationMs: number): Promise<void> {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
}

/** The app's own billing logic over an in-memory store that behaves like StoreKit. */
export function createFakeBilling(clock: Clock): FakeBilling {
  let options: FakeBillingOptions = {
    connection: 'online',
    purchaseOutcome: 'succeed',
    sheetDurationMs: 0,
    isTrialEligible: true,
  };
  let purchases: StorePurchase[] = [];
  let paymentSheetCount = 0;
  const listeners = new Set<() => void>();

  function createPurchase(productId: string, { isTrial }: { isTrial: boolean }): StorePurchase {
    const now = clock.getNow();
    const expiresAt = isTrial ? addDays(now, TRIAL_DAY_COUNT) : addYears(now, 1);
    const isSubscription = productId === STORE_PRODUCT_IDS.yearly;
    return {
      token: productId,
      productId,
      state: 'purchased',
      isAcknowledged: true,
      expiresAtMs: isSubscription ? expiresAt.getTime() : null,
      willAutoRenew: isSubscription,
    };
  }

  function hasLapsed({ willAutoRenew, expiresAtMs }: StorePurchase): boolean {
    return !willAutoRenew && (expiresAtMs ?? Infinity) <= clock.getNow().getTime();
  }

  function announcePurchases(nextPurchases: StorePurchase[]): void {
    purchases = nextPurchases;
    for (const listener of listeners) listener();
  }

  async function waitForResponse(): Promise<void> {
    if (options.connection === 'offline') throw createStoreError('STOREKIT_networkError');
    if (options.connection === 'slow') await waitForDuration(SLOW_RESPONSE_MS);
  }

  const client: StoreClient = {
    storeName: 'appStore',
    async queryProducts() {
      await waitForResponse();
      return listProducts(options.isTrialEligible);
    },
    async queryPurchases() {
      await waitForResponse();
      return purchases.filter((purchase) => !hasLapsed(purchase));
    },
    async launchPurchase(productId) {
      paymentSheetCount += 1;
      await waitForDuration(options.sheetDurationMs);
      if (options.purchaseOutcome === 'cancel') throw createStoreError('STOREKIT_userCancelled');
      if (options.purchaseOutcome === 'decline') throw createStoreError('STOREKIT_unknown');

      const isTrial = productId === STORE_PRODUCT_IDS.yearly && options.isTrialEligible;
      if (isTrial) options = { ...options, isTrialEligible: false };
      const purchase = createPurchase(productId, { isTrial });
      if (options.purchaseOutcome === 'pending') purchase.state = 'pending';
      purchases = [...purchases, purchase];
      return [purchase];
    },
    acknowledgePurchase: () => Promise.resolve(),
    syncPurchases: () => waitForDuration(options.sheetDurationMs),
    addListener(_eventName, listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
  };

  return {
    ...createStoreBilling(client, clock),
    getOptions: () => options,
    setOptions(changes) {
      options = { ...options, ...changes };
    },
    setOwnedProduct(productType) {
      const productIds = productType === 'none' ? [] : [STORE_PRODUCT_IDS[productType]];
      announcePurchases(productIds.map((id) => createPurchase(id, { isTrial: false })));
    },
    approvePendingPurchases() {
      announcePurchases(purchases.map((purchase) => ({ ...purchase, state: 'purchased' })));
    },
    cancelRenewal() {
      announcePurchases(purchases.map((purchase) => ({ ...purchase, willAutoRenew: false })));
    },
    getPaymentSheetCount: () => paymentSheetCount,
  };
}
