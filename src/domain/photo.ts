import type { Timestamp } from './calendarDate';

export interface PhotoFields {
  id: string;
  /** Relative to the document directory, whose absolute path changes when iOS updates the app. */
  fileUri: string;
  width: number;
  height: number;
  takenAt: Timestamp;
}

export interface Photo extends PhotoFields {
  toothId: string;
  order: number;
}
