import { screen } from '@testing-library/react-native';

import { resolveDocumentUri } from '@/services/files';

import type { ToothSeed } from '../../dev/seedChildren';
import { pickDate, pressButton, pressControl } from '../actions/controlActions';
import {
  getPreview,
  getRenderedPages,
  getRenderedPageTexts,
  renderKeepsakes,
} from '../actions/keepsakeActions';
import { readToothRecord } from '../databaseQueries';
import { CHILD_WITH_THREE_TEETH, createChildWithIncisor } from '../factories/seeds';
import { createFakeImageEncoder } from '../fakes/images.fake';
import { listFiles } from '../node/nodeFiles';
import { advanceTime } from '../renderApp';
import type { TestDevice } from '../testDevice';

const GIFTS: ToothSeed['gifts'] = [{ type: 'money', amountMinor: 200, currency: 'EUR' }];

const renderOneToothBook = (toothSeed: ToothSeed) =>
  renderKeepsakes('Book', {
    children: [createChildWithIncisor({ lostDate: '2024-06-15', ...toothSeed })],
  });
const renderThreeToothBook = () => renderKeepsakes('Book', { children: [CHILD_WITH_THREE_TEETH] });

function countPhotosPerPage(device: TestDevice): number[] {
  return getRenderedPages(device).map((page) => page.split('<img').length - 1);
}

it('previews the pages that it prints', async () => {
  const device = await renderThreeToothBook();
  await pressButton('Print');

  await pressButton('Open the preview');

  expect(getPreview()).toHaveTextContent(getRenderedPageTexts(device).join(' '));
});

it('prints a story as it was typed', async () => {
  const story = '乳牙 Зуб 🦷 <3 <b>&amp;';
  const device = await renderOneToothBook({ story });

  await pressButton('Print');

  expect(getRenderedPageTexts(device)[1]).toContain(story);
});

describe('the date range', () => {
  it('includes the teeth lost on its first and last day', async () => {
    const device = await renderThreeToothBook();

    await pickDate('From', '2024-03-12');
    await pickDate('To', '2024-05-20');
    await pressButton('Print');

    expect(getRenderedPageTexts(device).slice(1)).toEqual([
      expect.stringContaining('2nd tooth'),
      expect.stringContaining('3rd tooth'),
    ]);
  });

  it('offers every tooth again when it includes none', async () => {
    await renderThreeToothBook();
    await pickDate('From', '2024-06-01');

    await pressButton('Include every tooth');

    expect(screen.getByText('See all 4 pages')).toBeVisible();
  });
});

describe('gifts', () => {
  it('are left out at first', async () => {
    const device = await renderOneToothBook({ gifts: GIFTS });

    await pressButton('Print');

    expect(getRenderedPageTexts(device)[1]).not.toContain('€');
  });

  it('are printed when their switch is on', async () => {
    const device = await renderOneToothBook({ gifts: GIFTS });

    await pressControl('switch', 'Show gifts in the book');
    await pressButton('Print');

    expect(getRenderedPageTexts(device)[1]).toContain('From the Tooth Fairy: €2.00');
  });
});

describe('photos', () => {
  it('are limited to four on a page', async () => {
    const device = await renderOneToothBook({ photoCount: 5 });

    await pressButton('Print');

    expect(countPhotosPerPage(device)).toEqual([1, 4]);
  });

  it('have a notice when a page leaves some out', async () => {
    await renderOneToothBook({ photoCount: 5 });

    expect(screen.getByText(/Its page shows the first four/)).toBeVisible();
  });

  it('are skipped when their file is missing', async () => {
    const device = await renderOneToothBook({ photoCount: 3 });
    const [photo] = (await readToothRecord(device)).photos;
    await device.files.deleteFile(resolveDocumentUri(device.files, photo?.fileUri ?? ''));

    await pressButton('Print');

    expect(countPhotosPerPage(device)).toEqual([1, 2]);
  });

  it('leave no scaled copy behind', async () => {
    const { files } = await renderOneToothBook({ photoCount: 2 });

    await pressButton('Print');

    expect(listFiles(files.cacheDirectory)).toEqual(['temporary/Mila-Tooth-Book-2024-06-15.pdf']);
  });

  it('report a full disk instead of being skipped', async () => {
    const { imageEncoder } = await renderOneToothBook({ photoCount: 1 });
    jest.spyOn(imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Print');

    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });

  it('are encoded for no further page after a cancellation', async () => {
    const { imageEncoder, files, printer } = await renderThreeToothBook();
    const encodeJpeg = jest
      .spyOn(imageEncoder, 'encodeJpeg')
      .mockImplementation(async (...parameters) => {
        await new Promise((resolve) => setTimeout(resolve, 1000));
        return createFakeImageEncoder(files).encodeJpeg(...parameters);
      });
    await pressButton('Print');

    await pressButton('Cancel');
    await advanceTime(10_000);

    expect(encodeJpeg).toHaveBeenCalledTimes(2);
    expect(printer.getRenderedDocuments()).toEqual([]);
  });
});
