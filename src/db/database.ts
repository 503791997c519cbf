import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseConnection, DatabaseFile, SqlValue } from '@/services/databaseFile';

import { migrateDatabase, MIGRATIONS } from './migrate';
import { runInTransaction } from './runInTransaction';

/** The handle that repositories query. It is valid only inside `read` or `write`. */
export type Session = SqliteRemoteDatabase;

/**
 * Runs one operation at a time: on a shared connection, a concurrent statement would join another
 * caller's transaction. An operation must not call `read` or `write`, or it waits for itself.
 */
export interface Database {
  read<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, which is rolled back if it throws. */
  write<Result>(operation: (session: Session) => Promise<Result>): Promise<Result>;
}

/** Opens and migrates the database. On failure the file is left as it was. */
export async function openDatabase(databaseFile: DatabaseFile): Promise<Database> {
  const connection = await databaseFile.openConnection();
  try {
    // Foreign keys are enabled last, so that a migration that rebuilds a table cascades no delete.
    await migrateDatabase(connection, MIGRATIONS);
    await connection.executeScript('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.close();
    throw error;
  }
  return createDatabase(connection);
}

function createDatabase(connection: DatabaseConnection): Database {
  const mutex = new Mutex();
  const session = drizzle(async (sql, parameters: SqlValue[]) => ({
    rows: await connection.executeQuery(sql, parameters),
  }));
  return {
    read: (operation) => mutex.runExclusive(() => operation(session)),
    write: (operation) =>
      mutex.runExclusive(() => runInTransaction(connection, () => operation(session))),
  };
}
