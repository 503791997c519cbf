import type { Child } from '@/domain/child';
import type { LostToothRecord } from '@/domain/toothRecord';

/** The tooth that a keepsake is about. */
export interface ToothSelection {
  child: Child;
  record: LostToothRecord;
  /** All of the child's lost teeth, oldest first. */
  records: LostToothRecord[];
}
