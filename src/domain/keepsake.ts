import type { DateRange } from './calendarDate';
import type { Child } from './child';
import {
  type BOOK_TEMPLATE_ID,
  type CertificateTemplateId,
  type KeepsakeDoc,
  LETTER_TEMPLATE_IDS,
  type LetterTemplateId,
  MAX_LETTER_LENGTH,
} from './keepsakeDoc';
import type { Language } from './language';
import type { PaperSize, ToothCharacter } from './settings';
import { countCharacters } from './text';
import { TOOTH_COUNT } from './toothPositions';
import type { LostToothRecord } from './toothRecord';

export const MAX_PHOTOS_PER_PAGE = 4;

export interface KeepsakeOptions {
  paperSize: PaperSize;
  language: Language;
  toothCharacter: ToothCharacter;
}

export interface Letter extends KeepsakeOptions {
  kind: 'letter';
  templateId: LetterTemplateId;
  child: Child;
  record: LostToothRecord;
  /** Everything from the greeting to the closing. The template adds the signature. */
  body: string;
}

export interface Certificate extends KeepsakeOptions {
  kind: 'certificate';
  templateId: CertificateTemplateId;
  child: Child;
  record: LostToothRecord;
  /** The first tooth that the child lost. */
  firstRecord: LostToothRecord;
}

export interface Book extends KeepsakeOptions {
  kind: 'book';
  templateId: typeof BOOK_TEMPLATE_ID;
  child: Child;
  /** One for each page after the cover, oldest first. */
  records: LostToothRecord[];
  includesGifts: boolean;
}

/** Everything that decides what a printed keepsake shows. */
export type Keepsake = Letter | Certificate | Book;

type LetterViolation = 'letterEmpty' | 'letterTooLong';

export function validateLetterBody(body: string): LetterViolation | null {
  if (body.trim() === '') return 'letterEmpty';
  return countCharacters(body) > MAX_LETTER_LENGTH ? 'letterTooLong' : null;
}

/** Returns the template of the tooth's saved letter, or the one that suits the tooth. */
export function suggestLetterTemplate(
  { ordinal, gifts }: LostToothRecord,
  letterDocs: readonly KeepsakeDoc[],
): LetterTemplateId {
  const savedDoc =
    letterDocs.find((doc) => gifts.some((gift) => gift.letterDocId === doc.id)) ?? letterDocs[0];
  const savedTemplateId = LETTER_TEMPLATE_IDS.find((id) => id === savedDoc?.templateId);
  if (savedTemplateId) return savedTemplateId;
  if (ordinal === 1) return 'firstTooth';
  return ordinal === TOOTH_COUNT ? 'lastTooth' : 'wellBrushed';
}

/** Returns the number of teeth that were still in on the night after `record`'s loss. */
export function countTeethRemainingAfter(
  record: LostToothRecord,
  records: readonly LostToothRecord[],
): number {
  return (
    TOOTH_COUNT - records.filter(({ tooth }) => tooth.lostDate <= record.tooth.lostDate).length
  );
}

/** Both ends of the range are included. */
export function filterRecordsByDate(
  records: readonly LostToothRecord[],
  { minDate, maxDate }: DateRange,
): LostToothRecord[] {
  return records.filter(({ tooth }) => tooth.lostDate >= minDate && tooth.lostDate <= maxDate);
}
