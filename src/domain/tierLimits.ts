import type { Child } from './child';

export const PLUS_FEATURES = [
  'addChild',
  'editChild',
  'addPhoto',
  'letter',
  'certificate',
  'book',
  'widget',
] as const;

export type PlusFeature = (typeof PLUS_FEATURES)[number];

const FREE_CHILD_COUNT = 1;
const FREE_PHOTO_COUNT = 1;

export interface Tier {
  isPlus: boolean;
  freeChildId: string | null;
}

export function canAddChild(tier: Tier, childCount: number): boolean {
  return tier.isPlus || childCount < FREE_CHILD_COUNT;
}

export function canAddPhoto(tier: Tier, photoCount: number): boolean {
  return tier.isPlus || photoCount < FREE_PHOTO_COUNT;
}

export function canCreateKeepsake(tier: Tier): boolean {
  return tier.isPlus;
}

/** `children` must be ordered by `sortOrder`. */
export function canEditChild(tier: Tier, children: readonly Child[], childId: string): boolean {
  return tier.isPlus || childId === (tier.freeChildId ?? children[0]?.id);
}

/** The choice is made once per lapse or import. */
export function canChooseFreeChild(tier: Tier, childCount: number): boolean {
  return !tier.isPlus && tier.freeChildId === null && childCount > FREE_CHILD_COUNT;
}
