import { subDays } from 'date-fns/subDays';
import type { TFunction } from 'i18next';

import type { Database } from '@/db/database';
import {
  closeScheduledReminders,
  listReminderCandidates,
  listScheduledReminders,
  replaceReminders,
} from '@/db/reminderRepository';
import { type PlannedNotification, planNotifications, type Reminder } from '@/domain/reminder';
import type { Settings } from '@/domain/settings';
import type { Clock } from '@/services/clock';
import type { Notifier } from '@/services/notifier';

interface ReminderContext {
  database: Database;
  notifier: Notifier;
  clock: Clock;
  settings: Settings;
  t: TFunction;
  /** Returns whether notifications are permitted. It is called only when one is needed. */
  ensurePermission: () => Promise<boolean>;
}

/** Makes the OS's pending notifications and the `reminders` rows match the teeth. Idempotent. */
export async function reconcileReminders(context: ReminderContext): Promise<void> {
  const { database, notifier, clock, settings } = context;
  const now = clock.getNow();
  const { candidates, scheduledReminders } = await database.read(async (session) => ({
    candidates: await listReminderCandidates(session, subDays(now, 1)),
    scheduledReminders: await listScheduledReminders(session),
  }));

  // The plan includes the past day, so that an inexact Android alarm that is late is not cancelled.
  const plan = planNotifications(candidates, settings);
  await cancelUnplannedNotifications(notifier, plan);

  const upcomingNotifications = plan.filter(({ fireAt }) => new Date(fireAt) > now);
  const reminders = await scheduleReminders(context, upcomingNotifications);
  if (reminders.length === 0 && scheduledReminders.length === 0) return;
  await database.write(async (session) => {
    await closeScheduledReminders(session, now);
    await replaceReminders(session, reminders);
  });
}

/** Reads the OS's list, because deleting a child or importing a backup removes the rows. */
async function cancelUnplannedNotifications(notifier: Notifier, plan: PlannedNotification[]) {
  for (const { osNotificationId, toothId, fireAt } of await notifier.listPendingNotifications()) {
    const isPlanned = plan.some((entry) => entry.toothId === toothId && entry.fireAt === fireAt);
    if (!isPlanned) await notifier.cancel(osNotificationId);
  }
}

/**
 * Returns a row per tooth. Pending notifications are scheduled again, which updates their text
 * and restores an alarm that Android dropped on a force stop.
 */
async function scheduleReminders(
  context: ReminderContext,
  notifications: PlannedNotification[],
): Promise<Reminder[]> {
  if (notifications.length === 0) return [];
  const hasPermission = await context.ensurePermission();
  const reminders: Reminder[] = [];
  for (const notification of notifications) {
    const { fireAt, sharedToothIds } = notification;
    const osNotificationId = hasPermission
      ? await scheduleNotification(context, notification)
      : null;
    const status = osNotificationId ? 'scheduled' : 'cancelled';
    for (const toothId of sharedToothIds) {
      reminders.push({ id: toothId, toothId, fireAt, osNotificationId, status });
    }
  }
  return reminders;
}

/** Returns the `osNotificationId`, or null on failure. The next reconciliation retries. */
async function scheduleNotification(
  { notifier, clock, t }: ReminderContext,
  { toothId, fireAt, childName }: PlannedNotification,
): Promise<string | null> {
  // `fireAt` can pass while the permission prompt is open.
  if (new Date(fireAt) <= clock.getNow()) return null;
  try {
    return await notifier.schedule(toothId, fireAt, {
      title: t('notification.title'),
      body: t('notification.body', { name: childName }),
      channelName: t('notification.channelName'),
    });
  } catch (error) {
    console.warn(`Scheduling the reminder for ${fireAt} failed`, error);
    return null;
  }
}
