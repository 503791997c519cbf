import { drizzle } from 'drizzle-orm/sqlite-proxy';

import type { SqlValue } from '@/services/databaseFile';
import { createTestDevice } from '@test/testDevice';

import { openDatabase, type Session } from './database';
import {
  closeScheduledReminders,
  listReminderCandidates,
  listScheduledReminders,
  replaceReminders,
} from './reminderRepository';

const NOW = new Date('2024-06-15T15:00Z');

const ORPHANED_REMINDER = {
  id: 'deleted-tooth',
  toothId: 'deleted-tooth',
  fireAt: '2024-06-15T20:00:00.000Z',
  osNotificationId: 'notification',
  status: 'scheduled',
} as const;

/** Returns SQLite's plan for each statement of `operation`, without running any. */
async function explainQueries(operation: (session: Session) => Promise<unknown>): Promise<string> {
  const connection = await (await createTestDevice()).databaseFile.openConnection();
  const plans: unknown[] = [];
  await operation(
    drizzle(async (sql, parameters: SqlValue[]) => {
      plans.push(await connection.executeQuery(`EXPLAIN QUERY PLAN ${sql}`, parameters));
      return { rows: [] };
    }),
  );
  return JSON.stringify(plans);
}

it.each<[string, (session: Session) => Promise<unknown>]>([
  ['listReminderCandidates', (session) => listReminderCandidates(session, NOW)],
  ['listScheduledReminders', listScheduledReminders],
  ['closeScheduledReminders', (session) => closeScheduledReminders(session, NOW)],
  ['replaceReminders', (session) => replaceReminders(session, [ORPHANED_REMINDER])],
])('%s searches an index and scans no table', async (_name, operation) => {
  const plan = await explainQueries(operation);

  expect(plan).toContain('SEARCH');
  expect(plan).not.toContain('SCAN');
});

it('replaceReminders skips the reminder of a tooth that has been deleted', async () => {
  const database = await openDatabase((await createTestDevice()).databaseFile);

  await database.write((session) => replaceReminders(session, [ORPHANED_REMINDER]));

  expect(await database.read(listScheduledReminders)).toEqual([]);
});
