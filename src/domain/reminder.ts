import { subHours } from 'date-fns/subHours';

import { type CalendarDate, type Timestamp, toCalendarDate, toLocalInstant } from './calendarDate';
import type { Settings } from './settings';
import type { Tooth, ToothFields } from './tooth';
import { comparePositions } from './toothPositions';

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

export interface ReminderCandidate {
  tooth: Tooth;
  childName: string;
}

/** The one notification of one child's night. */
export interface PlannedNotification {
  childName: string;
  fireAt: Timestamp;
  /** The tooth that a press opens. */
  toothId: string;
  /** Every tooth that shares the notification, `toothId` included. */
  sharedToothIds: string[];
}

type ReminderSettings = Pick<Settings, 'reminderEnabled' | 'reminderTime'>;

/** A reminder before this hour belongs to the previous day's night. */
const NIGHT_END_HOUR = 6;

/** Returns the date on which the night that contains `instant` begins. */
export function getNightDate(instant: Date): CalendarDate {
  return toCalendarDate(subHours(instant, NIGHT_END_HOUR));
}

/** Returns when the tooth's reminder is due, which may be in the past, or null if it has none. */
export function getReminderInstant(
  tooth: Pick<ToothFields, 'lostDate' | 'isLostDateApproximate' | 'reminderOverrideAt'>,
  settings: ReminderSettings,
): Date | null {
  if (!settings.reminderEnabled || !tooth.lostDate || tooth.isLostDateApproximate) return null;
  if (tooth.reminderOverrideAt) return new Date(tooth.reminderOverrideAt);
  return toLocalInstant(tooth.lostDate, settings.reminderTime);
}

/**
 * Returns one notification per child per night, past ones included. It takes the night's latest
 * instant: after an earlier one had fired, the later one would cause a second notification.
 */
export function planNotifications(
  candidates: readonly ReminderCandidate[],
  settings: ReminderSettings,
): PlannedNotification[] {
  const notificationsByNight = new Map<string, PlannedNotification>();
  const sortedCandidates = [...candidates].sort((first, second) =>
    comparePositions(first.tooth.position, second.tooth.position),
  );
  for (const { tooth, childName } of sortedCandidates) {
    const instant = getReminderInstant(tooth, settings);
    if (!instant) continue;
    const nightKey = `${tooth.childId}/${getNightDate(instant)}`;
    const previous = notificationsByNight.get(nightKey);
    const current = { childName, fireAt: instant.toISOString(), toothId: tooth.id };
    const latest = previous && previous.fireAt >= current.fireAt ? previous : current;
    const sharedToothIds = [...(previous?.sharedToothIds ?? []), tooth.id];
    notificationsByNight.set(nightKey, { ...latest, sharedToothIds });
  }
  return [...notificationsByNight.values()];
}
