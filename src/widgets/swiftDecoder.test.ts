import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { FREE_ENTITLEMENT } from '@/domain/entitlement';
import { WIDGET_STATE_FILE_NAME } from '@/services/widgets';
import {
  createWidgetJournal,
  createWidgetState,
  EXPIRING_ENTITLEMENT,
  PHOTO,
} from '@test/factories/widgets';

const PRIMITIVE_TYPES: Record<string, string> = {
  String: 'string',
  Double: 'number',
  Bool: 'boolean',
};

function readSwiftFile(name: string): string {
  return readFileSync(join(__dirname, '../../targets/widget', name), 'utf8');
}

/** Returns the Swift type of each stored property of `structName`, by the property's name. */
function readStructFields(structName: string): Record<string, string> {
  const structPattern = new RegExp(`struct ${structName}: Decodable \\{[^}]+`);
  const [declaration = ''] = structPattern.exec(readSwiftFile('WidgetState.swift')) ?? [];
  const matches = [...declaration.matchAll(/let (\w+): (\S+)/g)];
  return Object.fromEntries(matches.map(([, name = '', type = '']) => [name, type]));
}

function expectDecodable(value: unknown, swiftType: string): void {
  if (swiftType.endsWith('?')) {
    if (value !== null) expectDecodable(value, swiftType.slice(0, -1));
  } else if (swiftType in PRIMITIVE_TYPES) {
    expect(typeof value).toBe(PRIMITIVE_TYPES[swiftType]);
  } else {
    const object = value as Record<string, unknown>;
    const fields = readStructFields(swiftType);
    expect(Object.keys(object).sort()).toEqual(Object.keys(fields).sort());
    for (const [name, type] of Object.entries(fields)) expectDecodable(object[name], type);
  }
}

it.each([
  ['normal', {}],
  ['no child', { journal: null }],
  ['nothing lost', { journal: createWidgetJournal(0, null) }],
  ['no photo', { journal: createWidgetJournal(4, null) }],
  ['all twenty out', { journal: createWidgetJournal(20, PHOTO) }],
  ['expiring', { entitlement: EXPIRING_ENTITLEMENT }],
  ['locked', { entitlement: FREE_ENTITLEMENT }],
])('gives the "%s" state the fields and types that Swift decodes', (_name, input) => {
  expectDecodable(JSON.parse(JSON.stringify(createWidgetState(input))), 'WidgetState');
});

it('writes the state to the file that Swift reads', () => {
  expect(readSwiftFile('SharedDirectory.swift')).toContain(`"${WIDGET_STATE_FILE_NAME}"`);
});
