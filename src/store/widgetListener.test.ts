import { listChildren } from '@/db/childRepository';
import { listLostToothRecords } from '@/db/toothRecordRepository';
import { resolveDocumentUri } from '@/services/files';
import { exportDocuments } from '@test/backup/backupDevice';
import { readDatabase } from '@test/databaseQueries';
import { MILA, NOAH } from '@test/factories/seeds';
import { copyDocuments } from '@test/fakes/documentPicker.fake';
import { listFiles } from '@test/node/nodeFiles';
import { createTestDevice, type DeviceOptions } from '@test/testDevice';
import { activateStore, createTestStore, flushStore, launchStore } from '@test/testStore';

import { backupApi } from './backupApi';
import { childrenApi } from './childrenApi';
import { settingsApi } from './settingsApi';
import { teethApi } from './teethApi';

const { changeSettings } = settingsApi.endpoints;
const { removePhoto, undoTooth } = teethApi.endpoints;

const OPTIONS: DeviceOptions = {
  plan: 'yearly',
  children: [
    {
      ...MILA,
      teeth: {
        upperLeftCentralIncisor: { lostDate: '2024-06-01', photoCount: 2 },
        lowerLeftCentralIncisor: { lostDate: '2024-03-01', photoCount: 1 },
      },
    },
    NOAH,
  ],
};

