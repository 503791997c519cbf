import { screen } from '@testing-library/react-native';

import { getTemporaryDirectory } from '@/services/files';

import { blockFileMethod } from '../actions/backupActions';
import { pressButton } from '../actions/controlActions';
import { MILA } from '../factories/seeds';
import { listFiles } from '../node/nodeFiles';
import { renderApp, waitForIdle } from '../renderApp';
import type { DeviceOptions } from '../testDevice';

const LOST_TOOTH = { lostDate: '2024-06-01', photoCount: 1 };
const TWO_LOST_TEETH = {
  lowerLeftCentralIncisor: LOST_TOOTH,
  lowerRightCentralIncisor: LOST_TOOTH,
};
const THREE_LOST_TEETH = { ...TWO_LOST_TEETH, upperLeftCentralIncisor: LOST_TOOTH };

function renderSettings(options?: DeviceOptions) {
  const children = [{ ...MILA, teeth: TWO_LOST_TEETH }];
  return renderApp({ children, initialUrl: '/settings', ...options });
}

async function saveBackup() {
  await pressButton('Save or send');
  await pressButton('Yes, it’s saved');
  await pressButton('Done');
}

it('shares the ZIP file on the free tier', async () => {
  const { sharing } = await renderSettings();

  await pressButton('Export everything');
  await pressButton('Save or send');

  expect(sharing.getSharedFiles()).toMatchObject([
    { name: 'tooth-fairy-journal-2024-06-15.zip', mimeType: 'application/zip' },
  ]);
});

it('shows the date in Settings once the parent says that the backup is saved', async () => {
  await renderSettings();

  await pressButton('Export everything');
  await saveBackup();

  expect(screen.getByText('Last made June 15')).toBeOnTheScreen();
});

it('records no date when the parent says that the backup is not saved', async () => {
  await renderSettings();

  await pressButton('Export everything');
  await pressButton('Save or send');
  await pressButton('Not yet');
  await pressButton('Close');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

it('shows the year of an export from an earlier year', async () => {
  await renderSettings({ settings: { lastExportAt: '2023-04-02T10:00:00.000Z' } });

  expect(screen.getByText('Last made April 2, 2023')).toBeOnTheScreen();
});

it('deletes the ZIP file when the screen closes', async () => {
  const { files } = await renderSettings();

  await pressButton('Export everything');
  await saveBackup();

  expect(listFiles(getTemporaryDirectory(files))).toEqual([]);
});

it('shows the progress', async () => {
  blockFileMethod(await renderSettings(), 'readBytes');

  await pressButton('Export everything');

  const progressBar = screen.getByRole('progressbar', { name: 'Packing your memories' });
  expect(progressBar).toHaveAccessibilityValue({ now: 50 });
});

it('stops and leaves no file after Cancel', async () => {
  const device = await renderSettings();
  const unblock = blockFileMethod(device, 'readBytes');
  await pressButton('Export everything');

  await pressButton('Cancel');
  unblock();
  await waitForIdle();

  expect(listFiles(getTemporaryDirectory(device.files))).toEqual([]);
});

it('names the teeth whose photos were left out', async () => {
  const { files } = await renderSettings();
  await files.deleteDirectory(files.documentDirectory);

  await pressButton('Export everything');

  expect(screen.getByText('2 photos were left out')).toBeOnTheScreen();
  expect(screen.getByRole('alert')).toHaveTextContent(/Mila · Lower left central incisor/);
});

it('shares each part of a numbered set before it asks', async () => {
  const { files, sharing } = await renderSettings();
  jest.spyOn(files, 'getFileSize').mockResolvedValue(200_000_000);

  await pressButton('Export everything');
  await pressButton('Save part 1 of 2');
  await pressButton('Save part 2 of 2');

  expect(sharing.getSharedFiles().map((file) => file.name)).toEqual([
    'tooth-fairy-journal-2024-06-15-part-1-of-2.zip',
    'tooth-fairy-journal-2024-06-15-part-2-of-2.zip',
  ]);
  expect(screen.getByRole('heading', { name: 'Is your backup saved?' })).toBeOnTheScreen();
});

describe('on a full disk', () => {
  beforeEach(async () => {
    const { files } = await renderSettings();
    jest.spyOn(files, 'openWriter').mockRejectedValueOnce(new Error('ENOSPC'));
    await pressButton('Export everything');
  });

  it('names the cause', () => {
    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it('exports on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getByRole('heading', { name: 'Your backup is ready' })).toBeOnTheScreen();
  });
});

describe('the suggestion in the Journal', () => {
  const renderJournal = (teeth: typeof TWO_LOST_TEETH) =>
    renderApp({ children: [{ ...MILA, teeth }], initialUrl: '/journal' });
  const querySuggestion = () => screen.queryByText('Time for a backup?');

  it('is absent after two teeth', async () => {
    await renderJournal(TWO_LOST_TEETH);

    expect(querySuggestion()).toBeNull();
  });

  it('appears after three teeth', async () => {
    await renderJournal(THREE_LOST_TEETH);

    expect(querySuggestion()).toBeOnTheScreen();
  });

  it('disappears when it is dismissed', async () => {
    await renderJournal(THREE_LOST_TEETH);

    await pressButton('Not now');

    expect(querySuggestion()).toBeNull();
  });

  it('disappears after an export', async () => {
    await renderJournal(THREE_LOST_TEETH);

    await pressButton('Export now');
    await saveBackup();

    expect(querySuggestion()).toBeNull();
  });
});
