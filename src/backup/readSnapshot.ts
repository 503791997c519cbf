import { getJournalRows, listAllReminders } from '@/db/backupRepository';
import { getCachedEntitlement } from '@/db/entitlementRepository';
import type { JournalRows } from '@/domain/journalRows';
import type { ToothPosition } from '@/domain/toothPositions';
import { resolveDocumentUri } from '@/services/files';

import type { BackupDependencies } from './backupDependencies';
import { FORMAT_NAME, SCHEMA_VERSION } from './format';

/** A tooth that has a photo whose file is gone. */
export interface IncompleteTooth {
  childName: string;
  position: ToothPosition;
}

/** Returns the content of data.json, without the photos whose files are missing or empty. */
export async function readSnapshot({ database, services: { clock, files } }: BackupDependencies) {
  // No write can run between the statements of one `read`.
  const tables = await database.read(async (session) => ({
    ...(await getJournalRows(session)),
    reminders: await listAllReminders(session),
    entitlement: await getCachedEntitlement(session),
  }));

  const fileSizes = new Map<string, number>();
  for (const { fileUri } of tables.photos) {
    const size = await files.getFileSize(resolveDocumentUri(files, fileUri));
    if (size) fileSizes.set(fileUri, size);
  }
  const missingPhotos = tables.photos.filter((photo) => !fileSizes.has(photo.fileUri));

  return {
    data: {
      format: FORMAT_NAME,
      schemaVersion: SCHEMA_VERSION,
      exportedAt: clock.getNow().toISOString(),
      ...tables,
      photos: tables.photos.filter((photo) => fileSizes.has(photo.fileUri)),
    },
    fileSizes,
    missingPhotoCount: missingPhotos.length,
    incompleteTeeth: listTeethWithPhotos({ ...tables, photos: missingPhotos }),
  };
}

function listTeethWithPhotos({ children, teeth, photos }: JournalRows): IncompleteTooth[] {
  const toothIds = new Set(photos.map((photo) => photo.toothId));
  return children.flatMap((child) =>
    teeth
      .filter((tooth) => tooth.childId === child.id && toothIds.has(tooth.id))
      .map(({ position }) => ({ childName: child.name, position })),
  );
}
