import { useState } from 'react';

import { useAsyncAction } from '@/components/useAsyncAction';
import type { ProductId } from '@/services/billing';
import {
  type CheckoutOutcome,
  usePurchaseProductMutation,
  useRestorePurchasesMutation,
} from '@/store/billingApi';

export type Checkout = ReturnType<typeof useCheckout>;

/** Runs one purchase or restore at a time, and keeps the outcome of the last one. */
export function useCheckout() {
  const [purchaseProduct, { isLoading: isPurchasing }] = usePurchaseProductMutation();
  const [restorePurchases, { isLoading: isRestoring }] = useRestorePurchasesMutation();
  const [outcome, setOutcome] = useState<CheckoutOutcome>();

  const { run } = useAsyncAction(async (sendRequest: () => Promise<CheckoutOutcome>) => {
    setOutcome(undefined);
    setOutcome(await sendRequest());
  });

  return {
    isPurchasing,
    isRestoring,
    outcome,
    purchaseProduct: (productId: ProductId) => run(() => purchaseProduct(productId).unwrap()),
    restorePurchases: () => run(() => restorePurchases().unwrap()),
    clearOutcome: () => setOutcome(undefined),
  };
}
