import { BillingError, type Product, type ProductId } from '@/services/billing';

import { api, toQueryFn } from './api';
import { cacheEntitlement } from './cacheEntitlement';
import type { StoreContext } from './storeContext';

type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'declined' | 'offline';
type RestoreOutcome =
  'restored' | 'nothingToRestore' | 'pending' | 'cancelled' | 'offline' | 'unavailable';
export type CheckoutOutcome = PurchaseOutcome | RestoreOutcome;

function isOfflineError(error: unknown): boolean {
  return error instanceof BillingError && error.code === 'OFFLINE';
}

async function getProducts(
  { services }: StoreContext,
  _input: void,
): Promise<{ products: Product[]; isOffline: boolean }> {
  try {
    return { products: await services.billing.getProducts(), isOffline: false };
  } catch (error) {
    return { products: [], isOffline: isOfflineError(error) };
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

async function restorePurchases(context: StoreContext, _input: void): Promise<RestoreOutcome> {
  try {
    const result = await context.services.billing.restore();
    if (result.status !== 'completed') return result.status;
    await cacheEntitlement(context, result.entitlement);
    return result.entitlement.isPlus ? 'restored' : 'nothingToRestore';
  } catch (error) {
    return isOfflineError(error) ? 'offline' : 'unavailable';
  }
}

export const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Prices and trial eligibility can change between two openings of the Paywall.
    getProducts: build.query({ queryFn: toQueryFn(getProducts), keepUnusedDataFor: 0 }),
    purchaseProduct: build.mutation({ queryFn: toQueryFn(purchaseProduct) }),
    restorePurchases: build.mutation({ queryFn: toQueryFn(restorePurchases) }),
  }),
});

export const { useGetProductsQuery, usePurchaseProductMutation, useRestorePurchasesMutation } =
  billingApi;
