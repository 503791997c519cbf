import Sqlite from 'better-sqlite3';
import { is } from 'drizzle-orm';
import { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { createNodeDatabaseFile } from '@test/node/nodeDatabaseFile';
import { createTemporaryDirectory } from '@test/node/temporaryDirectory';

import { openDatabase } from './database';
import { migrateDatabase, MIGRATIONS } from './migrate';
import * as schema from './schema';
import { listLostToothRecords } from './toothRecordRepository';

const SCHEMA_VERSIONS = MIGRATIONS.map((_script, index) => index + 1);

function openFixture(version: number) {
  const path = join(createTemporaryDirectory(), 'journal.db');
  new Sqlite(path).exec(readFileSync(`test/fixtures/database-v${version}.sql`, 'utf8')).close();
  return openDatabase(createNodeDatabaseFile(path));
}

describe.each(SCHEMA_VERSIONS)('a database of version %i', (version) => {
  it('opens with its tooth records whole', async () => {
    const database = await openFixture(version);

    expect(
      await database.read((session) => listLostToothRecords(session, 'child-1')),
    ).toMatchObject([
      {
        tooth: {
          position: 'lowerLeftCentralIncisor',
          lostDate: '2024-06-15',
          story: 'An apple 🍎',
        },
        photos: [{ fileUri: 'photos/photo-1.jpg', width: 1536, height: 2048 }],
        gifts: [
          { type: 'money', amountMinor: 200, currency: 'EUR' },
          { type: 'letter', letterDocId: 'letter-1' },
        ],
      },
    ]);
  });

  it('gets every table and column of the current schema', async () => {
    const database = await openFixture(version);
    const tables = Object.values(schema).filter((value) => is(value, SQLiteTable));

    const selections = tables.map((table) =>
      database.read(async (session) => session.select().from(table)),
    );

    await expect(Promise.all(selections)).resolves.toHaveLength(tables.length);
  });
});

describe('migrateDatabase', () => {
  const firstScript = 'CREATE TABLE first (id integer)';
  const secondScript = 'CREATE TABLE second (id integer)';
  const stateQuery = 'SELECT name, user_version FROM sqlite_master, pragma_user_version';

  it('applies only the scripts after the current version', async () => {
    const connection = await createNodeDatabaseFile(':memory:').openConnection();
    await migrateDatabase(connection, [firstScript]);

    await migrateDatabase(connection, [firstScript, secondScript]);

    expect(await connection.executeQuery(stateQuery, [])).toEqual([
      ['first', 2],
      ['second', 2],
    ]);
  });

  it('stays at the previous version when a script fails midway', async () => {
    const connection = await createNodeDatabaseFile(':memory:').openConnection();

    await Promise.allSettled([
      migrateDatabase(connection, [firstScript, `${secondScript}; INVALID`]),
    ]);

    expect(await connection.executeQuery(stateQuery, [])).toEqual([['first', 1]]);
  });
});
