import * as fc from 'fast-check';

import {
  createBackup,
  createDevice,
  exportDocuments,
  importDocuments,
  PHOTO_SIZE,
  readJournal,
} from '@test/backup/backupDevice';
import { journalArbitrary } from '@test/backup/journalArbitrary';
import { flipBit, unzipDocument, zipDocument } from '@test/backup/zipEditing';
import { FAMILY_ROWS } from '@test/factories/rows';

import { MAX_PART_SIZE } from './format';

const SEED = 20240615;

it('restores any journal, with its photos byte for byte', async () => {
  const partSize = fc.constantFrom(MAX_PART_SIZE, 4 * PHOTO_SIZE);
  const property = fc.asyncProperty(journalArbitrary, partSize, async (rows, maxPartSize) => {
    const source = await createDevice(rows);
    const target = await createDevice(FAMILY_ROWS);

    await importDocuments(target, await exportDocuments(source, { maxPartSize }));

    expect(await readJournal(target)).toEqual(await readJournal(source));
  });

  await fc.assert(property, { seed: SEED, numRuns: 25 });
});

it('never imports different data when any one bit is flipped', async () => {
  const device = await createDevice(FAMILY_ROWS);
  const journal = await readJournal(device);
  // Deflating shrinks the content, so that many of the flips hit a header.
  const backup = await zipDocument(await unzipDocument(await createBackup(FAMILY_ROWS)));
  const byteOffset = fc.noBias(fc.nat(backup.bytes.length - 1));
  const property = fc.asyncProperty(byteOffset, fc.nat(7), async (offset, bitIndex) => {
    await importDocuments(device, [flipBit(backup, offset, bitIndex)]);

    expect(await readJournal(device)).toEqual(journal);
  });

  await fc.assert(property, { seed: SEED, numRuns: 150 });
});