/** Launches with `OPTIONS`, and also returns Mila's last lost tooth with its photos. */
async function launchWithPhotos() {
  const app = await createTestStore(OPTIONS);
  const [mila, noah] = await readDatabase(app, listChildren);
  if (!mila || !noah) throw new Error('OPTIONS.children must have two entries');
  const record = (await readDatabase(app, (session) => listLostToothRecords(session, mila.id))).at(
    -1,
  );
  const [firstPhoto, secondPhoto] = record?.photos ?? [];
  if (!record || !firstPhoto || !secondPhoto) throw new Error('The last loss must have two photos');

  const { files, widgets } = app;
  const thumbnailDirectory = `${widgets.getSharedDirectory()}thumbnails/`;
  return {
    ...app,
    mila,
    noah,
    tooth: record.tooth,
    firstPhoto,
    secondPhoto,
    // The fake encoder copies the bytes, so a thumbnail equals its photo.
    readPhoto: (fileUri: string) => files.readBase64(resolveDocumentUri(files, fileUri)),
    readThumbnails: () =>
      Promise.all(
        listFiles(thumbnailDirectory).map((path) => files.readBase64(thumbnailDirectory + path)),
      ),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('the content', () => {
  it('follows a change to a tooth', async () => {
    const { store, widgets, tooth } = await launchWithPhotos();

    await store.dispatch(undoTooth.initiate(tooth));
    await flushStore();

    expect(widgets.getDisplayedState()?.content.count).toBe('19');
  });

  it('follows the active child', async () => {
    const { store, widgets, noah } = await launchWithPhotos();

    await store.dispatch(changeSettings.initiate({ activeChildId: noah.id }));
    await flushStore();

    expect(widgets.getDisplayedState()?.content).toMatchObject({ title: 'Noah', count: '20' });
  });

  it('follows the language', async () => {
    const { store, widgets } = await launchWithPhotos();

    await store.dispatch(changeSettings.initiate({ language: 'fr' }));
    await flushStore();

    expect(widgets.getDisplayedState()?.content.detail).toContain('1 juin 2024');
  });

  it('follows the default character of the language', async () => {
    const { store, widgets } = await launchWithPhotos();

    await store.dispatch(changeSettings.initiate({ language: 'fr' }));
    await flushStore();

    expect(widgets.getDisplayedState()?.toothCharacter).toBe('mouse');
  });

  it('follows an import', async () => {
    const source = await launchWithPhotos();
    const { store, widgets } = await createTestStore({ plan: 'lifetime', children: [] });
    // The ZIP code yields through timers.
    jest.useFakeTimers({ now: Date.now(), advanceTimers: 1 });
    const documents = copyDocuments(await exportDocuments(source.store.context));
    const result = await store
      .dispatch(backupApi.endpoints.stageImport.initiate({ documents }))
      .unwrap();
    if (result.status !== 'staged') throw new Error(`Staging ended with status ${result.status}`);

    await store.dispatch(backupApi.endpoints.commitImport.initiate(result));
    await flushStore();

    expect(widgets.getDisplayedState()?.content).toMatchObject({ title: 'Mila', count: '18' });
  });

  it('unlocks after a purchase', async () => {
    const { billing, widgets } = await createTestStore({ plan: 'none' });

    billing.setOwnedProduct('lifetime');
    await flushStore();

    expect(widgets.getDisplayedState()?.content.isLocked).toBe(false);
  });

  it('gains expiresAt when the renewal is cancelled', async () => {
    const { billing, widgets } = await launchWithPhotos();

    billing.cancelRenewal();
    await flushStore();

    expect(widgets.getDisplayedState()?.expiresAt).toBe('2025-06-15T15:00:00.000Z');
  });
});

describe('the thumbnail', () => {
  it('is the first photo of the last lost tooth', async () => {
    const { firstPhoto, readPhoto, readThumbnails } = await launchWithPhotos();

    expect(await readThumbnails()).toEqual([await readPhoto(firstPhoto.fileUri)]);
  });

  it('is replaced when its photo is deleted', async () => {
    const { store, tooth, firstPhoto, secondPhoto, readPhoto, readThumbnails } =
      await launchWithPhotos();

    await store.dispatch(removePhoto.initiate({ tooth, photoId: firstPhoto.id }));
    await flushStore();

    expect(await readThumbnails()).toEqual([await readPhoto(secondPhoto.fileUri)]);
  });

  it('is deleted with its child', async () => {
    const { store, mila, readThumbnails } = await launchWithPhotos();

    await store.dispatch(childrenApi.endpoints.removeChild.initiate(mila.id));
    await flushStore();

    expect(await readThumbnails()).toEqual([]);
  });

  it('is deleted when Plus lapses', async () => {
    const { billing, readThumbnails } = await launchWithPhotos();

    billing.setOwnedProduct('none');
    await flushStore();

    expect(await readThumbnails()).toEqual([]);
  });

  it('is left out when the photo cannot be encoded', async () => {
    const device = await createTestDevice(OPTIONS);
    jest.spyOn(console, 'warn').mockImplementation();
    jest.spyOn(device.imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('Decoding failed'));

    await launchStore(device);

    expect(device.widgets.getDisplayedState()?.content).toMatchObject({
      count: '18',
      thumbnail: null,
    });
  });

  it('is not encoded again when only the text changes', async () => {
    const { store, imageEncoder } = await launchWithPhotos();
    const encodeJpeg = jest.spyOn(imageEncoder, 'encodeJpeg');

    await store.dispatch(changeSettings.initiate({ language: 'de' }));
    await flushStore();

    expect(encodeJpeg).not.toHaveBeenCalled();
  });
});

it('reloads no widget while the state stays the same', async () => {
  const app = await launchWithPhotos();

  await app.store.dispatch(changeSettings.initiate({ numbering: 'fdi' }));
  await activateStore(app.store);
  await launchStore(app);

  expect(app.widgets.getReloadCount()).toBe(1);
});

it('completes a save when the widget fails', async () => {
  const { store, widgets, tooth } = await launchWithPhotos();
  const warn = jest.spyOn(console, 'warn').mockImplementation();
  jest.spyOn(widgets, 'reloadWidgets').mockRejectedValue(new Error('Reload failed'));

  const { error } = await store.dispatch(undoTooth.initiate(tooth));
  await flushStore();

  expect(warn).toHaveBeenCalledWith('Listener widgets failed', new Error('Reload failed'));
  expect(error).toBeUndefined();
});
