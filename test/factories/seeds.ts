import type { ChildSeed, ToothSeed } from '../../dev/seedChildren';

export const MILA: ChildSeed = { name: 'Mila', birthDate: '2018-03-10' };

export const NOAH: ChildSeed = { name: 'Noah', birthDate: '2016-09-02' };

/** The tooth that the acceptance checks use. */
export const INCISOR = 'Lower left central incisor';

/** Returns a family of one child, Mila, whose `INCISOR` has `toothSeed`. */
export function seedIncisor(toothSeed: ToothSeed): ChildSeed[] {
  return [{ ...MILA, teeth: { lowerLeftCentralIncisor: toothSeed } }];
}

/** Returns Mila with her lower left central incisor lost on 15 June 2024. */
export function createChildWithTooth(toothSeed: ToothSeed = {}): ChildSeed {
  return { ...MILA, teeth: { lowerLeftCentralIncisor: { lostDate: '2024-06-15', ...toothSeed } } };
}

/** Their order in the mouth differs from the order of their dates. */
export const CHILD_WITH_THREE_TEETH: ChildSeed = {
  ...MILA,
  teeth: {
    upperRightCentralIncisor: { lostDate: '2024-05-20', photoCount: 1 },
    lowerLeftCentralIncisor: { lostDate: '2024-01-05', photoCount: 2 },
    lowerRightCentralIncisor: { lostDate: '2024-03-12' },
  },
};
