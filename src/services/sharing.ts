export interface Sharing {
  /** Resolves when the share sheet closes, whether or not the file was saved or sent. */
  shareFile(uri: string, mimeType: string): Promise<void>;
}
