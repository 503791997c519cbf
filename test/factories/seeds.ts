import type { ChildSeed, ToothSeed } from '../../dev/seedChildren';

export const MILA: ChildSeed = { name: 'Mila', birthDate: '2018-03-10' };

export const NOAH: ChildSeed = { name: 'Noah', birthDate: '2016-09-02' };

/** The English name of `lowerLeftCentralIncisor`, the tooth that most tests use. */
export const INCISOR = 'Lower left central incisor';

/** The order of its teeth in the mouth differs from the order of their dates. */
export const CHILD_WITH_THREE_TEETH: ChildSeed = {
  ...MILA,
  teeth: {
    upperRightCentralIncisor: { lostDate: '2024-05-20', photoCount: 1 },
    lowerLeftCentralIncisor: { lostDate: '2024-01-05', photoCount: 2 },
    lowerRightCentralIncisor: { lostDate: '2024-03-12' },
  },
};

/** Returns Mila with `toothSeed` on `INCISOR`. By default it was lost on 2024-06-15. */
export function createChildWithIncisor(
  toothSeed: ToothSeed = { lostDate: '2024-06-15' },
): ChildSeed {
  return { ...MILA, teeth: { lowerLeftCentralIncisor: toothSeed } };
}
