import type { DatabaseConnection, DatabaseFile } from '@/services/databaseFile';
import type { Files } from '@/services/files';

/**
 * - `ioError`: one write fails.
 * - `lateError`: one write takes effect and then reports an error.
 * - `fullDisk`: from one write on, every write that needs space fails.
 * - `kill`: from one write on, nothing reaches the disk, so no cleanup code has any effect.
 */
export const FAULT_TYPES = ['ioError', 'lateError', 'fullDisk', 'kill'] as const;

export interface Fault {
  type: (typeof FAULT_TYPES)[number];
  /** Counts file writes and SQL statements other than SELECT, from 0. */
  writeIndex: number;
}

/** Wraps `files` and `databaseFile`. Writes are counted, and can fail, only after `startCounting`. */
export function createFaultInjector({
  files,
  databaseFile,
}: {
  files: Files;
  databaseFile: DatabaseFile;
}) {
  const connections: DatabaseConnection[] = [];
  let fault: Fault | undefined;
  let writeCount = 0;

  async function runWrite<Result>(write: () => Promise<Result>, { needsSpace = true } = {}) {
    const writeIndex = writeCount++;
    if (!fault || writeIndex < fault.writeIndex) return write();
    if (fault.type === 'kill') throw new Error('The process was killed');
    if (fault.type === 'fullDisk') {
      if (needsSpace) throw new Error('ENOSPC: no space left on device');
      return write();
    }
    if (writeIndex > fault.writeIndex) return write();
    if (fault.type === 'lateError') await write();
    throw new Error('EIO: i/o error');
  }

  function runStatement<Result>(sql: string, execute: () => Promise<Result>) {
    if (/^select/i.test(sql)) return execute();
    return runWrite(execute, { needsSpace: sql !== 'ROLLBACK' });
  }

  const faultyFiles: Files = {
    ...files,
    async writeBytes(uri, bytes) {
      // A fault between these two leaves half a file.
      await runWrite(() => files.writeBytes(uri, bytes.subarray(0, bytes.length / 2)));
      await runWrite(() => files.writeBytes(uri, bytes));
    },
    moveFile: (sourceUri, destinationUri) =>
      runWrite(() => files.moveFile(sourceUri, destinationUri)),
    deleteFile: (uri) => runWrite(() => files.deleteFile(uri), { needsSpace: false }),
    deleteDirectory: (uri) => runWrite(() => files.deleteDirectory(uri), { needsSpace: false }),
  };

  const faultyDatabaseFile: DatabaseFile = {
    ...databaseFile,
    async openConnection() {
      const connection = await databaseFile.openConnection();
      connections.push(connection);
      return {
        ...connection,
        executeQuery: (sql, parameters) =>
          runStatement(sql, () => connection.executeQuery(sql, parameters)),
        executeScript: (script) => runStatement(script, () => connection.executeScript(script)),
      };
    },
  };

  return {
    services: { files: faultyFiles, databaseFile: faultyDatabaseFile },
    startCounting(nextFault?: Fault) {
      fault = nextFault;
      writeCount = 0;
    },
    getWriteCount: () => writeCount,
    /** Discards an open transaction, as the end of the process does. */
    closeConnections: () => Promise.all(connections.map((connection) => connection.close())),
  };
}
