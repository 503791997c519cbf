import { eq, inArray } from 'drizzle-orm';

import { compareGifts, type FairyGift } from '@/domain/gift';
import type { Photo, PhotoFields } from '@/domain/photo';
import { listLostTeeth } from '@/domain/tooth';
import type { LostToothRecord, ToothRecord } from '@/domain/toothRecord';

import { insertRows } from './batches';
import type { Session } from './database';
import { giftsTable, keepsakeDocsTable, photosTable } from './schema';
import { getTooth, listTeeth } from './toothRepository';

export async function listPhotos(session: Session, toothIds: string[]): Promise<Photo[]> {
  return session
    .select()
    .from(photosTable)
    .where(inArray(photosTable.toothId, toothIds))
    .orderBy(photosTable.order);
}

export async function listGifts(session: Session, toothIds: string[]): Promise<FairyGift[]> {
  const gifts = await session
    .select()
    .from(giftsTable)
    .where(inArray(giftsTable.toothId, toothIds));
  return gifts.sort(compareGifts);
}

export async function getToothRecord(session: Session, toothId: string): Promise<ToothRecord> {
  return {
    tooth: await getTooth(session, toothId),
    photos: await listPhotos(session, [toothId]),
    gifts: await listGifts(session, [toothId]),
  };
}

/** Returns the child's lost teeth with their photos and gifts, oldest first. */
export async function listLostToothRecords(
  session: Session,
  childId: string,
): Promise<LostToothRecord[]> {
  const lostTeeth = listLostTeeth(await listTeeth(session, childId));
  const toothIds = lostTeeth.map((tooth) => tooth.id);
  const photos = await listPhotos(session, toothIds);
  const gifts = await listGifts(session, toothIds);
  return lostTeeth.map((tooth, index) => ({
    tooth,
    ordinal: index + 1,
    photos: photos.filter((photo) => photo.toothId === tooth.id),
    gifts: gifts.filter((gift) => gift.toothId === tooth.id),
  }));
}

export async function replacePhotos(
  session: Session,
  toothId: string,
  photos: readonly PhotoFields[],
): Promise<void> {
  await session.delete(photosTable).where(eq(photosTable.toothId, toothId));
  const rows = photos.map((photo, order) => ({ ...photo, toothId, order }));
  await insertRows(session, photosTable, rows);
}

export async function replaceGifts(
  session: Session,
  toothId: string,
  gifts: readonly FairyGift[],
): Promise<void> {
  await session.delete(giftsTable).where(eq(giftsTable.toothId, toothId));
  await insertRows(session, giftsTable, gifts);
}

/** Deletes the tooth's photo, gift and keepsake rows. */
export async function deleteAttachments(session: Session, toothId: string): Promise<void> {
  for (const table of [photosTable, giftsTable, keepsakeDocsTable]) {
    await session.delete(table).where(eq(table.toothId, toothId));
  }
}

/** Moves the photo, gift and keepsake rows of `sourceToothId` to `target`. */
export async function moveAttachments(
  session: Session,
  sourceToothId: string,
  target: { id: string; childId: string },
): Promise<void> {
  for (const table of [photosTable, giftsTable]) {
    await session.update(table).set({ toothId: target.id }).where(eq(table.toothId, sourceToothId));
  }
  await session
    .update(keepsakeDocsTable)
    .set({ toothId: target.id, childId: target.childId })
    .where(eq(keepsakeDocsTable.toothId, sourceToothId));
}
