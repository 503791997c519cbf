import { listChildren } from '@/db/childRepository';
import { openDatabase, type Session } from '@/db/database';
import { keepsakeDocsTable } from '@/db/schema';
import { getToothRecord } from '@/db/toothRecordRepository';
import { listTeeth } from '@/db/toothRepository';
import type { KeepsakeDoc } from '@/domain/keepsakeDoc';
import type { ToothPosition } from '@/domain/toothPositions';
import type { ToothRecord } from '@/domain/toothRecord';
import type { Services } from '@/services/services';

import { MILA } from './factories/seeds';
import type { TestDevice } from './testDevice';

/** Reads the committed state through a connection of its own. */
export async function readDatabase<Result>(
  { databaseFile }: Pick<Services, 'databaseFile'>,
  operation: (session: Session) => Promise<Result>,
): Promise<Result> {
  return (await openDatabase(databaseFile)).read(operation);
}

export function readToothRecord(
  device: TestDevice,
  position: ToothPosition = 'lowerLeftCentralIncisor',
  childName = MILA.name,
): Promise<ToothRecord> {
  return readDatabase(device, async (session) => {
    const child = (await listChildren(session)).find(({ name }) => name === childName);
    const teeth = await listTeeth(session, child?.id ?? '');
    return getToothRecord(session, teeth.find((tooth) => tooth.position === position)?.id ?? '');
  });
}

export function readKeepsakeDocs(device: TestDevice): Promise<KeepsakeDoc[]> {
  return readDatabase(device, async (session) => session.select().from(keepsakeDocsTable));
}
