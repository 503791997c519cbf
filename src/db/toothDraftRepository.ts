import { eq } from 'drizzle-orm';

import type { Session } from './database';
import { toothDraftsTable } from './schema';

export type ToothDraft = typeof toothDraftsTable.$inferSelect;

export async function findToothDraft(session: Session): Promise<ToothDraft | null> {
  const [draft] = await session.select().from(toothDraftsTable);
  return draft ?? null;
}

/** Replaces any other draft: only the form that was open last is restored. */
export async function saveToothDraft(session: Session, draft: ToothDraft): Promise<void> {
  await session.delete(toothDraftsTable);
  await session.insert(toothDraftsTable).values(draft);
}

export async function deleteToothDraft(session: Session, toothId: string): Promise<void> {
  await session.delete(toothDraftsTable).where(eq(toothDraftsTable.toothId, toothId));
}
