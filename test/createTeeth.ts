import { INITIAL_TOOTH_FIELDS, type Tooth, type ToothFields } from '@/domain/tooth';
import { TOOTH_POSITIONS, type ToothPosition } from '@/domain/toothPositions';

/** Returns 20 teeth. Each tooth's id is its position. */
export function createTeeth(
  fieldsByPosition: Partial<Record<ToothPosition, Partial<ToothFields>>> = {},
): Tooth[] {
  return TOOTH_POSITIONS.map((position) => ({
    ...INITIAL_TOOTH_FIELDS,
    ...fieldsByPosition[position],
    id: position,
    childId: 'child',
    position,
    updatedAt: '2024-01-01T00:00:00.000Z',
  }));
}

export function createLostFields(lostDate: string, fields?: Partial<ToothFields>): ToothFields {
  return { ...INITIAL_TOOTH_FIELDS, state: 'lost', lostDate, ...fields };
}
