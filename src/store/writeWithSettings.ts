import type { Session } from '@/db/database';
import { getSettings } from '@/db/settingsRepository';

import { settingsLoaded } from './settingsSlice';
import type { StoreContext } from './storeContext';

/** Runs a transaction that may change the `settings` row, then copies that row to its slice. */
export async function writeWithSettings<Result>(
  { database, dispatch }: StoreContext,
  operation: (session: Session) => Promise<Result>,
): Promise<Result> {
  const { result, settings } = await database.write(async (session) => ({
    result: await operation(session),
    settings: await getSettings(session),
  }));
  dispatch(settingsLoaded(settings));
  return result;
}
