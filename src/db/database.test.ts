import { join } from 'node:path';

import { createChildRow, createTeeth } from '@test/factories/rows';
import { createNodeDatabaseFile } from '@test/node/nodeDatabaseFile';
import { createTemporaryDirectory } from '@test/node/temporaryDirectory';

import { insertChild, listChildren } from './childRepository';
import { type Database, openDatabase } from './database';
import { insertTeeth } from './toothRepository';

let database: Database;

beforeEach(async () => {
  database = await openDatabase(
    createNodeDatabaseFile(join(createTemporaryDirectory(), 'test.db')),
  );
});

function insertChildAndThrow(name: string): Promise<void> {
  return database.write(async (session) => {
    await insertChild(session, createChildRow(name));
    throw new Error('Injected failure');
  });
}

it('rolls back a write that throws', async () => {
  await expect(insertChildAndThrow('Mila')).rejects.toThrow('Injected failure');

  expect(await database.read(listChildren)).toEqual([]);
});

it('keeps a concurrent write out of a failing transaction', async () => {
  await Promise.allSettled([
    insertChildAndThrow('Mila'),
    database.write((session) => insertChild(session, createChildRow('Noah'))),
  ]);

  expect(await database.read(listChildren)).toEqual([createChildRow('Noah')]);
});

it('enforces foreign keys', async () => {
  const insertion = database.write((session) => insertTeeth(session, createTeeth()));

  await expect(insertion).rejects.toHaveProperty('cause.code', 'SQLITE_CONSTRAINT_FOREIGNKEY');
});

it('stores SQL in a name as text', async () => {
  const child = createChildRow("'); DROP TABLE children; --");

  await database.write((session) => insertChild(session, child));

  expect(await database.read(listChildren)).toEqual([child]);
});
