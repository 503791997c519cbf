import * as fc from 'fast-check';

import { AVATAR_COLOURS, normalizeName, validateName } from '@/domain/child';
import { CURRENCIES } from '@/domain/currency';
import { EMPTY_GIFT_FIELDS, type GiftFields } from '@/domain/gift';
import type { JournalRows } from '@/domain/journalRows';
import { validateLetterBody } from '@/domain/keepsake';
import { type KeepsakeDoc, LETTER_TEMPLATE_IDS } from '@/domain/keepsakeDoc';
import { LANGUAGES } from '@/domain/language';
import { MAX_AMOUNT_MINOR } from '@/domain/money';
import { NUMBERINGS } from '@/domain/numbering';
import {
  APPEARANCES,
  createDefaultSettings,
  PAPER_SIZES,
  TOOTH_CHARACTERS,
} from '@/domain/settings';
import { trimToNull } from '@/domain/text';
import { isToothLost, MAX_STORY_LENGTH, TOOTH_STATES } from '@/domain/tooth';
import { TOOTH_POSITIONS } from '@/domain/toothPositions';
import { normalizeToothFields } from '@/domain/toothState';

import { createChildRow, CREATED_AT, createPhotoRow, createToothRows } from '../factories/rows';

const text = fc.string({ unit: 'binary', maxLength: 20 });

const createDateArbitrary = (minDate: string, maxDate: string) =>
  fc
    .date({ min: new Date(minDate), max: new Date(maxDate), noInvalidDate: true })
    .map((date) => date.toISOString().slice(0, 'YYYY-MM-DD'.length));

const toothFields = fc
  .record({
    state: fc.constantFrom(...TOOTH_STATES),
    looseDate: createDateArbitrary('2020-01-01', '2022-01-01'),
    lostDate: createDateArbitrary('2022-01-01', '2024-06-15'),
    isLostDateApproximate: fc.boolean(),
    adultEruptedDate: fc.option(createDateArbitrary('2020-01-01', '2024-06-15')),
    story: fc.oneof(text, fc.constant('🦷'.repeat(MAX_STORY_LENGTH))),
    reminderOverrideAt: fc.option(fc.constant(CREATED_AT)),
  })
  .map(normalizeToothFields);

const gift = fc
  .oneof(
    fc.record({
      type: fc.constant('money'),
      amountMinor: fc.nat(MAX_AMOUNT_MINOR),
      currency: fc.constantFrom(...CURRENCIES),
    }),
    fc.record({ type: fc.constant('present'), presentText: text.map(trimToNull) }),
    fc.record({ type: fc.constant('letter') }),
  )
  .map((fields): GiftFields => ({ ...EMPTY_GIFT_FIELDS, ...fields }));

const letterFields = fc.record({
  templateId: fc.constantFrom(...LETTER_TEMPLATE_IDS),
  letter: fc.record(
    {
      body: text.filter((body) => !validateLetterBody(body)),
      language: fc.constantFrom(...LANGUAGES),
      toothCharacter: fc.constantFrom(...TOOTH_CHARACTERS),
    },
    { noNullPrototype: true },
  ),
});

const toothRecord = fc.record({
  fields: toothFields,
  photoCount: fc.nat(3),
  gifts: fc.uniqueArray(gift, { selector: ({ type }) => type }),
  letterFields: fc.option(letterFields),
});

const childRecord = fc.record({
  profile: fc.record({
    name: text.map(normalizeName).filter((name) => !validateName(name)),
    birthDate: createDateArbitrary('2010-01-01', '2020-01-01'),
    colour: fc.constantFrom(...AVATAR_COLOURS.map(({ value }) => value)),
  }),
  toothRecords: fc.dictionary(fc.constantFrom(...TOOTH_POSITIONS), toothRecord),
});

const preferences = fc.record({
  numbering: fc.constantFrom(...NUMBERINGS),
  language: fc.constantFrom(...LANGUAGES),
  appearance: fc.constantFrom(...APPEARANCES),
  reminderEnabled: fc.boolean(),
  reminderTime: fc.constantFrom('00:00', '19:30', '23:59'),
  toothCharacter: fc.constantFrom(null, ...TOOTH_CHARACTERS),
  paperSize: fc.constantFrom(null, ...PAPER_SIZES),
});

/** Generates journals that the app could have saved by 2024-06-15. */
export const journalArbitrary = fc
  .tuple(fc.array(childRecord, { minLength: 1, maxLength: 3 }), preferences)
  .map(([childRecords, settings]) => {
    const rows: JournalRows = {
      children: [],
      teeth: [],
      photos: [],
      gifts: [],
      keepsakeDocs: [],
      settings: { ...createDefaultSettings('en'), ...settings },
    };
    for (const [index, { profile, toothRecords }] of childRecords.entries()) {
      const child = { ...createChildRow(`child${index}`, index), ...profile };
      rows.children.push(child);
      for (const emptyTooth of createToothRows(child)) {
        const record = toothRecords[emptyTooth.position];
        const tooth = { ...emptyTooth, ...record?.fields };
        rows.teeth.push(tooth);
        if (record && isToothLost(tooth)) addAttachments(rows, tooth, record);
      }
    }
    return rows;
  });

type GeneratedToothRecord = typeof toothRecord extends fc.Arbitrary<infer Value> ? Value : never;

function addAttachments(
  rows: JournalRows,
  { id: toothId, childId }: { id: string; childId: string },
  record: GeneratedToothRecord,
): void {
  for (let order = 0; order < record.photoCount; order++) {
    rows.photos.push(createPhotoRow(toothId, order));
  }
  const letterDoc: KeepsakeDoc | null = record.letterFields && {
    ...record.letterFields,
    id: `${toothId}-letter`,
    childId,
    toothId,
    kind: 'letter',
    createdAt: CREATED_AT,
    pdfUri: null,
  };
  if (letterDoc) rows.keepsakeDocs.push(letterDoc);
  for (const fields of record.gifts) {
    const letterDocId = fields.type === 'letter' && letterDoc ? letterDoc.id : null;
    rows.gifts.push({ ...fields, id: `${toothId}-${fields.type}`, toothId, letterDocId });
  }
}
