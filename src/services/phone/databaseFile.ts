import { File } from 'expo-file-system';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';

import type { DatabaseConnection, DatabaseFile, SqlValue } from '../databaseFile';

export const DATABASE_NAME = 'journal.db';

async function openConnection(): Promise<DatabaseConnection> {
  // A cached connection could belong to an archived file or to a destroyed Android activity.
  const database = await openDatabaseAsync(DATABASE_NAME, { useNewConnection: true });
  await database.execAsync('PRAGMA busy_timeout = 5000');
  return {
    async executeQuery(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        // finalizeAsync fails only after a failed execution, whose error it would replace.
        await statement.finalizeAsync().catch(() => undefined);
      }
    },
    executeScript: (script) => database.execAsync(script),
    close: () => database.closeAsync(),
  };
}

export const phoneDatabaseFile: DatabaseFile = {
  openConnection,

  async archiveFile() {
    const archiveName = `damaged-${Date.now()}-${DATABASE_NAME}`;
    // SQLite finds a rollback journal by the database's name, so both files are renamed.
    for (const suffix of ['-journal', '']) {
      const file = new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix);
      if (file.exists) file.rename(archiveName + suffix);
    }
  },
};
