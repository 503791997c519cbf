import { cpSync } from 'node:fs';

import { getJournalRows } from '@/db/backupRepository';
import { getToothRecord } from '@/db/toothRecordRepository';
import { createDraftPhoto } from '@/photos/createDraftPhoto';
import { getTemporaryDirectory } from '@/services/files';
import { createStore } from '@/store/createStore';
import { removeChild } from '@/store/mutations/childMutations';
import { saveTooth } from '@/store/mutations/saveTooth';
import type { StoreContext } from '@/store/storeContext';

import { createSingleChildRows } from '../factories/rows';
import { listFiles } from '../node/nodeFiles';
import { createTemporaryDirectory } from '../node/temporaryDirectory';
import { createTestDevice, createTestServices } from '../testDevice';
import { launchStore } from '../testStore';
import { importDocuments, readJournal, seedRows } from './backupDevice';
import { createFaultInjector, type Fault, FAULT_TYPES } from './faultInjection';
import { readFixture } from './readFixture';

type Operation = (context: StoreContext) => Promise<unknown>;

/** Changes the story, keeps one photo, removes one and adds one. */
const editTooth: Operation = async (context) => {
  const { database, services } = context;
  const toothId = 'ava-lowerLeftCentralIncisor';
  const sourceUri = `${services.files.cacheDirectory}picked.jpg`;
  await services.files.writeBytes(sourceUri, Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3));
  const newPhoto = await createDraftPhoto(database, services, { toothId, sourceUri });
  const { tooth, photos } = await database.read((session) => getToothRecord(session, toothId));
  return saveTooth(context, {
    toothId,
    fields: { ...tooth, story: 'At the park' },
    photos: [...photos.slice(1), { ...newPhoto, id: 'new-photo', takenAt: tooth.updatedAt }],
    gifts: [],
  });
};

const OPERATIONS: [string, Operation][] = [
  ['import', (context) => importDocuments(context, [readFixture()])],
  ['tooth save', editTooth],
  ['child deletion', (context) => removeChild(context, 'ava')],
];

async function createSeededContainer(): Promise<string> {
  const device = await createTestDevice({ children: [], plan: 'lifetime' });
  await seedRows((await createStore(device)).context, createSingleChildRows('Ava'));
  return device.containerDirectory;
}

/** Runs `operation` on a copy of the container, restarts the app and returns what is stored. */
async function runAndRestart(seededContainer: string, operation: Operation, fault?: Fault) {
  const containerDirectory = createTemporaryDirectory();
  cpSync(seededContainer, containerDirectory, { recursive: true });
  jest.setSystemTime(new Date('2024-06-15T15:00'));
  const device = createTestServices(containerDirectory);
  const injector = createFaultInjector(device);
  const store = await createStore({ ...device, ...injector.services });

  injector.startCounting(fault);
  const [result] = await Promise.allSettled([operation(store.context), jest.runAllTimersAsync()]);
  await injector.closeConnections();

  const { context } = await launchStore(device);
  const photoUris = (await context.database.read(getJournalRows)).photos.map(
    (photo) => photo.fileUri,
  );
  return {
    isSuccessful: result.status === 'fulfilled',
    writeCount: injector.getWriteCount(),
    // It rejects when a row lacks its file.
    journal: await readJournal(context),
    leftoverFiles: [
      ...listFiles(device.files.documentDirectory).filter((uri) => !photoUris.includes(uri)),
      ...listFiles(getTemporaryDirectory(device.files)),
    ],
  };
}

beforeEach(() => {
  jest.spyOn(console, 'warn').mockImplementation();
});

describe.each(OPERATIONS)('%s', (_name, operation) => {
  it.each(FAULT_TYPES)('is all or nothing with the fault %s at any write', async (type) => {
    const container = await createSeededContainer();
    const { journal: oldJournal } = await runAndRestart(container, async () => undefined);
    const { journal: newJournal, writeCount } = await runAndRestart(container, operation);
    expect(newJournal).not.toEqual(oldJournal);

    for (let writeIndex = 0; writeIndex < writeCount; writeIndex++) {
      const outcome = await runAndRestart(container, operation, { type, writeIndex });

      const validJournals = outcome.isSuccessful ? [newJournal] : [oldJournal, newJournal];
      expect(validJournals).toContainEqual(outcome.journal);
      expect(outcome.leftoverFiles).toEqual([]);
    }
  });
});
