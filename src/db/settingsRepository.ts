import { getTableColumns, sql } from 'drizzle-orm';

import type { Settings } from '@/domain/settings';

import type { Session } from './database';
import { settingsTable, SINGLETON_ID } from './schema';

const { id: _id, ...settingsColumns } = getTableColumns(settingsTable);

/** Returns null on the first launch, before `insertSettings`. */
export async function findSettings(session: Session): Promise<Settings | null> {
  const [settings] = await session.select(settingsColumns).from(settingsTable);
  return settings ?? null;
}

export async function getSettings(session: Session): Promise<Settings> {
  const settings = await findSettings(session);
  if (!settings) throw new Error('The settings table has no row');
  return settings;
}

export async function insertSettings(session: Session, settings: Settings): Promise<void> {
  await session.insert(settingsTable).values({ id: SINGLETON_ID, ...settings });
}

export async function updateSettings(session: Session, changes: Partial<Settings>): Promise<void> {
  await session.update(settingsTable).set(changes);
}

export async function addUnexportedLosses(session: Session, lossCount: number): Promise<void> {
  await session
    .update(settingsTable)
    .set({ unexportedLossCount: sql`max(0, ${settingsTable.unexportedLossCount} + ${lossCount})` });
}
