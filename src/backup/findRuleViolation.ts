import type { CalendarDate } from '@/domain/calendarDate';
import { type Child, validateBirthDate, validateName } from '@/domain/child';
import { type FairyGift, validateGift } from '@/domain/gift';
import type { JournalRows } from '@/domain/journalRows';
import { validateLetterBody } from '@/domain/keepsake';
import {
  BOOK_TEMPLATE_ID,
  CERTIFICATE_TEMPLATE_IDS,
  type KeepsakeDoc,
  type KeepsakeKind,
  LETTER_TEMPLATE_IDS,
} from '@/domain/keepsakeDoc';
import type { Photo } from '@/domain/photo';
import { isToothLost, type Tooth, type ToothFields } from '@/domain/tooth';
import { TOOTH_COUNT } from '@/domain/toothPositions';
import { normalizeToothFields } from '@/domain/toothState';
import { validateToothFields } from '@/domain/toothValidation';

const TEMPLATE_IDS: Record<KeepsakeKind, readonly string[]> = {
  letter: LETTER_TEMPLATE_IDS,
  certificate: CERTIFICATE_TEMPLATE_IDS,
  book: [BOOK_TEMPLATE_ID],
};

/** Returns the name of the first field of `row` that breaks a rule. */
type RowValidator<Row> = (row: Row) => string | undefined;

/** Returns the path of the first value that the app could not have saved: "teeth.3.lostDate". */
export function findRuleViolation(rows: JournalRows, today: CalendarDate): string | undefined {
  const children = indexById(rows.children);
  const teeth = indexById(rows.teeth);
  const lostTeeth = indexById(rows.teeth.filter(isToothLost));
  const keepsakeDocs = indexById(rows.keepsakeDocs);
  const seenKeys = new Set<string>();

  /** Records the key, and returns whether an earlier call had the same one. */
  function isDuplicateKey(...keyParts: string[]): boolean {
    const key = keyParts.join(' ');
    if (seenKeys.has(key)) return true;
    seenKeys.add(key);
    return false;
  }

  const validateChildRow: RowValidator<Child> = (child) => {
    if (validateName(child.name)) return 'name';
    if (validateBirthDate(child.birthDate, today, [])) return 'birthDate';
    const toothCount = rows.teeth.filter((tooth) => tooth.childId === child.id).length;
    if (toothCount !== TOOTH_COUNT) return 'teeth';
  };

  const validateToothRow: RowValidator<Tooth> = (tooth) => {
    const child = children.get(tooth.childId);
    if (!child) return 'childId';
    if (isDuplicateKey('position', child.id, tooth.position)) return 'position';
    const violation = validateToothFields(tooth, { birthDate: child.birthDate, today });
    return violation?.field ?? findFieldOfOtherState(tooth);
  };

  const validatePhotoRow: RowValidator<Photo> = (photo) => {
    if (!lostTeeth.has(photo.toothId)) return 'toothId';
    if (isDuplicateKey('fileUri', photo.fileUri)) return 'fileUri';
  };

  const validateGiftRow: RowValidator<FairyGift> = (gift) => {
    if (!lostTeeth.has(gift.toothId)) return 'toothId';
    if (isDuplicateKey('giftType', gift.toothId, gift.type)) return 'type';
    if (gift.letterDocId && !keepsakeDocs.has(gift.letterDocId)) return 'letterDocId';
    if (validateGift(gift)) return gift.type === 'money' ? 'amountMinor' : 'presentText';
  };

  const validateKeepsakeRow: RowValidator<KeepsakeDoc> = (keepsakeDoc) => {
    const { childId, toothId, kind, templateId, letter } = keepsakeDoc;
    if (!children.has(childId)) return 'childId';
    if (toothId && teeth.get(toothId)?.childId !== childId) return 'toothId';
    if (!TEMPLATE_IDS[kind].includes(templateId)) return 'templateId';
    if ((kind === 'letter') !== (letter !== null)) return 'letter';
    if (letter && validateLetterBody(letter.body)) return 'letter.body';
  };

  function validateTable<Row extends { id: string }>(
    tableName: keyof JournalRows,
    tableRows: readonly Row[],
    validateRow: RowValidator<Row>,
  ): string | undefined {
    for (const [index, row] of tableRows.entries()) {
      const field = isDuplicateKey(tableName, row.id) ? 'id' : validateRow(row);
      if (field) return `${tableName}.${index}.${field}`;
    }
  }

  const { activeChildId } = rows.settings;
  return (
    validateTable('children', rows.children, validateChildRow) ??
    validateTable('teeth', rows.teeth, validateToothRow) ??
    validateTable('photos', rows.photos, validatePhotoRow) ??
    validateTable('gifts', rows.gifts, validateGiftRow) ??
    validateTable('keepsakeDocs', rows.keepsakeDocs, validateKeepsakeRow) ??
    (activeChildId && !children.has(activeChildId) ? 'settings.activeChildId' : undefined)
  );
}

/** Returns a field that has a value although the tooth's state cannot have one. */
function findFieldOfOtherState(tooth: Tooth): string | undefined {
  const normalizedFields = normalizeToothFields(tooth);
  const fieldNames = Object.keys(normalizedFields) as (keyof ToothFields)[];
  return fieldNames.find((name) => tooth[name] && !normalizedFields[name]);
}

function indexById<Row extends { id: string }>(rows: readonly Row[]): Map<string, Row> {
  return new Map(rows.map((row) => [row.id, row]));
}
