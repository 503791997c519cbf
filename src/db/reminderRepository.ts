import { and, eq, gte, inArray, lte, or } from 'drizzle-orm';

import { toCalendarDate } from '@/domain/calendarDate';
import type { Reminder, ReminderCandidate } from '@/domain/reminder';

import { insertRows } from './batches';
import type { Session } from './database';
import { childrenTable, remindersTable, teethTable } from './schema';

const isScheduled = eq(remindersTable.status, 'scheduled');

/** Returns the teeth whose `lostDate` or `reminderOverrideAt` is not before `start`. */
export async function listReminderCandidates(
  session: Session,
  start: Date,
): Promise<ReminderCandidate[]> {
  return session
    .select({ tooth: teethTable, childName: childrenTable.name })
    .from(teethTable)
    .innerJoin(childrenTable, eq(childrenTable.id, teethTable.childId))
    .where(
      or(
        gte(teethTable.lostDate, toCalendarDate(start)),
        gte(teethTable.reminderOverrideAt, start.toISOString()),
      ),
    );
}

export async function listScheduledReminders(session: Session): Promise<Reminder[]> {
  return session.select().from(remindersTable).where(isScheduled);
}

/** Marks each scheduled row `fired` if `now` has reached its `fireAt`, and `cancelled` if not. */
export async function closeScheduledReminders(session: Session, now: Date): Promise<void> {
  await session
    .update(remindersTable)
    .set({ status: 'fired' })
    .where(and(isScheduled, lte(remindersTable.fireAt, now.toISOString())));
  await session.update(remindersTable).set({ status: 'cancelled' }).where(isScheduled);
}

/** Makes each of `reminders` its tooth's only row. Those of deleted teeth are skipped. */
export async function replaceReminders(
  session: Session,
  reminders: readonly Reminder[],
): Promise<void> {
  const toothIds = reminders.map(({ toothId }) => toothId);
  const teeth = await session
    .select({ id: teethTable.id })
    .from(teethTable)
    .where(inArray(teethTable.id, toothIds));
  const rows = reminders.filter(({ toothId }) => teeth.some(({ id }) => id === toothId));
  await session.delete(remindersTable).where(inArray(remindersTable.toothId, toothIds));
  await insertRows(session, remindersTable, rows);
}
