import { getTableColumns } from 'drizzle-orm';

import { type Entitlement, FREE_ENTITLEMENT } from '@/domain/entitlement';

import type { Session } from './database';
import { entitlementTable, SINGLETON_ID } from './schema';

const { id: _id, ...entitlementColumns } = getTableColumns(entitlementTable);

export async function getCachedEntitlement(session: Session): Promise<Entitlement> {
  const [entitlement] = await session.select(entitlementColumns).from(entitlementTable);
  return entitlement ?? FREE_ENTITLEMENT;
}

export async function saveEntitlement(session: Session, entitlement: Entitlement): Promise<void> {
  await session
    .insert(entitlementTable)
    .values({ id: SINGLETON_ID, ...entitlement })
    .onConflictDoUpdate({ target: entitlementTable.id, set: entitlement });
}
