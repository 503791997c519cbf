import { screen } from '@testing-library/react-native';
import { readFileSync, writeFileSync } from 'node:fs';

import { listChildren } from '@/db/childRepository';
import { getTemporaryDirectory } from '@/services/files';

import { blockFileMethod, chooseBackup } from '../actions/backupActions';
import { pressButton } from '../actions/controlActions';
import { createBackup, createDevice, exportDocuments, PHOTO_SIZE } from '../backup/backupDevice';
import { readFixture } from '../backup/readFixture';
import { readDatabase } from '../databaseQueries';
import { createSingleChildRows, FAMILY_ROWS } from '../factories/rows';
import { listFiles } from '../node/nodeFiles';
import { launchApp, renderApp, returnToForeground, waitForIdle } from '../renderApp';
import { createTestDevice, type TestDevice } from '../testDevice';

const AVA = {
  name: 'Ava',
  birthDate: '2017-08-21',
  teeth: { upperLeftCanine: { lostDate: '2024-06-15', photoCount: 4 } },
};

async function openImport() {
  const device = await renderApp({ children: [AVA], initialUrl: '/settings' });
  await pressButton('Import a backup');
  return device;
}

async function openReview() {
  const device = await openImport();
  await chooseBackup(device, [readFixture()]);
  return device;
}

async function listChildNames(device: TestDevice) {
  return (await readDatabase(device, listChildren)).map((child) => child.name);
}

// A backup that a test creates before it starts the app needs real timers.
beforeEach(() => {
  jest.useRealTimers();
});

it('stays on the first step when the picker is cancelled', async () => {
  await chooseBackup(await openImport(), []);

  expect(screen.getByRole('button', { name: 'Choose a backup' })).toBeEnabled();
});

it('shows the children in the backup beside those that it replaces', async () => {
  await openReview();

  expect(screen.getAllByText(/ lost · /).map((text) => text.children)).toEqual([
    ['1 tooth lost · 2 photos'],
    ['1 tooth lost · 1 photo'],
    ['1 tooth lost · 4 photos'],
  ]);
});

it('changes nothing and leaves no file when the review is closed', async () => {
  const device = await openReview();

  await pressButton('Close');

  expect(await listChildNames(device)).toEqual(['Ava']);
  expect(listFiles(getTemporaryDirectory(device.files))).toEqual([]);
});

it('replaces the journal and ends on the Chart', async () => {
  await openReview();

  await pressButton('Replace my journal');
  await pressButton('Open the chart');

  const toothName = 'Lower left central incisor, 71, Lost';
  expect(screen.getByRole('button', { name: toothName })).toBeOnTheScreen();
});

it('ends on the Chart when the screen is closed after a restore from Welcome', async () => {
  const device = await renderApp({ children: [] });
  await pressButton('Restore from a backup');
  await chooseBackup(device, [readFixture()]);
  await pressButton('Restore this backup');

  await pressButton('Close');

  expect(screen.getByText('1 lost, 19 to go')).toBeOnTheScreen();
});

it('continues after "Export first"', async () => {
  const device = await openReview();

  await pressButton('Export first');
  await pressButton('Save or send');
  await pressButton('Yes, it’s saved');
  await pressButton('Done');
  await pressButton('Replace my journal');

  expect(await listChildNames(device)).toEqual(['Mila', 'Noah']);
});

it('returns to the first step after Cancel', async () => {
  const device = await openImport();
  const unblock = blockFileMethod(device, 'writeBytes');
  await chooseBackup(device, [readFixture()]);

  await pressButton('Cancel');
  unblock();
  await waitForIdle();

  expect(screen.getByRole('button', { name: 'Choose a backup' })).toBeEnabled();
});

it('cannot be closed during the replacement', async () => {
  blockFileMethod(await openReview(), 'moveFile');
  await pressButton('Replace my journal');

  await pressButton('Close');

  expect(
    screen.getByRole('progressbar', { name: 'Bringing your memories back' }),
  ).toBeOnTheScreen();
});

it('names a full disk', async () => {
  const { files } = await openReview();
  jest.spyOn(files, 'moveFile').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Replace my journal');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

it('names a full disk when the picker cannot copy the file', async () => {
  const { documentPicker } = await openImport();
  jest.spyOn(documentPicker, 'pickDocuments').mockRejectedValue(new Error('ENOSPC'));

  await pressButton('Choose a backup');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
});

it('names a rejected file and the cause', async () => {
  await chooseBackup(await openImport(), [{ name: 'recipe.pdf', bytes: Buffer.from('%PDF') }]);

  expect(screen.getByRole('heading', { name: 'That isn’t a backup' })).toBeOnTheScreen();
  expect(screen.getByText('recipe.pdf')).toBeOnTheScreen();
});

it('names the missing part of a numbered set', async () => {
  const parts = await exportDocuments(await createDevice(FAMILY_ROWS), { maxPartSize: PHOTO_SIZE });

  await chooseBackup(await openImport(), parts.toSpliced(1, 1));

  expect(screen.getByText('Part 2 of 4 is missing')).toBeOnTheScreen();
});

it('leaves only the imported child’s reminder when both children lost a tooth today', async () => {
  const backup = await createBackup(createSingleChildRows('Leo', '2024-06-15'));
  const device = await openImport();
  device.notifier.setPermission('granted');
  await returnToForeground();
  expect(device.notifier.getScheduledNotifications()).toHaveLength(1);

  await chooseBackup(device, [backup]);
  await pressButton('Replace my journal');

  expect(device.notifier.getScheduledNotifications()).toMatchObject([
    { toothId: 'leo-lowerLeftCentralIncisor', fireAt: '2024-06-15T20:00:00.000Z' },
  ]);
});

describe('with an unreadable database', () => {
  const DAMAGED_CONTENT = 'Not a SQLite file. '.repeat(100);

  async function restoreBackup() {
    const device = await createTestDevice({ children: [AVA] });
    const oldFileUris = listFiles(device.files.documentDirectory);
    writeFileSync(device.databasePath, DAMAGED_CONTENT);
    await launchApp(device);
    await pressButton('Restore from a backup');
    await pressButton('Set aside and continue');
    await chooseBackup(device, [readFixture()]);
    await pressButton('Restore this backup');
    await pressButton('Open the chart');
    return { device, oldFileUris };
  }

  it('restores the backup and ends on the Chart', async () => {
    await restoreBackup();

    expect(screen.getByText('1 lost, 19 to go')).toBeOnTheScreen();
  });

  it('keeps the damaged file and its photos after a restart', async () => {
    const { device, oldFileUris } = await restoreBackup();

    await launchApp(device);

    expect(readFileSync(`${device.databasePath}.damaged`, 'utf8')).toBe(DAMAGED_CONTENT);
    expect(listFiles(device.files.documentDirectory)).toEqual(expect.arrayContaining(oldFileUris));
  });
});
