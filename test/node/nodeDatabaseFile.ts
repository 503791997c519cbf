import Sqlite from 'better-sqlite3';
import { renameSync } from 'node:fs';

import type { DatabaseFile, SqlValue } from '@/services/databaseFile';

/** Real SQLite, in the file at `path`. */
export function createNodeDatabaseFile(path: string): DatabaseFile {
  return {
    async openConnection() {
      const sqlite = new Sqlite(path);
      // better-sqlite3 enables foreign keys by default, and a phone does not.
      sqlite.pragma('foreign_keys = OFF');
      sqlite.pragma('synchronous = OFF');
      return {
        async executeQuery(sql, parameters) {
          const statement = sqlite.prepare<SqlValue[], SqlValue[]>(sql);
          if (statement.reader) return statement.raw().all(...parameters);
          statement.run(...parameters);
          return [];
        },
        async executeScript(script) {
          sqlite.exec(script);
        },
        async close() {
          sqlite.close();
        },
      };
    },
    archiveFile: async () => renameSync(path, `${path}.damaged`),
  };
}
