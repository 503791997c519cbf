import { expect } from '@playwright/test';
import sharp from 'sharp';

import type { AppDriver } from './appDriver';
import { test } from './fixtures';

const INCISOR = 'Lower left central incisor';
const PHOTO_SELECTOR = 'img[src*="/files/documents/photos/"]';

/** A camera's landscape pixels, white on the right, with EXIF that turns the right edge to the top. */
function createRotatedPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 2016, height: 3024, channels: 3, background: 'black' } })
    .extend({ right: 2016, background: 'white' })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 8 })
    .jpeg()
    .toBuffer();
}

async function addFirstChild(app: AppDriver) {
  await app.pressButton('Get started');
  await app.enterText('Name', 'Mila');
  await app.pickDate('Birthday', '2018-03-10');
  await app.pressButton('Open Mila’s chart');
}

async function startLossWithPhoto(app: AppDriver) {
  await addFirstChild(app);
  await app.openTooth(INCISOR);
  await app.selectOption('Lost');
  await app.pickFiles('Choose photo', {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createRotatedPhoto(),
  });
}

function readStoredPhoto({ page }: AppDriver): Promise<Uint8Array> {
  return page
    .locator(PHOTO_SELECTOR)
    .evaluate(async (image: HTMLImageElement) => (await fetch(image.src)).bytes());
}

test('a loss with a photo, a story and a gift survives a restart', async ({ app, page }) => {
  await startLossWithPhoto(app);
  await app.enterText('How it came out', 'An apple');
  await app.pressButton('For grown-ups');
  await app.pressControl('checkbox', 'Money');
  await app.enterText('Amount', '2');
  await app.pressButton('Save and celebrate');
  await app.pressButton('Tap anywhere to close');

  await page.reload();
  await app.openTooth(INCISOR);
  await app.pressButton('For grown-ups');

  await expect(page.locator(PHOTO_SELECTOR)).toHaveJSProperty('naturalHeight', 2048);
  await expect(app.getControl('textbox', 'How it came out')).toHaveValue('An apple');
  await expect(page.getByText('$2.00')).toBeVisible();
});

test('a 4032×3024 photo with EXIF orientation 8 is stored upright at 1536×2048', async ({
  app,
}) => {
  await startLossWithPhoto(app);

  const { data: pixels, info } = await sharp(await readStoredPhoto(app))
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });

  expect(info).toMatchObject({ width: 1536, height: 2048 });
  expect({ top: pixels.at(0), bottom: pixels.at(-1) }).toEqual({ top: 255, bottom: 0 });
});

test('a stored photo has no location metadata', async ({ app }) => {
  await startLossWithPhoto(app);

  const metadata = await sharp(await readStoredPhoto(app)).metadata();

  expect(metadata.exif).toBeUndefined();
});

test('a tap on the gum opens the nearest tooth', async ({ app, page }) => {
  await addFirstChild(app);

  await page.getByTestId('mouth-diagram').click({ position: { x: 145, y: 5 } });

  await expect(app.getControl('heading', 'Upper right central incisor')).toBeVisible();
});

test('the viewer shows a photo over most of the screen', async ({ app, page }) => {
  await startLossWithPhoto(app);

  await app.pressButton('Photo 1');

  const photo = page.getByRole('dialog').locator(PHOTO_SELECTOR);
  await expect.poll(async () => (await photo.boundingBox())?.height).toBeGreaterThan(600);
});
