import type { ZipError } from './zip/zipFile';

/** Why the picked files cannot be imported. Each `code` has a message in the locales. */
export type ImportRejection =
  | { code: ZipError['code'] | 'notBackup'; fileName: string }
  | { code: 'newerVersion' | 'mixedBackups' }
  | { code: 'missingParts'; partNumbers: number[]; partCount: number }
  | { code: 'missingPhotos'; photoCount: number }
  /** `location` names the entry and the value in it, as in "data.json: teeth.3.lostDate". */
  | { code: 'invalidData'; location: string };

export class ImportRejectionError extends Error {
  readonly rejection: ImportRejection;

  constructor(rejection: ImportRejection, options?: ErrorOptions) {
    super(`Import rejected: ${JSON.stringify(rejection)}`, options);
    this.rejection = rejection;
  }
}
