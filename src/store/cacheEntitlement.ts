import { saveEntitlement } from '@/db/entitlementRepository';
import { updateSettings } from '@/db/settingsRepository';
import { type Entitlement, isPlusActive } from '@/domain/entitlement';

import { entitlementLoaded } from './entitlementSlice';
import type { StoreContext } from './storeContext';
import { writeWithSettings } from './writeWithSettings';

/** Applies the result of a billing request, and saves it for launches without a network. */
export async function cacheEntitlement(
  context: StoreContext,
  entitlement: Entitlement,
): Promise<void> {
  context.dispatch(entitlementLoaded(entitlement));
  await writeWithSettings(context, async (session) => {
    await saveEntitlement(session, entitlement);
    // Each lapse allows a new choice of the editable child.
    if (isPlusActive(entitlement, context.services.clock.getNow())) {
      await updateSettings(session, { freeChildId: null });
    }
  }).catch((error: unknown) => {
    // A full disk must not fail a paid purchase. The next refresh saves the entitlement again.
    console.warn('Saving the entitlement failed', error);
  });
}
