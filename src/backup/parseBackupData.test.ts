import { FAMILY_ROWS } from '@test/factories/rows';

import { FORMAT_NAME } from './format';
import { ImportRejectionError } from './importRejection';
import { parseBackupData } from './parseBackupData';

type JsonObject = Record<string, unknown>;

const NOW = new Date('2024-06-15T09:00:00Z');
const DATA = { format: FORMAT_NAME, schemaVersion: 1, exportedAt: NOW, ...FAMILY_ROWS };

/** Mila's lower left central incisor. Her tooth at index 0 is in the state `in`. */
const LOST_TOOTH = 'teeth.14';

function parseWithValue(path: string, value: unknown) {
  const json = JSON.parse(JSON.stringify(DATA)) as JsonObject;
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((object, key) => object[key] as JsonObject, json);
  parent[String(keys.at(-1))] = value;
  return parseBackupData(json, 'backup.zip', NOW);
}

it.each<[path: string, description: string, value: unknown]>([
  ['schemaVersion', 'zero', 0],
  ['schemaVersion', 'missing', undefined],
  ['exportedAt', 'not a timestamp', 'yesterday'],
  ['gifts', 'missing', undefined],
  ['children', 'empty', []],
  ['children.0.id', 'a path', '../mila'],
  ['children.1.id', 'a duplicate', 'mila'],
  ['children.0.name', 'blank', '  '],
  ['children.0.name', 'too long', 'a'.repeat(41)],
  ['children.0.birthDate', 'not a calendar date', '2018-02-30'],
  ['children.0.birthDate', 'in the future', '2030-01-01'],
  ['children.0.colour', 'markup', '"><script>'],
  ['teeth.1.position', 'a duplicate', 'upperRightSecondMolar'],
  ['teeth.0.state', 'unknown', 'chipped'],
  ['teeth.0.lostDate', 'set on a tooth that is not lost', '2024-06-01'],
  [`${LOST_TOOTH}.lostDate`, 'null', null],
  [`${LOST_TOOTH}.lostDate`, 'before the birth', '2018-03-09'],
  [`${LOST_TOOTH}.lostDate`, 'in the future in every time zone', '2024-06-16'],
  [`${LOST_TOOTH}.looseDate`, 'after the loss', '2024-06-02'],
  [`${LOST_TOOTH}.story`, 'too long', 'a'.repeat(2001)],
  ['photos.0.toothId', 'unknown', 'unknown'],
  ['photos.0.toothId', 'a tooth that is not lost', 'mila-upperLeftCanine'],
  ['photos.0.fileUri', 'outside photos/', 'data.json'],
  ['photos.1.fileUri', 'a duplicate', 'photos/mila-lowerLeftCentralIncisor-0.jpg'],
  ['gifts.0.toothId', 'unknown', 'unknown'],
  ['gifts.0.amountMinor', 'negative', -1],
  ['gifts.0.amountMinor', 'null on money', null],
  ['gifts.0.currency', 'a symbol', '€'],
  ['gifts.1.type', 'a duplicate on its tooth', 'money'],
  ['gifts.1.letterDocId', 'unknown', 'unknown'],
  ['keepsakeDocs.0.childId', 'unknown', 'unknown'],
  ['keepsakeDocs.0.toothId', 'a tooth of another child', 'noah-upperRightCentralIncisor'],
  ['keepsakeDocs.0.templateId', 'a template of another kind', 'bravery'],
  ['keepsakeDocs.0.letter', 'null on a letter', null],
  ['keepsakeDocs.0.letter.body', 'too long', 'a'.repeat(5000)],
  ['settings.reminderTime', 'not a time', '24:60'],
  ['settings.activeChildId', 'unknown', 'unknown'],
])('names %s when it is %s', (path, _description, value) => {
  expect(() => parseWithValue(path, value)).toThrow(
    new ImportRejectionError({ code: 'invalidData', location: `data.json: ${path}` }),
  );
});

it('converts a timestamp with an offset to UTC', () => {
  const { exportedAt } = parseWithValue('exportedAt', '2024-06-15T14:30:00+05:30');

  expect(exportedAt).toBe('2024-06-15T09:00:00.000Z');
});

it('reads an emptied text as null', () => {
  expect(parseWithValue('gifts.2.presentText', '').gifts[2]?.presentText).toBeNull();
});

it('drops unknown fields', () => {
  expect(parseWithValue('children.0.nickname', 'Mimi').children).toEqual(FAMILY_ROWS.children);
});
