import type { Book, Certificate, KeepsakeOptions, Letter } from '@/domain/keepsake';
import { BOOK_TEMPLATE_ID } from '@/domain/keepsakeDoc';
import type { Photo } from '@/domain/photo';
import { INITIAL_TOOTH_FIELDS, type LostTooth } from '@/domain/tooth';
import { TOOTH_POSITIONS } from '@/domain/toothPositions';
import type { LostToothRecord } from '@/domain/toothRecord';

import { createChildRow, CREATED_AT, createPhotoRow } from './rows';

const CHILD = createChildRow('Mila');
const OPTIONS: KeepsakeOptions = { paperSize: 'a4', language: 'en', toothCharacter: 'fairy' };

export function createPortraitPhoto(toothId: string, order: number): Photo {
  return { ...createPhotoRow(toothId, order), width: 1536, height: 2048 };
}

/** Teeth are lost in the order of `TOOTH_POSITIONS`, one a day from 11 September 2024. */
export function createLostRecord(
  ordinal: number,
  { photoCount = 0, ...fields }: Partial<LostTooth> & { photoCount?: number } = {},
): LostToothRecord {
  const position = TOOTH_POSITIONS[ordinal - 1];
  if (!position) throw new RangeError(`ordinal must be from 1 to 20, got ${ordinal}`);
  const id = `tooth-${ordinal}`;
  return {
    ordinal,
    tooth: {
      ...INITIAL_TOOTH_FIELDS,
      id,
      childId: CHILD.id,
      position,
      state: 'lost',
      lostDate: `2024-09-${10 + ordinal}`,
      updatedAt: CREATED_AT,
      ...fields,
    },
    photos: Array.from({ length: photoCount }, (_, order) => createPortraitPhoto(id, order)),
    gifts: [],
  };
}

export function createLetter(fields: Partial<Letter> = {}): Letter {
  return {
    ...OPTIONS,
    kind: 'letter',
    templateId: 'firstTooth',
    child: CHILD,
    record: createLostRecord(1),
    body: 'Dear Mila,\n\nWhat a tooth!',
    ...fields,
  };
}

export function createCertificate(fields: Partial<Certificate> = {}): Certificate {
  return {
    ...OPTIONS,
    kind: 'certificate',
    templateId: 'lostTooth',
    child: CHILD,
    record: createLostRecord(1),
    firstRecord: createLostRecord(1),
    ...fields,
  };
}

export function createBook(fields: Partial<Book> = {}): Book {
  return {
    ...OPTIONS,
    kind: 'book',
    templateId: BOOK_TEMPLATE_ID,
    child: CHILD,
    records: [createLostRecord(1)],
    includesGifts: true,
    ...fields,
  };
}
