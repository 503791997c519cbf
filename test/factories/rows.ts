import type { Child } from '@/domain/child';
import { EMPTY_GIFT_FIELDS } from '@/domain/gift';
import type { JournalRows } from '@/domain/journalRows';
import type { Photo } from '@/domain/photo';
import { createDefaultSettings } from '@/domain/settings';
import { INITIAL_TOOTH_FIELDS, type Tooth, type ToothFields } from '@/domain/tooth';
import { TOOTH_POSITIONS, type ToothPosition } from '@/domain/toothPositions';
import { getPhotoFileUri } from '@/photos/photoFile';

export const CREATED_AT = '2024-01-05T09:30:00.000Z';

type FieldsByPosition = Partial<Record<ToothPosition, Partial<ToothFields>>>;

export function createChildRow(name: string, sortOrder = 0): Child {
  const id = name.toLowerCase();
  return { id, name, birthDate: '2018-03-10', colour: '#F5C4DD', createdAt: CREATED_AT, sortOrder };
}

/** Each tooth's id is the child's id and the position, as in "mila-upperLeftCanine". */
export function createToothRows(child: Child, fields: FieldsByPosition = {}): Tooth[] {
  return TOOTH_POSITIONS.map((position) => ({
    ...INITIAL_TOOTH_FIELDS,
    ...fields[position],
    id: `${child.id}-${position}`,
    childId: child.id,
    position,
    updatedAt: CREATED_AT,
  }));
}

/** Returns Mila's 20 teeth. */
export function createTeeth(fields?: FieldsByPosition): Tooth[] {
  return createToothRows(createChildRow('Mila'), fields);
}

export function createLostFields(lostDate: string, fields?: Partial<ToothFields>): ToothFields {
  return { ...INITIAL_TOOTH_FIELDS, state: 'lost', lostDate, ...fields };
}

export function createPhotoRow(toothId: string, order = 0): Photo {
  const id = `${toothId}-${order}`;
  const fileUri = getPhotoFileUri(id);
  return { id, toothId, fileUri, width: 64, height: 48, takenAt: CREATED_AT, order };
}

/** One child, whose lower left central incisor was lost on `lostDate` and has two photos. */
export function createSingleChildRows(name: string, lostDate = '2024-05-01'): JournalRows {
  const child = createChildRow(name);
  const toothId = `${child.id}-lowerLeftCentralIncisor`;
  return {
    children: [child],
    teeth: createToothRows(child, { lowerLeftCentralIncisor: { state: 'lost', lostDate } }),
    photos: [createPhotoRow(toothId, 0), createPhotoRow(toothId, 1)],
    gifts: [],
    keepsakeDocs: [],
    settings: { ...createDefaultSettings('en'), activeChildId: child.id },
  };
}

const MILA_ROW = createChildRow('Mila');
const NOAH_ROW = { ...createChildRow('Noah', 1), birthDate: '2016-11-30', colour: '#BBDAF7' };
const MILA_TOOTH_ID = 'mila-lowerLeftCentralIncisor';
const NOAH_TOOTH_ID = 'noah-upperRightCentralIncisor';
const EMPTY_GIFT = { ...EMPTY_GIFT_FIELDS, toothId: MILA_TOOTH_ID, letterDocId: null };

/** Two children with every tooth state, three photos, every gift type and a letter. */
export const FAMILY_ROWS: JournalRows = {
  children: [MILA_ROW, NOAH_ROW],
  teeth: [
    ...createToothRows(MILA_ROW, {
      lowerLeftCentralIncisor: {
        state: 'lost',
        looseDate: '2024-05-20',
        lostDate: '2024-06-01',
        story: 'It came out in a crêpe at Zoë’s party. 🦷\nNo tears!',
      },
      lowerRightCentralIncisor: { state: 'loose', looseDate: '2024-06-10' },
    }),
    ...createToothRows(NOAH_ROW, {
      upperRightCentralIncisor: {
        state: 'adultErupted',
        lostDate: '2023-09-15',
        isLostDateApproximate: true,
        adultEruptedDate: '2023-12-24',
      },
    }),
  ],
  photos: [
    createPhotoRow(MILA_TOOTH_ID, 0),
    createPhotoRow(MILA_TOOTH_ID, 1),
    createPhotoRow(NOAH_TOOTH_ID),
  ],
  gifts: [
    { ...EMPTY_GIFT, id: 'money', type: 'money', amountMinor: 200, currency: 'EUR' },
    { ...EMPTY_GIFT, id: 'letter', type: 'letter', letterDocId: 'first-letter' },
    {
      ...EMPTY_GIFT,
      id: 'present',
      type: 'present',
      toothId: NOAH_TOOTH_ID,
      presentText: 'A kite',
    },
  ],
  keepsakeDocs: [
    {
      id: 'first-letter',
      childId: MILA_ROW.id,
      toothId: MILA_TOOTH_ID,
      kind: 'letter',
      templateId: 'firstTooth',
      createdAt: CREATED_AT,
      pdfUri: null,
      letter: { body: 'Quelle jolie dent !\n\nÀ bientôt', language: 'fr', toothCharacter: 'mouse' },
    },
  ],
  settings: { ...createDefaultSettings('en'), numbering: 'fdi', activeChildId: MILA_ROW.id },
};
