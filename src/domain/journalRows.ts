import type { Child } from './child';
import type { FairyGift } from './gift';
import type { KeepsakeDoc } from './keepsakeDoc';
import type { Photo } from './photo';
import type { Settings } from './settings';
import { countLostTeeth, type Tooth } from './tooth';

/** The rows that an import replaces. Reminders and the entitlement are specific to a device. */
export interface JournalRows {
  children: Child[];
  teeth: Tooth[];
  photos: Photo[];
  gifts: FairyGift[];
  keepsakeDocs: KeepsakeDoc[];
  settings: Settings;
}

export interface ChildSummary {
  child: Child;
  lostToothCount: number;
  photoCount: number;
}

export function summarizeChildren({ children, teeth, photos }: JournalRows): ChildSummary[] {
  return children.map((child) => {
    const childTeeth = teeth.filter((tooth) => tooth.childId === child.id);
    const toothIds = new Set(childTeeth.map((tooth) => tooth.id));
    return {
      child,
      lostToothCount: countLostTeeth(childTeeth),
      photoCount: photos.filter((photo) => toothIds.has(photo.toothId)).length,
    };
  });
}
