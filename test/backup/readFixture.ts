import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import type { FakeDocument } from '../fakes/documentPicker.fake';

/** Returns a backup of `FAMILY_ROWS` in a released format. These files must never be regenerated. */
export function readFixture(name = 'backup-v1.zip'): FakeDocument {
  return { name, bytes: readFileSync(join(__dirname, '../fixtures', name)) };
}
