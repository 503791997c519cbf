import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Session } from './database';

/** Keeps the widest table's statement far below SQLite's limit of 32,766 parameters. */
const BATCH_SIZE = 500;

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / BATCH_SIZE) }, (_, index) =>
    items.slice(index * BATCH_SIZE, (index + 1) * BATCH_SIZE),
  );
}

/** Inserts any number of `rows`, zero included. */
export async function insertRows<Table extends SQLiteTable>(
  session: Session,
  table: Table,
  rows: readonly SQLiteInsertValue<Table>[],
): Promise<void> {
  for (const batch of splitIntoBatches(rows)) await session.insert(table).values(batch);
}
