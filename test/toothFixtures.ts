import { listChildren } from '@/db/childRepository';
import { getToothRecord } from '@/db/toothRecordRepository';
import { listTeeth } from '@/db/toothRepository';
import type { ToothPosition } from '@/domain/toothPositions';
import type { ToothRecord } from '@/domain/toothRecord';

import type { ChildSeed, ToothSeed } from '../dev/seedChildren';
import { MILA, readDatabase, type TestDevice } from './testDevice';

/** The tooth that the acceptance checks use. */
export const INCISOR = 'Lower left central incisor';

/** Returns a family of one child, Mila, whose `INCISOR` has `toothSeed`. */
export function seedIncisor(toothSeed: ToothSeed): ChildSeed[] {
  return [{ ...MILA, teeth: { lowerLeftCentralIncisor: toothSeed } }];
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
