import type { CalendarDate } from './calendarDate';
import type { ToothFields } from './tooth';
import { normalizeToothFields } from './toothState';

/** A loss that is recorded afterwards, together with others. */
export interface EarlierLoss {
  toothId: string;
  lostDate: CalendarDate | null;
  isLostDateApproximate: boolean;
  isAdultErupted: boolean;
}

/** `adultEruptedDate` stays null: the parent says that the adult tooth is in, not since when. */
export function applyEarlierLoss(tooth: ToothFields, loss: EarlierLoss): ToothFields {
  return normalizeToothFields({
    ...tooth,
    state: loss.isAdultErupted ? 'adultErupted' : 'lost',
    lostDate: loss.lostDate,
    isLostDateApproximate: loss.isLostDateApproximate,
  });
}
