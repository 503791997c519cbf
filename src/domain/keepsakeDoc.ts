import type { Timestamp } from './calendarDate';
import type { Language } from './language';
import type { ToothCharacter } from './settings';

export const KEEPSAKE_KINDS = ['letter', 'certificate', 'book'] as const;
export type KeepsakeKind = (typeof KEEPSAKE_KINDS)[number];

export const LETTER_TEMPLATE_IDS = [
  'firstTooth',
  'wellBrushed',
  'brave',
  'late',
  'missingTooth',
  'keepTooth',
  'lastTooth',
] as const;
export type LetterTemplateId = (typeof LETTER_TEMPLATE_IDS)[number];

export const CERTIFICATE_TEMPLATE_IDS = ['lostTooth', 'bravery', 'allTwenty'] as const;
export type CertificateTemplateId = (typeof CERTIFICATE_TEMPLATE_IDS)[number];

export const BOOK_TEMPLATE_ID = 'classic';

/** The longest `SavedLetter.body`, as `countCharacters` counts it. */
export const MAX_LETTER_LENGTH = 700;

/** What a letter needs to reopen as it was written, whatever the settings are by then. */
export interface SavedLetter {
  body: string;
  language: Language;
  toothCharacter: ToothCharacter;
}

export interface KeepsakeDoc {
  id: string;
  childId: string;
  toothId: string | null;
  kind: KeepsakeKind;
  templateId: string;
  createdAt: Timestamp;
  /** Relative to the document directory. */
  pdfUri: string | null;
  /** Null unless `kind` is `letter`. */
  letter: SavedLetter | null;
}
