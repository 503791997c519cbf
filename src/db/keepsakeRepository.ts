import { and, desc, eq, isNull } from 'drizzle-orm';

import type { FairyGift } from '@/domain/gift';
import type { KeepsakeDoc } from '@/domain/keepsakeDoc';

import type { Session } from './database';
import { giftsTable, keepsakeDocsTable } from './schema';

/** Returns the tooth's letters, newest first. */
export async function listLetterDocs(session: Session, toothId: string): Promise<KeepsakeDoc[]> {
  return session
    .select()
    .from(keepsakeDocsTable)
    .where(and(eq(keepsakeDocsTable.toothId, toothId), eq(keepsakeDocsTable.kind, 'letter')))
    .orderBy(desc(keepsakeDocsTable.createdAt));
}

/** Replaces the row with the same child, tooth and template, keeping its id. Returns the row's id. */
export async function upsertKeepsakeDoc(session: Session, doc: KeepsakeDoc): Promise<string> {
  const { id, childId, toothId, kind, templateId } = keepsakeDocsTable;
  const [existingRow] = await session
    .select({ id })
    .from(keepsakeDocsTable)
    .where(
      and(
        eq(childId, doc.childId),
        doc.toothId === null ? isNull(toothId) : eq(toothId, doc.toothId),
        eq(kind, doc.kind),
        eq(templateId, doc.templateId),
      ),
    );
  const row = { ...doc, ...existingRow };
  await session.insert(keepsakeDocsTable).values(row).onConflictDoUpdate({ target: id, set: row });
  return row.id;
}

/** Points the tooth's letter gift at `letterDocId`. `id` is used when there is no such gift yet. */
export async function upsertLetterGift(
  session: Session,
  gift: Pick<FairyGift, 'id' | 'toothId' | 'letterDocId'>,
): Promise<void> {
  await session
    .insert(giftsTable)
    .values({ ...gift, type: 'letter' })
    .onConflictDoUpdate({
      target: [giftsTable.toothId, giftsTable.type],
      set: { letterDocId: gift.letterDocId },
    });
}
