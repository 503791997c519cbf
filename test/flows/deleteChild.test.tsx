import { screen } from '@testing-library/react-native';

import { listChildren } from '@/db/childRepository';
import { openDatabase } from '@/db/database';
import {
  giftsTable,
  keepsakeDocsTable,
  photosTable,
  remindersTable,
  teethTable,
} from '@/db/schema';
import { renderApp } from '@test/renderApp';
import type { DeviceOptions, TestDevice } from '@test/testDevice';

import { getChildSwitcher } from '../actions/childActions';
import { enterText, openTab, pressButton } from '../actions/controlActions';
import { readDatabase } from '../databaseQueries';
import { MILA, NOAH } from '../factories/seeds';
import { listFiles } from '../node/nodeFiles';

async function openDeletionSheet(childName: string, options?: DeviceOptions) {
  const device = await renderApp({ initialUrl: '/children', ...options });
  await pressButton(`Edit ${childName}`);
  await pressButton('Delete this child');
  return device;
}

async function confirmDeletion(typedName: string) {
  await enterText(/to confirm$/, typedName);
  await pressButton('Delete forever');
}

async function insertBookPerChild({ databaseFile, files }: TestDevice) {
  const database = await openDatabase(databaseFile);
  for (const { id, createdAt } of await database.read(listChildren)) {
    const book = { id, childId: id, templateId: 'book', createdAt, pdfUri: `${id}.pdf` };
    await files.writeBytes(files.documentDirectory + book.pdfUri, new Uint8Array(1));
    await database.write(async (session) =>
      session.insert(keepsakeDocsTable).values({ ...book, kind: 'book' }),
    );
  }
}

it('keeps the button disabled until the whole name is typed', async () => {
  await openDeletionSheet('Mila');

  await enterText('Type “Mila” to confirm', 'Mil');

  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeDisabled();
});

it('accepts the name in any letter case, spacing and normalization form', async () => {
  await openDeletionSheet('Zoé', { children: [{ ...MILA, name: 'Zoé' }] });

  await enterText(/to confirm$/, ' zoe\u0301 ');

  expect(screen.getByRole('button', { name: 'Delete forever' })).toBeEnabled();
});

it('returns to the list without the child, who may be read-only', async () => {
  await openDeletionSheet('Noah', { children: [MILA, NOAH] });

  await confirmDeletion('Noah');

  expect(screen.getByRole('button', { name: 'Edit Mila' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Edit Noah' })).toBeNull();
});

it('activates the sibling of a deleted active child', async () => {
  await openDeletionSheet('Mila', { children: [MILA, NOAH] });

  await confirmDeletion('Mila');
  await openTab('Chart');

  expect(getChildSwitcher()).toHaveTextContent(/Noah/);
});

it('returns to onboarding after the last child', async () => {
  await openDeletionSheet('Mila');

  await confirmDeletion('Mila');

  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

it.each([
  { children: [MILA], expectedButton: 'Get started' },
  { children: [MILA, NOAH], expectedButton: 'Edit Noah' },
])('drops unsaved edits on the way to "$expectedButton"', async ({ children, expectedButton }) => {
  await renderApp({ initialUrl: '/children', children });
  await pressButton('Edit Mila');
  await enterText('Name', 'Emilia');

  await pressButton('Delete this child');
  await confirmDeletion('Mila');

  expect(screen.getByRole('button', { name: expectedButton })).toBeOnTheScreen();
});

it('offers an export', async () => {
  await openDeletionSheet('Mila');

  await pressButton('Export first');

  expect(screen.getByRole('heading', { name: 'Export everything' })).toBeOnTheScreen();
});

it('returns from the export to the confirmation', async () => {
  await openDeletionSheet('Mila');
  await pressButton('Export first');

  await pressButton('Close');

  expect(screen.getByRole('heading', { name: 'Delete Mila?' })).toBeOnTheScreen();
});

describe('a deleted child with a photo, a gift, a book and a reminder', () => {
  const TABLES = [teethTable, photosTable, giftsTable, keepsakeDocsTable, remindersTable];
  let device: TestDevice;

  function countRows(): Promise<number[]> {
    return readDatabase(device, (session) =>
      Promise.all(TABLES.map(async (table) => (await session.select().from(table)).length)),
    );
  }

  beforeEach(async () => {
    const loss = { lostDate: '2024-06-15', photoCount: 1, gifts: [{ type: 'letter' as const }] };
    const children = [MILA, NOAH].map((child) => ({ ...child, teeth: { upperLeftCanine: loss } }));
    device = await openDeletionSheet('Mila', { children });
    await insertBookPerChild(device);
  });

  it('leaves only the sibling’s rows', async () => {
    await confirmDeletion('Mila');

    expect(await countRows()).toEqual([20, 1, 1, 1, 1]);
  });

  it('leaves only the sibling’s files', async () => {
    expect(listFiles(device.files.documentDirectory)).toHaveLength(4);

    await confirmDeletion('Mila');

    expect(listFiles(device.files.documentDirectory)).toHaveLength(2);
  });

  it('leaves only the sibling’s notification', async () => {
    await confirmDeletion('Mila');

    expect(device.notifier.getScheduledNotifications()).toMatchObject([
      { body: 'Noah has a brand-new smile.' },
    ]);
  });
});
