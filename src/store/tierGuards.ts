import { listChildren } from '@/db/childRepository';
import type { Session } from '@/db/database';
import type { Child } from '@/domain/child';
import { isPlusActive } from '@/domain/entitlement';
import { AppError } from '@/domain/errors';
import { canEditChild, type Tier } from '@/domain/tierLimits';

import type { StoreContext } from './storeContext';

/** Reads the clock, unlike `selectTier`, so that it also sees an expiry since the last activation. */
export function getCurrentTier({ getState, services }: StoreContext): Tier {
  const { entitlement, settings } = getState();
  return {
    isPlus: isPlusActive(entitlement, services.clock.getNow()),
    freeChildId: settings.freeChildId,
  };
}

/** Returns the child, or throws when the current tier makes it read-only. */
export async function getEditableChild(
  context: StoreContext,
  session: Session,
  childId: string,
): Promise<Child> {
  const children = await listChildren(session);
  const child = children.find(({ id }) => id === childId);
  if (!child) throw new AppError({ code: 'recordNotFound' });
  if (!canEditChild(getCurrentTier(context), children, childId)) {
    throw new AppError({ code: 'childReadOnly' });
  }
  return child;
}
