import { insertUnreferencedFiles, listOwnedFileUris } from '@/db/fileRepository';
import { addUnexportedLosses } from '@/db/settingsRepository';
import { deleteToothDraft } from '@/db/toothDraftRepository';
import { deleteAttachments } from '@/db/toothRecordRepository';
import { getTooth, updateTooth } from '@/db/toothRepository';
import { AppError } from '@/domain/errors';
import type { Tooth } from '@/domain/tooth';
import { undoToothState } from '@/domain/toothState';
import { deleteUnreferencedFiles } from '@/photos/fileCleanup';

import type { StoreContext } from '../storeContext';
import { writeWithSettings } from '../writeWithSettings';

/**
 * Steps back from `state`. Undoing a loss also deletes its photos, story, gifts and keepsakes.
 * Like every deletion, it is allowed on every tier.
 */
export async function undoTooth(
  context: StoreContext,
  { id: toothId, state }: Pick<Tooth, 'id' | 'childId' | 'state'>,
): Promise<void> {
  const { clock, files } = context.services;
  const fileUris = await writeWithSettings(context, async (session) => {
    const tooth = await getTooth(session, toothId);
    // A repeated request must not step back a second state.
    if (tooth.state !== state) throw new AppError({ code: 'invalidToothState' });
    await updateTooth(session, toothId, undoToothState(tooth), clock.getNow());
    await deleteToothDraft(session, toothId);
    if (state !== 'lost') return [];

    const ownedFileUris = await listOwnedFileUris(session, { toothId });
    await insertUnreferencedFiles(session, ownedFileUris);
    await deleteAttachments(session, toothId);
    await addUnexportedLosses(session, -1);
    return ownedFileUris;
  });
  await deleteUnreferencedFiles(context.database, files, fileUris);
}
