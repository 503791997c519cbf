import { listLostTeeth, type LostTooth, type Tooth } from './tooth';
import { TOOTH_COUNT } from './toothPositions';

type Milestone = 'first' | 'tenth' | 'twentieth';

const MILESTONES_BY_LOST_COUNT: Record<number, Milestone> = {
  1: 'first',
  10: 'tenth',
  20: 'twentieth',
};

export interface Celebration {
  /** The most recently lost of the celebrated teeth. */
  tooth: LostTooth;
  toothCount: number;
  remainingCount: number;
  milestone: Milestone | null;
}

/** A replay counts the teeth that were out at that time; a new celebration counts all that are out. */
export function getCelebration(
  teeth: readonly Tooth[],
  toothIds: readonly string[],
  { isReplay }: { isReplay: boolean },
): Celebration | null {
  const lostTeeth = listLostTeeth(teeth);
  const celebratedTeeth = lostTeeth.filter(({ id }) => toothIds.includes(id));
  const tooth = celebratedTeeth.at(-1);
  if (!tooth) return null;

  const lostCount = isReplay ? lostTeeth.indexOf(tooth) + 1 : lostTeeth.length;
  return {
    tooth,
    toothCount: celebratedTeeth.length,
    remainingCount: TOOTH_COUNT - lostCount,
    milestone: MILESTONES_BY_LOST_COUNT[lostCount] ?? null,
  };
}
