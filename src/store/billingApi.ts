import { BillingError, type Product, type ProductId } from '@/services/billing';

import { api, toQueryFn } from './api';
import { cacheEntitlement } from './cacheEntitlement';
import type { StoreContext } from './storeContext';

export type CheckoutRequest = { type: 'purchase'; productId: ProductId } | { type: 'restore' };

export type CheckoutOutcome =
  'unlocked' | 'cancelled' | 'pending' | 'nothingToRestore' | 'offline' | 'declined';

type ProductsResult =
  { status: 'loaded'; products: Product[] } | { status: 'offline' | 'declined' };

function toFailureOutcome(error: unknown): 'offline' | 'declined' {
  if (!(error instanceof BillingError)) throw error;
  return error.code === 'OFFLINE' ? 'offline' : 'declined';
}

async function getProducts({ services }: StoreContext, _input: void): Promise<ProductsResult> {
  try {
    return { status: 'loaded', products: await services.billing.getProducts() };
  } catch (error) {
    return { status: toFailureOutcome(error) };
  }
}

async function runCheckout(
  context: StoreContext,
  request: CheckoutRequest,
): Promise<CheckoutOutcome> {
  const { billing } = context.services;
  try {
    const result =
      request.type === 'purchase'
        ? await billing.purchase(request.productId)
        : await billing.restore();
    if (result.status !== 'completed') return result.status;
    await cacheEntitlement(context, result.entitlement);
    return result.entitlement.isPlus ? 'unlocked' : 'nothingToRestore';
  } catch (error) {
    return toFailureOutcome(error);
  }
}

export const billingApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Prices and trial eligibility can change between two openings of the Paywall.
    getProducts: build.query({ queryFn: toQueryFn(getProducts), keepUnusedDataFor: 0 }),
    runCheckout: build.mutation({ queryFn: toQueryFn(runCheckout) }),
  }),
});

export const { useGetProductsQuery, useRunCheckoutMutation } = billingApi;
