import { type CheckoutRequest, useRunCheckoutMutation } from '@/store/billingApi';

import { useAsyncAction } from '../useAsyncAction';

export type Checkout = ReturnType<typeof useCheckout>;

/** Runs one purchase or restore at a time, and keeps the outcome of the last one. */
export function useCheckout() {
  const [runCheckout, { data, originalArgs, reset }] = useRunCheckoutMutation();
  const { run, isRunning } = useAsyncAction((request: CheckoutRequest) => runCheckout(request));
  return {
    runRequest: run,
    runningRequestType: isRunning ? originalArgs?.type : undefined,
    outcome: data,
    clearOutcome: reset,
  };
}
