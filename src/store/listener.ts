import { isAnyOf, isFulfilled, type UnknownAction } from '@reduxjs/toolkit';

import { api } from './api';
import { entitlementLoaded } from './entitlementSlice';
import { appActivated } from './runtimeSlice';
import type { StoreContext } from './storeContext';

/** Background work. `createStore` runs each listener one call at a time and logs its failures. */
export interface Listener {
  name: string;
  isTrigger: (action: UnknownAction) => boolean;
  runEffect: (context: StoreContext) => Promise<void>;
}

function isMutationFulfilled(action: UnknownAction): boolean {
  return isFulfilled(action) && action.type.startsWith(`${api.reducerPath}/executeMutation`);
}

/** Matches a committed change, a new entitlement, the launch and each return to the foreground. */
export function isChangeOrActivation(action: UnknownAction): boolean {
  return isMutationFulfilled(action) || isAnyOf(appActivated, entitlementLoaded)(action);
}
