export type SqlValue = string | number | null;

export interface DatabaseConnection {
  /** Executes one statement and returns each row as an array of column values. */
  executeQuery(sql: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  executeScript(script: string): Promise<void>;
  close(): Promise<void>;
}

export interface DatabaseFile {
  openConnection(): Promise<DatabaseConnection>;
  /** Keeps the closed file under another name, so that the next connection creates a new one. */
  archiveFile(): Promise<void>;
}
