import { eq } from 'drizzle-orm';

import type { Child, ChildProfile } from '@/domain/child';

import type { Session } from './database';
import { childrenTable } from './schema';

export async function listChildren(session: Session): Promise<Child[]> {
  return session.select().from(childrenTable).orderBy(childrenTable.sortOrder, childrenTable.id);
}

export async function insertChild(session: Session, child: Child): Promise<void> {
  await session.insert(childrenTable).values(child);
}

export async function updateChild(
  session: Session,
  childId: string,
  profile: ChildProfile,
): Promise<void> {
  await session.update(childrenTable).set(profile).where(eq(childrenTable.id, childId));
}

/** Deletes the child and, by cascade, every row that belongs to it. */
export async function deleteChild(session: Session, childId: string): Promise<void> {
  await session.delete(childrenTable).where(eq(childrenTable.id, childId));
}
