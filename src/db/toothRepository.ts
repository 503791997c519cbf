import { eq } from 'drizzle-orm';

import { AppError } from '@/domain/errors';
import type { Tooth, ToothFields } from '@/domain/tooth';
import { comparePositions } from '@/domain/toothPositions';

import { insertRows } from './batches';
import type { Session } from './database';
import { teethTable } from './schema';

/** Returns the child's 20 teeth in the order of `TOOTH_POSITIONS`. */
export async function listTeeth(session: Session, childId: string): Promise<Tooth[]> {
  const teeth = await session.select().from(teethTable).where(eq(teethTable.childId, childId));
  return teeth.sort((first, second) => comparePositions(first.position, second.position));
}

export async function getTooth(session: Session, toothId: string): Promise<Tooth> {
  const [tooth] = await session.select().from(teethTable).where(eq(teethTable.id, toothId));
  if (!tooth) throw new AppError({ code: 'recordNotFound' });
  return tooth;
}

export async function insertTeeth(session: Session, teeth: readonly Tooth[]): Promise<void> {
  await insertRows(session, teethTable, teeth);
}

export async function updateTooth(
  session: Session,
  toothId: string,
  fields: ToothFields,
  now: Date,
): Promise<void> {
  await session
    .update(teethTable)
    .set({ ...fields, updatedAt: now.toISOString() })
    .where(eq(teethTable.id, toothId));
}
