import type { DatabaseConnection } from '@/services/databaseFile';

export async function runInTransaction<Result>(
  connection: DatabaseConnection,
  operation: () => Promise<Result>,
): Promise<Result> {
  await connection.executeScript('BEGIN IMMEDIATE');
  try {
    const result = await operation();
    await connection.executeScript('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has already rolled back, and ROLLBACK's own error would hide the cause.
    await connection.executeScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
