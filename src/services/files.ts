export interface FileWriter {
  writeBytes(bytes: Uint8Array): Promise<void>;
  close(): Promise<void>;
}

/** Takes absolute URIs. Writing creates missing directories and replaces an existing file. */
export interface Files {
  /** Ends with a slash. */
  readonly documentDirectory: string;
  /** Ends with a slash. The operating system may delete its content at any time. */
  readonly cacheDirectory: string;
  /** Returns the size in bytes, or null when there is no file at `uri`. */
  getFileSize(uri: string): Promise<number | null>;
  readBytes(uri: string): Promise<Uint8Array>;
  readByteRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  writeBytes(uri: string, bytes: Uint8Array): Promise<void>;
  openWriter(uri: string): Promise<FileWriter>;
  moveFile(sourceUri: string, destinationUri: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(uri: string): Promise<void>;
  /** Deletes the directory with its content. Does nothing when it is missing. */
  deleteDirectory(uri: string): Promise<void>;
}

/** Returns the absolute URI of a stored `fileUri` or `pdfUri`. */
export function resolveDocumentUri(files: Files, relativeUri: string): string {
  return files.documentDirectory + relativeUri;
}

/** Returns the directory for files that are made to be shared. It is deleted at each launch. */
export function getTemporaryDirectory(files: Files): string {
  return `${files.cacheDirectory}temporary/`;
}
