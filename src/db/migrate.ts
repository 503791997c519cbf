import type { DatabaseConnection } from '@/services/databaseFile';

import initialSchema from './migrations/0000_initial_schema.sql';
import { runInTransaction } from './runInTransaction';

/** The script at index `n` migrates schema version `n` to `n + 1`. Released scripts never change. */
export const MIGRATIONS: readonly string[] = [initialSchema];

export class DatabaseVersionError extends Error {
  constructor(databaseVersion: number, supportedVersion: number) {
    super(`user_version ${databaseVersion} exceeds the supported version ${supportedVersion}`);
  }
}

/** Applies each pending script together with its `user_version` in one transaction. */
export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations: readonly string[],
): Promise<void> {
  const [versionRow] = await connection.executeQuery('PRAGMA user_version', []);
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) throw new DatabaseVersionError(version, migrations.length);

  for (const [index, script] of migrations.entries()) {
    if (index < version) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${script};\nPRAGMA user_version = ${index + 1}`),
    );
  }
}
