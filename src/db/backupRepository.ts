import type { JournalRows } from '@/domain/journalRows';
import type { Reminder } from '@/domain/reminder';

import { insertRows } from './batches';
import { listChildren } from './childRepository';
import type { Session } from './database';
import {
  deleteUnreferencedFileRows,
  insertUnreferencedFiles,
  listOwnedFileUris,
} from './fileRepository';
import {
  childrenTable,
  giftsTable,
  keepsakeDocsTable,
  photosTable,
  remindersTable,
  teethTable,
} from './schema';
import { getSettings, updateSettings } from './settingsRepository';

export async function getJournalRows(session: Session): Promise<JournalRows> {
  return {
    children: await listChildren(session),
    teeth: await session.select().from(teethTable),
    photos: await session.select().from(photosTable),
    gifts: await session.select().from(giftsTable),
    keepsakeDocs: await session.select().from(keepsakeDocsTable),
    settings: await getSettings(session),
  };
}

export async function listAllReminders(session: Session): Promise<Reminder[]> {
  return session.select().from(remindersTable);
}

/** Returns the URIs of the replaced rows' files, which are now listed in `unreferenced_files`. */
export async function replaceJournalRows(session: Session, rows: JournalRows): Promise<string[]> {
  const replacedFileUris: string[] = [];
  for (const child of await listChildren(session)) {
    replacedFileUris.push(...(await listOwnedFileUris(session, { childId: child.id })));
  }
  await insertUnreferencedFiles(session, replacedFileUris);
  await session.delete(childrenTable);

  await insertRows(session, childrenTable, rows.children);
  await insertRows(session, teethTable, rows.teeth);
  await insertRows(session, photosTable, rows.photos);
  await insertRows(session, keepsakeDocsTable, rows.keepsakeDocs);
  await insertRows(session, giftsTable, rows.gifts);
  await updateSettings(session, rows.settings);
  const photoFileUris = rows.photos.map((photo) => photo.fileUri);
  await deleteUnreferencedFileRows(session, photoFileUris);
  return replacedFileUris;
}
