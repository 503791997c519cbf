import { join } from 'node:path';

import type { Child } from '@/domain/child';
import { createTeeth } from '@test/factories/rows';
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

function createChild(name: string): Child {
  return {
    id: name,
    name,
    birthDate: '2018-03-10',
    colour: '#F5C4DD',
    createdAt: '2024-01-01T00:00:00.000Z',
    sortOrder: 0,
  };
}

function insertChildAndThrow(name: string): Promise<void> {
  return database.write(async (session) => {
    await insertChild(session, createChild(name));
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
    database.write((session) => insertChild(session, createChild('Noah'))),
  ]);

  expect(await database.read(listChildren)).toEqual([createChild('Noah')]);
});

it('enforces foreign keys', async () => {
  const insertion = database.write((session) => insertTeeth(session, createTeeth()));

  await expect(insertion).rejects.toHaveProperty('cause.code', 'SQLITE_CONSTRAINT_FOREIGNKEY');
});

it('stores SQL in a name as text', async () => {
  const child = createChild("'); DROP TABLE children; --");

  await database.write((session) => insertChild(session, child));

  expect(await database.read(listChildren)).toEqual([child]);
});
