import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { renameSync } from 'node:fs';
import { join } from 'node:path';

import { launchApp, pressBackButton, renderApp, sendToBackground } from '@test/renderApp';
import { createTestServices } from '@test/testDevice';

import { enterText, isOptionSelected, pressButton, selectOption } from '../actions/controlActions';
import { openTooth } from '../actions/toothActions';
import { readToothRecord } from '../databaseQueries';
import { createChildWithIncisor, INCISOR } from '../factories/seeds';
import { createImageFile } from '../fakes/images.fake';
import { listFiles } from '../node/nodeFiles';
import { createTemporaryDirectory } from '../node/temporaryDirectory';

async function openToothWithPhotos(photoCount: number) {
  const device = await renderApp({
    plan: 'lifetime',
    children: [createChildWithIncisor({ lostDate: '2024-06-01', photoCount })],
  });
  await openTooth(INCISOR);
  return { ...device, listPhotoFiles: () => listFiles(`${device.files.documentDirectory}photos/`) };
}

it('encodes a photo at 2,048 pixels and 85% quality', async () => {
  const { imageEncoder } = await openToothWithPhotos(0);
  const encodeJpeg = jest.spyOn(imageEncoder, 'encodeJpeg');

  await pressButton('Take photo');

  expect(encodeJpeg).toHaveBeenCalledWith(expect.any(String), { maxLongEdge: 2048, quality: 0.85 });
});

it('deletes the picker’s copy of the original', async () => {
  const { files } = await openToothWithPhotos(0);

  await pressButton('Take photo');

  expect(listFiles(`${files.cacheDirectory}ImagePicker/`)).toEqual([]);
});

it('saves several photos picked at once', async () => {
  const device = await openToothWithPhotos(0);
  const uris = [await createImageFile(device.files), await createImageFile(device.files)];
  device.imagePicker.pickImages.mockResolvedValue({ status: 'picked', uris });

  await pressButton('Choose photo');
  await pressButton('Save');

  expect((await readToothRecord(device)).photos).toHaveLength(2);
});

it('explains a file that is not an image', async () => {
  const { files, imagePicker } = await openToothWithPhotos(0);
  const uri = `${files.cacheDirectory}broken.jpg`;
  await files.writeBytes(uri, Uint8Array.of(1, 2, 3));
  imagePicker.pickImages.mockResolvedValue({ status: 'picked', uris: [uri] });

  await pressButton('Choose photo');

  expect(screen.getByText('That photo couldn’t be read. Try another one.')).toBeOnTheScreen();
});

it('leaves no file when only a photo was added and then discarded after Back', async () => {
  const { listPhotoFiles } = await openToothWithPhotos(0);
  await pressButton('Choose photo');

  await pressBackButton();
  await pressButton('Discard');

  expect(listPhotoFiles()).toEqual([]);
});

it('deletes one photo with its file', async () => {
  const device = await openToothWithPhotos(2);
  const [, secondPhoto] = (await readToothRecord(device)).photos;

  await pressButton('Photo 1');
  await pressButton('Delete photo');
  await pressButton('Delete');

  expect((await readToothRecord(device)).photos).toEqual([{ ...secondPhoto, order: 0 }]);
  expect(device.listPhotoFiles()).toEqual([`${secondPhoto?.id}.jpg`]);
});

it('makes another photo the first', async () => {
  const device = await openToothWithPhotos(2);
  const [firstPhoto, secondPhoto] = (await readToothRecord(device)).photos;

  await pressButton('Photo 2');
  await pressButton('Show first');
  await pressButton('Save');

  expect((await readToothRecord(device)).photos).toMatchObject([
    { id: secondPhoto?.id },
    { id: firstPhoto?.id },
  ]);
});

it('shows a photo after the document directory’s path has changed', async () => {
  const device = await openToothWithPhotos(1);
  const [fileName] = device.listPhotoFiles();
  const movedDevice = createTestServices(join(createTemporaryDirectory(), 'moved'));
  await pressButton('Close');
  renameSync(device.containerDirectory, movedDevice.containerDirectory);

  await launchApp(movedDevice);
  await openTooth(INCISOR);

  expect(screen.UNSAFE_getByType(Image).props).toMatchObject({
    source: { uri: `${movedDevice.files.documentDirectory}photos/${fileName}` },
  });
});

describe('when Android destroys the app while the camera is open', () => {
  async function restartBehindCamera() {
    const device = await renderApp({ plan: 'lifetime' });
    await openTooth(INCISOR);
    await selectOption('Lost');
    await enterText('How it came out', 'An apple');
    await pressButton('Choose photo');
    device.imagePicker.pickImages.mockReturnValueOnce(new Promise(() => undefined));
    await pressButton('Take photo');
    await sendToBackground();
    device.imagePicker.getPendingImageUris.mockResolvedValueOnce([
      await createImageFile(device.files),
    ]);
    await launchApp(device);
    return device;
  }

  it('reopens the draft', async () => {
    await restartBehindCamera();

    expect(screen.getByLabelText('How it came out')).toHaveDisplayValue('An apple');
  });

  it('saves both the earlier photo and the one from the camera', async () => {
    const device = await restartBehindCamera();

    await pressButton('Save and celebrate');

    expect((await readToothRecord(device)).photos).toHaveLength(2);
    expect(listFiles(`${device.files.documentDirectory}photos/`)).toHaveLength(2);
  });

  it('does not bring the draft back after it is discarded', async () => {
    await restartBehindCamera();
    await pressButton('Close');
    await pressButton('Discard');

    await openTooth(INCISOR);

    expect(isOptionSelected('Baby tooth')).toBe(true);
  });
});

it('saves a new photo before it opens the share card', async () => {
  await openToothWithPhotos(0);
  await pressButton('Choose photo');

  await pressButton('Share a card');

  expect(screen.getByTestId('card-photo')).toBeOnTheScreen();
});
