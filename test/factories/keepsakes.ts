import type { Child } from '@/domain/child';
import type { DeviceLocale } from '@/domain/deviceLocale';
import type { Book, Certificate, KeepsakeOptions, Letter } from '@/domain/keepsake';
import { BOOK_TEMPLATE_ID } from '@/domain/keepsakeDoc';
import type { Photo } from '@/domain/photo';
import { INITIAL_TOOTH_FIELDS, type LostTooth } from '@/domain/tooth';
import { TOOTH_POSITIONS } from '@/domain/toothPositions';
import type { LostToothRecord } from '@/domain/toothRecord';

export const DEVICE_LOCALE: DeviceLocale = {
  languageTags: [],
  regionCode: null,
  currencyCode: null,
  uses24HourClock: null,
};

const TIMESTAMP = '2024-06-15T12:00:00.000Z';
const OPTIONS: KeepsakeOptions = { paperSize: 'a4', language: 'en', toothCharacter: 'fairy' };

export function createNamedChild(name: string): Child {
  return {
    id: 'child',
    name,
    birthDate: '2018-03-10',
    colour: '#F5C4DD',
    createdAt: TIMESTAMP,
    sortOrder: 0,
  };
}

export function createPhoto(toothId: string, order: number): Photo {
  const id = `${toothId}-photo-${order}`;
  return {
    id,
    toothId,
    order,
    fileUri: `photos/${id}.jpg`,
    width: 1536,
    height: 2048,
    takenAt: TIMESTAMP,
  };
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
      childId: 'child',
      position,
      state: 'lost',
      lostDate: `2024-09-${10 + ordinal}`,
      updatedAt: TIMESTAMP,
      ...fields,
    },
    photos: Array.from({ length: photoCount }, (_, order) => createPhoto(id, order)),
    gifts: [],
  };
}

export function createLetter(fields: Partial<Letter> = {}): Letter {
  return {
    ...OPTIONS,
    kind: 'letter',
    templateId: 'firstTooth',
    child: createNamedChild('Mila'),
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
    child: createNamedChild('Mila'),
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
    child: createNamedChild('Mila'),
    records: [createLostRecord(1)],
    includesGifts: true,
    ...fields,
  };
}
