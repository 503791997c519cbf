import { BillingError, type Product, type ProductId } from '@/services/billing';

import { api, toQueryFn } from './api';
import { cacheEntitlement } from './cacheEntitlement';
import type { StoreContext } from './storeContext';

export type CheckoutRequest = { type: 'purchase'; productId: ProductId } | { type: 'restore' };

type StoreFailure = 'offline' | 'unavailable';
type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'declined' | 'offline';
type RestoreOutcome = 'restored' | 'nothingToRestore' | 'pending' | 'cancelled' | StoreFailure;
export type CheckoutOutcome = PurchaseOutcome | RestoreOutcome;

function isOfflineError(error: unknown): boolean {
  return error instanceof BillingError && error.code === 'OFFLINE';
}

async function getProducts(
  { services }: StoreContext,
  _input: void,
): Promise<{ products: Product[]; failure?: StoreFailure }> {
  try {
    return { products: await services.billing.getProducts() };
  } catch (error) {
    return { products: [], failure: isOfflineError(error) ? 'offline' : 'unavailable' };
  }
}

async function purchaseProduct(
  context: StoreContext,
  productId: ProductId,
): Promise<PurchaseOutcome> {
  try {
    const result = await context.services.billing.purchase(productId);
    if (result.status !== 'completed') return result.status;
    await cacheEntitlement(context, result.entitlement);
    return 'purchased';
  } catch (error) {
    return isOfflineError(error) ? 'offline' : 'declined';
  }
}

async function restorePurchases(context: StoreContext): Promise<RestoreOutcome> {
  try {
    const result = await context.services.billing.restore();
    if (result.status !== 'completed') return result.status;
    await cacheEntitlement(context, result.entitlement);
    return result.entitlement.isPlus ? 'restored' : 'nothingToRestore';
  } catch (error) {
    return isOfflineError(error) ? 'offline' : 'unavailable';
  }
}

function runCheckout(context: StoreContext, request: CheckoutRequest): Promise<CheckoutOutcome> {
  return request.type === 'purchase'
    ? purchaseProduct(context, request.productId)
    : restorePurchases(context);
}

export const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Prices and trial eligibility can change between two openings of the Paywall.
    getProducts: build.query({ queryFn: toQueryFn(getProducts), keepUnusedDataFor: 0 }),
    runCheckout: build.mutation({ queryFn: toQueryFn(runCheckout) }),
  }),
});

export const { useGetProductsQuery, useRunCheckoutMutation } = billingApi;
