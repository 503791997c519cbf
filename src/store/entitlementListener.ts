import { createAction, isAnyOf } from '@reduxjs/toolkit';

import { BillingError } from '@/services/billing';

import { cacheEntitlement } from './cacheEntitlement';
import type { Listener } from './listener';
import { appActivated } from './runtimeSlice';

const purchasesUpdated = createAction('entitlement/purchasesUpdated');

/** Refreshes the entitlement on launch, on foreground and when the store announces a change. */
export function createEntitlementListener(): Listener {
  let isSubscribed = false;
  return {
    name: 'entitlement',
    isTrigger: isAnyOf(appActivated, purchasesUpdated),
    async runEffect(context) {
      const { billing } = context.services;
      if (!isSubscribed) billing.subscribe(() => context.dispatch(purchasesUpdated()));
      isSubscribed = true;
      try {
        await cacheEntitlement(context, await billing.getEntitlement());
      } catch (error) {
        // A failed query leaves the cached entitlement in force.
        if (!(error instanceof BillingError)) throw error;
      }
    },
  };
}
