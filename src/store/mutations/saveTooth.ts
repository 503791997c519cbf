import { randomUUID } from 'expo-crypto';

import type { Session } from '@/db/database';
import {
  deleteUnreferencedFileRows,
  insertUnreferencedFiles,
  listDraftFileUris,
} from '@/db/fileRepository';
import { addUnexportedLosses } from '@/db/settingsRepository';
import { deleteToothDraft } from '@/db/toothDraftRepository';
import { getToothRecord, replaceGifts, replacePhotos } from '@/db/toothRecordRepository';
import { updateTooth } from '@/db/toothRepository';
import { toCalendarDate } from '@/domain/calendarDate';
import { AppError, assertValid } from '@/domain/errors';
import { type GiftFields, validateGift } from '@/domain/gift';
import type { PhotoFields } from '@/domain/photo';
import { canAddPhoto, type Tier } from '@/domain/tierLimits';
import { isLostState, type ToothFields } from '@/domain/tooth';
import type { ToothRecord } from '@/domain/toothRecord';
import { canSaveState, normalizeToothFields } from '@/domain/toothState';
import { getEditLimits, validateToothFields } from '@/domain/toothValidation';
import { deleteUnreferencedFiles } from '@/photos/fileCleanup';

import { celebrationStarted } from '../runtimeSlice';
import type { StoreContext } from '../storeContext';
import { getCurrentTier, getEditableChild } from '../tierGuards';
import { writeWithSettings } from '../writeWithSettings';

export interface SaveToothInput {
  toothId: string;
  fields: ToothFields;
  /** Saved photos and photos from `createDraftPhoto`, in display order. */
  photos: PhotoFields[];
  gifts: GiftFields[];
}

export interface SaveToothResult {
  childId: string;
  isNewLoss: boolean;
}

/** Replaces the tooth's fields, photos and gifts in one transaction. */
export async function saveTooth(
  context: StoreContext,
  input: SaveToothInput,
): Promise<SaveToothResult> {
  const now = context.services.clock.getNow();
  const fields = normalizeToothFields(input.fields);
  const isLost = isLostState(fields.state);

  const { removedFileUris, ...result } = await writeWithSettings(context, async (session) => {
    const record = await getToothRecord(session, input.toothId);
    const { tooth } = record;
    const { birthDate } = await getEditableChild(context, session, tooth.childId);
    if (!canSaveState(tooth.state, fields.state)) throw new AppError({ code: 'invalidToothState' });
    const limits = getEditLimits(tooth, { birthDate, today: toCalendarDate(now) });
    assertValid(validateToothFields(fields, limits));

    const isNewLoss = isLost && !isLostState(tooth.state);
    if (isNewLoss) await addUnexportedLosses(session, 1);
    await updateTooth(session, tooth.id, fields, now);
    await saveGifts(session, record, isLost ? input.gifts : []);
    await deleteToothDraft(session, tooth.id);
    const photos = isLost ? input.photos : [];
    return {
      childId: tooth.childId,
      isNewLoss,
      removedFileUris: await savePhotos(session, getCurrentTier(context), record, photos),
    };
  });

  if (result.isNewLoss) context.dispatch(celebrationStarted());
  await deleteUnreferencedFiles(context.database, context.services.files, removedFileUris);
  return result;
}

async function saveGifts(session: Session, record: ToothRecord, gifts: GiftFields[]) {
  const rows = gifts.map((gift) => {
    assertValid(validateGift(gift));
    const savedGift = record.gifts.find(({ type }) => type === gift.type);
    return {
      ...gift,
      id: savedGift?.id ?? randomUUID(),
      toothId: record.tooth.id,
      letterDocId: savedGift?.letterDocId ?? null,
    };
  });
  await replaceGifts(session, record.tooth.id, rows);
}

/** Returns the URIs of the files that the tooth no longer refers to. */
async function savePhotos(
  session: Session,
  tier: Tier,
  record: ToothRecord,
  photos: PhotoFields[],
): Promise<string[]> {
  const savedUris = record.photos.map((photo) => photo.fileUri);
  const nextUris = photos.map((photo) => photo.fileUri);
  const addedUris = nextUris.filter((uri) => !savedUris.includes(uri));
  const removedUris = savedUris.filter((uri) => !nextUris.includes(uri));

  if (addedUris.length > 0) {
    if (!canAddPhoto(tier, photos.length - 1)) throw new AppError({ code: 'plusRequired' });
    const draftUris = await listDraftFileUris(session, record.tooth.id);
    if (!addedUris.every((uri) => draftUris.includes(uri))) {
      throw new AppError({ code: 'photoUnreadable' });
    }
  }
  await replacePhotos(session, record.tooth.id, photos);
  await deleteUnreferencedFileRows(session, addedUris);
  await insertUnreferencedFiles(session, removedUris);
  return removedUris;
}
