import type { FairyGift } from './gift';
import type { Photo } from './photo';
import type { LostTooth, Tooth } from './tooth';

export interface ToothRecord {
  tooth: Tooth;
  photos: Photo[];
  gifts: FairyGift[];
}

export interface LostToothRecord extends ToothRecord {
  tooth: LostTooth;
  /** 1 for the first tooth that the child lost. */
  ordinal: number;
}
