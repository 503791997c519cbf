import { type Timestamp, toLocalInstant } from './calendarDate';
import type { Settings } from './settings';
import type { ToothFields } from './tooth';

export const REMINDER_STATUSES = ['scheduled', 'fired', 'cancelled'] as const;
export type ReminderStatus = (typeof REMINDER_STATUSES)[number];

export interface Reminder {
  id: string;
  toothId: string;
  fireAt: Timestamp;
  /** Null when the notification could not be scheduled. */
  osNotificationId: string | null;
  status: ReminderStatus;
}

/** Returns when the tooth's reminder is due, which may be in the past, or null if it has none. */
export function getReminderInstant(
  tooth: Pick<ToothFields, 'lostDate' | 'isLostDateApproximate' | 'reminderOverrideAt'>,
  settings: Pick<Settings, 'reminderEnabled' | 'reminderTime'>,
): Date | null {
  if (!settings.reminderEnabled || !tooth.lostDate || tooth.isLostDateApproximate) return null;
  if (tooth.reminderOverrideAt) return new Date(tooth.reminderOverrideAt);
  return toLocalInstant(tooth.lostDate, settings.reminderTime);
}
